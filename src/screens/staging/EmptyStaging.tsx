import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { ArchiveGlyph } from '@/ui/ArchiveGlyph';
import { ShieldCheckIcon } from '@/ui/icons';
import { CategoryTile } from '@/ui/IconTile';
import { layout, useSizeClass } from '@/ui/layout';
import { Message } from '@/ui/StateView';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme/ThemeProvider';

import { AddButtons } from './AddButtons';
import type { AddSources } from './useAddSources';

export function EmptyStaging({ addSources, message }: { addSources: AddSources; message: string }) {
  const { colors } = useTheme();
  const { isShort } = useSizeClass();
  return (
    <ScrollView contentContainerStyle={[layout.listContent, styles.content]}>
      <Message
        illustration={isShort ? <ArchiveGlyph height={80} /> : <Illustration />}
        title="What do you want to zip?"
        message={message}
      />
      <AddButtons addSources={addSources} isLarge />
      <View style={[layout.tightRow, layout.center]}>
        <ShieldCheckIcon size={16} color={colors.textSecondary} />
        <Text variant="caption" style={layout.shrink}>
          Your files stay on this device
        </Text>
      </View>
    </ScrollView>
  );
}

function Illustration() {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[layout.center, styles.disc, { backgroundColor: colors.accentBackground }]}
    >
      <ArchiveGlyph height={116} />
      <FloatingTile position={{ left: -24, top: 24 }} degrees={-12}>
        <Svg width={56} height={56} viewBox="0 0 56 56">
          <Rect width={56} height={56} fill="#FFB067" />
          <Circle cx={40} cy={17} r={6.5} fill="#FFF1DE" />
          <Path d="M0 42L17 23L31 39L40 32L56 45V56H0Z" fill="#F0567F" />
          <Path d="M0 50Q14 39 29 48T56 46V56H0Z" fill="#5B2A6B" />
        </Svg>
      </FloatingTile>
      <FloatingTile position={{ right: -18, top: 14 }} degrees={10}>
        <CategoryTile category="document" size={48} />
      </FloatingTile>
      <FloatingTile position={{ left: -8, bottom: 14 }} degrees={8}>
        <CategoryTile category="video" size={44} />
      </FloatingTile>
      <FloatingTile position={{ right: -14, bottom: 12 }} degrees={-8}>
        <CategoryTile category="directory" size={52} />
      </FloatingTile>
    </View>
  );
}

interface FloatingTileProps {
  position: ViewStyle;
  degrees: number;
  children: ReactNode;
}

function FloatingTile({ position, degrees, children }: FloatingTileProps) {
  const { colors, outline } = useTheme();
  const transform = [{ rotate: `${degrees}deg` }];
  return (
    <View style={[styles.tile, outline, position, { backgroundColor: colors.surface, transform }]}>
      <View style={styles.tileContent}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: 24 },
  disc: { width: 210, height: 210, marginBottom: 12, borderRadius: 105 },
  tile: { position: 'absolute', padding: 5, borderRadius: 18, boxShadow: '0 8px 18px #0000001F' },
  tileContent: { borderRadius: 13, overflow: 'hidden' },
});
