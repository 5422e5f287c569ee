import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Confirmation, DISCARD_QUESTION } from './Confirmation';
import { SheetFrame } from './SheetFrame';

const SetHasChangesContext = createContext<((hasChanges: boolean) => void) | null>(null);

interface GuardedSheetProps {
  isClosing: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that asks before a dismissal discards what `useSheetDiscardGuard` reports. */
export function GuardedSheet({ isClosing, onClose, children }: GuardedSheetProps) {
  const [hasChanges, setHasChanges] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  function handleDismissal() {
    Keyboard.dismiss();
    if (hasChanges && !isClosing) setIsConfirming(!isConfirming);
    else onClose();
  }

  return (
    <SheetFrame isClosing={isClosing} isGuarded={hasChanges} onDismiss={handleDismissal}>
      <View style={[styles.content, isConfirming && { display: 'none' }]}>
        <SetHasChangesContext value={setHasChanges}>{children}</SetHasChangesContext>
      </View>
      {isConfirming && (
        <View style={styles.content}>
          <Confirmation
            {...DISCARD_QUESTION}
            onAnswer={(isConfirmed) => (isConfirmed ? onClose() : setIsConfirming(false))}
          />
        </View>
      )}
    </SheetFrame>
  );
}

export function useSheetDiscardGuard(hasChanges: boolean): void {
  const setHasChanges = use(SetHasChangesContext);
  if (!setHasChanges) throw new Error('useSheetDiscardGuard requires a GuardedSheet');
  useEffect(() => setHasChanges(hasChanges), [hasChanges, setHasChanges]);
}

const styles = StyleSheet.create({
  content: { gap: 16, paddingHorizontal: 20, paddingBottom: 16 },
});
