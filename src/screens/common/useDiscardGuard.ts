import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { useCloseScreen } from '@/ui/navigation';
import { DISCARD_QUESTION } from '@/ui/sheet/Confirmation';
import { useConfirm } from '@/ui/sheet/useConfirm';
import { useShowToast } from '@/ui/toast/ToastProvider';

interface FormState {
  hasChanges: boolean;
  /** A running save cannot be discarded, and if it fails the form must still hold the changes. */
  isSaving?: boolean;
}

/**
 * Asks before any way of leaving the screen discards typed changes. Returns the function that
 * leaves without asking, for use after a save.
 */
export function useDiscardGuard({ hasChanges, isSaving = false }: FormState): () => void {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const requestConfirmation = useConfirm();
  const showToast = useShowToast();
  const [isLeaving, setIsLeaving] = useState(false);

  usePreventRemove(hasChanges && !isLeaving, ({ data }) => {
    if (isSaving) {
      showToast({ message: 'Your changes are still being saved' });
      return;
    }
    void requestConfirmation(DISCARD_QUESTION).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  useEffect(() => {
    if (isLeaving) closeScreen();
  }, [closeScreen, isLeaving]);

  return () => setIsLeaving(true);
}
