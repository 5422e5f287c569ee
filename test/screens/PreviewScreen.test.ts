import { screen } from '@testing-library/react-native';

import { joinUri } from '@/common/uri';
import { PlatformError } from '@/platform/PlatformError';

import {
  buildArchive,
  buyProduct,
  getCredits,
  stageDirectory,
  stageFiles,
} from '../support/scenarios';
import { launchPhone, renderApp } from '../support/screens/renderApp';
import {
  doubleTapButton,
  expectHeading,
  expectLabel,
  expectSharedNames,
  expectText,
  findControl,
  pressButton,
} from '../support/screens/userActions';
import { createNumberedFiles } from '../support/zip/content';

let device;

beforeEach(async () => {
  device = await launchPhone();
});

async function openPreview() {
  const archive = await buildArchive(device);
  await renderApp(device, `/preview/${archive.id}`);
}

describe('contents', () => {
  it('shows how much smaller the archive is', async () => {
    await stageFiles(device, { 'zeros.txt': Buffer.alloc(15_000) });

    await openPreview();

    await expectLabel('Smaller 99%');
  });

  it('expands a directory on a tap', async () => {
    await stageDirectory(device, 'Root', { 'Nested/inner.txt': 'text' });
    await openPreview();

    await pressButton('Nested folder');

    await expectText('inner.txt');
  });

  it('collapses a directory on a second tap', async () => {
    await stageDirectory(device, 'Root', { 'Nested/inner.txt': 'text' });
    await openPreview();
    await pressButton('Nested folder');

    await pressButton('Nested folder');

    expect(screen.queryByText('inner.txt')).toBeNull();
  });

  it('renders only a window of a long entry list', async () => {
    await stageDirectory(
      device,
      'Root',
      createNumberedFiles(600, () => 'x'),
    );

    await openPreview();

    expect((await screen.findAllByText('was 1 B')).length).toBeLessThan(50);
  });

  it('warns of a file that vanished before the build', async () => {
    const [vanishedFile] = await stageFiles(device, { 'gone.txt': 'text', 'kept.txt': 'text' });
    await device.adapters.fileSystem.deleteFile(vanishedFile.uri);

    await openPreview();

    await expectText('1 missing file skipped');
  });

  it('lists a renamed file with its new name', async () => {
    await stageFiles(device, { 'one/a.txt': '1', 'two/a.txt': '2' });
    await openPreview();

    await pressButton('1 item renamed');

    await expectText('Saved as a (2).txt');
  });
});

describe('exporting with a credit', () => {
  beforeEach(async () => {
    await buyProduct(device, 'credit_single');
    await openPreview();
  });

  it('charges nothing after "Not now"', async () => {
    await pressButton('Export / Share');

    await pressButton('Not now');
    await findControl('heading', 'Preview');

    expect(getCredits(device)).toBe(1);
  });

  it('opens the share sheet only after the question has closed', async () => {
    let questionDuringShare;
    device.adapters.fileExporter.openShareSheet.mockImplementationOnce(async () => {
      questionDuringShare = screen.queryByText('Use 1 credit?');
    });
    await pressButton('Export / Share');

    await pressButton('Use 1 credit');
    await screen.findByText(/^Unlocked/);

    expect(questionDuringShare).toBeNull();
  });

  it('exports once on double taps', async () => {
    await doubleTapButton('Export / Share');

    await doubleTapButton('Use 1 credit');

    await expectSharedNames(device, ['Archive.zip']);
  });

  it('returns the credit when the share sheet fails to open', async () => {
    device.adapters.fileExporter.openShareSheet.mockRejectedValueOnce(
      new PlatformError('SHARE_FAILED', ''),
    );
    await pressButton('Export / Share');

    await pressButton('Use 1 credit');
    await screen.findByText(/share sheet couldn't open/);

    expect(getCredits(device)).toBe(1);
  });

  it('saves to a folder beside a file of the same name', async () => {
    const directory = device.writeDirectory('Backups', { 'Archive.zip': 'older' });
    device.adapters.pickers.pickDirectory.mockResolvedValueOnce(directory);
    await pressButton('Save to folder');

    await pressButton('Use 1 credit');

    await expectText('Saved Archive (2).zip to Backups');
  });

  it('asks for no credit when the file is gone', async () => {
    const { fileSystem } = device.adapters;
    await fileSystem.deleteDirectory(joinUri(fileSystem.documentDirectoryUri, 'archives'));

    await pressButton('Export / Share');

    await expectText(/file is missing or damaged/);
  });
});

it('offers no export for an archive whose file is gone', async () => {
  const archive = await buildArchive(device);
  const { fileSystem } = device.adapters;
  await fileSystem.deleteDirectory(joinUri(fileSystem.documentDirectoryUri, 'archives'));

  await renderApp(device, `/preview/${archive.id}`);
  await findControl('heading', "This ZIP can't be opened");

  expect(screen.queryByText('Export / Share')).toBeNull();
});

it('clears Staging on "Start a new ZIP"', async () => {
  await openPreview();

  await pressButton('Start a new ZIP');

  await expectText('What do you want to zip?');
});

it('explains a link to a deleted archive', async () => {
  await renderApp(device, '/preview/unknown');

  await expectHeading('Archive not found');
});
