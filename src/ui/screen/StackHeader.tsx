import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../IconButton';
import { ChevronDownIcon, ChevronLeftIcon, XIcon } from '../icons';
import { layout } from '../layout';
import { useCloseScreen } from '../navigation';
import { Text } from '../Text';
import { MIN_TARGET_SIZE, SCREEN_MARGIN } from '../theme/metrics';

const EXIT_BUTTONS = {
  back: { icon: ChevronLeftIcon, label: 'Back' },
  close: { icon: XIcon, label: 'Close' },
  minimize: { icon: ChevronDownIcon, label: 'Continue in the background' },
};

interface StackHeaderProps {
  title?: string;
  exitKind?: keyof typeof EXIT_BUTTONS;
  onExit?: () => void;
  children?: ReactNode;
}

export function StackHeader({ title, exitKind = 'back', onExit, children }: StackHeaderProps) {
  const closeScreen = useCloseScreen();
  return (
    <View style={[layout.row, styles.header]}>
      <IconButton {...EXIT_BUTTONS[exitKind]} isRaised onPress={onExit ?? closeScreen} />
      <View style={layout.fill}>
        {title !== undefined && (
          <Text role="heading" variant="button" align="center" numberOfLines={1}>
            {title}
          </Text>
        )}
      </View>
      <View style={styles.accessory}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
  accessory: { minWidth: MIN_TARGET_SIZE },
});
