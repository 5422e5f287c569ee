import { unique } from 'remeda';

import type { Fields, Row } from '@/database/Change';
import type { ZipRuleModel } from '@/database/models/ZipRuleModel';

export type ZipRule = Row<ZipRuleModel>;
export type ZipRuleFields = Fields<ZipRuleModel>;
export type RuleFilter = Pick<
  ZipRule,
  'includedExtensions' | 'excludedExtensions' | 'maxFileBytes'
>;

/** An excluded extension wins over an included one. */
export function matchesRule(rule: RuleFilter, file: { name: string; sizeBytes: number }): boolean {
  if (rule.maxFileBytes !== null && file.sizeBytes > rule.maxFileBytes) return false;
  const fileName = file.name.normalize('NFKC').toLowerCase();
  const hasExtension = (extension: string) => fileName.endsWith(`.${extension}`);
  if (rule.excludedExtensions.some(hasExtension)) return false;
  return rule.includedExtensions.length === 0 || rule.includedExtensions.some(hasExtension);
}

export type ParsedExtensions =
  { isValid: true; extensions: string[] } | { isValid: false; userMessage: string };

/** Reads extensions as people type them: "JPG, .png; *.tar.gz". */
export function parseExtensions(text: string): ParsedExtensions {
  const tokens = text
    .normalize('NFKC')
    .replace(/。/g, '.')
    .split(/[\s,;、،؛]+/)
    .filter(Boolean);
  const extensions: string[] = [];
  for (const token of tokens) {
    // Phone keyboards end a word with a full stop after a double space.
    const extension = token.toLowerCase().replace(/^[*.]+|\.+$/g, '');
    if (extension === '' || /[/\\:*?"“”'‘’<>|]/.test(extension)) {
      return { isValid: false, userMessage: `“${token}” isn't a file type. Try jpg or tar.gz.` };
    }
    extensions.push(extension);
  }
  return { isValid: true, extensions: unique(extensions) };
}
