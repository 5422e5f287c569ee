import { useEffect, useState, type ReactNode } from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from '../IconButton';
import { XIcon } from '../icons';
import { useSizeClass } from '../layout';
import { RADII } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { ToastOutlet } from '../toast/ToastOutlet';
import { SheetScrollView } from './SheetScrollView';

const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;
const HANDLE_AREA_HEIGHT = 32;
const MAX_PANEL_WIDTH = 460;

interface SheetFrameProps {
  isClosing: boolean;
  /** True when `onDismiss` keeps the sheet open, so that a dragged panel must return. */
  isGuarded: boolean;
  onDismiss: () => void;
  children: ReactNode;
}

/** The backdrop and panel of a sheet. A drag, a tap outside or Android's back button dismisses it. */
export function SheetFrame({ isClosing, isGuarded, onDismiss, children }: SheetFrameProps) {
  const { colors, outline, motionDurationMs } = useTheme();
  const { isWide } = useSizeClass();
  const { height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [isScrollable, setIsScrollable] = useState(false);
  const visibility = useSharedValue(motionDurationMs === 0 ? 1 : 0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    const easing = isClosing ? Easing.in(Easing.quad) : Easing.out(Easing.cubic);
    visibility.set(withTiming(isClosing ? 0 : 1, { duration: motionDurationMs, easing }));
  }, [isClosing, motionDurationMs, visibility]);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(10)
    // Content that scrolls keeps its own vertical drags, which leaves the handle.
    .hitSlop(isScrollable ? { top: 0, height: HANDLE_AREA_HEIGHT } : 0)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      const isDismissal = translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY;
      if (isDismissal) scheduleOnRN(onDismiss);
      if (!isDismissal || isGuarded) dragOffset.set(withTiming(0, { duration: motionDurationMs }));
    });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: visibility.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragOffset.get() + (1 - visibility.get()) * windowHeight }],
  }));

  return (
    <View
      role="dialog"
      accessibilityViewIsModal
      onAccessibilityEscape={onDismiss}
      style={styles.overlay}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[
          styles.placement,
          { paddingTop: insets.top + 16, justifyContent: isWide ? 'center' : 'flex-end' },
        ]}
      >
        <Pressable
          role="button"
          aria-label="Close sheet"
          // A tap that was meant to put the keyboard away must not discard what was typed.
          onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : onDismiss())}
          style={StyleSheet.absoluteFill}
        />
        <GestureDetector gesture={dragGesture}>
          <Animated.View
            style={[
              styles.panel,
              outline,
              { backgroundColor: colors.surface, pointerEvents: isClosing ? 'none' : 'auto' },
              isWide
                ? { marginBottom: insets.bottom + 8 }
                : [styles.dockedPanel, { paddingBottom: insets.bottom }],
              panelStyle,
            ]}
          >
            <View style={styles.handleArea}>
              {!isWide && (
                <View style={[styles.handle, { backgroundColor: colors.textSecondary }]} />
              )}
            </View>
            <SheetScrollView onScrollableChange={setIsScrollable}>{children}</SheetScrollView>
            {isWide && (
              <View style={styles.closeButton}>
                <IconButton icon={XIcon} label="Close dialog" onPress={onDismiss} />
              </View>
            )}
          </Animated.View>
        </GestureDetector>
      </KeyboardAvoidingView>
      <View style={[styles.toastArea, { top: insets.top + 8 }]}>
        <ToastOutlet isErrorOnly />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
  backdrop: { backgroundColor: '#00000094' },
  placement: { flex: 1, alignItems: 'center' },
  panel: { flexShrink: 1, width: '100%', maxWidth: MAX_PANEL_WIDTH, borderRadius: RADII.sheet },
  dockedPanel: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0, borderBottomWidth: 0 },
  handleArea: { height: HANDLE_AREA_HEIGHT, alignItems: 'center', paddingTop: 8 },
  closeButton: { position: 'absolute', top: 6, right: 6 },
  handle: { width: 36, height: 5, borderRadius: 3, opacity: 0.35 },
  toastArea: { position: 'absolute', alignSelf: 'center', width: '92%', maxWidth: MAX_PANEL_WIDTH },
});
