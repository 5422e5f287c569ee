/** 7-Zip refuses a longer AES password. */
const MAX_PASSWORD_LENGTH = 99;

/** Returns the user's message for an unusable `password`, or null. The message never quotes it. */
export function validatePassword(password: string): string | null {
  if (password === '') return 'Enter a password.';
  // Extractors disagree on the encoding of anything but printable ASCII.
  if (!/^[ -~]+$/.test(password)) {
    return 'Use only A–Z, digits, spaces and plain symbols. Other characters can lock your recipient out.';
  }
  if (password.length > MAX_PASSWORD_LENGTH) {
    return `Use ${MAX_PASSWORD_LENGTH} characters or fewer.`;
  }
  return null;
}
