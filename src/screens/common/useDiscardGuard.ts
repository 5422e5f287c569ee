import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { TriangleAlertIcon } from '@/ui/icons';
import { navigateBack } from '@/ui/navigation';
import { useConfirm } from '@/ui/sheet/useConfirm';

/**
 * Asks before any way of leaving the screen discards typed changes. Returns the function that
 * leaves without asking, for use after a save.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const [isLeaving, setIsLeaving] = useState(false);

  usePreventRemove(hasChanges && !isLeaving, ({ data }) => {
    void requestConfirmation({
      icon: TriangleAlertIcon,
      tone: 'danger',
      title: 'Discard your changes?',
      message: "They haven't been saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  useEffect(() => {
    if (isLeaving) navigateBack();
  }, [isLeaving]);

  return () => setIsLeaving(true);
}
