import { router } from 'expo-router';
import { useSnapshot } from 'valtio';

import { formatRoundBytes } from '@/common/format';
import type { ZipRuleFields } from '@/rules/ZipRule';
import { useServices } from '@/services/ServicesContext';
import { RowGroup } from '@/ui/Card';
import { FolderTreeIcon, PencilIcon, TagIcon, WeightIcon } from '@/ui/icons';
import { NavigationRow } from '@/ui/rows/NavigationRow';
import { Row } from '@/ui/rows/Row';
import { SwitchRow } from '@/ui/rows/SwitchRow';
import { ChoiceList, SheetTitle } from '@/ui/sheet/sheetContent';
import { useOpenSheet } from '@/ui/sheet/SheetProvider';
import { useAction } from '@/ui/useAction';

import { SizeSheet } from '../common/SizeSheet';
import { createExampleName } from '../presets/createExampleName';

const MAX_SIZE_CHOICES = [
  { value: null, label: 'No limit' },
  ...[5e6, 20e6, 100e6].map((value) => ({ value, label: formatRoundBytes(value) })),
];

export type RuleOutput = Pick<ZipRuleFields, 'maxFileBytes' | 'presetId' | 'splitByDirectory'>;

interface OutputRowsProps {
  output: RuleOutput;
  onChange: (changes: Partial<RuleOutput> | undefined) => void;
}

export function OutputRows({ output, onChange }: OutputRowsProps) {
  const { presets } = useSnapshot(useServices().ruleService.state);
  const openSheet = useOpenSheet();

  const [editMaxSize] = useAction(() =>
    openSheet<Partial<RuleOutput>>((submit) => (
      <SizeSheet
        title="Maximum file size"
        description="Larger files are left out of the ZIP."
        choices={MAX_SIZE_CHOICES}
        minBytes={1000}
        sizeBytes={output.maxFileBytes}
        onSubmit={(maxFileBytes) => submit({ maxFileBytes })}
      />
    )).then(onChange),
  );

  const [editPreset] = useAction(async () => {
    const choices = presets.map(({ id, label, pattern }) => ({
      value: id,
      label,
      description: createExampleName(pattern),
    }));
    const result = await openSheet<Partial<RuleOutput> | 'manage'>((submit) => (
      <>
        <SheetTitle title="Name preset" />
        <ChoiceList
          choices={[{ value: null, label: 'None' }, ...choices]}
          selectedValue={output.presetId}
          onSelect={(presetId) => submit({ presetId })}
        >
          <Row icon={PencilIcon} label="My presets" onPress={() => submit('manage')} />
        </ChoiceList>
      </>
    ));
    if (result === 'manage') router.navigate('/presets');
    else onChange(result);
  });

  return (
    <RowGroup>
      <NavigationRow
        icon={WeightIcon}
        label="Maximum file size"
        value={output.maxFileBytes === null ? 'No limit' : formatRoundBytes(output.maxFileBytes)}
        onPress={editMaxSize}
      />
      <NavigationRow
        icon={TagIcon}
        label="Name preset"
        value={presets.find(({ id }) => id === output.presetId)?.label ?? 'None'}
        onPress={editPreset}
      />
      <SwitchRow
        icon={FolderTreeIcon}
        label="Split by folder"
        description="One ZIP for each folder"
        isOn={output.splitByDirectory}
        onChange={(splitByDirectory) => onChange({ splitByDirectory })}
      />
    </RowGroup>
  );
}
