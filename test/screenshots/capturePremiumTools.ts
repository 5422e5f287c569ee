import { stageSamples } from './stageSamples';

export async function capturePremiumTools(app, samples, captureScreen) {
  await stageSamples(app, samples);
  await app.openTab('Rules');
  await captureScreen('rules-empty-locked');
  await app.pressButton('New rule');
  await captureScreen('paywall-rules');
  await app.pressButton('Subscribe for $2.99 a week');
  await captureRules(app, captureScreen);
  await captureShortcuts(app, captureScreen);
  await captureMetadataEditor(app, captureScreen);

  await app.endWeeklyPlan();
  await app.openTab('Rules');
  await app.getControl('heading', 'Your weekly plan has ended').scrollIntoViewIfNeeded();
  await captureScreen('rules-plan-ended');
  await app.openPath('/shortcuts');
  await captureScreen('shortcuts-plan-ended');
  await app.openPath(await app.page.evaluate(() => navigator.clipboard.readText()));
  await captureScreen('shortcut-link-plan-ended');
}

async function captureRules(app, captureScreen) {
  await app.fillField('Rule name', 'Photos only');
  await app.pressButton('Add file types to include');
  await app.fillField('File types to include', 'JPG, .heic *.png');
  await captureScreen('rule-editor-typing');
  await app.pressButton('Done adding to Include');
  await app.pressButton('Name preset, None');
  await captureScreen('rule-editor-preset-sheet');
  await app.selectOption('Date');
  await captureScreen('rule-editor');
  await app.pressButton('Close');
  await captureScreen('rule-editor-discard-sheet');
  await app.pressButton('Keep editing');
  await app.pressButton('Save rule');

  await app.pressButton('New rule');
  await app.fillField('Rule name', 'Client handover');
  await app.pressButton('Add file types to exclude');
  await app.fillField('File types to exclude', 'mov tmp');
  await app.toggleSwitch('Split by folder');
  await app.pressButton('Save rule');
  await captureScreen('rules');
  await app.pressButton('Client handover');
  await captureScreen('rule-editor-saved-rule');
  await app.pressButton('Maximum file size, No limit');
  await captureScreen('rule-editor-size-sheet');
  await app.selectOption('No limit');
  await app.pressButton('Delete rule');
  await captureScreen('rule-editor-delete-sheet');
  await app.pressButton('Cancel');
  await app.pressButton('Close');

  await app.pressButton('Name presets');
  await app.pressButton('New preset');
  await app.fillField('Preset name', 'Invoices');
  await app.fillField('Pattern', 'Invoices {date}');
  await captureScreen('presets-sheet');
  await app.pressButton('Save preset');
  await captureScreen('presets');
  await app.pressButton('Back');
}

async function captureShortcuts(app, captureScreen) {
  await app.openTab('Settings');
  await app.simulateConditions({ notifications: 'denied' });
  await app.toggleSwitch('Background alerts');
  await app.expectText('Notifications are turned off');
  await app.page.getByText('No account, no tracking').scrollIntoViewIfNeeded();
  await captureScreen('settings-notifications-denied');
  await app.pressButton('Shortcuts');
  await captureScreen('shortcuts-empty');
  await app.pressButton('New shortcut');
  await captureScreen('shortcuts-sheet');
  await app.pressButton('Create shortcut');
  await app.pressButton('Copy link for Client handover');
  await captureScreen('shortcuts');
  await app.pressButton('Back');
}

async function captureMetadataEditor(app, captureScreen) {
  await app.openTab('Staging');
  await app.startBuild('Harbour project', async () => {
    await app.pressButton('Apply a rule, None');
    await captureScreen('create-rule-sheet');
    await app.selectOption('None');
  });
  await app.pressButton('Edit metadata');
  await app.fillField('Comment', 'Site survey and floor plans for the harbour project.');
  await app.pressButton('Rename IMG_4021.jpg');
  await app.fillField('New name', 'img_4022.jpg');
  await captureScreen('metadata-rename-sheet');
  await app.fillField('New name', 'Front entrance.jpg');
  await app.pressButton('Rename');
  await captureScreen('metadata');
  await app.pressButton('Save changes');
  await app.expectText('Changes saved');
  await app.pressButton('Dismiss');
  await app.pressButton('Back');
}
