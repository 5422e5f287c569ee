import { validateComment } from '@/zip/validateComment';

describe('validateComment', () => {
  it('accepts exactly 65,535 bytes', () => {
    expect(validateComment('世'.repeat(21_845))).toBeNull();
  });

  it('refuses one byte more', () => {
    expect(validateComment(`${'世'.repeat(21_845)}a`)).toContain('too long');
  });

  it.each(['PK\x05\x06', 'PK\x06\x06', 'PK\x06\x07'])('refuses the signature %j', (signature) => {
    expect(validateComment(`a${signature}b`)).toContain('invisible characters');
  });
});
