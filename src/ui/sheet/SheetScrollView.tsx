import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

/** Room above a focused field for its label. */
const LABEL_CLEARANCE = 28;

interface SheetScrollViewProps {
  onScrollableChange: (isScrollable: boolean) => void;
  children: ReactNode;
}

/** Scrolls only when its content overflows. When the keyboard shrinks it, shows the focused field. */
export function SheetScrollView({ onScrollableChange, children }: SheetScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const isScrollable = contentHeight > viewportHeight + 1;

  useEffect(() => onScrollableChange(isScrollable), [isScrollable, onScrollableChange]);

  useEffect(() => {
    if (!isKeyboardVisible || !isScrollable || !contentRef.current) return;
    // The declared type omits the null that is returned while no input has the focus.
    const input = TextInput.State.currentlyFocusedInput() as TextInput | null;
    input?.measureLayout(contentRef.current, (_left, top) => {
      const y = Math.min(top - LABEL_CLEARANCE, contentHeight - viewportHeight);
      scrollViewRef.current?.scrollTo({ y, animated: false });
    });
  }, [contentHeight, isKeyboardVisible, isScrollable, viewportHeight]);

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="sheet-scroll-view"
      scrollEnabled={isScrollable}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={contentRef}>{children}</View>
    </ScrollView>
  );
}
