import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildArchive, stageFiles } from '../support/scenarios';
import { flushUpdates, launchPhone, renderApp } from '../support/screens/renderApp';
import {
  expectHeading,
  expectText,
  fillField,
  openTab,
  pressButton,
} from '../support/screens/userActions';

let device;

beforeEach(async () => {
  device = await launchPhone();
  await stageFiles(device, { 'a.txt': 'text' });
  await renderApp(device, '/create');
});

function dragSheet(translationY) {
  return flushUpdates(() =>
    fireGestureHandler(getByGestureTestId('sheet-drag'), [{ translationY, velocityY: 0 }]),
  );
}

describe('a sheet of choices', () => {
  beforeEach(() => pressButton('Size limit, None'));

  it('hides the screen beneath a sheet from screen readers', () => {
    expect(screen.queryByRole('heading', { name: 'Create ZIP' })).toBeNull();
  });

  it('closes a sheet on a tap outside it', async () => {
    await pressButton('Close sheet');

    await expectHeading('Create ZIP');
  });

  it('closes a sheet on a long drag', async () => {
    await dragSheet(200);

    await expectHeading('Create ZIP');
  });

  it('keeps a sheet after a short drag', async () => {
    await dragSheet(30);

    await expectHeading('Size limit');
  });

  it('closes a sheet when a link opens another screen', async () => {
    await flushUpdates(() => router.navigate('/analyzer'));

    await expectHeading('Analyzer');
  });

  it('confines VoiceOver to itself', () => {
    expect(screen.UNSAFE_getByProps({ role: 'dialog' }).props.accessibilityViewIsModal).toBe(true);
  });
});

describe('dismissing a sheet with typed text', () => {
  beforeEach(async () => {
    await pressButton('Password, Off');
    await fillField('Password', 'secret');
    await dragSheet(200);
  });

  it('announces a question', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      "Discard your changes? They haven't been saved.",
    );
  });

  it('keeps the text on "Keep editing"', async () => {
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Password')).toHaveDisplayValue('secret');
  });

  it('closes on "Discard"', async () => {
    await pressButton('Discard');

    await expectHeading('Create ZIP');
  });
});

it('shows an error that arrives while a sheet is open', async () => {
  await flushUpdates(() => buildArchive(device));
  await pressButton('Back');
  await openTab('Recents');
  await pressButton('More actions for Archive.zip');

  await flushUpdates(() =>
    device.system.state.dropTargetProps.onDrop(Promise.reject(new Error('unreadable'))),
  );

  await expectText('Something went wrong. Try again.');
});

it('keeps a button working after its sheet was replaced before rendering', async () => {
  for (const name of ['A', 'B']) await flushUpdates(() => buildArchive(device, { name }));
  await pressButton('Back');
  await openTab('Recents');
  const menuButtons = screen.getAllByLabelText(/^More actions/);
  await flushUpdates(() => menuButtons.forEach((button) => fireEvent.press(button)));
  await pressButton('Close sheet');

  await pressButton(menuButtons[0].props.accessibilityLabel);

  await expectText('Delete archive');
});
