import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { test } from '../support/browser/previewTest';

function hashFile(filePath) {
  return createHash('sha256').update(fs.readFileSync(filePath)).digest('hex');
}

/** Tests and extracts a download with Info-ZIP, and returns each file's hash by path. */
async function extractDownload(download) {
  const outputPath = test.info().outputPath('extracted');
  execFileSync('unzip', ['-tq', await download.path()]);
  execFileSync('unzip', ['-q', await download.path(), '-d', outputPath]);
  const filePaths = fs
    .readdirSync(outputPath, { recursive: true })
    .filter((name) => fs.statSync(path.join(outputPath, name)).isFile());
  return Object.fromEntries(filePaths.map((name) => [name, hashFile(path.join(outputPath, name))]));
}

test('a new user stages, builds, buys a credit and exports every byte', async ({
  app,
  samples,
}) => {
  const notesPath = samples.writeFile(
    'Trip/Day 1/notes #1 (50%).txt',
    'Ferry at nine. '.repeat(9000),
  );
  await app.pickPaths('Photos', samples.photoPaths);
  await app.pickPaths('Folder', path.resolve(notesPath, '../..'));
  await app.startBuild('Holiday');

  await app.pressButton('Export / Share');
  await app.pressButton('Buy 1 credit for $0.99');
  const download = await app.pressAndDownload('Use 1 credit');

  expect(await extractDownload(download)).toEqual({
    ...Object.fromEntries(
      samples.photoPaths.map((photoPath) => [path.basename(photoPath), hashFile(photoPath)]),
    ),
    'Trip/Day 1/notes #1 (50%).txt': hashFile(notesPath),
  });
});

test('a paid archive is free to download again after a reload', async ({ app, samples }) => {
  await app.pickPaths('Files', samples.documentPaths);
  await app.startBuild('Plans [1] + 世界');
  await app.pressButton('Export / Share');
  await app.pressButton('Buy 1 credit for $0.99');
  await app.pressAndDownload('Use 1 credit');
  await app.pressButton('Start a new ZIP');
  await app.expectText('What do you want to zip?');

  await app.openPath('/recents');
  const download = await app.pressAndDownload(/^Re-download/);

  expect(download.suggestedFilename()).toBe('Plans [1] + 世界.zip');
});

test('a protected archive still opens after a metadata edit', async ({ app, samples }) => {
  await app.buyPlan('Lifetime');
  await app.pickPaths('Files', samples.writeFile('draft.txt', 'Confidential'));
  await app.startBuild('Contract', () => app.setPassword('open sesame'));

  await app.pressButton('Edit metadata');
  await app.pressButton('Rename draft.txt');
  await app.fillField('New name', 'final.txt');
  await app.pressButton('Rename');
  await app.pressButton('Save changes');
  const download = await app.pressAndDownload('Export / Share');

  const content = execFileSync('7z', [
    'x',
    '-so',
    '-popen sesame',
    await download.path(),
    'final.txt',
  ]);
  expect(content.toString()).toBe('Confidential');
});

test('small photos make the archive a fraction of the originals', async ({ app, samples }) => {
  await app.buyPlan('Lifetime');
  await app.pickPaths('Photos', samples.photoPaths[0]);

  await app.startBuild('Photos', async () => {
    await app.pressButton('Photo size, Original');
    await app.selectOption('Small');
  });
  const download = await app.pressAndDownload('Export / Share');

  expect(fs.statSync(await download.path()).size).toBeLessThan(
    fs.statSync(samples.photoPaths[0]).size / 4,
  );
});

test('a swipe reveals the button that removes a staged item', async ({ app, page, samples }) => {
  await app.pickPaths('Photos', samples.photoPaths[0]);
  const row = await app.getControl('button', /^IMG_4021/).boundingBox();

  await page.mouse.move(row.x + 300, row.y + 30);
  await page.mouse.down();
  await page.mouse.move(row.x + 120, row.y + 30, { steps: 12 });
  await page.mouse.up();
  await app.pressButton('Remove IMG_4021.jpg');

  await app.expectText('What do you want to zip?');
});
