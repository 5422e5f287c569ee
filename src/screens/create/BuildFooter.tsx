import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { validateArchiveName } from '@/archives/archiveName';
import { NotEnoughStorageError } from '@/archives/assertFreeSpace';
import type { BuildSettings } from '@/archives/build/BuildJob';
import type { BuildPlan } from '@/archives/build/createBuildPlan';
import { getUserMessage } from '@/common/AppError';
import { formatBytes } from '@/common/format';
import { useServices } from '@/services/ServicesContext';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { CircleAlertIcon, RulerIcon } from '@/ui/icons';
import { layout } from '@/ui/layout';
import { useConfirm } from '@/ui/sheet/useConfirm';
import { Text } from '@/ui/Text';
import { useAction } from '@/ui/useAction';
import type { AsyncValue } from '@/ui/useAsyncValue';
import type { SizeEstimate } from '@/zip/ZipEngine';

import { describeOversizedFiles } from '../common/describeOversizedFiles';
import { useEntitlement } from '../paywall/useEntitlement';
import {
  describeEmptyPlan,
  describeEstimate,
  describePrice,
  describeTotals,
} from './createMessages';

interface BuildFooterProps {
  settings: Omit<BuildSettings, 'skippableUris'>;
  plan: AsyncValue<BuildPlan>;
  estimate: AsyncValue<SizeEstimate | undefined>;
}

/** The totals, the estimate, the Build button and the export price. */
export function BuildFooter({ settings, plan, estimate }: BuildFooterProps) {
  const { buildService } = useServices();
  const { planStatus } = useEntitlement();
  const requestConfirmation = useConfirm();
  const [startError, setStartError] = useState<unknown>();

  const [startBuild, isStarting] = useAction(async () => {
    Keyboard.dismiss();
    setStartError(undefined);
    // Without an estimate yet, the build itself finds such files and Progress asks.
    const oversizedFiles = estimate.value?.oversizedFiles ?? [];
    if (oversizedFiles.length > 0) {
      const isConfirmed = await requestConfirmation({
        ...describeOversizedFiles(oversizedFiles),
        icon: RulerIcon,
        tone: 'warning',
        cancelLabel: 'Change options',
      });
      if (!isConfirmed) return;
    }
    const skippableUris = oversizedFiles.map(({ source }) => source.uri);
    await buildService
      .startBuild({ ...settings, skippableUris })
      .then((jobId) => router.push(`/progress/${jobId}`), setStartError);
  });

  const isEmpty = plan.value?.groups.length === 0;
  const isBlocked =
    isEmpty ||
    plan.status === 'failed' ||
    estimate.value?.archiveCount === 0 ||
    validateArchiveName(settings.name) !== null;
  const error = plan.error ?? startError;
  const totals = plan.latestValue;

  return (
    <>
      {error !== undefined && (
        <Banner
          tone="danger"
          icon={CircleAlertIcon}
          title={getUserMessage(error)}
          description={
            error instanceof NotEnoughStorageError
              ? `Free up ${formatBytes(error.shortfallBytes)}, or remove some items.`
              : undefined
          }
          isAlert
        />
      )}
      {plan.value && isEmpty && (
        <Banner tone="warning" icon={CircleAlertIcon} {...describeEmptyPlan(plan.value)} isAlert />
      )}
      {totals && !isEmpty && (
        <View style={[layout.splitRow, { paddingHorizontal: 4 }]}>
          <Text color="textSecondary">
            {describeTotals(totals, estimate.value?.oversizedFiles ?? [])}
          </Text>
          {estimate.status !== 'failed' && (
            <Text variant="heading" color={estimate.value ? 'text' : 'textSecondary'}>
              {estimate.latestValue ? describeEstimate(estimate.latestValue) : 'Estimating…'}
            </Text>
          )}
        </View>
      )}
      <Button label="Build" isBusy={isStarting} isDisabled={isBlocked} onPress={startBuild} />
      <Text variant="caption" align="center">
        {describePrice(
          estimate.latestValue?.archiveCount ?? totals?.groups.length ?? 1,
          planStatus === 'active',
        )}
      </Text>
    </>
  );
}
