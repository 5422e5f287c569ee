import { fireEvent, screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import { ScreenStack } from 'react-native-screens';

import { buildArchive, buyProduct, startBuild } from '../support/scenarios';
import { flushUpdates, launchPhone, relaunchApp, renderApp } from '../support/screens/renderApp';
import {
  expectHeading,
  expectText,
  findControl,
  openTab,
  pressButton,
  selectOption,
  toggleSwitch,
} from '../support/screens/userActions';

let device;

beforeEach(async () => {
  device = await launchPhone({ animations: true });
});

describe('appearance and comfort', () => {
  beforeEach(() => renderApp(device, '/settings'));

  it.each([
    ['Light', '#12141A'],
    ['Dark', '#F3F4F7'],
    ['High contrast', '#FFFFFF'],
  ])('applies the %s theme to other screens', async (themeName, color) => {
    await selectOption(themeName);

    await openTab('Recents');

    expect(await findControl('heading', 'Recents')).toHaveStyle({ color });
  });

  it('lightens the status bar in the dark theme', async () => {
    await selectOption('Dark');

    expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('light');
  });

  it('darkens the container that shows between screens in the dark theme', async () => {
    await selectOption('Dark');

    const stack = screen.UNSAFE_getAllByType(ScreenStack).at(-1);
    expect(stack.props.nativeContainerStyle).toEqual({ backgroundColor: '#0C0D11' });
  });

  it('applies the accent', async () => {
    await selectOption('Teal');

    expect(screen.getByText('See plans')).toHaveStyle({ color: '#08756B' });
  });

  it('raises font weights by 200 with bold text', async () => {
    await toggleSwitch('Bold text');

    expect(screen.getByText('Haptics')).toHaveStyle({ fontFamily: 'Inter700' });
  });

  it('removes screen transitions with animations off', async () => {
    await toggleSwitch('Animations');

    await pressButton('See plans');

    const stackScreens = screen.UNSAFE_root.findAll(
      ({ type, props }) => type === 'RNSScreen' && props.screenId?.startsWith('paywall'),
    );
    expect(stackScreens.map(({ props }) => props.stackAnimation)).toEqual(['none']);
  });

  it('plays no haptic after a build with haptics off', async () => {
    await toggleSwitch('Haptics');

    await flushUpdates(() => buildArchive(device));

    expect(device.adapters.haptics.playEffect).not.toHaveBeenCalled();
  });

  it('keeps a setting across a relaunch', async () => {
    await selectOption('Dark');

    await relaunchApp(device, '/settings');

    expect(await findControl('radio', 'Dark')).toBeChecked();
  });
});

describe('premium tools', () => {
  it.each([
    ['Background alerts', "Know when it's ready"],
    ['Shortcuts', 'Zip from a shortcut'],
  ])('opens the Paywall from %s without a plan', async (rowLabel, expectedHeading) => {
    await renderApp(device, '/settings');

    await pressButton(`${rowLabel}, Premium`);

    await expectHeading(expectedHeading);
  });

  it('turns alerts on once the plan is bought', async () => {
    await renderApp(device, '/settings');
    await pressButton('Background alerts, Premium');

    await pressButton('Subscribe for $2.99 a week');

    expect(
      await screen.findByRole('switch', { name: 'Background alerts', checked: true }),
    ).toBeOnTheScreen();
  });

  it('keeps a row working after another row opened the Paywall at the same time', async () => {
    await renderApp(device, '/settings');
    const lockedRows = screen.getAllByLabelText(/, Premium$/);
    await flushUpdates(() => lockedRows.forEach((row) => fireEvent.press(row)));
    await pressButton('Close');

    await pressButton('Background alerts, Premium');

    await expectHeading("Know when it's ready");
  });

  it('links to the system settings when notifications are denied', async () => {
    await buyProduct(device, 'unlimited_lifetime');
    device.adapters.notifications.requestPermission.mockResolvedValue(false);
    device.adapters.notifications.hasPermission.mockResolvedValue(false);
    await renderApp(device, '/settings');
    await toggleSwitch('Background alerts');

    await pressButton('Notifications are turned off');

    expect(device.adapters.appLifecycle.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('shows the purchased plan', async () => {
    await buyProduct(device, 'unlimited_lifetime');

    await renderApp(device, '/settings');

    await expectText('Lifetime unlimited');
  });
});

it('deletes all archives, a running build included', async () => {
  await buildArchive(device);
  device.pauseCompression();
  await startBuild(device);
  await renderApp(device, '/settings');

  await pressButton('Delete all archives');
  await pressButton('Delete');

  await expectText('0 archives · 0 B');
});
