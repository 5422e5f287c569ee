import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Icon } from '../icons';
import { layout } from '../layout';
import { Text } from '../Text';
import { CARD_PADDING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Touchable } from '../Touchable';

export interface RowContent {
  icon?: Icon;
  label: string;
  description?: string;
}

interface RowProps
  extends
    RowContent,
    Pick<ComponentProps<typeof Touchable>, 'role' | 'disabled' | 'aria-checked' | 'aria-label'> {
  onPress: () => void;
  isDestructive?: boolean;
  /** The trailing content. */
  children?: ReactNode;
}

export function Row({
  icon: RowIcon,
  label,
  description,
  onPress,
  isDestructive = false,
  children,
  ...accessibilityProps
}: RowProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={description}
      {...accessibilityProps}
      onPress={() => onPress()}
      style={[layout.row, styles.row, accessibilityProps.disabled && { opacity: 0.55 }]}
    >
      {RowIcon && (
        <RowIcon size={20} color={isDestructive ? colors.danger : colors.textSecondary} />
      )}
      <View style={layout.fill}>
        <Text variant="row" color={isDestructive ? 'danger' : 'text'}>
          {label}
        </Text>
        {description !== undefined && <Text variant="caption">{description}</Text>}
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 50, paddingHorizontal: CARD_PADDING, paddingVertical: 9 },
});
