import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { ColorName } from './theme/colors';
import { CARD_GAP, CARD_PADDING, RADII } from './theme/metrics';
import { useTheme } from './theme/ThemeProvider';

interface CardProps extends ViewProps {
  color?: ColorName;
}

export function Card({ color = 'surface', style, ...viewProps }: CardProps) {
  const { colors, outline } = useTheme();
  return (
    <View
      {...viewProps}
      style={[styles.card, outline, { backgroundColor: colors[color] }, style]}
    />
  );
}

/** A card of full-width rows with a separator between each two. */
export function RowGroup({ children, inset = 48 }: { children: ReactNode; inset?: number }) {
  return (
    <Card style={styles.rowGroup}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Separator inset={inset} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface CardSegmentProps {
  index: number;
  rowCount: number;
  inset: number;
  children: ReactNode;
}

/** One row of a virtualised list whose rows together look like a `RowGroup`. */
export function CardSegment({ index, rowCount, inset, children }: CardSegmentProps) {
  const { colors, outline } = useTheme();
  return (
    <View
      style={[
        outline,
        { backgroundColor: colors.surface, overflow: 'hidden' },
        index === 0 ? styles.firstSegment : { borderTopWidth: 0 },
        index === rowCount - 1 ? styles.lastSegment : { borderBottomWidth: 0 },
      ]}
    >
      {index > 0 && <Separator inset={inset} />}
      {children}
    </View>
  );
}

function Separator({ inset }: { inset: number }) {
  const { colors } = useTheme();
  return <View style={{ height: 1, marginLeft: inset, backgroundColor: colors.separator }} />;
}

const styles = StyleSheet.create({
  card: { padding: CARD_PADDING, gap: CARD_GAP, borderRadius: RADII.card },
  rowGroup: { padding: 0, gap: 0, overflow: 'hidden' },
  firstSegment: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastSegment: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
});
