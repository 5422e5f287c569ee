import {
  createFixtureHarness,
  FIXTURE_FILES,
  FIXTURE_PASSWORD,
  readFixture,
} from '../../support/zip/batchArchiveFixtures';
import { createRandomContent, createTextContent } from '../../support/zip/content';
import { createEngineHarness } from '../../support/zip/createEngineHarness';
import { extractFiles, readArchiveBytes, readZip } from '../../support/zip/readZip';

const password = FIXTURE_PASSWORD;

describe.each(['store', 'fast', 'normal', 'best'])('a protected archive at level %s', (level) => {
  const files = {
    'a.txt': createTextContent(5000),
    'b.jpg': createRandomContent(5000, 1),
    'c.dat': createRandomContent(1_100_000, 2),
    'd.txt': 'a short secret',
  };

  it('extracts with its password', async () => {
    const { archive } = await createEngineHarness(files).buildArchives({ level, password });

    expect(await extractFiles(archive, password)).toEqual(files);
  });

  it('holds no plaintext', async () => {
    const { archive } = await createEngineHarness(files).buildArchives({ level, password });

    const bytes = readArchiveBytes(archive);
    const exposedNames = Object.keys(files).filter((name) =>
      bytes.includes(files[name].slice(0, 14), 'latin1'),
    );
    expect(exposedNames).toEqual([]);
  });
});

describe.each(['android-aes256', 'ios-aes256'])('a protected archive from %s', (fixtureName) => {
  const buildFromFixture = async () =>
    (await createFixtureHarness(readFixture(`${fixtureName}.zip`)).buildArchives({ password }))
      .archive;

  it('extracts with its password', async () => {
    expect(await extractFiles(await buildFromFixture(), password)).toEqual(FIXTURE_FILES);
  });

  it('does not extract with another password', async () => {
    await expect(extractFiles(await buildFromFixture(), 'wrong')).rejects.toThrow(
      'Invalid password',
    );
  });

  it('is AE-2 with a 256-bit key', async () => {
    const { entries } = await readZip(await buildFromFixture(), password);

    expect(entries.map((entry) => entry.extraFieldAES)).toMatchObject(
      Array(3).fill({ vendorVersion: 2, strength: 3 }),
    );
  });
});

describe('a source whose name ends with a backslash', () => {
  it("reaches the native library under a name that Android's does encrypt", async () => {
    const harness = createEngineHarness({ 'a\\': 'a' });

    await harness.buildArchives({ password });

    expect(harness.nativeRequests).toMatchObject([
      { sourceUris: [expect.stringMatching(/\.copy$/)] },
    ]);
  });
});

describe('a native library that ignores the password', () => {
  it('fails the build', async () => {
    const harness = createFixtureHarness(readFixture('ios-level6.zip'));

    await expect(harness.buildArchives({ password })).rejects.toMatchObject({
      code: 'COMPRESSOR_OUTPUT_INVALID',
    });
  });
});
