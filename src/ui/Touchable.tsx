import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TARGET_SIZE } from './theme/metrics';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a pressed state and a 44 pt target. */
export function Touchable({ style, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [
        { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
        style,
        pressed && { opacity: 0.6 },
      ]}
    />
  );
}
