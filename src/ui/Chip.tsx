import { StyleSheet, View } from 'react-native';

import type { Icon } from './icons';
import { layout } from './layout';
import { Text } from './Text';
import { RADII } from './theme/metrics';
import { useTheme } from './theme/ThemeProvider';
import { Touchable } from './Touchable';

interface PillProps {
  label: string;
  isHighlighted?: boolean;
  leadingIcon?: Icon;
  trailingIcon?: Icon;
}

/** The look of a chip, without its target. */
export function Pill({
  label,
  isHighlighted,
  leadingIcon: LeadingIcon,
  trailingIcon: TrailingIcon,
}: PillProps) {
  const { colors, outline } = useTheme();
  const color = isHighlighted ? 'accent' : 'text';
  const backgroundColor = isHighlighted ? colors.accentBackground : colors.surfaceMuted;
  const borderColor = isHighlighted ? colors.accent : colors.separator;
  return (
    <View style={[layout.tightRow, styles.pill, outline, { backgroundColor, borderColor }]}>
      {LeadingIcon && <LeadingIcon size={16} color={colors[color]} />}
      <Text
        variant="heading"
        weight={isHighlighted ? 600 : 500}
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {TrailingIcon && <TrailingIcon size={15} color={colors[color]} />}
    </View>
  );
}

interface ChipProps extends PillProps {
  onPress: () => void;
  /** Set only for a chip that is one of several choices. */
  isSelected?: boolean;
  accessibilityLabel?: string;
}

export function Chip({ onPress, isSelected, accessibilityLabel, ...pillProps }: ChipProps) {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibilityLabel ?? pillProps.label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Pill isHighlighted={isSelected} {...pillProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: 256, paddingVertical: 4 },
  pill: { paddingHorizontal: 14, paddingVertical: 7, borderRadius: RADII.pill },
  label: { flexShrink: 1, fontSize: 14 },
});
