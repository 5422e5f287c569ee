import { times } from 'remeda';

import { createBuildPlan } from '@/archives/build/createBuildPlan';

import { createDirectoryNode, createFileNode } from '../../support/zip/sourceNodes';

function createSplitPlan(sources, ruleFields) {
  const rule = {
    includedExtensions: [],
    excludedExtensions: [],
    maxFileBytes: null,
    splitByDirectory: true,
    ...ruleFields,
  };
  return createBuildPlan(sources, { skipHidden: true, rule });
}

function listGroups({ groups }) {
  return groups.map(({ directoryName, manifest }) => [
    directoryName,
    [...manifest.files.map(({ path }) => path), ...manifest.emptyDirectoryPaths],
  ]);
}

describe('split by directory', () => {
  const photos = createDirectoryNode('Photos', ['a.jpg']);
  const documents = createDirectoryNode('Docs', [createDirectoryNode('Tax', ['b.pdf'])]);
  const looseFile = createFileNode('c.txt');

  it('makes a group for each staged directory and one for the loose files', async () => {
    const plan = await createSplitPlan([looseFile, photos, documents]);

    expect(listGroups(plan)).toEqual([
      ['Photos', ['a.jpg']],
      ['Docs', ['Tax/b.pdf']],
      [null, ['c.txt']],
    ]);
  });

  it('splits the only staged directory by its children', async () => {
    const plan = await createSplitPlan([createDirectoryNode('Trip', [photos, looseFile])]);

    expect(listGroups(plan)).toEqual([
      ['Photos', ['a.jpg']],
      [null, ['c.txt']],
    ]);
  });

  it('makes no extra archive for empty directories alone', async () => {
    const plan = await createSplitPlan([photos, createDirectoryNode('Empty')]);

    expect(listGroups(plan)).toEqual([['Photos', ['a.jpg']]]);
  });

  it('keeps an empty directory beside loose files', async () => {
    const plan = await createSplitPlan([looseFile, createDirectoryNode('Empty')]);

    expect(listGroups(plan)).toEqual([[null, ['c.txt', 'Empty']]]);
  });

  it('reports the files of a directory that the rule empties', async () => {
    const plan = await createSplitPlan([photos, documents], { includedExtensions: ['jpg'] });

    expect(plan).toMatchObject({
      groups: [{ directoryName: 'Photos' }],
      warnings: [{ path: 'Docs/Tax/b.pdf', reason: 'excludedByRule' }],
    });
  });

  it('skips a hidden directory that is staged alone, as a build without the rule does', async () => {
    const plan = await createSplitPlan([createDirectoryNode('.private', [photos])]);

    expect(plan).toMatchObject({
      groups: [],
      warnings: [{ path: '.private/Photos/a.jpg', reason: 'hidden' }],
    });
  });

  it('applies the 4 GB limit to all groups together', async () => {
    const sources = [
      createDirectoryNode('Videos', [createFileNode('a.mov', 2_000_000_000)]),
      createFileNode('b.mov', 2_000_000_001),
    ];

    await expect(createSplitPlan(sources)).rejects.toMatchObject({ code: 'TOTAL_TOO_LARGE' });
  });
});

describe('the entry limit across staged items', () => {
  const names = times(32_767, (index) => `${index}.txt`);
  const directories = [createDirectoryNode('A', names), createDirectoryNode('B', names)];
  const options = { skipHidden: true, rule: null };

  it('accepts 65,534 entries', async () => {
    expect((await createBuildPlan(directories, options)).fileCount).toBe(65_534);
  });

  it('refuses 65,535 entries', async () => {
    await expect(
      createBuildPlan([...directories, createFileNode('a.txt')], options),
    ).rejects.toMatchObject({ code: 'TOO_MANY_ENTRIES' });
  });
});
