import { useIsFocused } from 'expo-router';
import { use } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { IconButton } from '../IconButton';
import { CircleAlertIcon, XIcon } from '../icons';
import { layout } from '../layout';
import { Text } from '../Text';
import { MOTION_DURATION_MS, RADII } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Touchable } from '../Touchable';
import { useShowToast, VisibleToastContext } from './ToastProvider';

export function ToastOutlet({ isErrorOnly = false }: { isErrorOnly?: boolean }) {
  const { colors, isMotionEnabled } = useTheme();
  const toast = use(VisibleToastContext);
  const showToast = useShowToast();
  const isFocused = useIsFocused();
  if (!toast || !isFocused || (isErrorOnly && !toast.isError)) return null;

  const { message, isError, action } = toast;
  const runAction = () => {
    action?.onPress();
    showToast(null);
  };
  return (
    <Animated.View
      entering={isMotionEnabled ? FadeInDown.duration(MOTION_DURATION_MS) : undefined}
      style={[layout.row, styles.toast, { backgroundColor: isError ? colors.danger : colors.text }]}
    >
      {isError && <CircleAlertIcon size={20} color={colors.onAccent} />}
      <Text
        variant="heading"
        weight={500}
        color="onAccent"
        numberOfLines={action ? 2 : undefined}
        style={styles.message}
      >
        {message}
      </Text>
      {action ? (
        <Touchable
          aria-label={action.label}
          onPress={runAction}
          style={[layout.center, styles.action]}
        >
          <Text variant="heading" weight={700} color="onAccent">
            {action.label}
          </Text>
        </Touchable>
      ) : (
        <IconButton icon={XIcon} label="Dismiss" color="onAccent" onPress={runAction} />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: { padding: 4, paddingLeft: 16, borderRadius: RADII.button },
  message: { flex: 1, marginVertical: 8 },
  action: { paddingHorizontal: 12 },
});
