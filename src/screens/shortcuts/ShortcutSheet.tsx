import { useState } from 'react';

import { validateLabel } from '@/rules/validateLabel';
import type { ZipRule } from '@/rules/ZipRule';
import { useServices } from '@/services/ServicesContext';
import { useSheetDiscardGuard } from '@/ui/sheet/GuardedSheet';
import { ChoiceList, SheetActions, SheetTitle } from '@/ui/sheet/sheetContent';
import { useSheetForm } from '@/ui/sheet/useSheetForm';
import { FieldError, TextField } from '@/ui/TextField';

export function ShortcutSheet({
  initialRule,
  onSaved,
}: {
  initialRule: ZipRule;
  onSaved: () => void;
}) {
  const { ruleService } = useServices();
  const { rules } = ruleService.state;
  const [ruleId, setRuleId] = useState(initialRule.id);
  const [typedLabel, setTypedLabel] = useState<string | null>(null);
  useSheetDiscardGuard(typedLabel !== null);
  const label = typedLabel ?? rules.find(({ id }) => id === ruleId)?.name ?? '';
  const form = useSheetForm({ label: validateLabel(label) }, async () => {
    await ruleService.createShortcut({ label, ruleId });
    onSaved();
  });

  return (
    <>
      <SheetTitle title="New shortcut" description="Choose a rule for this shortcut." />
      <ChoiceList
        choices={rules.map(({ id, name }) => ({ value: id, label: name }))}
        selectedValue={ruleId}
        onSelect={setRuleId}
      />
      <TextField
        label="Shortcut name"
        returnKeyType="done"
        value={label}
        errorMessage={form.fieldErrors?.label}
        onChangeText={setTypedLabel}
        onSubmitEditing={() => form.submitForm()}
      />
      <FieldError message={form.saveError} />
      <SheetActions
        primary={{ label: 'Create shortcut', isBusy: form.isSaving, onPress: form.submitForm }}
      />
    </>
  );
}
