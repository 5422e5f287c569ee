import { encodeDosDateTime, encodeUnixTime } from '@/zip/format/timestamps';

describe('encodeDosDateTime', () => {
  it.each([
    ['1979-12-31T23:59:59', '1980-01-01T00:00:00'],
    ['2108-01-01T00:00:00', '2107-12-31T23:59:58'],
  ])('clamps %s to %s', (time, expectedTime) => {
    expect(encodeDosDateTime(Date.parse(time))).toBe(encodeDosDateTime(Date.parse(expectedTime)));
  });
});

describe('encodeUnixTime', () => {
  it.each([
    ['1969-01-01T00:00:00Z', 0],
    ['2200-01-01T00:00:00Z', 0xffffffff],
  ])('clamps %s to %d', (time, expectedSeconds) => {
    expect(encodeUnixTime(Date.parse(time))).toBe(expectedSeconds);
  });
});
