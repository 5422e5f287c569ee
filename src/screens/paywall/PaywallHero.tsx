import { StyleSheet, View } from 'react-native';

import { ArchiveGlyph } from '@/ui/ArchiveGlyph';
import { InfinityIcon, PencilIcon, SlidersHorizontalIcon, ZapIcon } from '@/ui/icons';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme/ThemeProvider';

const BENEFITS = [
  { BenefitIcon: InfinityIcon, label: 'Unlimited exports' },
  { BenefitIcon: SlidersHorizontalIcon, label: 'Batch rules and shortcuts' },
  { BenefitIcon: PencilIcon, label: 'Metadata editor' },
  { BenefitIcon: ZapIcon, label: 'Priority builds and background alerts' },
];

export function PaywallHero({ title, pitch }: { title: string; pitch: string }) {
  return (
    <View style={styles.hero}>
      <ArchiveGlyph height={72} />
      <Text role="heading" variant="title" align="center" style={styles.largeTitle}>
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {pitch}
      </Text>
    </View>
  );
}

export function BenefitList() {
  const { colors } = useTheme();
  return (
    <View style={styles.benefits}>
      {BENEFITS.map(({ BenefitIcon, label }) => (
        <View key={label} style={layout.row}>
          <BenefitIcon size={19} color={colors.accent} />
          <Text weight={500} style={layout.shrink}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: 8 },
  largeTitle: { fontSize: 28, lineHeight: 36 },
  benefits: { alignSelf: 'center', gap: 8, maxWidth: '100%', marginTop: 14, marginBottom: 20 },
});
