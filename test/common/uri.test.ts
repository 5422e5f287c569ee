import { joinUri } from '@/common/uri';

describe('joinUri', () => {
  it('encodes each name as text', () => {
    expect(joinUri('file:///a', '#1 %20?.zip')).toBe('file:///a/%231%20%2520%3F.zip');
  });

  it('leaves the encoded directory URI as it is, but for a trailing slash', () => {
    expect(joinUri('file:///My%20App/', 'b', 'c')).toBe('file:///My%20App/b/c');
  });
});
