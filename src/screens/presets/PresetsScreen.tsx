import { partition } from 'remeda';
import { useSnapshot } from 'valtio';

import type { NamePreset } from '@/rules/NamePreset';
import { useServices } from '@/services/ServicesContext';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/Card';
import { IconButton } from '@/ui/IconButton';
import { LockIcon, PencilIcon, PlusIcon, TagIcon, TrashIcon } from '@/ui/icons';
import { ITEM_ROW_INSET, ItemRow } from '@/ui/rows/ItemRow';
import { Screen } from '@/ui/screen/Screen';
import { ScrollContent } from '@/ui/screen/ScrollContent';
import { StackHeader } from '@/ui/screen/StackHeader';
import { SectionHeader } from '@/ui/SectionHeader';
import { useOpenSheet } from '@/ui/sheet/SheetProvider';
import { useConfirmDeletion } from '@/ui/sheet/useConfirm';
import { useAction } from '@/ui/useAction';

import { usePaywall } from '../paywall/usePaywall';
import { createExampleName } from './createExampleName';
import { PresetSheet } from './PresetSheet';

export function PresetsScreen() {
  const { ruleService } = useServices();
  const { presets } = useSnapshot(ruleService.state);
  const [builtInPresets, customPresets] = partition(presets, (preset) => preset.isBuiltIn);
  const { isLocked, requirePlan } = usePaywall();
  const openSheet = useOpenSheet();
  const confirmDeletion = useConfirmDeletion();

  const [editPreset] = useAction(async (preset: NamePreset | null) => {
    if (!(await requirePlan('rules'))) return;
    await openSheet((closeSheet) => <PresetSheet preset={preset} onSaved={closeSheet} />);
  });

  const [deletePreset] = useAction(async ({ id, label }: NamePreset) => {
    if (!(await requirePlan('rules'))) return;
    const isConfirmed = await confirmDeletion({
      title: 'Delete this preset?',
      message: `Rules that use “${label}” will name their ZIPs by date.`,
    });
    if (isConfirmed) await ruleService.deletePreset(id);
  });

  return (
    <Screen
      header={<StackHeader title="Name presets" />}
      footer={
        <Button
          label="New preset"
          icon={isLocked ? LockIcon : PlusIcon}
          onPress={() => editPreset(null)}
        />
      }
    >
      <ScrollContent>
        <SectionHeader title="My presets" />
        <RowGroup inset={ITEM_ROW_INSET}>
          {customPresets.length === 0 && (
            <ItemRow
              icon={TagIcon}
              tone="accent"
              label="No presets yet"
              description="Add one for a name that you use often."
            />
          )}
          {customPresets.map((preset) => (
            <ItemRow
              key={preset.id}
              icon={TagIcon}
              tone="accent"
              label={preset.label}
              description={createExampleName(preset.pattern)}
            >
              <IconButton
                icon={PencilIcon}
                label={`Edit ${preset.label}`}
                onPress={() => editPreset(preset)}
              />
              <IconButton
                icon={TrashIcon}
                label={`Delete ${preset.label}`}
                onPress={() => deletePreset(preset)}
              />
            </ItemRow>
          ))}
        </RowGroup>
        <SectionHeader title="Built in" />
        <RowGroup inset={ITEM_ROW_INSET}>
          {builtInPresets.map(({ id, label, pattern }) => (
            <ItemRow
              key={id}
              icon={TagIcon}
              tone="neutral"
              label={label}
              description={createExampleName(pattern)}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
