import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';

export const FONT_SOURCES = {
  Inter400: Inter_400Regular,
  Inter500: Inter_500Medium,
  Inter600: Inter_600SemiBold,
  Inter700: Inter_700Bold,
  Inter800: Inter_800ExtraBold,
};

export type FontWeight = 400 | 500 | 600 | 700;

/** `maxScale` caps the system font scale: text that is already large grows less. */
const TEXT_VARIANTS = {
  hero: { fontSize: 60, lineHeight: 68, weight: 700, letterSpacing: -2, maxScale: 1 },
  display: { fontSize: 40, lineHeight: 48, weight: 700, letterSpacing: -1.4, maxScale: 1.25 },
  screenTitle: { fontSize: 32, lineHeight: 40, weight: 700, letterSpacing: -1, maxScale: 1.25 },
  title: { fontSize: 22, lineHeight: 28, weight: 700, letterSpacing: -0.5, maxScale: 1.6 },
  headline: { fontSize: 19, lineHeight: 24, weight: 700, letterSpacing: -0.4, maxScale: 1.8 },
  button: { fontSize: 17, lineHeight: 22, weight: 600, letterSpacing: -0.2, maxScale: 1.8 },
  row: { fontSize: 16, lineHeight: 21, weight: 500, letterSpacing: -0.2, maxScale: 2 },
  heading: { fontSize: 15, lineHeight: 20, weight: 600, letterSpacing: -0.15, maxScale: 2 },
  body: { fontSize: 15, lineHeight: 22, weight: 400, letterSpacing: -0.1, maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 18, weight: 400, letterSpacing: -0.1, maxScale: 2 },
  badge: { fontSize: 12, lineHeight: 16, weight: 600, letterSpacing: -0.1, maxScale: 2 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export function getTypography(variant: TextVariant, isBoldText: boolean, weight?: FontWeight) {
  const { weight: defaultWeight, maxScale, ...metrics } = TEXT_VARIANTS[variant];
  const finalWeight = Math.min(800, (weight ?? defaultWeight) + (isBoldText ? 200 : 0));
  return { style: { ...metrics, fontFamily: `Inter${finalWeight}` }, maxScale };
}
