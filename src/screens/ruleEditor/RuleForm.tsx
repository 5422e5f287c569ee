import { useState } from 'react';
import { View } from 'react-native';
import { isDeepEqual, omit, pick } from 'remeda';

import { formatBytes, formatCount } from '@/common/format';
import { validateLabel } from '@/rules/validateLabel';
import type { ZipRule, ZipRuleFields } from '@/rules/ZipRule';
import { useServices } from '@/services/ServicesContext';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconButton } from '@/ui/IconButton';
import { ListChecksIcon, LockIcon, TrashIcon } from '@/ui/icons';
import { layout } from '@/ui/layout';
import { Screen } from '@/ui/screen/Screen';
import { ScrollContent } from '@/ui/screen/ScrollContent';
import { StackHeader } from '@/ui/screen/StackHeader';
import { SectionHeader } from '@/ui/SectionHeader';
import { useConfirmDeletion } from '@/ui/sheet/useConfirm';
import { Text } from '@/ui/Text';
import { FieldError, Input } from '@/ui/TextField';
import { useAction } from '@/ui/useAction';

import { useBuildPlan } from '../common/useBuildPlan';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { usePaywall } from '../paywall/usePaywall';
import { useRuleMatches } from '../rules/useRuleMatches';
import { ExtensionField } from './ExtensionField';
import { OutputRows } from './OutputRows';
import { useExtensionList } from './useExtensionList';

const BLANK_RULE: ZipRuleFields = {
  name: '',
  includedExtensions: [],
  excludedExtensions: [],
  maxFileBytes: null,
  presetId: null,
  splitByDirectory: false,
};

/** Edits `rule`, or creates one when it is null. */
export function RuleForm({ rule }: { rule: ZipRule | null }) {
  const { ruleService } = useServices();
  const { isLocked, requirePlan } = usePaywall();
  const initialFields = rule ? omit(rule, ['id']) : BLANK_RULE;
  const [name, setName] = useState(initialFields.name);
  const [output, setOutput] = useState(
    pick(initialFields, ['maxFileBytes', 'presetId', 'splitByDirectory']),
  );
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const included = useExtensionList(initialFields.includedExtensions);
  const excluded = useExtensionList(initialFields.excludedExtensions);

  const fields: ZipRuleFields = {
    ...output,
    name,
    includedExtensions: included.extensions,
    excludedExtensions: excluded.extensions,
  };
  const nameError = validateLabel(name);
  const matches = useRuleMatches(fields, useBuildPlan({ skipHidden: true, rule: null }).value);
  const leaveScreen = useDiscardGuard({ hasChanges: !isDeepEqual(fields, initialFields) });

  const [saveRule, isSaving] = useAction(async () => {
    setWasSubmitted(true);
    if ((nameError ?? included.errorMessage ?? excluded.errorMessage) !== null) return;
    if (!(await requirePlan('rules'))) return;
    // The selected preset may have been deleted since, through "My presets".
    const preset = ruleService.state.presets.find(({ id }) => id === fields.presetId);
    await ruleService.saveRule(rule?.id ?? null, { ...fields, presetId: preset?.id ?? null });
    leaveScreen();
  });

  return (
    <Screen
      header={
        <StackHeader title={rule ? 'Edit rule' : 'New rule'} exitKind="close">
          {rule && <DeleteRuleButton rule={rule} onDeleted={leaveScreen} />}
        </StackHeader>
      }
      footer={
        <Button
          label="Save rule"
          icon={isLocked ? LockIcon : undefined}
          isBusy={isSaving}
          onPress={saveRule}
        />
      }
    >
      <ScrollContent>
        <Card style={{ gap: 0, paddingBottom: 10 }}>
          <Text variant="caption" style={{ marginBottom: -6 }}>
            Rule name
          </Text>
          <Input
            label="Rule name"
            placeholder="Name this rule"
            variant="headline"
            returnKeyType="done"
            value={name}
            onChangeText={setName}
          />
          <FieldError message={wasSubmitted ? nameError : null} />
        </Card>
        <SectionHeader title="File types" />
        <Card style={{ gap: 8, paddingBottom: 12 }}>
          <ExtensionField label="Include" list={included} wasSubmitted={wasSubmitted} />
          <ExtensionField label="Exclude" list={excluded} wasSubmitted={wasSubmitted} />
        </Card>
        <SectionHeader title="Output" />
        <View style={layout.stack}>
          <OutputRows
            output={output}
            onChange={(changes) => setOutput((current) => ({ ...current, ...changes }))}
          />
          {matches.fileCount > 0 ? (
            <Banner
              tone="success"
              icon={ListChecksIcon}
              title={`${matches.summary} · ${formatBytes(matches.sizeBytes)}`}
            />
          ) : (
            <Banner tone="neutral" icon={ListChecksIcon} title={matches.summary} />
          )}
        </View>
      </ScrollContent>
    </Screen>
  );
}

function DeleteRuleButton({ rule, onDeleted }: { rule: ZipRule; onDeleted: () => void }) {
  const { ruleService } = useServices();
  const confirmDeletion = useConfirmDeletion();
  const [deleteRule] = useAction(async () => {
    const shortcutCount = ruleService.state.shortcuts.filter(
      ({ ruleId }) => ruleId === rule.id,
    ).length;
    const shortcutNote =
      shortcutCount > 0 ? ` ${formatCount(shortcutCount, 'shortcut')} will stop working.` : '';
    const isConfirmed = await confirmDeletion({
      title: 'Delete this rule?',
      message: `Archives built with “${rule.name}” stay.${shortcutNote}`,
    });
    if (!isConfirmed) return;
    await ruleService.deleteRule(rule.id);
    onDeleted();
  });
  return <IconButton icon={TrashIcon} label="Delete rule" isRaised onPress={deleteRule} />;
}
