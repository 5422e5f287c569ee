import { createContext, use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, useSizeClass } from '../layout';
import { FORM_WIDTH, SCREEN_MARGIN } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { ToastOutlet } from '../toast/ToastOutlet';

/** Room beneath a focused field for its error message. */
const FIELD_CLEARANCE = 48;

const FooterHeightContext = createContext(0);

interface ScreenProps {
  header: ReactNode;
  children: ReactNode;
  /** Pinned within thumb reach, and above the keyboard. */
  footer?: ReactNode;
  /** A second pane. Without one, the screen is a centred column. */
  sidePane?: ReactNode;
  /** True for a tab, whose tab bar or sidebar already covers one safe-area edge. */
  isTab?: boolean;
  /** True for short content, whose footer should not sit far below it on a tall tablet. */
  isForm?: boolean;
}

export function Screen({
  header,
  children,
  footer,
  sidePane,
  isTab = false,
  isForm = false,
}: ScreenProps) {
  const { colors } = useTheme();
  const { isWide } = useSizeClass();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: isTab && !isWide ? 0 : insets.bottom,
    paddingLeft: isTab && isWide ? 0 : insets.left,
  };
  return (
    <View
      testID="screen"
      style={[styles.screen, safeAreaPadding, { backgroundColor: colors.background }]}
    >
      <View style={[layout.fill, !isTab && styles.column, isWide && isForm && styles.form]}>
        {header}
        <View style={[styles.panes, !sidePane && styles.column]}>
          <View style={layout.fill}>
            <View style={layout.fill}>
              <FooterHeightContext value={footerHeight}>{children}</FooterHeightContext>
              <ToastOutlet />
            </View>
            {footer && (
              <KeyboardStickyView offset={{ opened: safeAreaPadding.paddingBottom }}>
                <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
                  <Footer>{footer}</Footer>
                </View>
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

/** A screen's scrolling content. It keeps a focused field above the keyboard and the footer. */
export function ScrollContent({ children }: { children: ReactNode }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={use(FooterHeightContext) + FIELD_CLEARANCE}
      contentContainerStyle={layout.listContent}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center' },
  column: { alignSelf: 'center', width: '100%', maxWidth: FORM_WIDTH + 2 * SCREEN_MARGIN },
  form: { maxHeight: 800 },
  panes: { flex: 1, flexDirection: 'row' },
  sidePane: { width: '48%', maxWidth: 420, marginLeft: -8 },
  footer: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
});
