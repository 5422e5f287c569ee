import { useRef } from 'react';
import type { FlatListProps } from 'react-native';
import Animated, { FadeIn, FadeOut, LinearTransition } from 'react-native-reanimated';

import { layout } from './layout';
import { MOTION_DURATION_MS } from './theme/metrics';
import { useTheme } from './theme/ThemeProvider';

const ROW_ENTERING = FadeIn.duration(MOTION_DURATION_MS);
const ROW_EXITING = FadeOut.duration(150);
const ROW_TRANSITION = LinearTransition.duration(MOTION_DURATION_MS);

type AnimatedListProps<Item> = Pick<
  FlatListProps<Item>,
  | 'renderItem'
  | 'renderScrollComponent'
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
  | 'ListEmptyComponent'
> & { data: readonly Item[]; keyExtractor: (item: Item) => string };

/** A virtualised list within the screen margins, whose rows animate in and out. */
export function AnimatedList<Item>({ renderItem, ...listProps }: AnimatedListProps<Item>) {
  const { isMotionEnabled } = useTheme();
  // A row that mounts after a scroll over unchanged data is not new, and must appear at once.
  const scrolledDataRef = useRef<readonly Item[] | null>(null);
  return (
    <Animated.FlatList
      {...listProps}
      contentContainerStyle={layout.listContent}
      initialNumToRender={14}
      windowSize={7}
      // Android's default detaches offscreen children, which takes the focus from a header's input.
      removeClippedSubviews={false}
      onScroll={() => {
        scrolledDataRef.current = listProps.data;
      }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      skipEnteringExitingAnimations
      itemLayoutAnimation={isMotionEnabled ? ROW_TRANSITION : undefined}
      renderItem={(info) => (
        <Animated.View
          entering={
            isMotionEnabled && scrolledDataRef.current !== listProps.data ? ROW_ENTERING : undefined
          }
          exiting={isMotionEnabled ? ROW_EXITING : undefined}
        >
          {renderItem?.(info)}
        </Animated.View>
      )}
    />
  );
}
