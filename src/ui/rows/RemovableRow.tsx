import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {
  ReduceMotion,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { TrashIcon } from '../icons';
import { layout } from '../layout';
import { Text } from '../Text';
import { useTheme } from '../theme/ThemeProvider';
import { Touchable } from '../Touchable';

const ACCESSIBILITY_ACTIONS = [{ name: 'remove', label: 'Remove' }];

interface RemovableRowProps {
  label: string;
  removeLabel: string;
  onRemove: () => void;
  children: ReactNode;
}

/** A swipe reveals Remove. So does a tap, for those who do not think of swiping. */
export function RemovableRow({ label, removeLabel, onRemove, children }: RemovableRowProps) {
  const { colors, isMotionEnabled } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const swipeDistance = useSharedValue(0);
  // The row narrows instead of sliding away, so that it still shows what would be removed.
  const contentStyle = useAnimatedStyle(() => ({ paddingLeft: swipeDistance.get() }));

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      animationOptions={{
        reduceMotion: isMotionEnabled ? ReduceMotion.Never : ReduceMotion.Always,
      }}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      renderRightActions={(_progress, translation) => (
        <RemoveButton
          label={removeLabel}
          onPress={onRemove}
          translation={translation}
          swipeDistance={swipeDistance}
        />
      )}
    >
      <Animated.View style={contentStyle}>
        <Touchable
          aria-label={label}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={onRemove}
          onPress={() => swipeableRef.current?.openRight()}
          style={[layout.row, styles.row]}
        >
          {children}
        </Touchable>
      </Animated.View>
    </Swipeable>
  );
}

interface RemoveButtonProps {
  label: string;
  onPress: () => void;
  /** `Swipeable` gives this to its actions only, so the button copies it to `swipeDistance`. */
  translation: SharedValue<number>;
  swipeDistance: SharedValue<number>;
}

function RemoveButton({ label, onPress, translation, swipeDistance }: RemoveButtonProps) {
  const { colors } = useTheme();
  useAnimatedReaction(
    () => Math.max(0, -translation.get()),
    (distance) => swipeDistance.set(distance),
  );
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[layout.center, styles.removeButton, { backgroundColor: colors.danger }]}
    >
      <TrashIcon size={19} color={colors.onAccent} />
      <Text variant="badge" color="onAccent">
        Remove
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: 9 },
  removeButton: { minWidth: 84, gap: 2, paddingHorizontal: 12 },
});
