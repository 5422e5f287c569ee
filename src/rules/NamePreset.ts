import { lightFormat } from 'date-fns/lightFormat';

export interface NamePreset {
  readonly id: string;
  readonly label: string;
  readonly pattern: string;
  readonly isBuiltIn: boolean;
}

/** Rules store these ids, so they never change. */
export const BUILT_IN_PRESETS = [
  { id: 'date', label: 'Date', pattern: 'Archive {date}', isBuiltIn: true },
  { id: 'dateTime', label: 'Date and time', pattern: 'Archive {date} {time}', isBuiltIn: true },
  { id: 'firstItem', label: 'First item', pattern: '{first}', isBuiltIn: true },
  { id: 'itemCount', label: 'Item count', pattern: 'Files ({count}) {date}', isBuiltIn: true },
] as const satisfies NamePreset[];

export const PATTERN_TOKENS = ['{date}', '{time}', '{count}', '{first}'];

// Chinese and Japanese keyboards type full-width braces.
const TOKEN_PATTERN = /[{｛][^{}｛｝]*[}｝]/g;
const BRACE_PATTERN = /[{}｛｝]/;

export interface PatternValues {
  nowMs: number;
  fileCount: number;
  /** The first staged item's name, without a file's extension. */
  firstItemName: string;
}

export function expandPattern(pattern: string, values: PatternValues): string {
  const replacements: Record<string, string> = {
    '{date}': lightFormat(values.nowMs, 'yyyy-MM-dd'),
    // A file name cannot hold a colon.
    '{time}': lightFormat(values.nowMs, 'HH.mm'),
    '{count}': String(values.fileCount),
    '{first}': values.firstItemName,
  };
  return pattern.replace(TOKEN_PATTERN, (token) => replacements[normalizeToken(token)] ?? token);
}

/** Returns the user's message for an unusable `pattern`, or null. */
export function validatePattern(pattern: string): string | null {
  if (pattern.trim() === '') return 'Enter a pattern, such as Invoices {date}.';
  const unknownToken = pattern
    .match(TOKEN_PATTERN)
    ?.find((token) => !PATTERN_TOKENS.includes(normalizeToken(token)));
  if (unknownToken) return `${unknownToken} isn't known. Use ${PATTERN_TOKENS.join(', ')}.`;
  const hasUnpairedBrace = BRACE_PATTERN.test(pattern.replace(TOKEN_PATTERN, ''));
  return hasUnpairedBrace ? 'A bracket is missing. Use both, as in {date}.' : null;
}

function normalizeToken(token: string): string {
  return token.normalize('NFKC').toLowerCase().replace(/\s/g, '');
}
