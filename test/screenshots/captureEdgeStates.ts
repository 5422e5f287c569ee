import path from 'node:path';

const LONG_NAME =
  'Minutes of the extraordinary general meeting of the harbour trust, final signed version';

export async function captureEdgeStates(app, samples, captureScreen) {
  await capturePhotoStates(app, samples, captureScreen);
  await captureLongNames(app, samples, captureScreen);
  await captureManyItems(app, samples, captureScreen);
}

async function capturePhotoStates(app, samples, captureScreen) {
  const prompt = app.page.getByText('What do you want to zip?');
  await prompt.dispatchEvent('dragover');
  await captureScreen('staging-drop');
  await prompt.dispatchEvent('dragleave');

  await app.simulateConditions({ photoAccess: 'denied' });
  await app.pressButton('Photos');
  await captureScreen('staging-photos-denied');
  await app.simulateConditions({ photoAccess: 'limited' });
  await app.pickPaths('Photos', samples.photoPaths);
  await app.pressButton(/^IMG_4022/);
  await captureScreen('staging-photos-limited-swiped', 1500);
  await app.pressButton('Create ZIP');
  await app.expectText("won't be much smaller");
  await captureScreen('create-small-saving');
  await app.pressButton('Back');
  await app.pressButton('Clear all');
  await captureScreen('staging-undo');
  await app.getControl('button', 'Undo').waitFor({ state: 'hidden' });
}

async function captureLongNames(app, samples, captureScreen) {
  const nestedPath = samples.writeFile(`${LONG_NAME}/${LONG_NAME}.txt`, 'Agreed. '.repeat(9000));
  await app.pickPaths('Files', nestedPath);
  await app.pickPaths('Folder', path.dirname(nestedPath));
  await captureScreen('staging-long-names');
  await app.simulateConditions({ speed: 'paused' });
  await app.pressButton('Analyze');
  await captureScreen('analyzer-hashing');
  await app.pressButton('Cancel');
  await app.simulateConditions({ speed: 'normal' });
  await app.expectText('The duplicate list is partial');
  await captureScreen('analyzer-partial');
  await app.pressButton('The duplicate list is partial');
  await captureScreen('analyzer-long-names');
  await app.pressButton('Back');
  await app.simulateConditions({ speed: 'paused' });
  await app.startBuild(LONG_NAME, () => captureScreen('create-long-name'));
  await captureScreen('progress-long-name');
  await app.simulateConditions({ speed: 'normal' });
  await app.pressButton(`${LONG_NAME} folder`);
  await captureScreen('preview-long-names');
  await app.pressButton('Delete archive');
  await captureScreen('preview-delete-sheet-long-name');
  await app.pressButton('Cancel');
  await app.pressButton('Back');
  await app.openTab('Recents');
  await captureScreen('recents-long-name');
  await app.openTab('Staging');
  await app.pressButton('Clear all');
}

async function captureManyItems(app, samples, captureScreen) {
  const filePaths = Array.from({ length: 2000 }, (_, index) =>
    samples.writeFile(`receipts/Receipt ${index + 1}.txt`, 'Paid. '.repeat(index + 500)),
  );
  await app.pickPaths('Files', filePaths);
  await captureScreen('staging-2000-items');
  await app.pickPaths('Files', samples.videoPath);
  await captureScreen('staging-2000-items-refusal');
  await app.pressButton('Dismiss');
  await app.pressButton('Analyze');
  await captureScreen('analyzer-2000-items');
  await app.pressButton('Back');
  await app.startBuild('Receipts');
  await app.page.getByText('Checked').waitFor({ timeout: 120_000 });
  await captureScreen('preview-2000-items');
}
