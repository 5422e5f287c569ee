import { ZipError } from '../ZipError';

/** Throws `ARCHIVE_CORRUPT` unless the decoded field holds the expected value. */
export function assertFieldEquals(fieldName: string, actual: number, expected: number): void {
  if (actual !== expected) {
    throw new ZipError('ARCHIVE_CORRUPT', `${fieldName} is ${actual}; expected ${expected}`);
  }
}

/** Throws `ARCHIVE_CORRUPT` when the decoded field exceeds `maximum`. */
export function assertFieldAtMost(fieldName: string, actual: number, maximum: number): void {
  if (actual > maximum) {
    throw new ZipError('ARCHIVE_CORRUPT', `${fieldName} is ${actual}; expected at most ${maximum}`);
  }
}
