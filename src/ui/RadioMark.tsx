import { StyleSheet, View } from 'react-native';

import { CheckIcon } from './icons';
import { layout } from './layout';
import { useTheme } from './theme/ThemeProvider';

export function RadioMark({ isSelected }: { isSelected: boolean }) {
  const { colors } = useTheme();
  const stateStyle = isSelected
    ? { backgroundColor: colors.accent }
    : { borderWidth: 1.5, borderColor: colors.textSecondary };
  return (
    <View style={[layout.center, styles.mark, stateStyle]}>
      {isSelected && <CheckIcon size={14} strokeWidth={3} color={colors.onAccent} />}
    </View>
  );
}

const styles = StyleSheet.create({ mark: { width: 22, height: 22, borderRadius: 11 } });
