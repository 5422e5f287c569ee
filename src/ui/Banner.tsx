import { StyleSheet, View } from 'react-native';

import { ChevronRightIcon, type Icon } from './icons';
import { layout } from './layout';
import { Text } from './Text';
import { TONE_COLORS, type Tone } from './theme/colors';
import { CARD_PADDING, RADII } from './theme/metrics';
import { useTheme } from './theme/ThemeProvider';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  tone: Tone;
  icon: Icon;
  title: string;
  description?: string;
  /** Announces the banner: for one that appears as the result of an action. */
  isAlert?: boolean;
  onPress?: () => void;
}

export function Banner({
  tone,
  icon: BannerIcon,
  title,
  description,
  isAlert,
  onPress,
}: BannerProps) {
  const { colors, outline } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  useAnnouncement(isAlert ? title : null);

  const style = [layout.row, styles.banner, outline, { backgroundColor: colors[background] }];
  const content = (
    <>
      <BannerIcon size={18} color={colors[foreground]} />
      <View style={layout.fill}>
        <Text
          variant="heading"
          weight={description ? 600 : 500}
          color={foreground}
          style={styles.title}
        >
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color={foreground}>
            {description}
          </Text>
        )}
      </View>
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={description}
      onPress={() => onPress()}
      style={style}
    >
      {content}
      <ChevronRightIcon size={18} color={colors[foreground]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: CARD_PADDING, paddingVertical: 12, borderRadius: RADII.button },
  title: { fontSize: 14 },
});
