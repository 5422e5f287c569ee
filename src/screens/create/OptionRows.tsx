import { formatInteger, formatRoundBytes } from '@/common/format';
import type { ZipRule } from '@/rules/ZipRule';
import { RowGroup } from '@/ui/Card';
import { EyeOffIcon, ImageIcon, KeyRoundIcon, RulerIcon, SlidersHorizontalIcon } from '@/ui/icons';
import { NavigationRow } from '@/ui/rows/NavigationRow';
import { SwitchRow } from '@/ui/rows/SwitchRow';

import { useEntitlement } from '../paywall/useEntitlement';
import type { CreateForm } from './useCreateForm';
import { PHOTO_SIZE_CHOICES, type OptionSheets } from './useOptionSheets';

interface OptionRowsProps {
  form: CreateForm;
  sheets: OptionSheets;
  rule: ZipRule | null;
  hiddenCount: number;
}

export function OptionRows({
  form: { values, updateValues },
  sheets,
  rule,
  hiddenCount,
}: OptionRowsProps) {
  const { planStatus } = useEntitlement();
  return (
    <RowGroup>
      <SwitchRow
        icon={EyeOffIcon}
        label={`Skip hidden files${hiddenCount > 0 ? ` (${formatInteger(hiddenCount)})` : ''}`}
        isOn={values.skipHidden}
        onChange={(skipHidden) => updateValues({ skipHidden })}
      />
      <NavigationRow
        icon={KeyRoundIcon}
        label="Password"
        value={values.password === null ? 'Off' : 'On'}
        onPress={sheets.editPassword}
      />
      <NavigationRow
        icon={ImageIcon}
        label="Photo size"
        value={PHOTO_SIZE_CHOICES.find(({ value }) => value === values.photoSize)?.label}
        onPress={sheets.editPhotoSize}
      />
      <NavigationRow
        icon={RulerIcon}
        label="Size limit"
        value={values.sizeLimitBytes === null ? 'None' : formatRoundBytes(values.sizeLimitBytes)}
        onPress={sheets.editSizeLimit}
      />
      <NavigationRow
        icon={SlidersHorizontalIcon}
        label="Apply a rule"
        value={rule?.name ?? 'None'}
        isLocked={planStatus !== 'active'}
        onPress={sheets.editRule}
      />
    </RowGroup>
  );
}
