import { encodeUtf8 } from './format/utf8';
import { MAX_COMMENT_BYTES } from './limits';

/** Readers search backwards from the end of the file, through the comment, for these. */
const END_RECORD_SIGNATURES = ['PK\x05\x06', 'PK\x06\x06', 'PK\x06\x07'];

/** Returns the message for the user, or null when an archive can hold `comment`. */
export function validateComment(comment: string): string | null {
  if (encodeUtf8(comment).length > MAX_COMMENT_BYTES) {
    return 'This comment is too long for a ZIP. Shorten it.';
  }
  if (END_RECORD_SIGNATURES.some((signature) => comment.includes(signature))) {
    return 'This comment has invisible characters that would stop the ZIP from opening. Retype it.';
  }
  return null;
}
