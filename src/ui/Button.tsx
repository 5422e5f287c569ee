import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { Icon } from './icons';
import { layout } from './layout';
import { Text } from './Text';
import { TONE_COLORS, type ColorName } from './theme/colors';
import { RADII } from './theme/metrics';
import { useTheme } from './theme/ThemeProvider';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { foreground: 'onAccent', background: 'accent' },
  destructive: { foreground: 'onAccent', background: 'danger' },
  tonal: TONE_COLORS.accent,
  tonalDestructive: TONE_COLORS.danger,
  plain: { foreground: 'accent', background: null },
} satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: Icon;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers where several buttons share it. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: ButtonIcon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors, outline } = useTheme();
  const isPlain = variant === 'plain';
  const { foreground, background } = isDisabled ? TONE_COLORS.neutral : VARIANT_COLORS[variant];
  const isOutlined = !isPlain && foreground !== 'onAccent';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        !isPlain && (isCompact ? styles.compact : styles.regular),
        !isPlain && background && { backgroundColor: colors[background] },
        isOutlined && { ...outline, borderColor: colors[foreground] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {!isBusy && ButtonIcon && (
        <ButtonIcon size={isCompact ? 16 : 20} color={colors[foreground]} />
      )}
      <Text
        variant={isCompact ? 'heading' : 'button'}
        color={foreground}
        align="center"
        style={layout.shrink}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  regular: { minHeight: 54, padding: 12, gap: 8, borderRadius: RADII.button },
  disabled: { opacity: 0.7, borderStyle: 'dashed' },
  compact: { paddingHorizontal: 16, paddingVertical: 8, borderRadius: 22 },
});
