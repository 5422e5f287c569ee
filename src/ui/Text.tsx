import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from './theme/colors';
import { useTheme } from './theme/ThemeProvider';
import { getTypography, type FontWeight, type TextVariant } from './theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'center' | 'right';
  /** Gives every digit one width, for numbers that change. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = variant === 'caption' ? 'textSecondary' : 'text',
  weight,
  align,
  isTabular,
  style,
  ...textProps
}: TextProps) {
  const { colors, isBoldText } = useTheme();
  const typography = getTypography(variant, isBoldText, weight);
  return (
    <NativeText
      maxFontSizeMultiplier={typography.maxScale}
      style={[
        typography.style,
        { color: colors[color], textAlign: align },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
