import { buyProduct, createRule, stageDirectory, stageFiles } from '../support/scenarios';
import { flushUpdates, launchPhone, renderApp } from '../support/screens/renderApp';
import {
  expectHeading,
  expectLabel,
  expectText,
  fillField,
  findControl,
  openTab,
  pressButton,
  selectOption,
  toggleSwitch,
} from '../support/screens/userActions';

let device;

beforeEach(async () => {
  device = await launchPhone();
});

describe('without a plan', () => {
  it('resumes "New rule" after a plan is bought', async () => {
    await renderApp(device, '/rules');
    await pressButton('New rule');

    await pressButton('Subscribe for $2.99 a week');

    await expectHeading('New rule');
  });

  it('locks a link to the editor', async () => {
    await renderApp(device, '/rule/new');

    await expectHeading('You have no unlimited plan');
  });
});

describe('the rule editor', () => {
  beforeEach(async () => {
    await buyProduct(device, 'unlimited_weekly');
    await stageFiles(device, { 'a.JPG': '1234', 'b.txt': 'text' });
    await stageDirectory(device, 'Docs', { 'c.pdf': 'text' });
    await renderApp(device, '/rules');
    await pressButton('New rule');
  });

  async function typeIncludedExtensions(text) {
    await pressButton('Add file types to include');
    await fillField('File types to include', text);
  }

  it('counts the matching staged files as the user types', async () => {
    await typeIncludedExtensions('jpg');

    await expectText('Matches 1 of 3 staged files · 4 B');
  });

  it('saves extensions that were typed but not yet added', async () => {
    await fillField('Rule name', 'Pictures');
    await typeIncludedExtensions('*.JPG; .png');

    await pressButton('Save rule');
    await findControl('heading', 'Rules');

    expect(device.services.ruleService.state.rules).toMatchObject([
      { includedExtensions: ['jpg', 'png'] },
    ]);
  });

  it('names text that is not an extension', async () => {
    await typeIncludedExtensions('a/b');

    await expectText(/“a\/b” isn't a file type/);
  });

  it('requires a name', async () => {
    await pressButton('Save rule');

    await expectText('Enter a name.');
  });

  it('asks before discarding typed changes', async () => {
    await fillField('Rule name', 'Pictures');

    await pressButton('Close');

    await expectHeading('Discard your changes?');
  });

  it('leaves when the user confirms the discard', async () => {
    await fillField('Rule name', 'Pictures');
    await pressButton('Close');

    await pressButton('Discard');

    await expectText('No rules yet');
  });

  it('saves a rule that makes one archive for each folder', async () => {
    await fillField('Rule name', 'Handover');
    await toggleSwitch('Split by folder');
    await pressButton('Save rule');

    await openTab('Staging');
    await pressButton('Create ZIP');
    await fillField('Archive name', 'Client');
    await pressButton('Apply a rule, None');
    await selectOption('Handover');
    await pressButton('Build');

    await expectLabel('Export Client - Docs.zip');
  });
});

describe('a saved rule', () => {
  beforeEach(async () => {
    await buyProduct(device, 'unlimited_weekly');
    await createRule(device, { name: 'Small files' });
    await renderApp(device, '/rules');
  });

  it('can be given a maximum file size', async () => {
    await pressButton('Small files');
    await pressButton('Maximum file size, No limit');
    await selectOption('20 MB');

    await pressButton('Save rule');

    await expectText('Up to 20 MB each');
  });

  it('saves no preset that was deleted during the edit', async () => {
    const { ruleService } = device.services;
    await flushUpdates(() =>
      ruleService.savePreset(null, { label: 'Invoices', pattern: '{date}' }),
    );
    await pressButton('Small files');
    await pressButton('Name preset, None');
    await selectOption('Invoices');
    await pressButton('Name preset, Invoices');
    await pressButton('My presets');
    await pressButton('Delete Invoices');
    await pressButton('Delete');
    await pressButton('Back');

    await pressButton('Save rule');
    await findControl('heading', 'Rules');

    expect(ruleService.state.rules).toMatchObject([{ presetId: null }]);
  });

  it('can be deleted', async () => {
    await pressButton('Small files');
    await pressButton('Delete rule');

    await pressButton('Delete');

    await expectText('No rules yet');
  });

  it('locks when the plan lapses while the app is open', async () => {
    await flushUpdates(() => device.store.setPlanExpiry(Date.now() + 100));

    await expectLabel('Small files, locked');
  });
});

describe('name presets', () => {
  beforeEach(async () => {
    await buyProduct(device, 'unlimited_weekly');
    await renderApp(device, '/presets');
  });

  async function savePreset(pattern) {
    await pressButton('New preset');
    await fillField('Preset name', 'Invoices');
    await fillField('Pattern', pattern);
    await pressButton('Save preset');
  }

  it('lists a new preset with an example', async () => {
    await savePreset('{count} invoices');
    await findControl('button', 'Edit Invoices');

    await expectText('12 invoices.zip');
  });

  it('names an unknown token', async () => {
    await savePreset('{year}');

    await expectText(/^\{year\} isn't known/);
  });

  it('deletes a preset', async () => {
    await savePreset('{date}');
    await pressButton('Delete Invoices');

    await pressButton('Delete');

    await expectText('No presets yet');
  });
});
