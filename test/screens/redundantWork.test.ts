import { screen, waitFor } from '@testing-library/react-native';

import { buildArchive, buyProduct, createRule, stageFiles } from '../support/scenarios';
import { pauseMethod } from '../support/screens/pauseMethod';
import { flushUpdates, launchPhone, renderApp, setWindowSize } from '../support/screens/renderApp';
import {
  expectText,
  fillField,
  openTab,
  pickFiles,
  pressButton,
} from '../support/screens/userActions';

let device;

beforeEach(async () => {
  device = await launchPhone();
  await buyProduct(device, 'unlimited_lifetime');
  await stageFiles(device, { 'a.txt': 'same', 'b.txt': 'same' });
});

it('renders no existing staged row when a file is added', async () => {
  await renderApp(device);
  const nameProps = screen.getByText('a.txt').props;

  await pickFiles(device, { 'c.txt': 'text' });

  expect(screen.getByText('a.txt').props).toBe(nameProps);
});

it('renders no entry row while a comment is typed', async () => {
  await renderApp(device, `/metadata/${(await buildArchive(device)).id}`);
  const nameProps = (await screen.findByText('a.txt')).props;

  await fillField('Comment', 'Draft');

  expect(screen.getByText('a.txt').props).toBe(nameProps);
});

it('does not read the entries again after an export', async () => {
  await renderApp(device, `/preview/${(await buildArchive(device)).id}`);
  const readEntriesSpy = jest.spyOn(device.services.archiveService, 'readEntries');

  await pressButton('Export / Share');
  await screen.findByText(/^Unlocked/);

  expect(readEntriesSpy).not.toHaveBeenCalled();
});

describe('a file that is staged while the Rules tab is hidden', () => {
  beforeEach(async () => {
    await createRule(device);
    await renderApp(device, '/rules');
    await screen.findByText('Matches 2 of 2 staged files');
    await openTab('Staging');
    await pickFiles(device, { 'c.txt': 'text' });
  });

  it('is not counted yet', () => {
    expect(screen.getByText(/^Matches/, { includeHiddenElements: true })).toHaveTextContent(
      /2 of 2/,
    );
  });

  it('is counted once the tab is shown', async () => {
    await openTab('Rules');

    await expectText('Matches 3 of 3 staged files');
  });
});

describe("the duplicate search in a tablet's second pane", () => {
  beforeEach(async () => {
    const resumeHashing = pauseMethod(device.services.fileHasher, 'hashFile');
    setWindowSize({ width: 820, height: 1180 });
    await renderApp(device);
    await openTab('Settings');
    await flushUpdates(resumeHashing);
  });

  it('stops when Staging is hidden', async () => {
    await waitFor(() => expect(device.services.fileHasher.hashFile).toHaveBeenCalled());

    const [, { signal }] = device.services.fileHasher.hashFile.mock.lastCall;
    expect(signal.aborted).toBe(true);
  });

  it('finishes once Staging is shown again', async () => {
    await openTab('Staging');

    await expectText('1 duplicate · you could trim 4 B');
  });
});
