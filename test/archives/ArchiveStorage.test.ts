import { getArchiveFileName } from '@/archives/ArchiveStorage';

describe('getArchiveFileName', () => {
  it('keeps a name of exactly 255 bytes', () => {
    const name = `${'語'.repeat(83)}ab.zip`;

    expect(getArchiveFileName(name)).toBe(name);
  });

  it.each(['語', '📦', '한', 'ệ'])('fits 100 of %s into 255 decomposed bytes', (character) => {
    const fileName = getArchiveFileName(`${character.repeat(100)}.zip`);

    expect(Buffer.byteLength(fileName.normalize('NFD'))).toBeLessThanOrEqual(255);
  });

  it('keeps the part number of a shortened name', () => {
    expect(getArchiveFileName(`${'語'.repeat(100)} (2 of 3).zip`)).toMatch(
      /^語+…語+ \(2 of 3\)\.zip$/,
    );
  });

  it('avoids a name that Windows reserves', () => {
    expect(getArchiveFileName('con.zip')).toBe('_con.zip');
  });
});
