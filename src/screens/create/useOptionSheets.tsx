import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useServices } from '@/services/ServicesContext';
import { PlusIcon } from '@/ui/icons';
import { Row } from '@/ui/rows/Row';
import { ChoiceList, SheetTitle, type Choice } from '@/ui/sheet/sheetContent';
import { useOpenSheet } from '@/ui/sheet/SheetProvider';
import { useAction } from '@/ui/useAction';
import type { PhotoSize } from '@/zip/ZipEngine';

import { SizeSheet } from '../common/SizeSheet';
import { usePaywall } from '../paywall/usePaywall';
import { describeRule } from '../rules/describeRule';
import { PasswordSheet } from './PasswordSheet';
import type { CreateForm, FormValues } from './useCreateForm';

export const PHOTO_SIZE_CHOICES: Choice<PhotoSize>[] = [
  { value: 'original', label: 'Original', description: 'Photos stay exactly as they are.' },
  {
    value: 'large',
    label: 'Large',
    description: '2,560 px on the long edge. Sharp on any screen.',
  },
  { value: 'small', label: 'Small', description: '1,280 px on the long edge. Best for email.' },
];

const SIZE_LIMIT_CHOICES: Choice<number | null>[] = [
  { value: null, label: 'None', description: 'Everything in one ZIP.' },
  {
    value: 18_000_000,
    label: 'Email',
    description: 'Up to 18 MB each, which fits a 25 MB message.',
  },
  { value: 100_000_000, label: '100 MB', description: 'For chat apps and upload forms.' },
];
const MIN_SIZE_LIMIT_BYTES = 10_000;

export function useOptionSheets({ values, updateValues }: CreateForm) {
  const { ruleService } = useServices();
  const { requirePlan } = usePaywall();
  const openSheet = useOpenSheet();

  /** Applies a choice before its sheet closes, so that Build can never run without it. */
  function editValues(
    renderContent: (submit: (changes: Partial<FormValues>) => void) => ReactNode,
  ) {
    void openSheet((closeSheet) =>
      renderContent((changes) => {
        updateValues(changes);
        closeSheet();
      }),
    );
  }

  const editPassword = () =>
    editValues((submit) => (
      <PasswordSheet
        currentPassword={values.password}
        onSubmit={(password) => submit({ password })}
      />
    ));

  const editPhotoSize = () =>
    editValues((submit) => (
      <>
        <SheetTitle
          title="Photo size"
          description="Resized photos become JPEGs and lose their location and camera details. Your originals aren't changed."
        />
        <ChoiceList
          choices={PHOTO_SIZE_CHOICES}
          selectedValue={values.photoSize}
          onSelect={(photoSize) => submit({ photoSize })}
        />
      </>
    ));

  const editSizeLimit = () =>
    editValues((submit) => (
      <SizeSheet
        title="Size limit"
        description="Your files are split into as few ZIPs as possible. Each opens on its own."
        choices={SIZE_LIMIT_CHOICES}
        minBytes={MIN_SIZE_LIMIT_BYTES}
        sizeBytes={values.sizeLimitBytes}
        onSubmit={(sizeLimitBytes) => submit({ sizeLimitBytes })}
      />
    ));

  const [editRule] = useAction(async () => {
    if (!(await requirePlan('rules'))) return;
    const { rules, presets } = ruleService.state;
    const choices = rules.map((rule) => ({
      value: rule.id,
      label: rule.name,
      description: describeRule(rule, presets).join(' · '),
    }));
    editValues((submit) => (
      <>
        <SheetTitle title="Apply a rule" />
        <ChoiceList
          choices={[{ value: null, label: 'None' }, ...choices]}
          selectedValue={values.ruleId}
          onSelect={(ruleId) => submit({ ruleId, presetId: null })}
        >
          <Row icon={PlusIcon} label="New rule" onPress={() => router.navigate('/rule/new')} />
        </ChoiceList>
      </>
    ));
  });

  return { editPassword, editPhotoSize, editSizeLimit, editRule };
}

export type OptionSheets = ReturnType<typeof useOptionSheets>;
