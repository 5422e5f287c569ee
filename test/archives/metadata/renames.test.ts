import { createEntryTree, findNode } from '@/archives/entryTree';
import { applyRenames, normalizeTypedName, validateRename } from '@/archives/metadata/renames';

async function validateNewName(newName, renames = []) {
  const paths = ['a.txt', 'b.txt', 'Trip/c.txt'];
  const root = await createEntryTree(paths.map((path) => ({ path, isDirectory: false })));
  return validateRename(findNode(root, 'a.txt'), normalizeTypedName(newName), new Map(renames));
}

describe('validateRename', () => {
  it.each(['A.TXT', 'c.txt', ' notes.txt ', '世界 #1.txt', 'Cafe\u0301.txt', 'x'.repeat(255)])(
    'accepts name %#',
    async (newName) => {
      expect(await validateNewName(newName)).toBeNull();
    },
  );

  it.each([
    [' ', 'Enter a name'],
    ['../a.txt', "can't contain"],
    ['10:30.txt', "can't contain"],
    ['..', "can't end with a full stop"],
    ['CON', 'Try “_CON”'],
    ['B.TXT', 'already has an item'],
    ['trip', 'already has an item'],
  ])('refuses "%s" with its cause', async (newName, expected) => {
    expect(await validateNewName(newName)).toContain(expected);
  });

  it('refuses a name of 256 bytes', async () => {
    expect(await validateNewName('x'.repeat(256))).toContain("Windows can't open this name");
  });

  it('accepts a name that another rename frees', async () => {
    expect(await validateNewName('b.txt', [['b.txt', 'z.txt']])).toBeNull();
  });

  it('refuses a name that another rename takes', async () => {
    expect(await validateNewName('z.txt', [['b.txt', 'Z.txt']])).toContain('already has an item');
  });
});

describe('applyRenames', () => {
  const renames = new Map([
    ['Trip', 'Paris'],
    ['Trip/a.txt', 'b.txt'],
  ]);

  it.each([
    ['Trip/a.txt', 'Paris/b.txt'],
    ['Trip/Trip/a.txt', 'Paris/Trip/a.txt'],
    ['Trip 2/a.txt', 'Trip 2/a.txt'],
  ])('maps %s to %s', (path, expected) => {
    expect(applyRenames(path, renames)).toBe(expected);
  });
});
