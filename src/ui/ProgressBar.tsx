import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from './theme/ThemeProvider';

interface Segment {
  color: string;
  weight: number;
}

/** A bar divided in proportion to its segments' weights. */
export function SegmentedBar({ segments, height = 12 }: { segments: Segment[]; height?: number }) {
  return (
    <View style={styles.bar}>
      {segments.map(
        ({ color, weight }, index) =>
          weight > 0 && (
            <View
              key={index}
              style={[styles.segment, { height, flexGrow: weight, backgroundColor: color }]}
            />
          ),
      )}
    </View>
  );
}

interface ProgressBarProps {
  label: string;
  fraction: number;
  height?: number;
}

export function ProgressBar({ label, fraction, height = 8 }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.floor(Math.min(1, fraction) * 100);
  return (
    <View {...getProgressAccessibilityProps(label, percent)}>
      <SegmentedBar
        height={height}
        segments={[
          { color: colors.accent, weight: percent },
          { color: colors.track, weight: 100 - percent },
        ]}
      />
    </View>
  );
}

export function getProgressAccessibilityProps(label: string, percent: number): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
  };
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { flexBasis: 0, minWidth: 6, borderRadius: 4 },
});
