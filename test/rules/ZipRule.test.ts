import { matchesRule, parseExtensions } from '@/rules/ZipRule';

function isFileIncluded(fields, name, sizeBytes = 1) {
  const rule = { includedExtensions: [], excludedExtensions: [], maxFileBytes: null, ...fields };
  return matchesRule(rule, { name, sizeBytes });
}

describe('matchesRule', () => {
  it('includes any file when no extension is listed', () => {
    expect(isFileIncluded({}, 'README')).toBe(true);
  });

  it.each([
    ['a.JPG', true],
    ['backup.tar.gz', true],
    ['backup.gz', false],
    ['jpg', false],
    ['a.jpg.txt', false],
  ])('compares the whole ending of %s with the included extensions', (name, expected) => {
    expect(isFileIncluded({ includedExtensions: ['jpg', 'tar.gz'] }, name)).toBe(expected);
  });

  it('lets an excluded extension win over an included one', () => {
    const fields = { includedExtensions: ['gz'], excludedExtensions: ['tar.gz'] };

    expect(isFileIncluded(fields, 'backup.tar.gz')).toBe(false);
  });

  it.each([
    [1000, true],
    [1001, false],
  ])('compares %d bytes with an inclusive maximum of 1,000', (sizeBytes, expected) => {
    expect(isFileIncluded({ maxFileBytes: 1000 }, 'a.txt', sizeBytes)).toBe(expected);
  });
});

describe('parseExtensions', () => {
  it.each([
    'jpg,tar.gz',
    'JPG TAR.GZ',
    '.jpg; .tar.gz;',
    '*.jpg, *.tar.gz',
    'Jpg. Tar.gz. ',
    'jpg\ntar.gz\njpg',
    'ｊｐｇ，ｔａｒ．ｇｚ',
    '。jpg、tar。gz',
    'jpg، tar.gz',
  ])('reads %j', (text) => {
    expect(parseExtensions(text)).toEqual({ isValid: true, extensions: ['jpg', 'tar.gz'] });
  });

  it('reads blank text as no extensions', () => {
    expect(parseExtensions(' , ')).toEqual({ isValid: true, extensions: [] });
  });

  it.each(['*.*', 'jpg/png', 'jp*g', '“jpg”', '‘jpg’'])('names the unusable token %s', (token) => {
    expect(parseExtensions(`pdf ${token}`).userMessage).toContain(`“${token}”`);
  });
});
