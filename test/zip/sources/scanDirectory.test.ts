import { symlinkSync } from 'node:fs';

import { times } from 'remeda';

import { PlatformError } from '@/platform/PlatformError';
import { listSourceFiles } from '@/zip/sources/listSourceFiles';
import { scanDirectory } from '@/zip/sources/scanDirectory';

import { createEngineHarness } from '../../support/zip/createEngineHarness';
import { createFileNode } from '../../support/zip/sourceNodes';

function scanListing(names) {
  const fileSystem = { listDirectory: async () => names.map((name) => createFileNode(name)) };
  return scanDirectory(fileSystem, { uri: 'file:///root', name: 'root' });
}

function denyAccess(harness, directoryName) {
  harness.hooks.beforeFileSystemCall = ({ uri }) => {
    if (uri.endsWith(`/${directoryName}`)) throw new PlatformError('ACCESS_DENIED', uri);
  };
}

const listPaths = (tree) => Array.from(listSourceFiles(tree), ({ path }) => path);

describe('scanDirectory', () => {
  it.each(['file', 'content'])('reads a %s:// tree under its display names', async (scheme) => {
    const tree = await createEngineHarness(
      { 'a #1/b%20.txt': '', 'c.txt': '' },
      { scheme },
    ).scanSources();

    expect(listPaths(tree)).toEqual(['sources/a #1/b%20.txt', 'sources/c.txt']);
  });

  it('makes one call for each directory and none for a file', async () => {
    const harness = createEngineHarness({ 'a/b.txt': '', 'c.txt': '' });

    await harness.scanSources();

    expect(harness.fileSystemCalls.map((call) => call.method)).toEqual([
      'listDirectory',
      'listDirectory',
    ]);
  });

  it('sorts names naturally', async () => {
    const { children } = await scanListing(['img10', 'b', 'IMG2', 'a', 'A']);

    expect(children.map((child) => child.name)).toEqual(['A', 'a', 'b', 'IMG2', 'img10']);
  });

  it('sorts a listing that is too long to sort in one step', async () => {
    const { children } = await scanListing(times(5000, (index) => `${(index * 7919) % 5000}`));

    expect(children.map((child) => child.name)).toEqual(times(5000, String));
  });

  it('marks a subdirectory that cannot be read', async () => {
    const harness = createEngineHarness({ 'locked/a.txt': '', 'z.txt': '' });
    denyAccess(harness, 'locked');

    const { children } = await harness.scanSources();

    expect(children).toMatchObject([{ name: 'locked', kind: 'unreadable' }, { kind: 'file' }]);
  });

  it('rejects when the root cannot be read', async () => {
    const harness = createEngineHarness();
    denyAccess(harness, 'sources');

    await expect(harness.scanSources()).rejects.toMatchObject({ code: 'ACCESS_DENIED' });
  });

  it('rejects when it is cancelled', async () => {
    const harness = createEngineHarness({ 'a/b.txt': '' });
    const controller = new AbortController();
    harness.hooks.beforeFileSystemCall = () => controller.abort();

    await expect(harness.scanSources(controller.signal)).rejects.toMatchObject({
      code: 'CANCELLED',
    });
  });

  it('reads 64 levels', async () => {
    const tree = await createEngineHarness({ [`${'d/'.repeat(63)}a`]: '' }).scanSources();

    expect(listPaths(tree)).toHaveLength(1);
  });

  it('refuses 65 levels', async () => {
    const harness = createEngineHarness({ [`${'d/'.repeat(64)}a`]: '' });

    await expect(harness.scanSources()).rejects.toMatchObject({ code: 'DIRECTORY_TOO_DEEP' });
  });

  it.each([1, 2, 6])('refuses a cycle of %d symbolic links', async (linkCount) => {
    const harness = createEngineHarness(
      Object.fromEntries(times(linkCount, (index) => [`${index}/a.txt`, ''])),
    );
    for (let index = 0; index < linkCount; index += 1) {
      const targetPath = harness.getSourcePath(`${(index + 1) % linkCount}`);
      symlinkSync(targetPath, harness.getSourcePath(`${index}/link${index}`), 'junction');
    }

    await expect(harness.scanSources()).rejects.toMatchObject({ code: 'DIRECTORY_TOO_DEEP' });
  });

  it("does not take a dangling link with its ancestors' name for a cycle", async () => {
    const harness = createEngineHarness({ 'lib/lib/a.txt': '' });
    symlinkSync(harness.getSourcePath('missing'), harness.getSourcePath('lib/lib/lib'), 'junction');

    expect(listPaths(await harness.scanSources())).toEqual(['sources/lib/lib/a.txt']);
  });

  it('reads 65,534 entries', async () => {
    expect((await scanListing(times(65_534, String))).children).toHaveLength(65_534);
  });

  it('refuses 65,535 entries', async () => {
    await expect(scanListing(times(65_535, String))).rejects.toMatchObject({
      code: 'TOO_MANY_ENTRIES',
    });
  });
});
