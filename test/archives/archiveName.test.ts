import { createNameAllocator, sanitizeBaseName, validateArchiveName } from '@/archives/archiveName';

describe('sanitizeBaseName', () => {
  it.each([
    '  Report  ',
    'Report.zip',
    'Report.ZIP ',
    'Report .zip.zip',
    'Re/\\:*?"<>|port',
    'Report\n',
    '\u3000Report\u00a0',
    '\u202aReport.zip\u202c',
    'Rep\0ort\ud83d',
  ])('reads %j as Report', (typedName) => {
    expect(sanitizeBaseName(typedName)).toBe('Report');
  });

  it.each([
    '写真',
    'تقرير',
    'می\u200cخواهم',
    'Отчёт',
    '👩\u200d👩\u200d👧',
    '#1 %20 [a]+',
    'my.zip.notes',
  ])('keeps %s', (typedName) => {
    expect(sanitizeBaseName(typedName)).toBe(typedName);
  });

  it('composes accents', () => {
    expect(sanitizeBaseName('Cafe\u0301')).toBe('Caf\u00e9');
  });

  it('turns a pasted line break into a space', () => {
    expect(sanitizeBaseName('Tax\r\n2030')).toBe('Tax 2030');
  });
});

describe('validateArchiveName', () => {
  it.each(['a', '語', '📦', 'e\u0301'])('accepts 100 of %s, not counting ".zip"', (character) => {
    expect(validateArchiveName(`${character.repeat(100)}.zip`)).toBeNull();
  });

  it('accepts one character', () => {
    expect(validateArchiveName('a')).toBeNull();
  });

  it('refuses 101 characters', () => {
    expect(validateArchiveName('a'.repeat(101))).toBe('Use 100 characters or fewer.');
  });

  it.each(['', '   ', '???', '.zip', '\u200b'])('asks for a name instead of %j', (typedName) => {
    expect(validateArchiveName(typedName)).toBe('Enter a name for the archive.');
  });
});

describe('createNameAllocator', () => {
  it('numbers clashing names from 2', () => {
    const allocateName = createNameAllocator([]);

    expect(['A', 'A', 'A'].map(allocateName)).toEqual(['A.zip', 'A (2).zip', 'A (3).zip']);
  });

  it('ignores letter case in any script', () => {
    const allocateName = createNameAllocator([{ name: 'ОТЧЁТ.zip', status: 'ready' }]);

    expect(allocateName('отчёт')).toBe('отчёт (2).zip');
  });

  it.each([
    ['building', 'A (2).zip'],
    ['failed', 'A.zip'],
    ['cancelled', 'A.zip'],
  ])('beside a %s archive named A.zip, gives %s', (status, expected) => {
    expect(createNameAllocator([{ name: 'A.zip', status }])('A')).toBe(expected);
  });
});
