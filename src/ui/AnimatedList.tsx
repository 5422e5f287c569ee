import type { FlatListProps } from 'react-native';
import Animated, { FadeIn, FadeOut, LinearTransition } from 'react-native-reanimated';

import { layout } from './layout';
import { MOTION_DURATION_MS } from './theme/metrics';
import { useTheme } from './theme/ThemeProvider';

const ROW_ANIMATIONS = {
  entering: FadeIn.duration(MOTION_DURATION_MS),
  exiting: FadeOut.duration(150),
};
const ROW_TRANSITION = LinearTransition.duration(MOTION_DURATION_MS);

type AnimatedListProps<Item> = Pick<
  FlatListProps<Item>,
  'renderItem' | 'ListHeaderComponent' | 'ListFooterComponent' | 'ListEmptyComponent'
> & { data: readonly Item[]; keyExtractor: (item: Item) => string };

/** A virtualised list within the screen margins, whose rows animate in and out. */
export function AnimatedList<Item>({ renderItem, ...listProps }: AnimatedListProps<Item>) {
  const { isMotionEnabled } = useTheme();
  return (
    <Animated.FlatList
      {...listProps}
      contentContainerStyle={layout.listContent}
      initialNumToRender={14}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      skipEnteringExitingAnimations
      itemLayoutAnimation={isMotionEnabled ? ROW_TRANSITION : undefined}
      renderItem={(info) => (
        <Animated.View {...(isMotionEnabled && ROW_ANIMATIONS)}>{renderItem?.(info)}</Animated.View>
      )}
    />
  );
}
