import { StyleSheet, View } from 'react-native';

import { layout, useSizeClass } from './layout';
import { Text } from './Text';
import { useTheme } from './theme/ThemeProvider';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors, outline } = useTheme();
  const { isLargeText } = useSizeClass();
  const selectedStyle = {
    ...outline,
    backgroundColor: colors.surfaceRaised,
    boxShadow: '0 1px 3px #0000001F',
  };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, { flexBasis: isLargeText ? '50%' : 0 }]}
          >
            <View style={[layout.center, styles.segment, isSelected && selectedStyle]}>
              <Text
                variant="heading"
                weight={isSelected ? 600 : 500}
                align="center"
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: 13 },
  target: { flexGrow: 1, padding: 3 },
  segment: { flexGrow: 1, borderRadius: 10 },
  label: { fontSize: 14 },
});
