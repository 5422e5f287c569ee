import { encodeEntryHeaders, getEntrySizeBytes } from '@/zip/format/encodeEntryHeaders';

const ENTRY = {
  path: 'é',
  isDirectory: false,
  modifiedAtMs: Date.parse('2024-07-01T16:00:00Z'),
  payload: {
    method: 8,
    isEncrypted: false,
    crc32: 0xaabbccdd,
    compressedBytes: 5,
    originalBytes: 9,
  },
};
const ENCRYPTED_ENTRY = { ...ENTRY, payload: { ...ENTRY.payload, isEncrypted: true } };

function expectBytes(actual, expectedHex) {
  expect(Buffer.from(actual).toString('hex')).toBe(expectedHex.replace(/\s/g, ''));
}

describe('encodeEntryHeaders', () => {
  it('encodes a local header', () => {
    expectBytes(
      encodeEntryHeaders(ENTRY, 0).localHeader,
      `504b0304 1400 0008 0800 0060 e158 ddccbbaa 05000000 09000000 0200 0900
       c3a9 5554 0500 01 80d28266`,
    );
  });

  it('encodes a central header', () => {
    expectBytes(
      encodeEntryHeaders(ENTRY, 0x01020304).centralHeader,
      `504b0102 3f03 1400 0008 0800 0060 e158 ddccbbaa 05000000 09000000 0200 0900
       0000 0000 0000 0000a481 04030201 c3a9 5554 0500 01 80d28266`,
    );
  });

  it('encodes an encrypted entry as AE-2, without its CRC', () => {
    expectBytes(
      encodeEntryHeaders(ENCRYPTED_ENTRY, 0).localHeader,
      `504b0304 3300 0108 6300 0060 e158 00000000 05000000 09000000 0200 1400
       c3a9 5554 0500 01 80d28266 0199 0700 0200 4145 03 0800`,
    );
  });

  it('throws instead of truncating an offset to 32 bits', () => {
    expect(() => encodeEntryHeaders(ENTRY, 2 ** 32)).toThrow(RangeError);
  });
});

describe('getEntrySizeBytes', () => {
  it.each([
    ['a file', ENTRY],
    ['an encrypted file', ENCRYPTED_ENTRY],
    ['a directory', { ...ENTRY, isDirectory: true }],
  ])('equals the encoded size of %s', (_, entry) => {
    const { localHeader, centralHeader } = encodeEntryHeaders(entry, 0);

    expect(getEntrySizeBytes(entry)).toBe(localHeader.length + 5 + centralHeader.length);
  });
});
