import { StyleSheet, View } from 'react-native';
import { entries, groupBy, sortBy, sumBy } from 'remeda';

import type { FileCategory } from '@/common/fileCategory';
import { formatByteParts, formatCount } from '@/common/format';
import type { StagedItem } from '@/staging/StagedItem';
import { Card } from '@/ui/Card';
import { layout } from '@/ui/layout';
import { SegmentedBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { getCategoryColor } from '@/ui/theme/colors';
import { useTheme } from '@/ui/theme/ThemeProvider';

const CATEGORY_LABELS: Record<FileCategory, string> = {
  video: 'Videos',
  directory: 'Folders',
  document: 'Documents',
  photo: 'Photos',
  audio: 'Audio',
  other: 'Other',
};

export function TotalCard({ items }: { items: readonly StagedItem[] }) {
  const { colors } = useTheme();
  const categoryTotals = entries(groupBy(items, (item) => item.category)).map(
    ([category, members]) => ({
      label: CATEGORY_LABELS[category],
      color: getCategoryColor(category, colors),
      weight: sumBy(members, (item) => item.sizeBytes),
    }),
  );
  const segments = sortBy(categoryTotals, [({ weight }) => weight, 'desc']).filter(
    ({ weight }) => weight > 0,
  );
  const { value, unit } = formatByteParts(sumBy(items, (item) => item.sizeBytes));
  const itemCountText = formatCount(items.length, 'item');

  return (
    <Card accessible aria-label={`Total ${value} ${unit}, ${itemCountText}`}>
      <View style={[layout.splitRow, styles.baseline]}>
        <View style={[layout.tightRow, styles.baseline]}>
          <Text variant="display" isTabular>
            {value}
          </Text>
          <Text variant="headline" weight={600} color="textSecondary">
            {unit}
          </Text>
        </View>
        <Text color="textSecondary">{itemCountText}</Text>
      </View>
      {segments.length > 0 && (
        <>
          <SegmentedBar segments={segments} />
          <View style={[layout.wrappingRow, styles.legend]}>
            {segments.map(({ label, color }) => (
              <View key={label} style={layout.tightRow}>
                <View style={[styles.legendDot, { backgroundColor: color }]} />
                <Text variant="caption">{label}</Text>
              </View>
            ))}
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  baseline: { alignItems: 'baseline' },
  legend: { columnGap: 14, rowGap: 4 },
  legendDot: { width: 8, height: 8, borderRadius: 4 },
});
