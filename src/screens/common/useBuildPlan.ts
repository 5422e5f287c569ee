import { useCallback } from 'react';

import { createBuildPlan, type PlanOptions } from '@/archives/build/createBuildPlan';
import { useAsyncValue } from '@/ui/useAsyncValue';

import { useStaging } from './useStaging';

/** What a build of the staged items would hold. */
export function useBuildPlan({ skipHidden, rule }: PlanOptions) {
  const { items } = useStaging();
  return useAsyncValue(
    useCallback(() => {
      const sources = items.map(({ source }) => source);
      return createBuildPlan(sources, { skipHidden, rule });
    }, [items, skipHidden, rule]),
  );
}
