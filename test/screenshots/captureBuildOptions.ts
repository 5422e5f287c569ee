import { stageSamples } from './stageSamples';

export async function captureBuildOptions(app, samples, captureScreen) {
  await stageSamples(app, samples);
  await app.startBuild('Portfolio', async () => {
    await app.pressButton('Password, Off');
    await captureScreen('create-password-sheet');
    await app.fillField('Password', 'café');
    await captureScreen('create-password-sheet-error');
    await app.page.mouse.click(10, 10);
    await captureScreen('create-password-sheet-discard');
    await app.pressButton('Discard');
    await app.pressButton('Photo size, Original');
    await captureScreen('create-photo-size-sheet');
    await app.selectOption('Original');
    await app.pressButton('Size limit, None');
    await captureScreen('create-size-limit-sheet');
    await app.selectOption('Another size');
    await app.fillField('Size in MB', '7,5');
    await captureScreen('create-typed-size-sheet');
    await app.pressButton('Set size');
    await app.expectText('over the size limit');
    await captureScreen('create-oversized');
  });
  await captureScreen('create-oversized-sheet');
  await app.pressButton('Build without it');
  await app.expectText('ZIPs are ready');
  await captureScreen('results');
}
