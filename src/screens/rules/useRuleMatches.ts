import { useCallback } from 'react';

import type { BuildPlan } from '@/archives/build/createBuildPlan';
import { throwIfCancelled } from '@/common/cancellation';
import { formatCount, formatInteger } from '@/common/format';
import { forEachTimeSliced } from '@/common/timeSlicedLoops';
import { matchesRule, type RuleFilter } from '@/rules/ZipRule';
import { useAsyncValue } from '@/ui/useAsyncValue';

/** Counts the files of `unfilteredPlan` that a rule would include. */
export function useRuleMatches(rule: RuleFilter, unfilteredPlan: BuildPlan | undefined) {
  const { includedExtensions, excludedExtensions, maxFileBytes } = rule;
  const { latestValue: matches } = useAsyncValue(
    useCallback(
      async (signal: AbortSignal) =>
        unfilteredPlan &&
        countMatches(
          { includedExtensions, excludedExtensions, maxFileBytes },
          unfilteredPlan,
          signal,
        ),
      [includedExtensions, excludedExtensions, maxFileBytes, unfilteredPlan],
    ),
  );
  return matches ?? { fileCount: 0, sizeBytes: 0, summary: 'Counting staged files…' };
}

async function countMatches(rule: RuleFilter, plan: BuildPlan, signal: AbortSignal) {
  let fileCount = 0;
  let sizeBytes = 0;
  await forEachTimeSliced(
    plan.groups.flatMap(({ manifest }) => manifest.files),
    ({ source }) => {
      throwIfCancelled(signal);
      if (!matchesRule(rule, source)) return;
      fileCount += 1;
      sizeBytes += source.sizeBytes;
    },
  );
  const summary =
    plan.fileCount === 0
      ? 'No files are staged yet'
      : `Matches ${formatInteger(fileCount)} of ${formatCount(plan.fileCount, 'staged file')}`;
  return { fileCount, sizeBytes, summary };
}
