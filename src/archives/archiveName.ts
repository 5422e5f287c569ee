import { getNameKey } from '@/zip/manifest/entryNames';

import type { Archive } from './Archive';

const MAX_NAME_LENGTH = 100;
/** Spaces, and the zero-width and direction marks that pasted text carries unseen. */
const OUTER_BLANKS =
  /^[\s\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]+|[\s\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]+$/g;

/** Returns the typed name without forbidden characters, outer spaces or a ".zip" ending. */
export function sanitizeBaseName(typedName: string): string {
  return typedName
    .normalize('NFC')
    .replace(/[\t\r\n]+/g, ' ')
    .replace(/[/\\:*?"<>|\p{Cc}\p{Cs}]/gu, '')
    .replace(OUTER_BLANKS, '')
    .replace(/(\s*\.zip)+$/i, '');
}

/** Returns the user's message for an unusable `typedName`, or null. */
export function validateArchiveName(typedName: string): string | null {
  const characterCount = Array.from(sanitizeBaseName(typedName)).length;
  if (characterCount > MAX_NAME_LENGTH) return `Use ${MAX_NAME_LENGTH} characters or fewer.`;
  return characterCount === 0 ? 'Enter a name for the archive.' : null;
}

/** Makes a generated name valid, where a typed one gets a message. */
export function fitBaseName(generatedName: string): string {
  return Array.from(sanitizeBaseName(generatedName)).slice(0, MAX_NAME_LENGTH).join('').trim();
}

/**
 * Returns a function that turns a base name into "Name.zip", or "Name (2).zip" when `archives` or
 * an earlier call has that name in any letter case. Failed and cancelled builds reserve no name.
 */
export function createNameAllocator(archives: readonly Pick<Archive, 'name' | 'status'>[]) {
  const usedKeys = new Set(
    archives
      .filter(({ status }) => status === 'ready' || status === 'building')
      .map(({ name }) => getNameKey(name)),
  );
  return (baseName: string): string => {
    let name = `${baseName}.zip`;
    for (let suffix = 2; usedKeys.has(getNameKey(name)); suffix += 1) {
      name = `${baseName} (${suffix}).zip`;
    }
    usedKeys.add(getNameKey(name));
    return name;
  };
}
