import { screen } from '@testing-library/react-native';

import { buyProduct, createRule, stageFiles } from '../support/scenarios';
import { readLatestArchive } from '../support/screens/readLatestArchive';
import { launchPhone, renderApp } from '../support/screens/renderApp';
import {
  buildAndPreview,
  expectHeading,
  expectLabel,
  expectText,
  fillField,
  findControl,
  openTab,
  pressButton,
  selectOption,
} from '../support/screens/userActions';
import { createNumberedFiles, createRandomContent } from '../support/zip/content';

let device;

beforeEach(async () => {
  device = await launchPhone();
});

function createRandomBytes(sizeBytes, seed) {
  return Buffer.from(createRandomContent(sizeBytes, seed), 'latin1');
}

async function openCreateScreen(contentsByName = { 'a.txt': 'confidential' }) {
  await stageFiles(device, contentsByName);
  await renderApp(device, '/create');
}

async function typeSizeLimit(text) {
  await pressButton('Size limit, None');
  await selectOption('Another size');
  await fillField('Size in MB', text);
  await pressButton('Set size');
}

async function typePassword(password, confirmation = password) {
  await pressButton('Password, Off');
  await fillField('Password', password);
  await fillField('Confirm password', confirmation);
  await pressButton('Set password');
}

function resizePhotosTo(content) {
  let copyCount = 0;
  device.adapters.images.resizePhoto.mockImplementation(
    async () => device.writeFile(`resized/${++copyCount}.jpg`, content).uri,
  );
}

describe('size estimate', () => {
  it('updates with the compression level', async () => {
    await openCreateScreen({ 'log.txt': 'entry '.repeat(500_000) });
    await screen.findByText(/^About [\d.]+ KB zipped$/);

    await selectOption('Store');

    await expectText('About 3.0 MB zipped');
  });

  it('does not delay Build', async () => {
    device.pauseCompression();
    await openCreateScreen();
    await screen.findByText('Estimating…');

    await pressButton('Build');

    await expectHeading('Building');
  });

  it('points to smaller photos when little will be saved', async () => {
    await openCreateScreen({ 'a.jpg': createRandomBytes(600_000) });

    await pressButton("This ZIP won't be much smaller");

    await expectHeading('Photo size');
  });
});

describe('size limit', () => {
  const THREE_VIDEOS = createNumberedFiles(3, (index) => createRandomBytes(60_000, index), 'mp4');

  it.each(['7.5', '7,5'])('reads %s as 7.5 MB', async (text) => {
    await openCreateScreen();

    await typeSizeLimit(text);

    await expectLabel('Size limit, 7.5 MB');
  });

  it('sets 18 MB for Email', async () => {
    await openCreateScreen();

    await pressButton('Size limit, None');
    await selectOption('Email');

    await expectLabel('Size limit, 18 MB');
  });

  it('names the accepted range for a size outside it', async () => {
    await openCreateScreen();

    await typeSizeLimit('0');

    await expectText('Enter a size from 10 KB to 4 GB.');
  });

  it('states the number of ZIPs and credits before the build', async () => {
    await openCreateScreen(THREE_VIDEOS);

    await typeSizeLimit('0.1');

    await expectText('Makes about 3 ZIPs. Exporting them uses 3 credits.');
  });

  it('ends on the real price of the parts', async () => {
    await openCreateScreen(THREE_VIDEOS);
    await typeSizeLimit('0.1');

    await pressButton('Build');

    await expectText('Exporting them all uses 3 credits. You have 0.');
  });

  describe('with a file that cannot fit alone', () => {
    beforeEach(async () => {
      await openCreateScreen({ 'film.mp4': createRandomBytes(200_000), 'a.txt': 'text' });
      await typeSizeLimit('0.1');
      await screen.findByText('1 file is over the size limit');
      await pressButton('Build');
    });

    it('names the file and asks', async () => {
      await expectText("film.mp4 (200.0 KB) won't fit, even alone in a ZIP.");
    });

    it('builds the rest when the user agrees', async () => {
      await pressButton('Build without it');
      await findControl('heading', 'Preview');

      expect((await readLatestArchive(device)).files).toEqual({ 'a.txt': 'text' });
    });

    it('builds nothing when the user declines', async () => {
      await pressButton('Change options');
      await screen.findByRole('button', { name: 'Build', busy: false });

      expect(device.services.archiveService.state.archives).toHaveLength(0);
    });
  });
});

describe('photo size', () => {
  beforeEach(async () => {
    resizePhotosTo('small photo');
    await openCreateScreen({ 'a.jpg': createRandomBytes(50_000) });
    await pressButton('Photo size, Original');
  });

  it('warns that resized photos lose their details', async () => {
    await expectText(/lose their location and camera details/);
  });

  it('archives the resized photo', async () => {
    await selectOption('Small');

    await buildAndPreview();

    expect((await readLatestArchive(device)).files).toEqual({ 'a.jpg': 'small photo' });
  });
});

describe('password', () => {
  beforeEach(() => openCreateScreen());

  it.each([/File names stay visible/, /can't be recovered/, /7-Zip/])('says %s', async (text) => {
    await pressButton('Password, Off');

    await expectText(text);
  });

  it('shows the typed password on request', async () => {
    await pressButton('Password, Off');

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it('refuses a confirmation that differs', async () => {
    await typePassword('secret', 'secert');

    await expectText("The passwords don't match.");
  });

  it('refuses a character outside printable ASCII', async () => {
    await typePassword('café');

    await expectText(/Use only A–Z/);
  });

  describe('after the build', () => {
    beforeEach(async () => {
      await typePassword('secret');
      await buildAndPreview();
    });

    it('encrypts the archive', async () => {
      await expect(readLatestArchive(device, 'other')).rejects.toThrow('Invalid password');
    });

    it('marks the archive on Preview', async () => {
      await expectText('Password protected');
    });

    it('marks the archive on Recents', async () => {
      await pressButton('Back');
      await openTab('Recents');

      await expectText('Password protected');
    });
  });
});

it('combines a rule, smaller photos, a size limit and a password', async () => {
  await buyProduct(device, 'unlimited_lifetime');
  await createRule(device, { name: 'Photos only', includedExtensions: ['jpg'] });
  resizePhotosTo(createRandomBytes(60_000));
  const photo = createRandomBytes(200_000);
  await openCreateScreen({ 'a.jpg': photo, 'b.jpg': photo, 'notes.txt': 'text' });
  await pressButton('Apply a rule, None');
  await selectOption('Photos only');
  await pressButton('Photo size, Original');
  await selectOption('Small');
  await typeSizeLimit('0.1');
  await typePassword('secret');

  await pressButton('Build');
  await findControl('heading', '2 ZIPs are ready');

  expect((await readLatestArchive(device, 'secret')).files).toEqual({
    'a.jpg': createRandomContent(60_000),
  });
});
