import { screen } from '@testing-library/react-native';

import { buildArchive, buyProduct, createRule, stageFiles } from '../support/scenarios';
import { pauseMethod } from '../support/screens/pauseMethod';
import { flushUpdates, launchPhone, renderApp } from '../support/screens/renderApp';
import {
  buildAndPreview,
  doubleTapButton,
  expectHeading,
  expectLabel,
  fillField,
  findControl,
  pressButton,
} from '../support/screens/userActions';

let device;

beforeEach(async () => {
  device = await launchPhone();
});

describe('Preview opened from Recents', () => {
  beforeEach(async () => {
    await buildArchive(device);
    await renderApp(device, '/recents');
    await pressButton('Archive.zip');
  });

  it('goes back once on a double tap', async () => {
    await doubleTapButton('Back');

    await expectHeading('Recents');
  });

  it("has closed while its archive's file is still being deleted", async () => {
    pauseMethod(device.adapters.fileSystem, 'deleteDirectory');
    await pressButton('Delete archive');

    await pressButton('Delete');

    await expectHeading('No archives yet');
  });
});

it('goes back to Staging from a result that a notification opened during Progress', async () => {
  await device.services.settingsService.updateSettings({ animations: true });
  await stageFiles(device, { 'a.txt': 'text' });
  device.pauseCompression();
  await renderApp(device, '/create');
  await pressButton('Build');
  await findControl('heading', 'Building');
  const [{ id: jobId }] = device.services.archiveService.state.archives;
  await flushUpdates(async () => {
    device.resumeCompression();
    await device.services.buildService.waitForJob(jobId);
    device.system.tapNotification(jobId);
  });

  await pressButton('Back');

  await expectHeading('Staging');
});

describe('a shortcut URL that arrives during an unsaved edit', () => {
  beforeEach(async () => {
    await buyProduct(device, 'unlimited_lifetime');
    await stageFiles(device, { 'a.txt': 'text' });
    const ruleId = await createRule(device, { name: 'All files' });
    const shortcutId = await device.services.ruleService.createShortcut({ label: 'All', ruleId });
    const listenerSpy = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');
    await renderApp(device, '/rule/new');
    await fillField('Rule name', 'Draft');
    const [, handleUrl] = listenerSpy.mock.lastCall;
    await flushUpdates(() => handleUrl({ url: `zipfilecompression://shortcut/${shortcutId}` }));
  });

  it('applies its rule', async () => {
    await expectLabel('Apply a rule, All files');
  });

  it('returns to the edit after the build', async () => {
    await buildAndPreview();

    await pressButton('Back');

    expect(screen.getByLabelText('Rule name')).toHaveDisplayValue('Draft');
  });

  it('asks before a return to the tabs discards the edit', async () => {
    device.pauseCompression();
    await pressButton('Build');

    await pressButton('Continue in the background');

    await expectHeading('Discard your changes?');
  });
});
