import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import type { Icon } from './icons';
import { IconTile } from './IconTile';
import { layout } from './layout';
import { Text } from './Text';
import { TONE_COLORS, type Tone } from './theme/colors';
import { useTheme } from './theme/ThemeProvider';

export interface MessageProps {
  icon?: Icon;
  tone?: Tone;
  illustration?: ReactNode;
  title: string;
  message: string;
}

/** A centred icon or illustration, a title and one sentence. */
export function Message({ icon, tone = 'accent', illustration, title, message }: MessageProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.message}>
      <View style={styles.picture}>
        {icon && (
          <IconTile
            icon={icon}
            color={colors[TONE_COLORS[tone].foreground]}
            backgroundColor={colors[TONE_COLORS[tone].background]}
            isOutlined
            size={60}
          />
        )}
        {illustration}
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

/** An empty, failed or locked state that fills its parent, with the action that resolves it. */
export function StateView({ action, ...messageProps }: MessageProps & { action?: ButtonProps }) {
  return (
    <ScrollView contentContainerStyle={[layout.center, styles.state]}>
      <Message {...messageProps} />
      {action && <Button {...action} style={styles.action} />}
    </ScrollView>
  );
}

export function LoadingView({ label }: { label: string }) {
  const { colors } = useTheme();
  return (
    <View style={[layout.center, styles.state, layout.stack]}>
      <ActivityIndicator size="large" color={colors.accent} aria-label={label} />
      <Text color="textSecondary" align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, gap: 24, padding: 24 },
  message: { alignSelf: 'center', width: '100%', maxWidth: 340, gap: 8 },
  picture: { alignItems: 'center', marginBottom: 8 },
  action: { minWidth: 200, paddingHorizontal: 24 },
});
