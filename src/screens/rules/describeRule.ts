import { formatRoundBytes } from '@/common/format';
import type { NamePreset } from '@/rules/NamePreset';
import type { ZipRuleFields } from '@/rules/ZipRule';

/** Lists what the rule does, as short tags. */
export function describeRule(rule: ZipRuleFields, presets: readonly NamePreset[]): string[] {
  const tags = [
    ...rule.includedExtensions,
    ...rule.excludedExtensions.map((extension) => `No ${extension}`),
  ];
  if (rule.maxFileBytes !== null) tags.push(`Up to ${formatRoundBytes(rule.maxFileBytes)} each`);
  if (tags.length === 0) tags.push('All files');
  const preset = presets.find(({ id }) => id === rule.presetId);
  if (preset) tags.push(`Named by ${preset.isBuiltIn ? preset.label.toLowerCase() : preset.label}`);
  if (rule.splitByDirectory) tags.push('One ZIP per folder');
  return tags;
}
