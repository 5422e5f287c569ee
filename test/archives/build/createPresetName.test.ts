import { createPresetName } from '@/archives/build/createPresetName';

function nameAfterItem(displayName, category = 'document') {
  return createPresetName('{first}', {
    firstItem: { displayName, category },
    fileCount: 1,
    nowMs: 0,
  });
}

describe('createPresetName', () => {
  it.each([
    ['Report.final.PDF', 'Report.final'],
    ['README', 'README'],
    ['10:30?.txt', '1030'],
    ['???.txt', 'Archive'],
  ])('names an archive of %s %s', (displayName, expected) => {
    expect(nameAfterItem(displayName)).toBe(expected);
  });

  it("keeps the dot in a directory's name", () => {
    expect(nameAfterItem('v1.2', 'directory')).toBe('v1.2');
  });

  it('truncates a long name to 100 whole characters', () => {
    expect(nameAfterItem('📦'.repeat(101))).toBe('📦'.repeat(100));
  });
});
