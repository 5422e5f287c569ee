import { screen } from '@testing-library/react-native';

import { buildArchive, buyProduct, stageFiles, startBuild } from '../support/scenarios';
import { launchPhone, renderApp } from '../support/screens/renderApp';
import { expectHeading, expectText, pressButton } from '../support/screens/userActions';

let device;

beforeEach(async () => {
  device = await launchPhone();
});

it('lists the newest archive first', async () => {
  await buildArchive(device, { name: 'Older' });
  await buildArchive(device, { name: 'Newer' });

  await renderApp(device, '/recents');

  expect(screen.getAllByText(/\.zip$/).map((name) => name.props.children)).toEqual([
    'Newer.zip',
    'Older.zip',
  ]);
});

it('shows why a build failed', async () => {
  const [file] = await stageFiles(device, { 'a.txt': 'text' });
  await device.adapters.fileSystem.deleteFile(file.uri);
  await buildArchive(device);

  await renderApp(device, '/recents');

  await expectText(/^No readable files/);
});

it('cancels a running build from its menu', async () => {
  device.pauseCompression();
  await startBuild(device);
  await renderApp(device, '/recents');

  await pressButton('More actions for Archive.zip');
  await pressButton('Cancel build');

  await expectText('Cancelled');
});

describe('a ready archive', () => {
  beforeEach(async () => {
    await buyProduct(device, 'credit_single');
    await buildArchive(device);
    await renderApp(device, '/recents');
  });

  it('opens Preview on a tap', async () => {
    await pressButton('Archive.zip');

    await expectHeading('Preview');
  });

  it('is unlocked by a paid re-download', async () => {
    await pressButton('Re-download Archive.zip');

    await pressButton('Use 1 credit');

    await expectText('Unlocked');
  });

  it.each([
    ['is deleted after a confirmation', 'Delete', 'No archives yet'],
    ['is kept when the deletion is cancelled', 'Cancel', 'Locked'],
  ])('%s', async (_title, answer, expectedText) => {
    await pressButton('More actions for Archive.zip');
    await pressButton('Delete archive');

    await pressButton(answer);

    await expectText(expectedText);
  });
});
