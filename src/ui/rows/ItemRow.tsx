import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Icon } from '../icons';
import { IconTile } from '../IconTile';
import { layout } from '../layout';
import { Text } from '../Text';
import { TONE_COLORS, type Tone } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';

interface ItemRowProps {
  icon: Icon;
  tone: Tone;
  label: string;
  description: string;
  /** Icon buttons that act on the item. */
  children?: ReactNode;
}

/** A saved item in a list. The row itself is not a control. */
export function ItemRow({ icon, tone, label, description, children }: ItemRowProps) {
  const { colors } = useTheme();
  return (
    <View style={[layout.row, styles.row]}>
      <IconTile icon={icon} color={colors[TONE_COLORS[tone].foreground]} size={40} />
      <View accessible style={layout.fill}>
        <Text variant="row">{label}</Text>
        <Text variant="caption">{description}</Text>
      </View>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

export const ITEM_ROW_INSET = 66;

const styles = StyleSheet.create({
  row: { paddingLeft: 14, paddingRight: 4, paddingVertical: 10 },
  buttons: { flexDirection: 'row' },
});
