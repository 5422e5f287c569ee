import { createContext, use } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { layout } from '../layout';

/** The distance to keep between a focused field and the keyboard. `Screen` provides it. */
export const FieldOffsetContext = createContext(0);

/** A screen's scrolling content. It keeps a focused field above the keyboard and the footer. */
export function ScrollContent(scrollViewProps: ScrollViewProps) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={use(FieldOffsetContext)}
      contentContainerStyle={layout.listContent}
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
    />
  );
}
