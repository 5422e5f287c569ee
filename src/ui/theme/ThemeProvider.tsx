import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, useColorScheme, type ViewStyle } from 'react-native';

import { getColors, type AccentName, type Colors, type ColorScheme } from './colors';
import { MOTION_DURATION_MS } from './metrics';

interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  /** The border that separates a surface from the background in high contrast. */
  outline: Required<Pick<ViewStyle, 'borderColor'>> & { borderWidth: number };
  isBoldText: boolean;
  isMotionEnabled: boolean;
  /** Zero when motion is off. */
  motionDurationMs: number;
}

interface ThemeProviderProps {
  theme?: ColorScheme | 'system';
  accent?: AccentName;
  boldText?: boolean;
  animations?: boolean;
  children: ReactNode;
}

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({
  theme = 'system',
  accent = 'blue',
  boldText = false,
  animations = true,
  children,
}: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  const isMotionEnabled = !useSystemReducedMotion() && animations;

  const value = useMemo<Theme>(() => {
    const colors = getColors(scheme, accent);
    return {
      scheme,
      colors,
      outline: { borderColor: colors.separator, borderWidth: scheme === 'highContrast' ? 1.5 : 0 },
      isBoldText: boldText,
      isMotionEnabled,
      motionDurationMs: isMotionEnabled ? MOTION_DURATION_MS : 0,
    };
  }, [scheme, accent, boldText, isMotionEnabled]);

  return <ThemeContext value={value}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('useTheme requires a ThemeProvider');
  return theme;
}

function useSystemReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return isReduced;
}
