import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from './layout';
import { Text } from './Text';
import { MIN_TARGET_SIZE } from './theme/metrics';

export function SectionHeader({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View style={[layout.splitRow, styles.header]}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TARGET_SIZE, marginTop: 8, marginBottom: -2, paddingHorizontal: 4 },
});
