import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path, Rect } from 'react-native-svg';

import { layout } from '@/ui/layout';
import { MOTION_DURATION_MS } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeProvider';

// Lengths are in the units of this view box, whose origin is the ring's centre.
const VIEW_BOX = '-150 -150 300 300';
const RING_RADIUS = 122;
const TOOTH_COUNT = 84;
const SLIDER_HALF_WIDTH_IN_TEETH = 2.4;
const CLOSED_TOOTH = { offset: 3.5, length: 12 };
const OPEN_TOOTH = { offset: 12, length: 7 };

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Draws radial teeth that sit alternately outside and inside the ring, clockwise from the top. */
function createTeethPath(fraction: number, side: 'closed' | 'open'): string {
  'worklet';
  const tooth = side === 'closed' ? CLOSED_TOOTH : OPEN_TOOTH;
  const sliderIndex = fraction * TOOTH_COUNT;
  let path = 'M0 0';
  for (let index = 0; index < TOOTH_COUNT; index += 1) {
    const distance = Math.abs(index - sliderIndex);
    const isUnderSlider = Math.min(distance, TOOTH_COUNT - distance) < SLIDER_HALF_WIDTH_IN_TEETH;
    const toothSide = index < sliderIndex ? 'closed' : 'open';
    if (isUnderSlider || toothSide !== side) continue;
    const angle = (2 * Math.PI * index) / TOOTH_COUNT;
    const radius =
      RING_RADIUS + (index % 2 === 0 ? tooth.offset : -tooth.offset) - tooth.length / 2;
    const x = Math.sin(angle);
    const y = -Math.cos(angle);
    path += `M${(radius * x).toFixed(1)} ${(radius * y).toFixed(1)}`;
    path += `l${(tooth.length * x).toFixed(1)} ${(tooth.length * y).toFixed(1)}`;
  }
  return path;
}

interface ZipperRingProps {
  fraction: number;
  size: number;
  children: ReactNode;
}

/** A circular zipper whose teeth close behind its slider. It animates on the UI thread. */
export function ZipperRing({ fraction, size, children }: ZipperRingProps) {
  const { colors } = useTheme();
  const animatedFraction = useSharedValue(0);
  useEffect(() => {
    animatedFraction.set(
      withTiming(fraction, { duration: MOTION_DURATION_MS, easing: Easing.linear }),
    );
  }, [animatedFraction, fraction]);

  const closedTeethProps = useAnimatedProps(() => ({
    d: createTeethPath(animatedFraction.get(), 'closed'),
  }));
  const openTeethProps = useAnimatedProps(() => ({
    d: createTeethPath(animatedFraction.get(), 'open'),
  }));
  const sliderStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${animatedFraction.get() * 360}deg` }],
  }));

  const toothStroke = { strokeWidth: 5.5, strokeLinecap: 'round' } as const;
  return (
    <View
      testID="zipper-ring"
      style={[layout.center, { width: size, height: size, overflow: 'hidden' }]}
    >
      <Svg width={size} height={size} viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
        <AnimatedPath
          {...toothStroke}
          animatedProps={openTeethProps}
          stroke={colors.textSecondary}
          opacity={0.3}
        />
        <AnimatedPath {...toothStroke} animatedProps={closedTeethProps} stroke={colors.accent} />
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, sliderStyle]}>
        <Svg width={size} height={size} viewBox={VIEW_BOX}>
          <Rect x={-19} y={-RING_RADIUS - 16} width={38} height={32} rx={12} fill={colors.accent} />
          <Rect
            x={-7}
            y={-RING_RADIUS - 4.5}
            width={14}
            height={9}
            rx={4.5}
            fill={colors.onAccent}
          />
        </Svg>
      </Animated.View>
      {children}
    </View>
  );
}
