import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

import { HistoryIcon, LayersIcon, SettingsIcon, SlidersHorizontalIcon } from '@/ui/icons';
import { layout, useSizeClass } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme/ThemeProvider';
import { Touchable } from '@/ui/Touchable';

export const TABS = [
  { routeName: 'index', label: 'Staging', TabIcon: LayersIcon },
  { routeName: 'recents', label: 'Recents', TabIcon: HistoryIcon },
  { routeName: 'rules', label: 'Rules', TabIcon: SlidersHorizontalIcon },
  { routeName: 'settings', label: 'Settings', TabIcon: SettingsIcon },
];

// React Native maps neither `tablist` nor `tab` to an iOS trait. There, a tab is a tab bar's button.
const ROLES =
  Platform.OS === 'ios'
    ? ({ bar: 'tabbar', tab: 'button' } as const)
    : ({ bar: 'tablist', tab: 'tab' } as const);

/** A bottom bar on phones; on tablets a sidebar, narrow where two panes need the width. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors, outline } = useTheme();
  const { isWide, isExtraWide } = useSizeClass();

  const sidebarStyle: ViewStyle = {
    width: insets.left + (isExtraWide ? 224 : 88),
    gap: 4,
    paddingTop: insets.top + 16,
    paddingLeft: insets.left + (isExtraWide ? 16 : 12),
    paddingRight: isExtraWide ? 12 : 0,
    backgroundColor: colors.background,
  };
  const bottomBarStyle: ViewStyle = {
    flexDirection: 'row',
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    borderTopWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  };

  return (
    <View
      accessibilityRole={ROLES.bar}
      testID={isWide ? 'sidebar' : 'bottom-bar'}
      style={isWide ? sidebarStyle : bottomBarStyle}
    >
      {TABS.map(({ routeName, label, TabIcon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={routeName}
            role={ROLES.tab}
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={[
              isExtraWide ? [layout.row, styles.inlineTab] : [layout.center, styles.stackedTab],
              !isWide && layout.fill,
              isWide && isSelected && [outline, { backgroundColor: colors.accentBackground }],
            ]}
          >
            <TabIcon size={isExtraWide ? 22 : 24} color={colors[color]} />
            <Text
              variant={isExtraWide ? 'row' : 'badge'}
              weight={isSelected ? 600 : 500}
              color={color}
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stackedTab: { gap: 2, paddingVertical: 8, borderRadius: 14 },
  inlineTab: { minHeight: 48, paddingHorizontal: 16, borderRadius: 14 },
});
