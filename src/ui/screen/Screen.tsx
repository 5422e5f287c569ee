import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, useSizeClass } from '../layout';
import { FORM_WIDTH, SCREEN_MARGIN } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { ToastOutlet } from '../toast/ToastOutlet';
import { FieldOffsetContext } from './ScrollContent';
import { useKeyboardOffsets } from './useKeyboardOffsets';

interface ScreenProps {
  header: ReactNode;
  children: ReactNode;
  /** Pinned within thumb reach, and above the keyboard. */
  footer?: ReactNode;
  /** A second pane. Without one, the screen is a centred column. */
  sidePane?: ReactNode;
  /** True for a tab, whose tab bar or sidebar already covers one safe-area edge. */
  isTab?: boolean;
}

export function Screen({ header, children, footer, sidePane, isTab = false }: ScreenProps) {
  const { colors } = useTheme();
  const { isWide } = useSizeClass();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const padding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: isTab && !isWide ? 0 : insets.bottom,
    paddingLeft: isTab && isWide ? 0 : insets.left,
  };
  const { isFooterRaised, footerOffset, toastOffset, fieldOffset } = useKeyboardOffsets({
    topGap: padding.paddingTop,
    bottomGap: padding.paddingBottom,
    footerHeight,
  });
  return (
    <View testID="screen" style={[layout.fill, padding, { backgroundColor: colors.background }]}>
      <View style={[layout.fill, !sidePane && styles.column]}>
        {header}
        <View style={styles.panes}>
          <View style={layout.fill}>
            <View style={layout.fill}>
              <FieldOffsetContext value={fieldOffset}>{children}</FieldOffsetContext>
              <KeyboardStickyView testID="toast-area" offset={toastOffset} style={styles.toastArea}>
                <ToastOutlet />
              </KeyboardStickyView>
            </View>
            {footer && (
              <KeyboardStickyView
                testID="footer"
                enabled={isFooterRaised}
                offset={footerOffset}
                onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
              >
                <Footer>{footer}</Footer>
              </KeyboardStickyView>
            )}
          </View>
          {sidePane && <View style={styles.sidePane}>{sidePane}</View>}
        </View>
      </View>
    </View>
  );
}

export function Footer({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  return <View style={[styles.footer, { backgroundColor: colors.background }]}>{children}</View>;
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%', maxWidth: FORM_WIDTH + 2 * SCREEN_MARGIN },
  toastArea: { position: 'absolute', left: SCREEN_MARGIN, right: SCREEN_MARGIN, bottom: 8 },
  panes: { flex: 1, flexDirection: 'row' },
  sidePane: { width: '48%', maxWidth: 420, marginLeft: -8 },
  footer: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
});
