const LINKED_STATES = {
  '/analyzer': 'analyzer-empty',
  '/create': 'create-empty',
  '/presets': 'presets-empty-locked',
  '/shortcut/unknown': 'shortcut-link-unknown',
  '/preview/unknown': 'preview-not-found',
  '/unknown': 'link-not-found',
};

export async function captureFailureStates(app, samples, captureScreen) {
  for (const [path, screenName] of Object.entries(LINKED_STATES)) {
    await app.openPath(path);
    await captureScreen(screenName);
  }
  await app.openPath('/settings');
  if (await app.getControl('radio', 'Teal').isVisible()) await app.selectOption('Teal');
  await app.openTab('Staging');

  await captureFailedBuild(app, samples, captureScreen);
  await captureLostFiles(app, captureScreen);

  // Without its storage, the database cannot open.
  app.page.removeAllListeners('console');
  await app.page.addInitScript(() => {
    IDBObjectStore.prototype.get = () => {
      throw new Error('Simulated storage failure');
    };
  });
  await app.openPath();
  await captureScreen('launch-failed');
}

async function captureFailedBuild(app, samples, captureScreen) {
  await app.pickPaths('Folder', samples.directoryPath);
  await app.simulateConditions({ speed: 'paused' });
  await app.startBuild('Draft');
  await app.pressButton('Continue in the background');
  await app.openTab('Staging');
  await app.startBuild('', async () => {
    await captureScreen('create-empty-name');
    await app.selectOption('First item');
  });

  // The queued build starts when the plan is bought, and finds the disk full.
  await app.pressButton('Skip the queue, Premium');
  await app.pressButton('Restore purchases');
  await captureScreen('paywall-nothing-to-restore');
  await app.setStoreMode('unavailable');
  await app.pressButton(/^Subscribe/);
  await captureScreen('paywall-purchase-failed');
  await app.setStoreMode('available');
  await app.simulateConditions({ disk: 'full' });
  await app.pressButton(/^Subscribe/);
  await captureScreen('progress-failed');
  await app.simulateConditions({ disk: 'available', speed: 'normal' });
  await app.pressButton('Try again');
  await app.expectText('Checked');
  await app.endWeeklyPlan();
  await captureScreen('preview-accent');
}

async function captureLostFiles(app, captureScreen) {
  const previewUrl = app.page.url();
  await app.page.evaluate(() => void indexedDB.deleteDatabase('files'));
  await app.openPath(previewUrl);
  await captureScreen('preview-file-missing');
  await app.openPath(previewUrl.replace('preview', 'metadata'));
  await captureScreen('metadata-locked');

  await app.openPath('/settings');
  await app.pressButton('Delete all archives');
  await captureScreen('settings-delete-all-sheet');
  await app.pressButton('Cancel');
  await app.buyPlan('Lifetime');
  await captureScreen('staging-unreadable-item');
  await app.pressButton('Create ZIP');
  await captureScreen('create-no-readable-files');
  await app.openPath('/settings');
  await captureScreen('settings-lifetime');
}
