import { getFileCategory } from '@/common/fileCategory';

describe('getFileCategory', () => {
  it.each([
    ['IMG_0001.HEIC', 'photo'],
    ['clip.final.mov', 'video'],
    ['memo.m4a', 'audio'],
    ['請求書.pdf', 'document'],
    ['.pdf', 'other'],
    ['README', 'other'],
  ])('classifies %s as %s', (fileName, expected) => {
    expect(getFileCategory(fileName)).toBe(expected);
  });
});
