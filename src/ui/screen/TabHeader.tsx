import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../layout';
import { Text } from '../Text';
import { SCREEN_MARGIN } from '../theme/metrics';

export function TabHeader({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View style={[layout.splitRow, styles.header]}>
      <Text role="heading" variant="screenTitle" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN + 4, paddingTop: 12, paddingBottom: 8 },
  title: { paddingVertical: 2 },
});
