import { useCallback, useMemo, useRef, useState } from 'react';
import { sumBy } from 'remeda';
import { proxy } from 'valtio';

import { useServices } from '@/services/ServicesContext';
import { findDuplicates, getWastedBytes } from '@/staging/duplicates/findDuplicates';
import { selectStagedGroups } from '@/staging/duplicates/selectStagedGroups';
import { useAsyncValue } from '@/ui/useAsyncValue';

import { useStaging } from '../common/useStaging';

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

  const groups = useMemo(
    () => selectStagedGroups(search.value?.groups ?? [], items),
    [search.value, items],
  );
  return {
    search,
    progress,
    groups,
    wastedBytes: sumBy(groups, getWastedBytes),
    cancelSearch: () => controllerRef.current?.abort(),
  };
}
