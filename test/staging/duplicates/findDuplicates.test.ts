import { findDuplicates } from '@/staging/duplicates/findDuplicates';
import { selectStagedGroups } from '@/staging/duplicates/selectStagedGroups';

import { toContentUri } from '../../../dev/node/addContentProvider';
import { launchDevice } from '../../support/launchDevice';
import { stageDirectory, stageFiles } from '../../support/scenarios';
import { deleteSource, getStagedItems } from '../../support/staging';

const MULTI_BLOCK_CONTENT = 'a'.repeat(4 * 1024 * 1024);

let device;

beforeEach(async () => {
  device = await launchDevice();
});

function searchStaging(options) {
  return findDuplicates(getStagedItems(device), device.services.fileHasher, {
    signal: new AbortController().signal,
    onProgress: () => {},
    ...options,
  });
}

function getPaths(groups) {
  return groups.map(({ files }) => files.map(({ path }) => path));
}

async function findDuplicatePaths() {
  return getPaths((await searchStaging()).groups);
}

describe('findDuplicates', () => {
  it('groups files by content, not by size alone', async () => {
    await stageFiles(device, { 'a.txt': 'same', 'b.txt': 'diff', 'c.txt': 'same' });

    expect(await findDuplicatePaths()).toEqual([['a.txt', 'c.txt']]);
  });

  it('covers the files inside staged directories', async () => {
    await stageFiles(device, { 'a.txt': 'same' });
    await stageDirectory(device, 'Trip', { 'Day 1/b.txt': 'same' });

    expect(await findDuplicatePaths()).toEqual([['a.txt', 'Trip/Day 1/b.txt']]);
  });

  it('tells apart large files that differ only in their last byte', async () => {
    await stageFiles(device, {
      a: `${MULTI_BLOCK_CONTENT}1`,
      b: `${MULTI_BLOCK_CONTENT}2`,
      c: `${MULTI_BLOCK_CONTENT}1`,
    });

    expect(await findDuplicatePaths()).toEqual([['a', 'c']]);
  });

  it('lists the group that wastes most first', async () => {
    await stageFiles(device, { a: '123', b: '123', c: '12', d: '12', e: '12' });

    expect(await findDuplicatePaths()).toEqual([
      ['c', 'd', 'e'],
      ['a', 'b'],
    ]);
  });

  it('lists a hidden copy last, so that the copy kept is one that the build includes', async () => {
    await stageDirectory(device, 'Trip', { '.trash/a.jpg': 'same', 'a.jpg': 'same' });

    expect(await findDuplicatePaths()).toEqual([['Trip/a.jpg', 'Trip/.trash/a.jpg']]);
  });

  it('ignores empty files', async () => {
    await stageFiles(device, { a: '', b: '' });

    expect(await findDuplicatePaths()).toEqual([]);
  });

  it('does not group a file that has grown since it was staged', async () => {
    await stageFiles(device, { a: 'same', b: 'same' });
    device.writeFile('b', 'same, and more');

    expect(await findDuplicatePaths()).toEqual([]);
  });

  it('hashes nothing when all sizes differ', async () => {
    await stageFiles(device, { a: '1', b: '22' });
    const computeSha256 = jest.spyOn(device.adapters.cryptography, 'computeSha256');

    await searchStaging();

    expect(computeSha256).not.toHaveBeenCalled();
  });

  it('counts an unreadable file and compares the rest', async () => {
    const [file] = await stageFiles(device, { a: 'same', b: 'same', c: 'same' });
    deleteSource(file);

    expect(await searchStaging()).toMatchObject({
      unreadableCount: 1,
      groups: [{ files: [{ path: 'b' }, { path: 'c' }] }],
    });
  });

  it('compares content:// documents and leaves no copy of them', async () => {
    const directory = device.writeDirectory('Trip', { a: 'same', b: 'same' });
    await device.services.stagingService.addDirectory({
      ...directory,
      uri: toContentUri(directory.uri),
    });

    expect(await findDuplicatePaths()).toEqual([['Trip/a', 'Trip/b']]);
    expect(device.listAppFiles()).toEqual([]);
  });

  it('completes its progress when the leading bytes already differ', async () => {
    await stageFiles(device, { a: 'a'.repeat(100_000), b: 'b'.repeat(100_000) });
    const onProgress = jest.fn();

    await searchStaging({ onProgress });

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  it('keeps what it found and marks the list partial when cancelled', async () => {
    await stageFiles(device, { a: '123', b: '123', c: '1', d: '1' });
    const controller = new AbortController();
    const onProgress = (fraction) => fraction >= 0.75 && controller.abort();

    const report = await searchStaging({ signal: controller.signal, onProgress });

    expect(report).toMatchObject({ isPartial: true, groups: [{ sizeBytes: 3 }] });
  });
});

describe('selectStagedGroups', () => {
  it.each([
    [1, [['Trip/b', 'Trip/c']]],
    [2, []],
  ])('follows the removal of %d of three copies', async (removedCount, expected) => {
    await stageFiles(device, { a: 'same' });
    await stageDirectory(device, 'Trip', { b: 'same', c: 'same' });
    const { groups } = await searchStaging();

    await device.services.stagingService.removeSources(groups[0].files.slice(0, removedCount));

    expect(getPaths(selectStagedGroups(groups, getStagedItems(device)))).toEqual(expected);
  });
});
