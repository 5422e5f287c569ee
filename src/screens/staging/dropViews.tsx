import { StyleSheet, View } from 'react-native';

import { ImportIcon } from '@/ui/icons';
import { layout } from '@/ui/layout';
import { Message } from '@/ui/StateView';
import { Text } from '@/ui/Text';
import { CARD_GAP, RADII, SCREEN_MARGIN } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeProvider';

export function DropHint() {
  const { colors } = useTheme();
  return (
    <View
      style={[
        layout.row,
        styles.dashedFrame,
        styles.hint,
        { borderColor: `${colors.textSecondary}66` },
      ]}
    >
      <ImportIcon size={20} color={colors.textSecondary} />
      <Text color="textSecondary" style={layout.shrink}>
        Drop files here from another app
      </Text>
    </View>
  );
}

export function DropHighlight() {
  const { colors } = useTheme();
  const colorStyle = { borderColor: colors.accent, backgroundColor: colors.accentBackground };
  return (
    <View style={[styles.dashedFrame, styles.highlight, colorStyle]}>
      <Message icon={ImportIcon} title="Drop to add" message="Let go to stage these files." />
    </View>
  );
}

const styles = StyleSheet.create({
  dashedFrame: {
    justifyContent: 'center',
    padding: 24,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: RADII.card,
  },
  hint: { minHeight: 112, marginTop: CARD_GAP },
  highlight: {
    position: 'absolute',
    inset: 0,
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: CARD_GAP,
    pointerEvents: 'none',
  },
});
