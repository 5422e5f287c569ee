import type { FileCategory } from '@/common/fileCategory';

export type ColorScheme = 'light' | 'dark' | 'highContrast';

const LIGHT_COLORS = {
  background: '#F4F5F8',
  surface: '#FFFFFF',
  surfaceMuted: '#E9EBF0',
  surfaceRaised: '#FFFFFF',
  track: '#DADDE5',
  separator: '#E4E6EC',
  text: '#12141A',
  textSecondary: '#5E6472',
  placeholder: '#6F7583',
  onAccent: '#FFFFFF',
  success: '#0B7A4B',
  successBackground: '#E0F5EA',
  warning: '#92560A',
  warningBackground: '#FDF1DC',
  danger: '#C92A3A',
  dangerBackground: '#FDE9EB',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  background: '#0C0D11',
  surface: '#181A21',
  surfaceMuted: '#252832',
  surfaceRaised: '#464C5C',
  track: '#3A3F4D',
  separator: '#262933',
  text: '#F3F4F7',
  textSecondary: '#9BA1B0',
  placeholder: '#868C9B',
  onAccent: '#0C0D11',
  success: '#55D69B',
  successBackground: '#12291F',
  warning: '#F5BC63',
  warningBackground: '#2E2311',
  danger: '#FF8791',
  dangerBackground: '#36171B',
};

const HIGH_CONTRAST_COLORS: Colors = {
  background: '#000000',
  surface: '#000000',
  surfaceMuted: '#262626',
  surfaceRaised: '#000000',
  track: '#6B6B6B',
  separator: '#FFFFFF',
  text: '#FFFFFF',
  textSecondary: '#FFFFFF',
  placeholder: '#A6A6A6',
  onAccent: '#000000',
  accent: '#FFE14D',
  accentBackground: '#000000',
  success: '#7DFFB8',
  successBackground: '#000000',
  warning: '#FFE14D',
  warningBackground: '#000000',
  danger: '#FFA3AA',
  dangerBackground: '#000000',
};

/** Each pair is the accent and its background. */
const ACCENTS = {
  blue: { light: ['#2F55F4', '#E8EDFF'], dark: ['#8AA2FF', '#1D2547'] },
  violet: { light: ['#6D3FE0', '#EFE9FE'], dark: ['#BBA0FF', '#2A2147'] },
  teal: { light: ['#08756B', '#DFF4F1'], dark: ['#4FD6C6', '#102B29'] },
  orange: { light: ['#B4460B', '#FDEDE2'], dark: ['#FFA66B', '#362214'] },
  pink: { light: ['#C01D69', '#FDE8F1'], dark: ['#FF8FC0', '#391828'] },
  graphite: { light: ['#3A4050', '#E6E8EE'], dark: ['#D3D7E2', '#2B2F3A'] },
} as const;

const CATEGORY_COLORS = {
  video: '#F0477A',
  photo: '#F59E0B',
  document: '#4C7DFF',
  directory: '#14B0A0',
  audio: '#9466F5',
};

export type AccentName = keyof typeof ACCENTS;
export const ACCENT_NAMES = Object.keys(ACCENTS) as AccentName[];

export type Colors = typeof LIGHT_COLORS & { accent: string; accentBackground: string };
export type ColorName = keyof Colors;

export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'neutral';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  accent: { foreground: 'accent', background: 'accentBackground' },
  success: { foreground: 'success', background: 'successBackground' },
  warning: { foreground: 'warning', background: 'warningBackground' },
  danger: { foreground: 'danger', background: 'dangerBackground' },
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
};

export function getColors(scheme: ColorScheme, accentName: AccentName): Colors {
  if (scheme === 'highContrast') return HIGH_CONTRAST_COLORS;
  const [accent, accentBackground] = ACCENTS[accentName][scheme];
  return { ...(scheme === 'light' ? LIGHT_COLORS : DARK_COLORS), accent, accentBackground };
}

export function getCategoryColor(category: FileCategory, colors: Colors): string {
  return category === 'other' ? colors.textSecondary : CATEGORY_COLORS[category];
}

/** Returns the six-digit `hexColor` at 15% opacity. */
export function getTintColor(hexColor: string): string {
  return `${hexColor}26`;
}
