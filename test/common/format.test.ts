import { formatByteProgress, formatBytes, formatCount, formatRoundBytes } from '@/common/format';

describe('formatBytes', () => {
  it.each([
    [0, '0 B'],
    [999, '999 B'],
    [1000, '1.0 KB'],
    [999_949, '999.9 KB'],
    [999_950, '1.0 MB'],
    [4_000_000_000, '4.0 GB'],
  ])('formats %d as %s', (sizeBytes, expected) => {
    expect(formatBytes(sizeBytes)).toBe(expected);
  });
});

describe('formatRoundBytes', () => {
  it.each([
    [18_000_000, '18 MB'],
    [7_250_000, '7.25 MB'],
    [500, '500 B'],
  ])('formats %d as %s', (sizeBytes, expected) => {
    expect(formatRoundBytes(sizeBytes)).toBe(expected);
  });
});

describe('formatByteProgress', () => {
  it.each([
    [0, 176_400_000, '0 of 176.4 MB'],
    [112_900_000, 176_400_000, '112.9 of 176.4 MB'],
    [412_000_000, 1_100_000_000, '412.0 MB of 1.1 GB'],
  ])('formats %d of %d as %s', (doneBytes, totalBytes, expected) => {
    expect(formatByteProgress(doneBytes, totalBytes)).toBe(expected);
  });
});

describe('formatCount', () => {
  it.each([
    [0, '0 files'],
    [1, '1 file'],
    [2000, '2,000 files'],
  ])('formats %d as %s', (count, expected) => {
    expect(formatCount(count, 'file')).toBe(expected);
  });
});
