import { expandPattern, validatePattern } from '@/rules/NamePreset';

const VALUES = {
  nowMs: new Date(2030, 0, 8, 23, 5).getTime(),
  fileCount: 12,
  firstItemName: 'Trip',
};

describe('expandPattern', () => {
  it('replaces each token, in local time', () => {
    expect(expandPattern('{first} {count} {date} {time}', VALUES)).toBe('Trip 12 2030-01-08 23.05');
  });

  it.each(['{Date}', '{ date }', '｛date｝'])('reads %s as {date}', (pattern) => {
    expect(expandPattern(pattern, VALUES)).toBe('2030-01-08');
  });

  it("keeps the first item's name as text", () => {
    expect(expandPattern('{first}', { ...VALUES, firstItemName: '$& {date}' })).toBe('$& {date}');
  });
});

describe('validatePattern', () => {
  it.each(['Invoices', 'Invoices {DATE}', '請求書｛date｝'])('accepts %s', (pattern) => {
    expect(validatePattern(pattern)).toBeNull();
  });

  it.each([
    ['  ', 'Enter a pattern'],
    ['Invoices {year}', "{year} isn't known"],
    ['Invoices {date', 'A bracket is missing'],
    ['{date} time}', 'A bracket is missing'],
  ])('refuses "%s" with its cause', (pattern, expected) => {
    expect(validatePattern(pattern)).toContain(expected);
  });
});
