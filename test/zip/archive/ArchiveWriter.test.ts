import { ArchiveWriter } from '@/zip/archive/ArchiveWriter';
import { EMPTY_PAYLOAD } from '@/zip/format/EntryHeader';

function appendEntry(sizeBytes, availableBytes) {
  const writer = new ArchiveWriter({ appendBytes: jest.fn() }, new AbortController().signal);
  const payload = { ...EMPTY_PAYLOAD, compressedBytes: sizeBytes, originalBytes: sizeBytes };
  const reader = { readBytes: async () => new Uint8Array(availableBytes) };
  return writer.appendEntry(
    { path: 'a', isDirectory: false, modifiedAtMs: 0, payload },
    { reader, offset: 0 },
  );
}

describe('ArchiveWriter', () => {
  it('refuses an entry after which the archive would need ZIP64', async () => {
    await expect(appendEntry(2 ** 32 - 100, 0)).rejects.toMatchObject({ code: 'TOTAL_TOO_LARGE' });
  });

  it('rejects a payload that ends before its stated size', async () => {
    await expect(appendEntry(100, 99)).rejects.toMatchObject({ code: 'IO_FAILED' });
  });
});
