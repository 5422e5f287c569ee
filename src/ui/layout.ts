import { StyleSheet, useWindowDimensions } from 'react-native';

import { CARD_GAP, SCREEN_MARGIN } from './theme/metrics';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  /** Hides a view and keeps its space. */
  invisible: { opacity: 0, pointerEvents: 'none' },
  center: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  wrappingRow: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', columnGap: 8 },
  /** Items at both ends, on two lines when large text leaves no room. */
  splitRow: {
    flexDirection: 'row',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    flexWrap: 'wrap',
    columnGap: 12,
  },
  stack: { gap: CARD_GAP },
  listContent: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
});

export function useSizeClass() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    /** Tabs become a sidebar, and sheets become dialogs. */
    isWide: width >= 768,
    /** A phone in landscape is wide too, but has no height for a preview beside Recents. */
    isTablet: width >= 768 && height >= 500,
    /** The sidebar has room for labels beside its icons. */
    isExtraWide: width >= 1000,
    /** A small phone, or large text on any phone. */
    isNarrow: width / fontScale < 350,
    /** Little height for the size of the text. */
    isShort: height < 700 || height / fontScale < 560,
    /** Controls that sit side by side no longer fit, and stack. */
    isLargeText: fontScale >= 1.4,
  };
}
