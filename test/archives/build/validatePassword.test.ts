import { validatePassword } from '@/archives/build/validatePassword';

describe('validatePassword', () => {
  it.each(['a', ' outer spaces ', '~!"\'\\$%', 'x'.repeat(99)])('accepts %j', (password) => {
    expect(validatePassword(password)).toBeNull();
  });

  it.each(['pässword', 'it’s', '密码', 'line\n', 'a\tb'])(
    'refuses the characters of %j',
    (password) => {
      expect(validatePassword(password)).toContain('Use only A–Z');
    },
  );

  it('refuses 100 characters', () => {
    expect(validatePassword('x'.repeat(100))).toBe('Use 99 characters or fewer.');
  });

  it('refuses an empty password', () => {
    expect(validatePassword('')).toBe('Enter a password.');
  });
});
