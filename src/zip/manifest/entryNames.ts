import { encodeUtf8 } from '../format/utf8';

const MAX_NAME_BYTES = 255;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;
/** A longer ending after the last dot is ordinary text, and may be truncated. */
const MAX_EXTENSION_LENGTH = 32;

const SYSTEM_METADATA_NAMES = new Set([
  '__macosx',
  'thumbs.db',
  'ehthumbs.db',
  'desktop.ini',
  '$recycle.bin',
  'system volume information',
]);

const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;
const ICLOUD_PLACEHOLDER = /^\.(.+)\.icloud$/;
/** What Windows forbids, control characters, and unpaired surrogates, which UTF-8 cannot hold. */
const FORBIDDEN_CHARACTERS = /[/\\:*?"<>|\p{Cc}\p{Cs}]/gu;
/** Windows drops these, which could merge two names or turn one into `..`. */
const TRAILING_DOTS_AND_SPACES = /[. ]+$/;
/** Windows reserves these with any extension too. */
const DEVICE_NAME = /^(con|conin\$|conout\$|prn|aux|nul|(com|lpt)[0-9¹²³]) *(\.|$)/i;

/** True for a dot name or a system metadata file. An iCloud placeholder is not hidden. */
export function isHiddenName(name: string): boolean {
  if (name.startsWith('.')) return getPlaceholderTargetName(name) === null;
  return SYSTEM_METADATA_NAMES.has(name.toLowerCase());
}

/** Returns "a.pdf" for the iCloud placeholder ".a.pdf.icloud", and null for any other name. */
export function getPlaceholderTargetName(name: string): string | null {
  return ICLOUD_PLACEHOLDER.exec(name)?.[1] ?? null;
}

/** Returns NFC. An ASCII name skips `normalize`, which Hermes delegates to the platform. */
export function normalizeName(name: string): string {
  return NON_ASCII_CHARACTER.test(name) ? name.normalize('NFC') : name;
}

/** Returns one NFC path component that Windows, macOS and Linux accept. */
export function sanitizeEntryName(name: string): string {
  const validName = fitName(normalizeName(name).replace(FORBIDDEN_CHARACTERS, '_'));
  const unreservedName = DEVICE_NAME.test(validName) ? fitName(`_${validName}`) : validName;
  return (
    unreservedName.replace(TRAILING_DOTS_AND_SPACES, (ending) => '_'.repeat(ending.length)) || '_'
  );
}

/** Names with equal keys are one file on a case-insensitive file system. */
export function getNameKey(name: string): string {
  // Both conversions are needed to equate all of "ẞ", "ß", "σ" and "ς" with their other forms.
  return normalizeName(name.toLowerCase().toUpperCase());
}

/** Returns `name`, or else the first of "a (2).txt", "a (3).txt", ... that is not taken. */
export function createUniqueName(name: string, isTaken: (name: string) => boolean): string {
  let candidate = name;
  for (let copyNumber = 2; isTaken(candidate); copyNumber += 1) {
    candidate = addCopyNumber(name, copyNumber);
  }
  return candidate;
}

export function addCopyNumber(name: string, copyNumber: number): string {
  return fitName(name, ` (${copyNumber})`);
}

/** Splits "a.tar.gz" into "a.tar" and ".gz". A leading dot starts no extension. */
export function splitExtension(name: string): { stem: string; extension: string } {
  const dotIndex = name.lastIndexOf('.');
  return dotIndex > 0 && name.length - dotIndex <= MAX_EXTENSION_LENGTH
    ? { stem: name.slice(0, dotIndex), extension: name.slice(dotIndex) }
    : { stem: name, extension: '' };
}

/** Inserts `suffix` before the extension, and truncates the stem until the name fits. */
function fitName(name: string, suffix = ''): string {
  const { stem, extension } = splitExtension(name);
  const ending = suffix + extension;
  if ((stem.length + ending.length) * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_NAME_BYTES) {
    return stem + ending;
  }
  let remainingBytes = MAX_NAME_BYTES - encodeUtf8(ending).length;
  let truncatedStem = '';
  for (const character of stem) {
    remainingBytes -= encodeUtf8(character).length;
    if (remainingBytes < 0) break;
    truncatedStem += character;
  }
  return truncatedStem + ending;
}
