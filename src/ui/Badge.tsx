import { StyleSheet, View } from 'react-native';

import { LockIcon, type Icon } from './icons';
import { layout } from './layout';
import { Text } from './Text';
import { TONE_COLORS, type Tone } from './theme/colors';
import { RADII } from './theme/metrics';
import { useTheme } from './theme/ThemeProvider';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: Icon;
  /** Fits a line of text without making it taller. */
  isDense?: boolean;
}

export function Badge({ label, tone = 'neutral', icon: BadgeIcon, isDense }: BadgeProps) {
  const { colors, outline } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      style={[
        styles.badge,
        isDense && { paddingVertical: 1 },
        outline,
        { backgroundColor: colors[background], borderColor: colors[foreground] },
      ]}
    >
      {BadgeIcon && <BadgeIcon size={12} strokeWidth={2.4} color={colors[foreground]} />}
      <Text variant="badge" color={foreground} numberOfLines={1} style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}

export function PremiumBadge() {
  return <Badge label="Premium" tone="accent" icon={LockIcon} />;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: RADII.pill,
  },
});
