import fs from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';
import { mapKeys } from 'remeda';

import { editMetadata, extractArchive, readArchive } from '../support/archives';
import { launchDevice } from '../support/launchDevice';
import { buildArchive, buyProduct, stageDirectory } from '../support/scenarios';

const NAME_UNITS = [
  'a',
  'B',
  ' c',
  '#',
  '%20',
  '[1]',
  '+',
  "'",
  'é',
  '世',
  'ж',
  'ع',
  '📦',
  '.txt',
  '.jpg',
];

const nameArbitrary = fc.string({
  unit: fc.constantFrom(...NAME_UNITS),
  minLength: 1,
  maxLength: 4,
});
const contentArbitrary = fc
  .tuple(fc.uint8Array({ maxLength: 200, size: 'max' }), fc.integer({ min: 1, max: 4 }))
  .map(([bytes, repeatCount]) => Buffer.from(bytes).toString('latin1').repeat(repeatCount));
const leafDirectoryArbitrary = fc.dictionary(nameArbitrary, contentArbitrary, { maxKeys: 3 });
const createDirectoryArbitrary = (childArbitrary) =>
  fc.dictionary(nameArbitrary, fc.oneof(contentArbitrary, childArbitrary), {
    minKeys: 1,
    maxKeys: 4,
  });

const caseArbitrary = fc.record({
  tree: createDirectoryArbitrary(createDirectoryArbitrary(leafDirectoryArbitrary)),
  compression: fc.record({
    level: fc.constantFrom('store', 'fast', 'normal', 'best'),
    password: fc.constantFrom(null, null, 'secret'),
    sizeLimitBytes: fc.constantFrom(null, 1500),
  }),
  comment: fc.string({ unit: 'grapheme' }),
  timestampPolicy: fc.constantFrom('original', 'now'),
});

/** Returns content by path. An empty directory's path ends with a slash, as in a ZIP. */
function flattenTree(tree, pathPrefix = '') {
  if (Object.keys(tree).length === 0) return { [pathPrefix]: '' };
  const children = Object.entries(tree).map(([name, child]) =>
    typeof child === 'string'
      ? { [pathPrefix + name]: child }
      : flattenTree(child, `${pathPrefix}${name}/`),
  );
  return Object.assign({}, ...children);
}

async function stageTree(device, contentsByPath) {
  fs.rmSync(path.join(device.rootPath, 'user'), { recursive: true, force: true });
  for (const [entryPath, content] of Object.entries(contentsByPath)) {
    if (entryPath.endsWith('/')) device.writeDirectory(`Tree/${entryPath}`);
    else device.writeFile(`Tree/${entryPath}`, Buffer.from(content, 'latin1'));
  }
  await stageDirectory(device, 'Tree');
}

it('round-trips any tree through a build, before and after a metadata edit', async () => {
  const device = await launchDevice();
  await buyProduct(device, 'unlimited_lifetime');

  const property = fc.asyncProperty(caseArbitrary, async ({ tree, compression, ...edit }) => {
    const password = compression.password ?? undefined;
    await stageTree(device, flattenTree(tree));
    const { id } = await buildArchive(device, { skipHidden: false, compression });

    const extractedEntries = [];
    for (const part of device.services.archiveService.getJobArchives(id)) {
      const files = await extractArchive(device, part, password);
      extractedEntries.push(...Object.entries(files));
      expect(part.sizeBytes).toBeLessThanOrEqual(compression.sizeLimitBytes ?? Infinity);

      const topLevelNames = Object.keys(files).map((entryPath) => entryPath.split('/')[0]);
      const renames = Object.fromEntries(topLevelNames.map((name) => [name, `new ${name}`]));
      await editMetadata(device, part, { ...edit, renames });
      const edited = await readArchive(device, part, password);
      expect(edited.files).toEqual(mapKeys(files, (entryPath) => `new ${entryPath}`));
      expect(edited.comment).toBe(edit.comment);
    }
    expect(extractedEntries.sort()).toEqual(Object.entries(flattenTree(tree)).sort());
  });

  await fc.assert(property, { seed: 20_300_108, numRuns: 40 });
});
