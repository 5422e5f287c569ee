import { StyleSheet, View } from 'react-native';

import { ArchiveGlyph } from '@/ui/ArchiveGlyph';
import { InfinityIcon, PencilIcon, SlidersHorizontalIcon, ZapIcon } from '@/ui/icons';
import { layout, useSizeClass } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme/ThemeProvider';

const BENEFITS = [
  { BenefitIcon: InfinityIcon, label: 'Unlimited exports' },
  { BenefitIcon: SlidersHorizontalIcon, label: 'Batch rules and shortcuts' },
  { BenefitIcon: PencilIcon, label: 'Metadata editor' },
  { BenefitIcon: ZapIcon, label: 'Priority builds and background alerts' },
];

export function PaywallHero({ title, pitch }: { title: string; pitch: string }) {
  const { colors } = useTheme();
  const { isShort } = useSizeClass();
  return (
    <View style={styles.hero}>
      {!isShort && <ArchiveGlyph height={72} />}
      <Text role="heading" variant="title" align="center" style={!isShort && styles.largeTitle}>
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {pitch}
      </Text>
      <View style={[styles.benefits, { gap: isShort ? 4 : 8 }]}>
        {BENEFITS.map(({ BenefitIcon, label }) => (
          <View key={label} style={layout.row}>
            <BenefitIcon size={19} color={colors.accent} />
            <Text
              variant={isShort ? 'caption' : 'body'}
              color="text"
              weight={500}
              style={layout.shrink}
            >
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: 8, marginBottom: 20 },
  largeTitle: { fontSize: 28, lineHeight: 36 },
  benefits: { marginTop: 6, maxWidth: '100%' },
});
