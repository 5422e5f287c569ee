import { screen } from '@testing-library/react-native';

import { buildArchive } from '../support/scenarios';
import { launchPhone, renderApp, setWindowSize } from '../support/screens/renderApp';
import { expectHeading, openTab, pressButton } from '../support/screens/userActions';

describe.each([
  ['portrait', { width: 820, height: 1180 }],
  ['landscape', { width: 1180, height: 820 }],
])('a tablet in %s', (_orientation, windowSize) => {
  beforeEach(async () => {
    const device = await launchPhone();
    await buildArchive(device, { name: 'Older' });
    await buildArchive(device, { name: 'Newer' });
    setWindowSize(windowSize);
    await renderApp(device);
  });

  it('shows the tabs as a sidebar', () => {
    expect(screen.getByTestId('sidebar')).toBeOnTheScreen();
  });

  it('shows the largest items beside the staged list', async () => {
    await expectHeading('Largest items');
  });

  it('previews a tapped archive beside Recents', async () => {
    await openTab('Recents');

    await pressButton('Older.zip');

    await expectHeading('Older.zip');
    await expectHeading('Recents');
  });

  it('uses the phone layout in a narrow split view', () => {
    setWindowSize({ ...windowSize, width: 375 });

    expect(screen.getByTestId('bottom-bar')).toBeOnTheScreen();
  });
});

it('shows Recents without a second pane on a phone in landscape', async () => {
  const device = await launchPhone();
  await buildArchive(device);
  setWindowSize({ width: 844, height: 390 });

  await renderApp(device, '/recents');

  expect(screen.queryByText('Contents')).toBeNull();
});
