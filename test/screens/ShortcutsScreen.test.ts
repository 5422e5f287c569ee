import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buyProduct, createRule, expirePlan, stageFiles } from '../support/scenarios';
import { flushUpdates, launchPhone, renderApp } from '../support/screens/renderApp';
import {
  expectHeading,
  expectLabel,
  expectText,
  fillField,
  pickFiles,
  pressButton,
} from '../support/screens/userActions';

let device;
let ruleId;

beforeEach(async () => {
  device = await launchPhone();
  await buyProduct(device, 'unlimited_weekly');
  ruleId = await createRule(device, { name: 'PDFs', includedExtensions: ['pdf'] });
});

describe('the shortcut list', () => {
  beforeEach(async () => {
    await renderApp(device, '/settings');
    await pressButton('Shortcuts');
    await pressButton('New shortcut');
    await pressButton('Create shortcut');
  });

  it('lists a new shortcut with its rule', async () => {
    await expectText('Rule: PDFs');
  });

  it('copies the link', async () => {
    await pressButton('Copy link for PDFs');

    const [{ id }] = device.services.ruleService.state.shortcuts;
    expect(device.adapters.links.copyToClipboard).toHaveBeenCalledWith(
      `zipfilecompression://shortcut/${id}`,
    );
  });

  it('deletes a shortcut', async () => {
    await pressButton('Delete PDFs');

    await pressButton('Delete');

    await expectText('No shortcuts yet');
  });
});

describe("a shortcut's link", () => {
  let linkPath;

  beforeEach(async () => {
    linkPath = `/shortcut/${await device.services.ruleService.createShortcut({ label: 'Scans', ruleId })}`;
  });

  it('applies the rule on a cold start', async () => {
    await stageFiles(device, { 'a.pdf': 'text' });

    await renderApp(device, linkPath, () => device.launchApp());

    await expectLabel('Apply a rule, PDFs');
  });

  it('applies the rule on a warm start', async () => {
    await stageFiles(device, { 'a.pdf': 'text' });
    await renderApp(device, '/settings');

    await flushUpdates(() => router.navigate(linkPath));

    await expectLabel('Apply a rule, PDFs');
  });

  it('asks for files first when nothing is staged, then applies the rule', async () => {
    await renderApp(device, linkPath);

    await pickFiles(device, { 'a.pdf': 'text' });

    await expectLabel('Apply a rule, PDFs');
  });

  it('explains a deleted rule', async () => {
    await device.services.ruleService.deleteRule(ruleId);

    await renderApp(device, linkPath);

    await expectHeading("This shortcut's rule was deleted");
  });

  it('explains a lapsed plan', async () => {
    await device.store.setPlanExpiry(Date.now() - 1);

    await renderApp(device, linkPath);

    await expectHeading('Your weekly plan has ended');
  });

  it('keeps the typed name when the plan lapses', async () => {
    await stageFiles(device, { 'a.pdf': 'text' });
    await renderApp(device, linkPath);
    await fillField('Archive name', 'Draft');

    await flushUpdates(() => expirePlan(device));

    expect(screen.getByLabelText('Archive name')).toHaveDisplayValue('Draft');
  });

  it('explains an unknown shortcut', async () => {
    await renderApp(device, '/shortcut/unknown');

    await expectHeading('Shortcut not found');
  });

  it('explains a link that matches no screen', async () => {
    await renderApp(device, '/shortc');

    await expectHeading("This link doesn't work");
  });
});
