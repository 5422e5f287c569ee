import { useIsFocused } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSnapshot } from 'valtio';

import { createPresetName } from '@/archives/build/createPresetName';
import { estimatePlan } from '@/archives/build/estimatePlan';
import { BUILT_IN_PRESETS } from '@/rules/NamePreset';
import { useServices } from '@/services/ServicesContext';
import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { LayersIcon, LockIcon } from '@/ui/icons';
import { layout } from '@/ui/layout';
import { Screen } from '@/ui/screen/Screen';
import { ScrollContent } from '@/ui/screen/ScrollContent';
import { StackHeader } from '@/ui/screen/StackHeader';
import { SectionHeader } from '@/ui/SectionHeader';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';
import { useAsyncValue } from '@/ui/useAsyncValue';

import { LoadingScreen, MessageScreen, OPEN_STAGING_ACTION } from '../common/MessageScreen';
import { useBuildPlan } from '../common/useBuildPlan';
import { useStaging } from '../common/useStaging';
import { useEntitlement } from '../paywall/useEntitlement';
import { BuildFooter } from './BuildFooter';
import { NameCard } from './NameCard';
import { OptionRows } from './OptionRows';
import { PlanNotice } from './PlanNotice';
import { useCreateForm } from './useCreateForm';
import { useOptionSheets } from './useOptionSheets';

const LEVELS = [
  { value: 'store', label: 'Store', description: 'No compression. Just bundles the files.' },
  { value: 'fast', label: 'Fast', description: 'Quickest to compress, a little larger.' },
  { value: 'normal', label: 'Normal', description: 'A good balance of speed and size.' },
  { value: 'best', label: 'Best', description: 'The smallest ZIP. Takes the longest.' },
] as const;

export function CreateScreen({ initialRuleId = null }: { initialRuleId?: string | null }) {
  const { items, isRestoring } = useStaging();
  if (isRestoring) return <LoadingScreen headerTitle="Create ZIP" label="Checking your files" />;
  if (items.length > 0) return <CreateFormScreen initialRuleId={initialRuleId} />;
  return (
    <MessageScreen
      headerTitle="Create ZIP"
      icon={LayersIcon}
      title="Nothing is staged yet"
      message="Add files, photos or a folder first."
      action={OPEN_STAGING_ACTION}
    />
  );
}

function CreateFormScreen({ initialRuleId }: { initialRuleId: string | null }) {
  const { ruleService, zipEngine } = useServices();
  const { rules, presets } = useSnapshot(ruleService.state);
  const { items } = useStaging();
  const { planStatus } = useEntitlement();
  const [nowMs] = useState(Date.now);
  const form = useCreateForm(initialRuleId);
  const sheets = useOptionSheets(form);
  const { values, compression, updateValues } = form;
  const { skipHidden, ruleId } = values;

  const rule = rules.find(({ id }) => id === ruleId) ?? null;
  const plan = useBuildPlan({ skipHidden, rule });
  // This screen stays mounted beneath Progress, where its samples would compete with the build.
  const isFocused = useIsFocused();
  const estimate = useAsyncValue(
    useCallback(
      async (signal: AbortSignal) =>
        isFocused && plan.value
          ? estimatePlan(zipEngine, plan.value, compression, signal)
          : undefined,
      [zipEngine, plan.value, compression, isFocused],
    ),
  );

  const preset =
    presets.find(({ id }) => id === (values.presetId ?? rule?.presetId)) ?? BUILT_IN_PRESETS[0];
  const fileCount = plan.latestValue?.fileCount ?? items.length;
  const name =
    values.typedName ?? createPresetName(preset.pattern, { firstItem: items[0], fileCount, nowMs });
  const hiddenCount = useMemo(
    () => plan.latestValue?.warnings.filter(({ reason }) => reason === 'hidden').length ?? 0,
    [plan.latestValue],
  );

  return (
    <Screen
      header={<StackHeader title="Create ZIP" />}
      footer={
        <>
          {plan.latestValue && estimate.latestValue && (
            <PlanNotice
              plan={plan.latestValue}
              estimate={estimate.latestValue}
              compression={compression}
              sheets={sheets}
            />
          )}
          <BuildFooter
            settings={{ name, skipHidden, ruleId: rule?.id ?? null, compression }}
            plan={plan}
            estimate={estimate}
          />
        </>
      }
    >
      <ScrollContent>
        <View style={layout.stack}>
          <NameCard
            name={name}
            selectedPresetId={values.typedName === null ? preset.id : null}
            onChangeName={(typedName) => updateValues({ typedName })}
            onSelectPreset={(presetId) => updateValues({ presetId, typedName: null })}
          />
          {rule && planStatus !== 'active' && (
            <Banner
              tone="warning"
              icon={LockIcon}
              title={`“${rule.name}” needs an unlimited plan`}
              description="Tap to continue without this rule."
              isAlert
              onPress={() => updateValues({ ruleId: null })}
            />
          )}
        </View>
        <SectionHeader title="Compression" />
        <Card style={{ padding: 12, gap: 10 }}>
          <SegmentedControl
            label="Compression"
            options={LEVELS}
            value={values.level}
            onChange={(level) => updateValues({ level })}
          />
          <Text variant="caption" style={{ paddingHorizontal: 4 }}>
            {LEVELS.find(({ value }) => value === values.level)?.description}
          </Text>
        </Card>
        <SectionHeader title="Options" />
        <OptionRows form={form} sheets={sheets} rule={rule} hiddenCount={hiddenCount} />
      </ScrollContent>
    </Screen>
  );
}
