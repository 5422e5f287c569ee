import { useState } from 'react';
import { View } from 'react-native';

import { PATTERN_TOKENS, validatePattern, type NamePreset } from '@/rules/NamePreset';
import { validateLabel } from '@/rules/validateLabel';
import { useServices } from '@/services/ServicesContext';
import { Chip } from '@/ui/Chip';
import { PlusIcon } from '@/ui/icons';
import { layout } from '@/ui/layout';
import { useSheetDiscardGuard } from '@/ui/sheet/GuardedSheet';
import { SheetActions, SheetTitle } from '@/ui/sheet/sheetContent';
import { useSheetForm } from '@/ui/sheet/useSheetForm';
import { Text } from '@/ui/Text';
import { FieldError, TextField } from '@/ui/TextField';

import { createExampleName } from './createExampleName';

const TOKEN_LABELS: Record<string, string> = {
  '{date}': 'Date',
  '{time}': 'Time',
  '{count}': 'Item count',
  '{first}': 'First item',
};

/** Edits `preset`, or creates one when it is null. */
export function PresetSheet({
  preset,
  onSaved,
}: {
  preset: NamePreset | null;
  onSaved: () => void;
}) {
  const { ruleService } = useServices();
  const [label, setLabel] = useState(preset?.label ?? '');
  const [pattern, setPattern] = useState(preset?.pattern ?? '');
  useSheetDiscardGuard(label !== (preset?.label ?? '') || pattern !== (preset?.pattern ?? ''));
  const patternError = validatePattern(pattern);
  const form = useSheetForm({ label: validateLabel(label), pattern: patternError }, async () => {
    await ruleService.savePreset(preset?.id ?? null, { label, pattern });
    onSaved();
  });

  return (
    <>
      <SheetTitle title={preset ? 'Edit preset' : 'New preset'} />
      <TextField
        label="Preset name"
        placeholder="Invoices"
        value={label}
        errorMessage={form.fieldErrors?.label}
        onChangeText={setLabel}
      />
      <View style={{ gap: 4 }}>
        <TextField
          label="Pattern"
          placeholder="Invoices {date}"
          value={pattern}
          errorMessage={form.fieldErrors?.pattern}
          onChangeText={setPattern}
        />
        <View style={layout.wrappingRow}>
          {PATTERN_TOKENS.map((token) => (
            <Chip
              key={token}
              label={TOKEN_LABELS[token] ?? token}
              leadingIcon={PlusIcon}
              accessibilityLabel={`Insert ${TOKEN_LABELS[token] ?? token}`}
              onPress={() => setPattern(pattern + token)}
            />
          ))}
        </View>
        {patternError === null && (
          <Text variant="caption">Example: {createExampleName(pattern)}</Text>
        )}
      </View>
      <FieldError message={form.saveError} />
      <SheetActions
        primary={{ label: 'Save preset', isBusy: form.isSaving, onPress: form.submitForm }}
      />
    </>
  );
}
