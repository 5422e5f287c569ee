import { launchDevice } from '../support/launchDevice';
import { buyProduct, createRule, expirePlan } from '../support/scenarios';

const PRESET = { label: 'Invoices', pattern: 'Invoices {date}' };

let device;
let ruleService;

beforeEach(async () => {
  device = await launchDevice();
  ({ ruleService } = device.services);
  await buyProduct(device, 'unlimited_weekly');
});

describe('rules', () => {
  it('keeps every field across a relaunch', async () => {
    const fields = {
      name: "Bob's 写真",
      includedExtensions: ['jpg', 'tar.gz'],
      excludedExtensions: ['tmp'],
      maxFileBytes: 3_000_000_000,
      presetId: 'date',
      splitByDirectory: true,
    };
    const id = await createRule(device, fields);

    await device.launchApp();

    expect(device.services.ruleService.state.rules).toEqual([{ id, ...fields }]);
  });

  it('lists rules by trimmed name, ignoring letter case', async () => {
    for (const name of ['Photos', ' documents ', 'Audio']) await createRule(device, { name });

    expect(ruleService.state.rules.map(({ name }) => name)).toEqual([
      'Audio',
      'documents',
      'Photos',
    ]);
  });

  it('edits a rule in place', async () => {
    const { id, ...fields } = ruleService.getUsableRule(await createRule(device));

    await ruleService.saveRule(id, { ...fields, includedExtensions: ['pdf'] });

    expect(ruleService.state.rules).toMatchObject([{ id, includedExtensions: ['pdf'] }]);
  });

  it('refuses a rule without a name', async () => {
    await expect(createRule(device, { name: ' ' })).rejects.toMatchObject({
      userMessage: 'Enter a name.',
    });
  });
});

describe('name presets', () => {
  it("lists the user's presets after the built-in ones", async () => {
    const id = await ruleService.savePreset(null, PRESET);

    expect(ruleService.state.presets.at(-1)).toEqual({ id, ...PRESET, isBuiltIn: false });
  });

  it('edits a preset in place', async () => {
    const id = await ruleService.savePreset(null, PRESET);

    await ruleService.savePreset(id, { ...PRESET, pattern: '{first}' });

    expect(ruleService.state.presets.filter(({ isBuiltIn }) => !isBuiltIn)).toMatchObject([
      { id, pattern: '{first}' },
    ]);
  });

  it('refuses an unknown token', async () => {
    await expect(
      ruleService.savePreset(null, { ...PRESET, pattern: '{year}' }),
    ).rejects.toMatchObject({ code: 'INVALID_INPUT' });
  });

  it('clears a deleted preset from the rules that used it', async () => {
    const presetId = await ruleService.savePreset(null, PRESET);
    await createRule(device, { presetId });

    await ruleService.deletePreset(presetId);

    expect(ruleService.state.rules).toMatchObject([{ presetId: null }]);
  });

  it.each([
    ['edit', () => ruleService.savePreset('date', PRESET)],
    ['delete', () => ruleService.deletePreset('date')],
  ])('refuses to %s a built-in preset', async (_action, changePreset) => {
    await expect(changePreset()).rejects.toMatchObject({
      userMessage: "Built-in presets can't be changed.",
    });
  });
});

describe('shortcuts', () => {
  let ruleId;
  let shortcutId;

  beforeEach(async () => {
    ruleId = await createRule(device);
    shortcutId = await ruleService.createShortcut({ label: 'Zip photos', ruleId });
  });

  it('copies a link that names the shortcut', async () => {
    await ruleService.copyShortcutLink(shortcutId);

    expect(device.adapters.links.copyToClipboard).toHaveBeenCalledWith(
      `zipfilecompression://shortcut/${shortcutId}`,
    );
  });

  it('deletes a shortcut', async () => {
    await ruleService.deleteShortcut(shortcutId);

    expect(ruleService.state.shortcuts).toEqual([]);
  });

  it('keeps a shortcut whose rule is deleted, so that its link can say so', async () => {
    await ruleService.deleteRule(ruleId);

    expect(ruleService.state).toMatchObject({ rules: [], shortcuts: [{ id: shortcutId }] });
  });

  it('refuses a new shortcut for a deleted rule', async () => {
    await ruleService.deleteRule(ruleId);

    await expect(ruleService.createShortcut({ label: 'Other', ruleId })).rejects.toMatchObject({
      code: 'RULE_NOT_FOUND',
    });
  });

  it('keeps rules and shortcuts readable after the plan lapses', async () => {
    await expirePlan(device);

    expect(ruleService.state).toMatchObject({
      rules: [{ id: ruleId }],
      shortcuts: [{ id: shortcutId }],
    });
  });
});
