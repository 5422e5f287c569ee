import { StyleSheet, View } from 'react-native';
import Svg, { ClipPath, Defs, G, Path, Rect } from 'react-native-svg';
import { capitalize } from 'remeda';

import type { Settings } from '@/settings/SettingsService';
import { Card } from '@/ui/Card';
import { CheckIcon } from '@/ui/icons';
import { layout, useSizeClass } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { ACCENT_NAMES, getColors, type Colors } from '@/ui/theme/colors';
import { useTheme } from '@/ui/theme/ThemeProvider';
import { Touchable } from '@/ui/Touchable';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'highContrast', label: 'High contrast' },
] as const;

type Appearance = Pick<Settings, 'theme' | 'accent'>;

export function AppearanceCard({
  theme,
  accent,
  onChange,
}: Appearance & { onChange: (changes: Partial<Appearance>) => void }) {
  const { colors, scheme } = useTheme();
  const { isLargeText } = useSizeClass();
  return (
    <Card style={styles.card}>
      <View role="radiogroup" aria-label="Theme" style={styles.options}>
        {THEME_OPTIONS.map(({ value, label }) => (
          <Touchable
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={value === theme}
            onPress={() => onChange({ theme: value })}
            style={{ width: isLargeText ? '50%' : '25%', gap: 4 }}
          >
            <View
              style={[
                styles.selectionRing,
                { borderColor: value === theme ? colors.accent : colors.surface },
              ]}
            >
              <ThemeSample theme={value} accent={accent} />
            </View>
            <Text
              variant="badge"
              weight={value === theme ? 600 : 500}
              color={value === theme ? 'accent' : 'textSecondary'}
              align="center"
            >
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
      {scheme === 'highContrast' ? (
        <Text variant="caption" align="center">
          High contrast always uses a yellow accent.
        </Text>
      ) : (
        <View role="radiogroup" aria-label="Accent colour" style={styles.options}>
          {ACCENT_NAMES.map((name) => (
            <Touchable
              key={name}
              role="radio"
              aria-label={capitalize(name)}
              aria-checked={name === accent}
              onPress={() => onChange({ accent: name })}
              style={layout.center}
            >
              <View
                style={[
                  layout.center,
                  styles.swatch,
                  { backgroundColor: getColors(scheme, name).accent },
                ]}
              >
                {name === accent && (
                  <CheckIcon size={20} strokeWidth={2.6} color={colors.onAccent} />
                )}
              </View>
            </Touchable>
          ))}
        </View>
      )}
    </Card>
  );
}

function ThemeSample({ theme, accent }: Appearance) {
  const { colors } = useTheme();
  return (
    <View style={[styles.sample, { borderColor: colors.separator }]}>
      <Svg width="100%" height="100%" viewBox="0 0 76 60" preserveAspectRatio="xMidYMid slice">
        <SampleShapes colors={getColors(theme === 'system' ? 'light' : theme, accent)} />
        {theme === 'system' && (
          <>
            <Defs>
              <ClipPath id="darkHalf">
                <Path d="M50 0H76V60H28Z" />
              </ClipPath>
            </Defs>
            <G clipPath="url(#darkHalf)">
              <SampleShapes colors={getColors('dark', accent)} />
            </G>
          </>
        )}
      </Svg>
    </View>
  );
}

function SampleShapes({ colors }: { colors: Colors }) {
  return (
    <>
      <Rect width={76} height={60} fill={colors.background} />
      <Rect x={10} y={12} width={34} height={9} rx={4.5} fill={colors.accent} />
      <Rect x={10} y={28} width={56} height={19} rx={6} fill={colors.textSecondary} opacity={0.3} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12 },
  options: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 8 },
  selectionRing: { padding: 2, borderWidth: 2, borderRadius: 16 },
  sample: { aspectRatio: 76 / 60, borderWidth: 1, borderRadius: 12, overflow: 'hidden' },
  swatch: { width: 38, height: 38, borderRadius: 19 },
});
