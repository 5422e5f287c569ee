import { randomUUID } from 'node:crypto';

import { mapValues, omit } from 'remeda';

import { toContentUri } from '../../dev/node/addContentProvider';
import { extractArchive, readWarningReasons } from '../support/archives';
import { buildArchive, buyProduct, createRule, stageDirectory } from '../support/scenarios';
import { getStagedItems, writePickerCopy } from '../support/staging';
import { describeFaultTolerance } from './support/describeFaultTolerance';
import { listReadyArchives, PASSWORD } from './support/invariants';

const TEXT = 'a'.repeat(600);
const SMALL_PHOTO = 'p'.repeat(600);

/** Staging is intact, and a build that made archives holds or reports each of `expectedFiles`. */
async function expectNoSilentOmission(device, expectedFiles) {
  expect(getStagedItems(device).map(({ fileCount }) => fileCount)).not.toContain(0);
  const archives = listReadyArchives(device).filter(({ name }) => name !== 'Earlier.zip');
  const files = {};
  const reportedPaths = [];
  for (const archive of archives) {
    Object.assign(files, await extractArchive(device, archive, PASSWORD));
    reportedPaths.push(...Object.keys(await readWarningReasons(device, archive)));
  }
  const omittedPaths = Object.entries(expectedFiles)
    .filter(([, { sourcePath }]) => reportedPaths.some((path) => sourcePath.startsWith(path)))
    .map(([path]) => path);
  const expected = archives.length === 0 ? {} : omit(expectedFiles, omittedPaths);
  expect(files).toEqual(mapValues(expected, ({ content }) => content));
}

describeFaultTolerance('a build', {
  async setUp(device) {
    await stageDirectory(device, 'Docs', { 'a.txt': TEXT });
    await device.services.stagingService.addFiles(
      [writePickerCopy(device, 'b.jpg', SMALL_PHOTO)],
      'photo',
    );
    await buyProduct(device, 'credit_single');
    await buildArchive(device, { name: 'Earlier' });
  },
  runOperation: (device) => buildArchive(device),
  async expectOutcome(device) {
    expect(listReadyArchives(device).at(-1).name).toBe('Earlier.zip');
    await expectNoSilentOmission(device, {
      'Docs/a.txt': { sourcePath: 'Docs/a.txt', content: TEXT },
      'b.jpg': { sourcePath: 'b.jpg', content: SMALL_PHOTO },
    });
  },
});

describeFaultTolerance('a build of content:// documents with a rule and every option', {
  async setUp(device) {
    const files = [device.writeFile('b.jpg', 'P'.repeat(2000)), device.writeFile('c.txt', TEXT)];
    await stageDirectory(device, 'Docs', { 'a.txt': TEXT });
    await device.services.stagingService.addFiles(
      files.map((file) => ({ ...file, uri: toContentUri(file.uri) })),
      'file',
    );
    await buyProduct(device, 'unlimited_lifetime');
    await createRule(device, { splitByDirectory: true });
    device.system.adapters.images.resizePhoto.mockImplementation(
      async () => writePickerCopy(device, `${randomUUID()}.jpg`, SMALL_PHOTO).uri,
    );
  },
  runOperation: (device) =>
    buildArchive(device, {
      ruleId: device.services.ruleService.state.rules[0].id,
      compression: { level: 'store', photoSize: 'small', password: PASSWORD, sizeLimitBytes: 1000 },
    }),
  expectOutcome: (device) =>
    expectNoSilentOmission(device, {
      'a.txt': { sourcePath: 'Docs/a.txt', content: TEXT },
      'b.jpg': { sourcePath: 'b.jpg', content: SMALL_PHOTO },
      'c.txt': { sourcePath: 'c.txt', content: TEXT },
    }),
});
