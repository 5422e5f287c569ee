import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '../theme/ThemeProvider';
import { Row, type RowContent } from './Row';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends RowContent {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row that is one switch, so that the whole row is its target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const { colors, motionDurationMs } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: motionDurationMs }) },
    ],
  }));
  return (
    <Row {...rowProps} role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.track }]}>
        <Animated.View
          style={[
            styles.thumb,
            { backgroundColor: isOn ? colors.onAccent : '#FFFFFF' },
            thumbStyle,
          ]}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { width: 51, height: 31, padding: 2, borderRadius: 16 },
  thumb: { width: 27, height: 27, borderRadius: 14, boxShadow: '0 1px 3px #00000040' },
});
