import { validateLabel } from '@/rules/validateLabel';

describe('validateLabel', () => {
  it('accepts 60 characters of any width', () => {
    expect(validateLabel('📦'.repeat(60))).toBeNull();
  });

  it('refuses 61 characters', () => {
    expect(validateLabel('a'.repeat(61))).toBe('Use 60 characters or fewer.');
  });

  it('refuses a blank label', () => {
    expect(validateLabel(' \n')).toBe('Enter a name.');
  });
});
