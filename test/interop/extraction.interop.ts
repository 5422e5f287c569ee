import { statSync, utimesSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import {
  createFixtureHarness,
  FIXTURE_FILES,
  FIXTURE_PASSWORD,
  readFixture,
} from '../support/zip/batchArchiveFixtures';
import {
  createNumberedFiles,
  createRandomContent,
  createTextContent,
} from '../support/zip/content';
import { createEngineHarness } from '../support/zip/createEngineHarness';
import { AES_EXTRACTOR_NAMES, EXTRACTOR_NAMES, extractWith, runCommand } from './extractors';

const LEVELS = ['store', 'fast', 'normal', 'best'];
const COMMENT = 'Привет 世界 🎉';
const FILES = {
  ...createNumberedFiles(20, (index) => createTextContent(index * 100, index)),
  '世界/🎉 café.txt': 'unicode',
  'a b/#1 %20 [1] +.txt': 'punctuation',
  'empty directory/': '',
  'large.log': createTextContent(2_500_000),
  'photo.jpg': createRandomContent(1_500_000),
  'random.bin': createRandomContent(5000),
  'nested.zip': readFixture('ios-level6.zip').toString('latin1'),
};

describe.each(EXTRACTOR_NAMES)('%s', (extractorName) => {
  it.each(LEVELS)('extracts an archive of level %s', async (level) => {
    const { archive } = await createEngineHarness(FILES).buildArchives({ level });

    expect(extractWith(extractorName, archive)).toEqual(FILES);
  });

  it.each(['android-level0', 'android-level6', 'ios-level0', 'ios-level6'])(
    'extracts an archive assembled from %s',
    async (fixtureName) => {
      const { archive } = await createFixtureHarness(
        readFixture(`${fixtureName}.zip`),
      ).buildArchives();

      expect(extractWith(extractorName, archive)).toEqual(FIXTURE_FILES);
    },
  );

  it('extracts each part on its own', async () => {
    const { archives } = await createEngineHarness(FILES).buildArchives({
      sizeLimitBytes: 1_600_000,
    });

    const parts = archives.map((archive) => extractWith(extractorName, archive));

    expect(parts).toHaveLength(2);
    expect(Object.assign({}, ...parts)).toEqual(FILES);
  });

  it('extracts an edited archive with the longest comment', async () => {
    const harness = createEngineHarness(FILES);
    const { archive } = await harness.buildArchives();

    const edited = await harness.rewriteArchive(archive, { comment: '世'.repeat(21_845) });

    expect(extractWith(extractorName, edited)).toEqual(FILES);
  });
});

describe.each(AES_EXTRACTOR_NAMES)('%s, given the password,', (extractorName) => {
  const password = FIXTURE_PASSWORD;

  it.each(LEVELS)('extracts a protected archive of level %s', async (level) => {
    const { archive } = await createEngineHarness(FILES).buildArchives({ level, password });

    expect(extractWith(extractorName, archive, { password })).toEqual(FILES);
  });

  it.each(['android-aes256', 'ios-aes256'])(
    'extracts an archive assembled from %s',
    async (fixtureName) => {
      const harness = createFixtureHarness(readFixture(`${fixtureName}.zip`));

      const { archive } = await harness.buildArchives({ password });

      expect(extractWith(extractorName, archive, { password })).toEqual(FIXTURE_FILES);
    },
  );
});

describe('metadata', () => {
  it.each(['unzip', '7z', 'bsdtar'])(
    'gives %s the same instant in another time zone',
    async (extractorName) => {
      const modifiedAtSeconds = Date.parse('2024-07-01T12:00:01-04:00') / 1000;
      const harness = createEngineHarness({ 'a.txt': 'a' });
      utimesSync(harness.getSourcePath('a.txt'), modifiedAtSeconds, modifiedAtSeconds);
      const { archive } = await harness.buildArchives();

      const readFile = (filePath) => statSync(filePath).mtimeMs / 1000;
      const times = extractWith(extractorName, archive, { timeZone: 'Asia/Tokyo', readFile });

      expect(times).toEqual({ 'a.txt': modifiedAtSeconds });
    },
  );

  it('gives Python the comment as UTF-8', async () => {
    const harness = createEngineHarness({ 'a.txt': 'a' });
    const edited = await harness.rewriteArchive((await harness.buildArchives()).archive, {
      comment: COMMENT,
    });

    const script = 'import sys, zipfile; print(zipfile.ZipFile(sys.argv[1]).comment.decode())';

    expect(runCommand(['python3', '-c', script, fileURLToPath(edited.uri)])).toBe(`${COMMENT}\n`);
  });
});
