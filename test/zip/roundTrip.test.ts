import { writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import fc from 'fast-check';

import { createBuildManifest } from '@/zip/manifest/createBuildManifest';

import { createRandomContent, createTextContent } from '../support/zip/content';
import { createEngineHarness } from '../support/zip/createEngineHarness';
import { extractFiles } from '../support/zip/readZip';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 40 };

const names = fc.oneof(
  fc.constantFrom(
    'a.txt',
    'A.TXT',
    'a (2).txt',
    'b.jpg',
    'CON',
    '..',
    'note.',
    'a\\b',
    'e\u0301',
    '\u00e9',
    '\ufeffa',
  ),
  fc.string({ unit: 'binary', minLength: 1, maxLength: 90, size: 'max' }),
  fc.string({ minLength: 1 }),
);
const contents = fc
  .tuple(fc.constantFrom(createRandomContent, createTextContent), fc.nat(2000), fc.nat(1000))
  .map(([createContent, sizeBytes, seed]) => createContent(sizeBytes, seed));
const times = fc.option(fc.integer({ min: -1e12, max: 5e12 }));
const { trees } = fc.letrec((getArbitrary) => ({
  trees: fc.array(getArbitrary('node'), { minLength: 2, maxLength: 8 }),
  node: fc.oneof(
    { maxDepth: 3 },
    fc.record({ name: names, content: contents, modifiedAtMs: times }),
    fc.record({ name: names, children: fc.array(getArbitrary('node'), { maxLength: 5 }) }),
  ),
}));
const levels = fc.constantFrom('store', 'fast', 'normal', 'best');

/** Builds a generated tree. Its names are display names, so they need not be valid on this disk. */
async function buildTree(tree, level) {
  const harness = createEngineHarness();
  const contentsByUri = new Map();
  const createSource = ({ name, children, content, modifiedAtMs }) => {
    if (children) return { kind: 'directory', uri: '', name, children: children.map(createSource) };
    const path = harness.getSourcePath(`${contentsByUri.size}`);
    const uri = pathToFileURL(path).href;
    writeFileSync(path, content, 'latin1');
    contentsByUri.set(uri, content);
    return { kind: 'file', uri, name, sizeBytes: content.length, modifiedAtMs };
  };
  const manifest = await createBuildManifest(tree.map(createSource), { skipHidden: false });
  const { archive } = await harness.buildArchives({ manifest, level });
  const findPath = (uri) => manifest.files.find((file) => file.source.uri === uri).path;
  const expectedFiles = [
    ...Array.from(contentsByUri, ([uri, content]) => [findPath(uri), content]),
    ...manifest.emptyDirectoryPaths.map((path) => [`${path}/`, '']),
  ];
  return { harness, archive, expectedFiles };
}

async function expectFiles(archive, expectedFiles) {
  expect(Object.entries(await extractFiles(archive)).sort()).toEqual(expectedFiles.sort());
}

describe('any tree', () => {
  it('extracts byte for byte', async () => {
    await fc.assert(
      fc.asyncProperty(trees, levels, async (tree, level) => {
        const { archive, expectedFiles } = await buildTree(tree, level);

        await expectFiles(archive, expectedFiles);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('extracts byte for byte after a metadata edit', async () => {
    await fc.assert(
      fc.asyncProperty(
        trees,
        levels,
        fc.string({ unit: 'grapheme' }),
        async (tree, level, comment) => {
          const { harness, archive, expectedFiles } = await buildTree(tree, level);
          const getEntryMetadata = (path) => ({ path: `new/${path}`, modifiedAtMs: 0 });

          const edited = await harness.rewriteArchive(archive, { comment, getEntryMetadata });

          await expectFiles(
            edited,
            expectedFiles.map(([path, content]) => [`new/${path}`, content]),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
