import fc from 'fast-check';

import {
  createUniqueName,
  getNameKey,
  isHiddenName,
  sanitizeEntryName,
} from '@/zip/manifest/entryNames';

describe('isHiddenName', () => {
  it.each([
    '.secret',
    '.DS_Store',
    '__MACOSX',
    'THUMBS.DB',
    'ehthumbs.db',
    'Desktop.ini',
    '$RECYCLE.BIN',
    'System Volume Information',
  ])('is true for %s', (name) => {
    expect(isHiddenName(name)).toBe(true);
  });

  it.each(['a.txt', 'my thumbs.db', '.report.pdf.icloud'])('is false for %s', (name) => {
    expect(isHiddenName(name)).toBe(false);
  });
});

describe('sanitizeEntryName', () => {
  it.each(['世界.txt', '👩‍👩‍👧.png', 'a #1 %20 [1] +.txt', '.gitignore', 'console.log', ' a'])(
    'keeps %j',
    (name) => {
      expect(sanitizeEntryName(name)).toBe(name);
    },
  );

  it.each([
    ['e\u0301.txt', '\u00e9.txt'],
    ['10:30?.txt', '10_30_.txt'],
    ['a\\b/c', 'a_b_c'],
    ['line\nbreak', 'line_break'],
    ['\ud83d.txt', '_.txt'],
    ['CON', '_CON'],
    ['nul.tar.gz', '_nul.tar.gz'],
    ['COM1 .txt', '_COM1 .txt'],
    ['note.', 'note_'],
    ['note ', 'note_'],
    ['..', '__'],
    ['.', '_'],
    ['', '_'],
  ])('turns %j into %j', (name, expectedName) => {
    expect(sanitizeEntryName(name)).toBe(expectedName);
  });

  it('keeps a name of exactly 255 bytes', () => {
    expect(sanitizeEntryName('世'.repeat(85))).toBe('世'.repeat(85));
  });

  it('truncates a longer name between characters and keeps its extension', () => {
    expect(sanitizeEntryName(`${'😀'.repeat(100)}.txt`)).toBe(`${'😀'.repeat(62)}.txt`);
  });

  it('returns its own result unchanged', () => {
    const unit = fc.constantFrom(
      '.',
      ' ',
      ':',
      'con',
      'e',
      '\u0301',
      '世'.repeat(40),
      ' '.repeat(125),
    );
    fc.assert(
      fc.property(fc.string({ unit }), (name) => {
        expect(sanitizeEntryName(sanitizeEntryName(name))).toBe(sanitizeEntryName(name));
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('getNameKey', () => {
  it.each([
    ['Query.md', 'query.MD'],
    ['E\u0301', '\u00e9'],
    ['οδος', 'οδοσ'],
  ])('equates %s with %s', (first, second) => {
    expect(getNameKey(first)).toBe(getNameKey(second));
  });

  it('distinguishes accents', () => {
    expect(getNameKey('é')).not.toBe(getNameKey('e'));
  });
});

describe('createUniqueName', () => {
  it.each([
    ['a.txt', [], 'a.txt'],
    ['a.txt', ['a.txt', 'a (2).txt'], 'a (3).txt'],
    ['.env', ['.env'], '.env (2)'],
  ])('given %s and the taken names %j, returns %s', (name, takenNames, expectedName) => {
    expect(createUniqueName(name, (candidate) => takenNames.includes(candidate))).toBe(
      expectedName,
    );
  });

  it('stays within 255 bytes', () => {
    const name = `${'a'.repeat(251)}.txt`;

    expect(createUniqueName(name, (candidate) => candidate === name)).toBe(
      `${'a'.repeat(247)} (2).txt`,
    );
  });
});
