import { encodeEndRecord, findEndRecord } from '@/zip/format/endRecord';

const RECORD = { entryCount: 3, centralDirectorySizeBytes: 0x90, centralDirectoryOffset: 0x1234 };

describe('encodeEndRecord', () => {
  it('encodes the counts, the location of the directory and a UTF-8 comment', () => {
    expect(Buffer.from(encodeEndRecord(RECORD, 'é')).toString('hex')).toBe(
      '504b0506 0000 0000 0300 0300 90000000 34120000 0200 c3a9'.replaceAll(' ', ''),
    );
  });
});

describe('findEndRecord', () => {
  it('ignores a signature inside the comment', () => {
    const tail = encodeEndRecord(RECORD, `PK\x05\x06${'x'.repeat(30)}`);

    expect(findEndRecord(tail)).toEqual(RECORD);
  });
});
