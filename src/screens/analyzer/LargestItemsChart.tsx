import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { sortBy } from 'remeda';

import { formatBytes } from '@/common/format';
import { getItemReference, type StagedItem } from '@/staging/StagedItem';
import { Card } from '@/ui/Card';
import { FileName } from '@/ui/FileName';
import { IconButton } from '@/ui/IconButton';
import { CircleMinusIcon } from '@/ui/icons';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { getCategoryColor } from '@/ui/theme/colors';
import { useTheme } from '@/ui/theme/ThemeProvider';

import { useRemoveSources } from '../common/useRemoveSources';

const MAX_ROW_COUNT = 10;
const BAR_THICKNESS = 10;

export function LargestItemsChart({ items }: { items: readonly StagedItem[] }) {
  const { colors } = useTheme();
  const removeSources = useRemoveSources();
  const largestItems = sortBy(items, [(item) => item.sizeBytes, 'desc']).slice(0, MAX_ROW_COUNT);
  const maxBytes = Math.max(1, largestItems[0]?.sizeBytes ?? 0);
  return (
    <Card testID="largest-items" style={styles.card}>
      {largestItems.map((item) => (
        <View key={item.id} style={[layout.tightRow, styles.row]}>
          <View style={[layout.fill, styles.labelledBar]}>
            <View style={layout.row}>
              <View style={layout.fill}>
                <FileName name={item.displayName} variant="heading" weight={500} />
              </View>
              <Text variant="caption" weight={500}>
                {formatBytes(item.sizeBytes)}
              </Text>
            </View>
            <Bar
              fraction={item.sizeBytes / maxBytes}
              color={getCategoryColor(item.category, colors)}
            />
          </View>
          <IconButton
            icon={CircleMinusIcon}
            label={`Remove ${item.displayName}`}
            onPress={() => removeSources([getItemReference(item)], item.displayName)}
          />
        </View>
      ))}
    </Card>
  );
}

/**
 * One chart for each row, so that a row can grow with the font scale. The chart is vertical and
 * rotated here, because its own horizontal mode shifts it to make room for axis labels.
 */
function Bar({ fraction, color }: { fraction: number; color: string }) {
  const [length, setLength] = useState(0);
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setLength(nativeEvent.layout.width)}
      style={[layout.center, styles.barTrack]}
    >
      {length > 0 && (
        <View style={[styles.rotatedChart, { height: length }]}>
          <BarChart
            data={[{ value: Math.max(fraction * length, BAR_THICKNESS), frontColor: color }]}
            maxValue={length}
            height={length}
            width={BAR_THICKNESS}
            barWidth={BAR_THICKNESS}
            barBorderRadius={4}
            initialSpacing={0}
            endSpacing={0}
            spacing={0}
            yAxisLabelWidth={0}
            yAxisExtraHeight={0}
            yAxisThickness={0}
            xAxisThickness={0}
            hideAxesAndRules
            disablePress
            disableScroll
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 10, paddingRight: 4 },
  row: { paddingVertical: 2 },
  labelledBar: { gap: 4 },
  barTrack: { height: BAR_THICKNESS, overflow: 'hidden', pointerEvents: 'none' },
  rotatedChart: { width: BAR_THICKNESS, transform: [{ rotate: '90deg' }] },
});
