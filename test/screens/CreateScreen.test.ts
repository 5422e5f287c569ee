import { screen } from '@testing-library/react-native';

import { buildArchive, buyProduct, createRule, stageFiles } from '../support/scenarios';
import { readLatestArchive } from '../support/screens/readLatestArchive';
import { flushUpdates, launchPhone, renderApp, setWindowSize } from '../support/screens/renderApp';
import {
  buildAndPreview,
  doubleTapButton,
  expectHeading,
  expectText,
  fillField,
  findControl,
  pressButton,
  selectOption,
  toggleSwitch,
} from '../support/screens/userActions';

let device;

beforeEach(async () => {
  device = await launchPhone();
});

async function openCreateScreen(contentsByName = { 'Budget.csv': 'row\n'.repeat(500) }) {
  await stageFiles(device, contentsByName);
  await renderApp(device, '/create');
}

describe('the archive name', () => {
  it('follows the selected preset', async () => {
    await openCreateScreen();

    await selectOption('First item');

    expect(screen.getByLabelText('Archive name')).toHaveDisplayValue('Budget');
  });

  it('shows the final name when forbidden characters are typed', async () => {
    await openCreateScreen();

    await fillField('Archive name', ' Q1/Q2: plans? ');

    await expectText('Will be saved as Q1Q2 plans.zip');
  });

  it('shows the final name when another archive has the typed one', async () => {
    await buildArchive(device, { name: 'Taxes' });
    await openCreateScreen();

    await fillField('Archive name', 'taxes');

    await expectText('Will be saved as taxes (2).zip');
  });

  it('is spelled out beneath the field when large text makes it overflow', async () => {
    setWindowSize({ width: 390, height: 844, fontScale: 2 });
    await openCreateScreen();

    await fillField('Archive name', 'Holiday photos');

    await expectText('Will be saved as Holiday photos.zip');
  });

  it('disables Build while it is empty', async () => {
    await openCreateScreen();

    await pressButton('Clear name');

    expect(await findControl('button', 'Build')).toBeDisabled();
  });
});

it('builds at the selected level', async () => {
  await openCreateScreen();

  await selectOption('Store');
  await buildAndPreview();

  expect((await readLatestArchive(device)).entries[0].compressedSize).toBe(2000);
});

it('states the export price before the build', async () => {
  await openCreateScreen();

  await expectText('Building and previewing are free. Exporting uses 1 credit.');
});

it('says so when skip-hidden leaves nothing', async () => {
  await openCreateScreen({ '.env': 'key' });

  await expectText('Every file is hidden');
});

it('includes hidden files when skip-hidden is off', async () => {
  await openCreateScreen({ '.env': 'key' });

  await toggleSwitch('Skip hidden files (1)');
  await buildAndPreview();

  expect((await readLatestArchive(device)).files).toEqual({ '.env': 'key' });
});

it('refuses a build that does not fit the free space', async () => {
  device.adapters.fileSystem.getFreeSpaceBytes = async () => 2199;
  await openCreateScreen();

  await pressButton('Build');

  await expectText('Not enough storage for this archive');
});

it('starts one build on a double tap', async () => {
  await openCreateScreen();

  await doubleTapButton('Build');
  await findControl('heading', 'Preview');

  expect(device.services.archiveService.state.archives).toHaveLength(1);
});

it('asks for files when a link opens it with nothing staged', async () => {
  await renderApp(device, '/create');

  await expectHeading('Nothing is staged yet');
});

describe('applying a rule', () => {
  async function applyRule(fields, contentsByName) {
    await buyProduct(device, 'unlimited_lifetime');
    await createRule(device, { name: 'My rule', ...fields });
    await openCreateScreen(contentsByName);
    await pressButton('Apply a rule, None');
    await selectOption('My rule');
  }

  it('opens the Paywall without a plan', async () => {
    await openCreateScreen();

    await pressButton('Apply a rule, Premium');

    await expectHeading('Zip by your rules');
  });

  it('archives only the matching files', async () => {
    await applyRule({ includedExtensions: ['pdf'] }, { 'a.pdf': 'kept', 'b.txt': 'left out' });

    await buildAndPreview();

    expect((await readLatestArchive(device)).files).toEqual({ 'a.pdf': 'kept' });
  });

  it('builds without a rule that has since been deleted', async () => {
    await applyRule({});
    const { ruleService } = device.services;
    await flushUpdates(() => ruleService.deleteRule(ruleService.state.rules[0].id));

    await pressButton('Build');

    await expectHeading('Preview');
  });

  it('says so when the rule leaves nothing', async () => {
    await applyRule({ includedExtensions: ['pdf'] }, { 'b.txt': 'left out' });

    await expectText('This rule leaves nothing to zip');
  });
});
