import { parseByteSize } from '@/common/parseByteSize';

describe('parseByteSize', () => {
  it.each([
    '7.5',
    '7,5',
    ' 7.50 ',
    '7.5MB',
    '7,5 mb',
    '7.5\u00a0M',
    '７．５',
    '7。5',
    '٧٫٥',
    '۷٫۵',
    '७.५',
    '7500 KB',
  ])('reads "%s" as 7.5 MB', (text) => {
    expect(parseByteSize(text)).toEqual({ isValid: true, sizeBytes: 7_500_000 });
  });

  it.each([
    ['.5', 500_000],
    ['25.', 25_000_000],
    ['0.125', 125_000],
    ['2 GB', 2_000_000_000],
    ['8.2', 8_200_000],
  ])('reads "%s" as %d bytes', (text, sizeBytes) => {
    expect(parseByteSize(text)).toEqual({ isValid: true, sizeBytes });
  });

  it.each(['', ' ', 'MB', '.', '-5', '1e3', '5 TB', '1.2.3', 'ten'])(
    'asks for a number instead of "%s"',
    (text) => {
      expect(parseByteSize(text).userMessage).toBe('Enter a number, such as 25 or 7.5.');
    },
  );

  it.each(['1,500', '1.500'])('names both readings of "%s"', (text) => {
    expect(parseByteSize(text).userMessage).toBe(
      `${text} can be read two ways. Enter 1500 or 1.50.`,
    );
  });
});
