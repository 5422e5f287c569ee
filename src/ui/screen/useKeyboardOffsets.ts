import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

/** Room beneath a focused field for its error message. */
const FIELD_CLEARANCE = 48;

/** The header, one field and its clearance. */
const MIN_EDITING_HEIGHT = 60 + 44 + FIELD_CLEARANCE;

interface ScreenGeometry {
  /** The distance from the top of the window to the header. */
  topGap: number;
  /** The distance from the footer to the bottom of the window. */
  bottomGap: number;
  footerHeight: number;
}

/** Computes where a screen's footer, toast and focused field go while the keyboard is open. */
export function useKeyboardOffsets({ topGap, bottomGap, footerHeight }: ScreenGeometry) {
  const { height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useKeyboardState(({ height }) => height);
  // In landscape or with large text, a raised footer would cover the focused field.
  const isFooterRaised =
    windowHeight - topGap - keyboardHeight - footerHeight >= MIN_EDITING_HEIGHT;

  /** A sticky view rises by the keyboard's height less its offset, and must never sink. */
  const getStickyOffset = (gap: number) => ({
    opened: keyboardHeight === 0 ? gap : Math.min(gap, keyboardHeight),
  });

  return {
    isFooterRaised,
    footerOffset: getStickyOffset(bottomGap),
    toastOffset: getStickyOffset(isFooterRaised ? bottomGap : bottomGap + footerHeight),
    fieldOffset: FIELD_CLEARANCE + (isFooterRaised ? footerHeight : 0),
  };
}
