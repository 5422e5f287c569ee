import { screen } from '@testing-library/react-native';

import { buildArchive, buyProduct, stageDirectory } from '../support/scenarios';
import { pauseMethod } from '../support/screens/pauseMethod';
import { readLatestArchive } from '../support/screens/readLatestArchive';
import { launchPhone, renderApp } from '../support/screens/renderApp';
import {
  expectHeading,
  expectText,
  fillField,
  findControl,
  pressButton,
  selectOption,
} from '../support/screens/userActions';

let device;
let archive;

beforeEach(async () => {
  device = await launchPhone();
  await stageDirectory(device, 'Root', { 'a.txt': 'A', 'b.txt': 'B', 'Docs/c.txt': 'C' });
  archive = await buildArchive(device);
});

async function typeNewName(oldName, newName) {
  await pressButton(`Rename ${oldName}`);
  await fillField('New name', newName);
}

async function saveChanges() {
  await pressButton('Save changes');
  await findControl('heading', 'Preview');
}

describe('without a plan', () => {
  it('opens the Paywall from Preview', async () => {
    await renderApp(device, `/preview/${archive.id}`);

    await pressButton('Edit metadata, Premium');

    await expectHeading('Edit names and dates');
  });

  it('locks a link to the editor', async () => {
    await renderApp(device, `/metadata/${archive.id}`);

    await expectHeading('A premium tool');
  });
});

describe('with a plan', () => {
  beforeEach(async () => {
    await buyProduct(device, 'unlimited_lifetime');
    await renderApp(device, `/preview/${archive.id}`);
    await pressButton('Edit metadata');
  });

  it('writes the comment into the ZIP', async () => {
    await fillField('Comment', 'Für Jörg');

    await saveChanges();

    expect((await readLatestArchive(device)).comment).toBe('Für Jörg');
  });

  it('renames a directory in the ZIP', async () => {
    await typeNewName('Docs', 'Papers');
    await pressButton('Rename');

    await saveChanges();

    expect((await readLatestArchive(device)).files).toEqual({
      'a.txt': 'A',
      'b.txt': 'B',
      'Papers/c.txt': 'C',
    });
  });

  it('shows a renamed file on Preview', async () => {
    await typeNewName('a.txt', 'first.txt');
    await pressButton('Rename');

    await saveChanges();

    await expectText('first.txt');
  });

  it('saves the timestamp policy', async () => {
    await selectOption('Set all to now');

    await saveChanges();

    expect(device.services.archiveService.getArchive(archive.id).timestampPolicy).toBe('now');
  });

  it('reports a name clash while the user types', async () => {
    await typeNewName('a.txt', 'B.TXT');

    await expectText('This folder already has an item named “B.TXT”.');
  });

  it('has nothing to save after a rename is undone', async () => {
    await typeNewName('a.txt', 'first.txt');
    await pressButton('Rename');

    await pressButton('Undo rename of a.txt');

    expect(await findControl('button', 'Save changes')).toBeDisabled();
  });

  it('refuses a comment past 65,535 bytes', async () => {
    await fillField('Comment', 'é'.repeat(32_768));

    await expectText(/too long/);
  });

  it('does not offer to discard a save that is running', async () => {
    pauseMethod(device.services.metadataService, 'editMetadata');
    await fillField('Comment', 'Draft');
    await pressButton('Save changes');

    await pressButton('Close');

    await expectText('Your changes are still being saved');
  });

  it('keeps the typed comment when saving fails', async () => {
    device.adapters.fileSystem.getFreeSpaceBytes = async () => 0;
    await fillField('Comment', 'Draft');

    await pressButton('Save changes');
    await screen.findByText('Not enough storage for this archive');

    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Draft');
  });
});
