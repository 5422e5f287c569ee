import { useIsFocused } from 'expo-router';
import { useCallback, useState } from 'react';

import { createBuildPlan, type PlanOptions } from '@/archives/build/createBuildPlan';
import { useAsyncValue } from '@/ui/useAsyncValue';

import { useStaging } from './useStaging';

/** What a build of the staged items would hold. A hidden screen plans only once it is shown. */
export function useBuildPlan({ skipHidden, rule }: PlanOptions) {
  const { items: stagedItems } = useStaging();
  const isFocused = useIsFocused();
  const [items, setItems] = useState(stagedItems);
  if (isFocused && items !== stagedItems) setItems(stagedItems);

  return useAsyncValue(
    useCallback(() => {
      const sources = items.map(({ source }) => source);
      return createBuildPlan(sources, { skipHidden, rule });
    }, [items, skipHidden, rule]),
  );
}
