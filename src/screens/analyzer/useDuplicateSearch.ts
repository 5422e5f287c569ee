import { useCallback, useRef, useState } from 'react';
import { chunk, sumBy } from 'remeda';
import { proxy } from 'valtio';

import { mapTimeSliced } from '@/common/timeSlicedLoops';
import { useServices } from '@/services/ServicesContext';
import { findDuplicates, getWastedBytes } from '@/staging/duplicates/findDuplicates';
import { selectStagedGroups } from '@/staging/duplicates/selectStagedGroups';
import { useAsyncValue } from '@/ui/useAsyncValue';

import { useStaging } from '../common/useStaging';

const GROUPS_PER_CHUNK = 2000;

/** Searches on mount and after each addition. A removal only filters the result. */
export function useDuplicateSearch() {
  const { fileHasher } = useServices();
  const { items, itemsAtLastAddition } = useStaging();
  // A proxy and not React state, so that an update renders only the component that shows it.
  const [progress] = useState(() => proxy({ percent: 0 }));
  const controllerRef = useRef<AbortController | null>(null);

  const search = useAsyncValue(
    useCallback(
      (unmountSignal: AbortSignal) => {
        const controller = new AbortController();
        controllerRef.current = controller;
        unmountSignal.addEventListener('abort', () => controller.abort());
        const onProgress = (fraction: number) => {
          Object.assign(progress, { percent: Math.floor(fraction * 100) });
        };
        onProgress(0);
        return findDuplicates(itemsAtLastAddition, fileHasher, {
          signal: controller.signal,
          onProgress,
        });
      },
      [fileHasher, itemsAtLastAddition, progress],
    ),
  );

  const report = search.value;
  const { latestValue: selection } = useAsyncValue(
    useCallback(async () => {
      const chunks = chunk(report?.groups ?? [], GROUPS_PER_CHUNK);
      const stagedChunks = await mapTimeSliced(chunks, (groups) =>
        selectStagedGroups(groups, items),
      );
      return { report, groups: stagedChunks.flat() };
    }, [report, items]),
  );
  const groups = selection?.groups ?? [];
  return {
    search,
    isSearching: search.status === 'loading' || selection?.report !== report,
    progress,
    groups,
    wastedBytes: sumBy(groups, getWastedBytes),
    cancelSearch: () => controllerRef.current?.abort(),
  };
}
