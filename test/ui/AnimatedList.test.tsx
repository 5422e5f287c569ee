import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { FlatList, Text } from 'react-native';

import { AnimatedList } from '@/ui/AnimatedList';
import { ThemeProvider } from '@/ui/theme/ThemeProvider';

const NAMES = ['first'];

function createList(names) {
  return (
    <AnimatedList
      data={names}
      keyExtractor={String}
      renderItem={({ item }) => <Text>{item}</Text>}
    />
  );
}

/** The animation that the next row to mount would play. */
function getEnteringAnimation() {
  return screen.UNSAFE_getByType(FlatList).props.renderItem({ item: 'next' }).props.entering;
}

beforeEach(async () => {
  await renderAsync(createList(NAMES), { wrapper: ThemeProvider });
  const size = { width: 390, height: 844 };
  fireEvent.scroll(screen.root, {
    nativeEvent: { contentOffset: { x: 0, y: 10 }, contentSize: size, layoutMeasurement: size },
  });
});

it('shows a row that scrolling mounts without an animation', () => {
  expect(getEnteringAnimation()).toBeUndefined();
});

it('animates a row that is added after a scroll', async () => {
  await screen.rerenderAsync(createList([...NAMES, 'second']));

  expect(getEnteringAnimation()).toBeDefined();
});
