import fc from 'fast-check';

import {
  createNumberedFiles,
  createRandomContent,
  createTextContent,
} from '../../support/zip/content';
import { createEngineHarness } from '../../support/zip/createEngineHarness';
import { extractFiles, readArchiveBytes } from '../../support/zip/readZip';

const TWO_FILES = createNumberedFiles(2, (index) => createRandomContent(1000, index));
const OVERSIZED_FILES = {
  'a.txt': 'a',
  'b.jpg': createRandomContent(2000),
  'c.bin': createRandomContent(990),
};

async function listSourceUris(harness) {
  const { files } = await harness.createManifest();
  return new Set(files.map((file) => file.source.uri));
}

describe('a build with a size limit', () => {
  it.each([
    ['one archive at exactly the limit', 0, 1],
    ['two archives at one byte over it', 1, 2],
  ])('makes %s', async (_, excessBytes, expectedCount) => {
    const harness = createEngineHarness(TWO_FILES);
    const { archive } = await harness.buildArchives();

    const { archives } = await harness.buildArchives({
      sizeLimitBytes: archive.sizeBytes - excessBytes,
    });

    expect(archives).toHaveLength(expectedCount);
  });

  it('counts a file by its compressed size', async () => {
    const files = { 'a.txt': 'a'.repeat(100_000) };

    const { archive } = await createEngineHarness(files).buildArchives({ sizeLimitBytes: 1000 });

    expect(await extractFiles(archive)).toEqual(files);
  });

  it("reports each part's own source size", async () => {
    const { archives } = await createEngineHarness(TWO_FILES).buildArchives({
      sizeLimitBytes: 1500,
    });

    expect(archives.map((archive) => archive.sourceBytes)).toEqual([1000, 1000]);
  });

  it('lists every file that cannot fit alone, headers included', async () => {
    const build = createEngineHarness(OVERSIZED_FILES).buildArchives({ sizeLimitBytes: 1000 });

    await expect(build).rejects.toMatchObject({
      code: 'FILES_OVER_SIZE_LIMIT',
      files: [{ path: 'b.jpg' }, { path: 'c.bin' }],
    });
  });

  it('names a single oversized file in its message', async () => {
    const harness = createEngineHarness({ 'film.mp4': createRandomContent(2000) });

    await expect(harness.buildArchives({ sizeLimitBytes: 1000 })).rejects.toMatchObject({
      userMessage: '"film.mp4" is too large for the size limit, even when zipped alone.',
    });
  });

  it('leaves out only those skippable files that cannot fit', async () => {
    const harness = createEngineHarness(OVERSIZED_FILES);
    const skippableUris = await listSourceUris(harness);

    const { warnings } = await harness.buildArchives({ sizeLimitBytes: 1000, skippableUris });

    expect(warnings).toMatchObject([
      { path: 'b.jpg', reason: 'overSizeLimit' },
      { path: 'c.bin', reason: 'overSizeLimit' },
    ]);
  });

  it('says so when skipping leaves no file', async () => {
    const harness = createEngineHarness(TWO_FILES);
    const skippableUris = await listSourceUris(harness);

    await expect(
      harness.buildArchives({ sizeLimitBytes: 500, skippableUris }),
    ).rejects.toMatchObject({
      userMessage: 'None of these files fits the size limit. Choose a larger one.',
    });
  });

  it.each([0, NaN, 100])(
    'refuses a limit of %d, which fits no directory entry',
    async (sizeLimitBytes) => {
      const build = createEngineHarness({ 'empty/': '' }).buildArchives({ sizeLimitBytes });

      await expect(build).rejects.toMatchObject({ code: 'SIZE_LIMIT_TOO_SMALL' });
    },
  );

  it('holds every file exactly once, in parts that never exceed the limit', async () => {
    const contents = fc.array(
      fc
        .tuple(fc.constantFrom(createRandomContent, createTextContent), fc.nat(3000), fc.nat(1000))
        .map(([createContent, sizeBytes, seed]) => createContent(sizeBytes, seed)),
      { minLength: 1, maxLength: 24, size: 'max' },
    );
    const options = fc.record({
      sizeLimitBytes: fc.integer({ min: 3200, max: 9000 }),
      level: fc.constantFrom('store', 'normal'),
      password: fc.constantFrom(null, 'secret'),
    });
    await fc.assert(
      fc.asyncProperty(contents, options, async (fileContents, buildOptions) => {
        const files = {
          ...createNumberedFiles(fileContents.length, (index) => fileContents[index]),
          'empty/': '',
        };

        const { archives } = await createEngineHarness(files).buildArchives(buildOptions);

        const extractedFiles = [];
        for (const archive of archives) {
          expect(readArchiveBytes(archive).length).toBeLessThanOrEqual(buildOptions.sizeLimitBytes);
          extractedFiles.push(
            ...Object.entries(await extractFiles(archive, buildOptions.password ?? undefined)),
          );
        }
        expect(extractedFiles.sort()).toEqual(Object.entries(files).sort());
      }),
      { seed: 1, numRuns: 25 },
    );
  });
});
