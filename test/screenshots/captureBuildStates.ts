import { subDays } from 'date-fns/subDays';

import { stageSamples } from './stageSamples';

export async function captureBuildStates(app, samples, captureScreen) {
  await stageSamples(app, samples);
  await app.page.clock.setFixedTime(subDays(Date.now(), 3));
  await app.startBuild('Portfolio');
  await app.expectText('Checked');
  await app.page.clock.setSystemTime(Date.now());
  await app.pressButton('Back');
  await captureQueue(app, captureScreen);
  await captureStoreStates(app, captureScreen);
}

async function captureQueue(app, captureScreen) {
  await app.simulateConditions({ disk: 'full' });
  await app.startBuild('Wedding photos');
  await captureScreen('create-storage-full');
  await app.simulateConditions({ disk: 'available', speed: 'paused' });
  await app.pressButton('Build');
  await app.pressButton('Continue in the background');
  await app.openTab('Staging');
  await app.startBuild('Scans');
  await captureScreen('progress-queued');
  await app.pressButton('Continue in the background');
  await captureScreen('recents-queued');

  await app.openTab('Settings');
  await app.toggleSwitch('Animations');
  await app.openTab('Recents');
  await app.pressButton('Wedding photos.zip');
  await captureScreen('progress-reduced-motion');
  await app.simulateConditions({ disk: 'full' });
  await app.pressButton('Cancel');
  await captureScreen('progress-cancelled');
  await app.pressButton('Go back');
  await captureScreen('recents-failed-and-cancelled');
  await app.pressButton('Scans.zip');
  await captureScreen('preview-failed');
  await app.pressButton('Back');
  await app.pressButton(/^More actions for Portfolio/);
  await captureScreen('recents-menu-sheet');
  await app.pressButton('Delete archive');
  await captureScreen('recents-delete-sheet');
  await app.pressButton('Cancel');
}

async function captureStoreStates(app, captureScreen) {
  await app.setStoreMode('slow');
  await app.pressButton(/^Re-download/);
  await captureScreen('paywall-loading');
  await app.pressButton('Close');
  await app.setStoreMode('unavailable');
  await app.pressButton(/^Re-download/);
  await captureScreen('paywall-offline');
  await app.setStoreMode('pending');
  await app.pressButton('Try again');
  await app.pressButton('Buy 1 credit for $0.99');
  await captureScreen('paywall-pending');
}
