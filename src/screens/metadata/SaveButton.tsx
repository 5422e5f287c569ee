import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { MetadataEdit } from '@/archives/metadata/MetadataService';
import { useServices } from '@/services/ServicesContext';
import { Button } from '@/ui/Button';
import { LockIcon } from '@/ui/icons';
import { ProgressBar } from '@/ui/ProgressBar';
import { useShowToast } from '@/ui/toast/ToastProvider';
import { useAction } from '@/ui/useAction';

import { usePaywall } from '../paywall/usePaywall';

interface SaveButtonProps {
  archiveId: string;
  edit: MetadataEdit;
  isDisabled: boolean;
  onSavingChange: (isSaving: boolean) => void;
  onSaved: () => void;
}

export function SaveButton({
  archiveId,
  edit,
  isDisabled,
  onSavingChange,
  onSaved,
}: SaveButtonProps) {
  const { metadataService } = useServices();
  const { isLocked, requirePlan } = usePaywall();
  const showToast = useShowToast();
  const [percent, setPercent] = useState(0);
  const [saveEdit, isSaving] = useAction(async () => {
    Keyboard.dismiss();
    setPercent(0);
    if (!(await requirePlan('metadata'))) return;
    onSavingChange(true);
    await metadataService
      .editMetadata(archiveId, edit, (fraction) => setPercent(Math.floor(fraction * 100)))
      .finally(() => onSavingChange(false));
    showToast({ message: 'Changes saved' });
    onSaved();
  });
  return (
    <>
      {isSaving && <ProgressBar label="Saving changes" fraction={percent / 100} />}
      <Button
        label="Save changes"
        icon={isLocked ? LockIcon : undefined}
        isBusy={isSaving}
        isDisabled={isDisabled}
        onPress={saveEdit}
      />
    </>
  );
}
