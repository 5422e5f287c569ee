import { useCallback } from 'react';

import type { BuildPlan } from '@/archives/build/createBuildPlan';
import { Banner } from '@/ui/Banner';
import { InfoIcon, RulerIcon } from '@/ui/icons';
import { useSizeClass } from '@/ui/layout';
import { useAsyncValue } from '@/ui/useAsyncValue';
import type { CompressionOptions, SizeEstimate } from '@/zip/ZipEngine';

import { describeOversizedFiles } from '../common/describeOversizedFiles';
import { explainSmallSaving } from './explainSmallSaving';
import type { OptionSheets } from './useOptionSheets';

interface PlanNoticeProps {
  plan: BuildPlan;
  estimate: SizeEstimate;
  compression: CompressionOptions;
  sheets: OptionSheets;
}

/** Says why the result may disappoint, and opens the option that would change it. */
export function PlanNotice({ plan, estimate, compression, sheets }: PlanNoticeProps) {
  const { isShort } = useSizeClass();
  const { latestValue: smallSaving } = useAsyncValue(
    useCallback(
      () => explainSmallSaving(plan, estimate, compression),
      [plan, estimate, compression],
    ),
  );
  if (estimate.oversizedFiles.length > 0) {
    const { title, message } = describeOversizedFiles(estimate.oversizedFiles);
    return (
      <Banner
        tone="warning"
        icon={RulerIcon}
        title={title}
        description={isShort ? undefined : message}
        isAlert
        onPress={sheets.editSizeLimit}
      />
    );
  }
  if (!smallSaving) return null;
  return (
    <Banner
      tone="accent"
      icon={InfoIcon}
      title="This ZIP won't be much smaller"
      description={isShort ? undefined : smallSaving.description}
      onPress={smallSaving.canShrinkPhotos ? sheets.editPhotoSize : undefined}
    />
  );
}
