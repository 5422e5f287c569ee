import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';

import { buildArchive, buyProduct, stageFiles } from '../support/scenarios';
import {
  launchPhone,
  renderApp,
  setKeyboardHeight,
  setWindowSize,
} from '../support/screens/renderApp';
import { pressButton } from '../support/screens/userActions';

const FOOTER_HEIGHT = 140;

let device;

beforeEach(async () => {
  device = await launchPhone();
});

function reportHeight(testId, height) {
  fireEvent(screen.getByTestId(testId), 'layout', { nativeEvent: { layout: { height } } });
}

async function openCreateScreen(windowSize, keyboardHeight) {
  await stageFiles(device, { 'a.txt': 'text' });
  setWindowSize(windowSize);
  setKeyboardHeight(keyboardHeight);
  await renderApp(device, '/create');
  reportHeight('footer', FOOTER_HEIGHT);
}

/** The distance by which `KeyboardStickyView` raises the view. */
function getRise(testId, keyboardHeight) {
  const { enabled = true, offset } = screen.getByTestId(testId).props;
  return enabled ? keyboardHeight - offset.opened : 0;
}

describe.each([
  ['a phone', { width: 390, height: 844 }, 300, { footer: 300, toast: 300 }],
  [
    'a phone in landscape',
    { width: 844, height: 390 },
    200,
    { footer: 0, toast: 200 - FOOTER_HEIGHT },
  ],
  ['a tablet', { width: 820, height: 1180 }, 340, { footer: 340, toast: 340 }],
  [
    'a tablet with a hardware keyboard',
    { width: 820, height: 1180 },
    55,
    { footer: 55, toast: 55 },
  ],
])('the keyboard on %s', (_description, windowSize, keyboardHeight, expectedRise) => {
  beforeEach(() => openCreateScreen(windowSize, keyboardHeight));

  it(`raises the footer by ${expectedRise.footer} pt`, () => {
    expect(getRise('footer', keyboardHeight)).toBe(expectedRise.footer);
  });

  it(`raises a toast by ${expectedRise.toast} pt`, () => {
    expect(getRise('toast-area', keyboardHeight)).toBe(expectedRise.toast);
  });
});

it("keeps the metadata editor's comment above the raised footer", async () => {
  await buyProduct(device, 'unlimited_lifetime');
  await renderApp(device, `/metadata/${(await buildArchive(device)).id}`);

  reportHeight('footer', FOOTER_HEIGHT);

  const scrollView = screen.getByTestId('screen').findByType(ScrollView);
  expect(scrollView.props.bottomOffset).toBeGreaterThan(FOOTER_HEIGHT);
});

it('scrolls a sheet that the keyboard shrinks to its focused field', async () => {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, reportPosition) => reportPosition(0, 200),
  });
  await openCreateScreen({ width: 320, height: 568 }, 260);
  await pressButton('Password, Off');

  fireEvent(screen.getByTestId('sheet-scroll-view'), 'contentSizeChange', 320, 450);
  reportHeight('sheet-scroll-view', 180);

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 172, animated: false });
});
