import { pathToFileURL } from 'node:url';

import { readArchiveEntries } from '@/zip/archive/readArchive';

import { readFixture } from '../../support/zip/batchArchiveFixtures';
import { createEngineHarness } from '../../support/zip/createEngineHarness';

function readEntries(bytes) {
  const { fileSystem, getSourcePath } = createEngineHarness({ 'batch.zip': bytes });
  return readArchiveEntries(fileSystem, pathToFileURL(getSourcePath('batch.zip')).href);
}

/** Overwrites a 16-bit field of the first record that starts with `signature`. */
function patchFixture(fixtureName, signature, fieldOffset, value) {
  const bytes = readFixture(`${fixtureName}.zip`);
  bytes.writeUInt16LE(value, bytes.indexOf(signature) + fieldOffset);
  return bytes;
}

const LOCAL = 'PK\x03\x04';
const CENTRAL = 'PK\x01\x02';
const END = 'PK\x05\x06';
const FIRST_EXTRA_FIELD_OFFSET = 46 + 'notes.txt'.length;

describe('readArchiveEntries', () => {
  it.each([
    ['android-level0', [8, 0, 8], false],
    ['android-level6', [8, 0, 8], false],
    ['android-aes256', [8, 0, 8], true],
    ['ios-level0', [0, 0, 0], false],
    ['ios-level6', [8, 8, 8], false],
    ['ios-aes256', [8, 8, 8], true],
  ])('reads the methods and sizes of %s', async (fixtureName, methods, isEncrypted) => {
    const entries = await readEntries(readFixture(`${fixtureName}.zip`));

    expect(entries.map((entry) => entry.payload)).toMatchObject([
      { method: methods[0], isEncrypted, originalBytes: 5490 },
      { method: methods[1], isEncrypted, originalBytes: 0 },
      { method: methods[2], isEncrypted, originalBytes: 2048 },
    ]);
  });

  it.each([
    ['no end record', Buffer.alloc(0)],
    ['no end record', readFixture('ios-level6.zip').subarray(0, -1)],
    ['central directory end', readFixture('ios-level6.zip').subarray(100)],
    ['central header count', patchFixture('android-level6', END, 10, 4)],
    ['central header signature', patchFixture('android-level6', CENTRAL, 0, 0)],
    ['field end offset', patchFixture('android-level6', CENTRAL, 28, 0xffff)],
    ['compression method', patchFixture('android-level6', CENTRAL, 10, 12)],
    ['stored payload size', patchFixture('android-level6', CENTRAL, 10, 0)],
    ['local header offset', patchFixture('android-level6', CENTRAL, 42, 0xffff)],
    ['local header signature', patchFixture('android-level6', LOCAL, 0, 0)],
    ['payload end', patchFixture('android-level6', CENTRAL, 20, 100)],
    ['payload end', patchFixture('ios-level6', CENTRAL, FIRST_EXTRA_FIELD_OFFSET + 12, 2000)],
    ['data descriptor', patchFixture('ios-level6', CENTRAL, FIRST_EXTRA_FIELD_OFFSET + 12, 100)],
    ['extra field 0x1 ', patchFixture('ios-level6', CENTRAL, FIRST_EXTRA_FIELD_OFFSET, 2)],
    ['extra field 0x9901', patchFixture('android-level6', CENTRAL, 8, 1)],
    ['AES strength', patchFixture('android-aes256', CENTRAL, FIRST_EXTRA_FIELD_OFFSET + 8, 0x0801)],
  ])('rejects malformed archive %#: %s', async (expectedMessage, bytes) => {
    await expect(readEntries(bytes)).rejects.toMatchObject({
      code: 'ARCHIVE_CORRUPT',
      message: expect.stringContaining(expectedMessage),
    });
  });
});
