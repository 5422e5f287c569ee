import { truncateSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { PlatformError } from '@/platform/PlatformError';

import { createTextContent } from '../support/zip/content';
import { createEngineHarness } from '../support/zip/createEngineHarness';
import { extractFiles, readArchiveBytes, readZip } from '../support/zip/readZip';

const FILES = { 'a.txt': createTextContent(1000), 'b/c.txt': 'c', 'empty/': '' };

async function buildOriginal(options) {
  const harness = createEngineHarness(FILES);
  const { archive } = await harness.buildArchives(options);
  return {
    harness,
    archive,
    rewriteArchive: (overrides) => harness.rewriteArchive(archive, overrides),
  };
}

function renameEntries(newPaths) {
  return { getEntryMetadata: (path) => ({ path: newPaths[path] ?? path, modifiedAtMs: 0 }) };
}

describe('rewriteArchive', () => {
  it('reproduces the archive byte for byte when nothing changes', async () => {
    const { archive, rewriteArchive } = await buildOriginal();

    expect(readArchiveBytes(await rewriteArchive())).toEqual(readArchiveBytes(archive));
  });

  it('renames files and directories', async () => {
    const { rewriteArchive } = await buildOriginal();

    const edited = await rewriteArchive(renameEntries({ 'b/c.txt': '世界/d.txt', empty: 'spare' }));

    expect(await extractFiles(edited)).toEqual({
      'a.txt': FILES['a.txt'],
      '世界/d.txt': 'c',
      'spare/': '',
    });
  });

  it.each([
    ['../a.txt', '__/a.txt'],
    ['/a.txt', '_/a.txt'],
    ['C:\\a.txt', 'C__a.txt'],
  ])('writes the unsafe path %s as %s', async (path, expectedPath) => {
    const { rewriteArchive } = await buildOriginal();

    const edited = await rewriteArchive(renameEntries({ 'a.txt': path }));

    expect((await readZip(edited)).entries[0].filename).toBe(expectedPath);
  });

  it.each(['B/C.TXT', 'b', 'empty', 'b/c.txt/d'])(
    'refuses the conflicting path %s',
    async (path) => {
      const { rewriteArchive } = await buildOriginal();

      await expect(rewriteArchive(renameEntries({ 'a.txt': path }))).rejects.toMatchObject({
        code: 'DUPLICATE_PATH',
      });
    },
  );

  it('sets the times', async () => {
    const { rewriteArchive } = await buildOriginal();
    const modifiedAtMs = Date.parse('2030-01-08T12:00:01Z');

    const edited = await rewriteArchive({ getEntryMetadata: (path) => ({ path, modifiedAtMs }) });

    const { entries } = await readZip(edited);
    expect(entries.map((entry) => entry.lastModDate.getTime())).toEqual(
      Array(3).fill(modifiedAtMs),
    );
  });

  it('writes a comment in any script', async () => {
    const { rewriteArchive } = await buildOriginal();

    const edited = await rewriteArchive({ comment: 'Привет\n世界 🎉' });

    expect((await readZip(edited)).comment).toBe('Привет\n世界 🎉');
  });

  it('removes a comment of the maximum length', async () => {
    const { harness, rewriteArchive } = await buildOriginal();
    const commented = await rewriteArchive({ comment: 'a'.repeat(65_535) });

    expect((await readZip(await harness.rewriteArchive(commented))).comment).toBe('');
  });

  it('refuses a longer comment', async () => {
    const { rewriteArchive } = await buildOriginal();

    await expect(rewriteArchive({ comment: 'a'.repeat(65_536) })).rejects.toMatchObject({
      code: 'COMMENT_INVALID',
    });
  });

  it('edits a protected archive without its password', async () => {
    const { rewriteArchive } = await buildOriginal({ password: 'secret' });

    expect(await extractFiles(await rewriteArchive({ comment: 'a' }), 'secret')).toEqual(FILES);
  });

  it('does not recompress', async () => {
    const { harness, rewriteArchive } = await buildOriginal();
    harness.hooks.zipFiles = jest.fn();

    await rewriteArchive();

    expect(harness.hooks.zipFiles).not.toHaveBeenCalled();
  });

  it('reports progress up to 1', async () => {
    const onProgress = jest.fn();

    await (await buildOriginal()).rewriteArchive({ onProgress });

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  it('refuses a damaged archive', async () => {
    const { archive, rewriteArchive } = await buildOriginal();
    truncateSync(fileURLToPath(archive.uri), 100);

    await expect(rewriteArchive()).rejects.toMatchObject({ code: 'ARCHIVE_CORRUPT' });
  });

  it('keeps a file that already exists at outputUri', async () => {
    const { archive, rewriteArchive } = await buildOriginal();

    await expect(rewriteArchive({ outputUri: archive.uri })).rejects.toThrow(PlatformError);

    expect(await extractFiles(archive)).toEqual(FILES);
  });

  it('leaves only the original, whichever file-system call fails', async () => {
    const reference = await buildOriginal();
    reference.harness.fileSystemCalls.length = 0;
    await reference.rewriteArchive();

    for (const callIndex of reference.harness.fileSystemCalls.keys()) {
      const { harness, archive, rewriteArchive } = await buildOriginal();
      let callCount = 0;
      harness.hooks.beforeFileSystemCall = ({ method }) => {
        if (callCount++ === callIndex) throw new PlatformError('IO_FAILED', method);
      };

      await expect(rewriteArchive()).rejects.toMatchObject({ code: 'IO_FAILED' });

      expect(harness.listStoredFiles()).toEqual([fileURLToPath(archive.uri)]);
    }
  });
});
