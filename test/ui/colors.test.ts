import { ACCENT_NAMES, getColors, TONE_COLORS } from '@/ui/theme/colors';

const TEXT_COLORS = ['text', 'textSecondary', 'accent', 'success', 'warning', 'danger'];

/** Every pair of text colour and background that a component draws. */
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((name) => [
    [name, 'background'],
    [name, 'surface'],
  ]),
  ...Object.values(TONE_COLORS).map(({ foreground, background }) => [foreground, background]),
  ...['accent', 'danger', 'success', 'text'].map((name) => ['onAccent', name]),
  ['placeholder', 'surface'],
  ['text', 'surfaceMuted'],
  ['text', 'surfaceRaised'],
  ['text', 'accentBackground'],
  ['textSecondary', 'accentBackground'],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')]
    .map((byte) => byte / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', 4.5],
  ['dark', 4.5],
  ['highContrast', 7],
])('the %s theme', (scheme, minRatio) => {
  it.each(ACCENT_NAMES)(`has a contrast of ${minRatio}:1 with the %s accent`, (accentName) => {
    const colors = getColors(scheme, accentName);

    const failingPairs = COLOR_PAIRS.filter(
      (pair) => getContrastRatio(pair.map((name) => colors[name])) < minRatio,
    );

    expect(failingPairs).toEqual([]);
  });
});
