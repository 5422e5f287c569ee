import { sortBy } from 'remeda';
import { proxy, ref } from 'valtio/vanilla';

import { AppError } from '@/common/AppError';
import { assertValidInput } from '@/common/assertValidInput';
import type { Change, Fields, Row } from '@/database/Change';
import type { NamePresetModel } from '@/database/models/NamePresetModel';
import type { ShortcutModel } from '@/database/models/ShortcutModel';
import type { AppDatabase } from '@/database/openDatabase';
import type { Cryptography } from '@/platform/Cryptography';
import type { Links } from '@/platform/Links';
import type { EntitlementService } from '@/purchases/EntitlementService';

import { BUILT_IN_PRESETS, validatePattern, type NamePreset } from './NamePreset';
import { validateLabel } from './validateLabel';
import type { ZipRule, ZipRuleFields } from './ZipRule';

export type Shortcut = Row<ShortcutModel>;

interface RuleState {
  rules: readonly ZipRule[];
  presets: readonly NamePreset[];
  shortcuts: readonly Shortcut[];
}

interface Dependencies {
  cryptography: Cryptography;
  database: AppDatabase;
  entitlementService: EntitlementService;
  links: Links;
}

/** Rules, name presets and shortcuts. Anyone can read them; using or changing them needs a plan. */
export class RuleService {
  readonly state = proxy<RuleState>({ rules: [], presets: [], shortcuts: [] });

  private readonly database: AppDatabase;

  constructor(private readonly dependencies: Dependencies) {
    this.database = dependencies.database;
    this.database.rules.observeRows((rows) => {
      this.state.rules = ref(sortBy(rows, ({ name }) => name.toLowerCase()));
    });
    this.database.namePresets.observeRows((rows) => {
      const customPresets = sortByLabel(rows).map((row) => ({ ...row, isBuiltIn: false }));
      this.state.presets = ref([...BUILT_IN_PRESETS, ...customPresets]);
    });
    this.database.shortcuts.observeRows((rows) => {
      this.state.shortcuts = ref(sortByLabel(rows));
    });
  }

  getUsableRule(ruleId: string): ZipRule {
    this.dependencies.entitlementService.assertActivePlan();
    const rule = this.database.rules.findRow(ruleId);
    if (rule) return rule;
    throw new AppError({
      code: 'RULE_NOT_FOUND',
      message: `No rule has id ${ruleId}`,
      userMessage: 'This rule has been deleted.',
    });
  }

  /** Creates a rule when `ruleId` is null. */
  async saveRule(ruleId: string | null, fields: ZipRuleFields): Promise<string> {
    assertValidInput('name', validateLabel(fields.name));
    const id = ruleId ?? this.dependencies.cryptography.createUuid();
    await this.commitWithPlan(() => [
      this.database.rules.prepareUpsert(id, { ...fields, name: fields.name.trim() }),
    ]);
    return id;
  }

  deleteRule(ruleId: string): Promise<void> {
    return this.commitWithPlan(() => [this.database.rules.prepareDelete(ruleId)]);
  }

  /** Creates a preset when `presetId` is null. */
  async savePreset(presetId: string | null, fields: Fields<NamePresetModel>): Promise<string> {
    assertCustomPreset(presetId);
    assertValidInput('label', validateLabel(fields.label));
    assertValidInput('pattern', validatePattern(fields.pattern));
    const id = presetId ?? this.dependencies.cryptography.createUuid();
    const trimmedFields = { label: fields.label.trim(), pattern: fields.pattern.trim() };
    await this.commitWithPlan(() => [this.database.namePresets.prepareUpsert(id, trimmedFields)]);
    return id;
  }

  async deletePreset(presetId: string): Promise<void> {
    assertCustomPreset(presetId);
    const { namePresets, rules } = this.database;
    await this.commitWithPlan(() => [
      namePresets.prepareDelete(presetId),
      ...rules
        .getRows()
        .filter((rule) => rule.presetId === presetId)
        .map((rule) => rules.prepareUpdate(rule.id, { presetId: null })),
    ]);
  }

  async createShortcut({ label, ruleId }: Fields<ShortcutModel>): Promise<string> {
    assertValidInput('label', validateLabel(label));
    const rule = this.getUsableRule(ruleId);
    const id = this.dependencies.cryptography.createUuid();
    await this.commitWithPlan(() => [
      this.database.shortcuts.prepareInsert({ id, label: label.trim(), ruleId: rule.id }),
    ]);
    return id;
  }

  deleteShortcut(shortcutId: string): Promise<void> {
    return this.commitWithPlan(() => [this.database.shortcuts.prepareDelete(shortcutId)]);
  }

  async copyShortcutLink(shortcutId: string): Promise<void> {
    const { entitlementService, links } = this.dependencies;
    entitlementService.assertActivePlan();
    await links.copyToClipboard(links.createDeepLink(`shortcut/${shortcutId}`));
  }

  private async commitWithPlan(prepareChanges: () => Change[]): Promise<void> {
    this.dependencies.entitlementService.assertActivePlan();
    await this.database.commitChanges(prepareChanges);
  }
}

function sortByLabel<Item extends { label: string }>(items: Item[]): Item[] {
  return sortBy(items, ({ label }) => label.toLowerCase());
}

function assertCustomPreset(presetId: string | null): void {
  const isBuiltIn = BUILT_IN_PRESETS.some(({ id }) => id === presetId);
  assertValidInput('presetId', isBuiltIn ? "Built-in presets can't be changed." : null);
}
