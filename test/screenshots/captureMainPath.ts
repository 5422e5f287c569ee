import { stageSamples } from './stageSamples';

export async function captureMainPath(app, samples, captureScreen) {
  await captureScreen('staging-empty');
  await app.openTab('Recents');
  await captureScreen('recents-empty');
  await app.openTab('Settings');
  await captureScreen('settings');
  await app.openTab('Staging');

  await stageSamples(app, samples);
  await captureScreen('staging', 1500);
  await app.pressButton('Analyze');
  await app.expectText('Keep one');
  await captureScreen('analyzer');
  await app.pressButton('Back');

  await app.startBuild('Harbour project', async () => {
    await app.expectText(/About .* zipped/);
    await captureScreen('create');
    await app.simulateConditions({ speed: 'slow' });
  });
  await app.expectText(/^Pier \d+\.csv$/);
  await app.simulateConditions({ speed: 'paused' });
  await captureScreen('progress');
  await app.simulateConditions({ speed: 'normal' });
  await app.page.getByText('Your ZIP is ready').waitFor();
  await captureScreen('progress-success', 250);

  await app.pressButton('Site survey folder');
  await captureScreen('preview');
  await app.pressButton('3 hidden files skipped');
  await captureScreen('preview-warnings');
  await app.pressButton('Back');
  await app.pressButton('Export / Share');
  await captureScreen('paywall');
  await app.pressButton('Buy 1 credit for $0.99');
  await app.expectText('Use 1 credit?');
  await captureScreen('preview-credit-sheet');
  await app.pressAndDownload('Use 1 credit');
  await app.pressButton('Back');

  await app.startBuild('Tax documents 2026', () => app.setPassword('harbour 27'));
  await app.expectText('Password protected');
  await captureScreen('preview-protected');
  await app.pressButton('Back');
  await app.simulateConditions({ speed: 'paused' });
  await app.startBuild('Wedding photos');
  await app.pressButton('Continue in the background');
  await captureScreen('recents');
  await app.pressButton('Harbour project.zip');
  await captureScreen('recents-opened');
}
