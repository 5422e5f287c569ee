import { OFFLINE_VALIDITY_MS } from '@/purchases/planStatus';

import { editMetadata } from '../support/archives';
import { launchDevice } from '../support/launchDevice';
import { buildArchive, buyProduct, createRule, expirePlan, startBuild } from '../support/scenarios';
import { useFakeClock } from '../support/useFakeClock';

const PRESET = { label: 'Invoices', pattern: '{date}' };

let device;

beforeEach(async () => {
  device = await launchDevice();
});

describe('after the weekly plan lapses', () => {
  let ruleService, ruleId, presetId, shortcutId;

  beforeEach(async () => {
    ({ ruleService } = device.services);
    await buyProduct(device, 'unlimited_weekly');
    ruleId = await createRule(device);
    presetId = await ruleService.savePreset(null, PRESET);
    shortcutId = await ruleService.createShortcut({ label: 'Shortcut', ruleId });
    await expirePlan(device);
  });

  it.each([
    ['saving a rule', () => createRule(device)],
    ['deleting a rule', () => ruleService.deleteRule(ruleId)],
    ['building with a rule', () => startBuild(device, { ruleId })],
    ['saving a preset', () => ruleService.savePreset(presetId, PRESET)],
    ['deleting a preset', () => ruleService.deletePreset(presetId)],
    ['creating a shortcut', () => ruleService.createShortcut({ label: 'Other', ruleId })],
    ['copying a shortcut link', () => ruleService.copyShortcutLink(shortcutId)],
    ['deleting a shortcut', () => ruleService.deleteShortcut(shortcutId)],
    ['editing metadata', async () => editMetadata(device, await buildArchive(device))],
    ['turning alerts on', () => device.services.settingsService.setBackgroundAlerts(true)],
  ])('refuses %s', async (_action, runAction) => {
    await expect(runAction()).rejects.toMatchObject({ code: 'PLAN_REQUIRED' });
  });
});

describe('a premium tool', () => {
  it('stays locked for a credit holder', async () => {
    await buyProduct(device, 'credit_single');

    await expect(createRule(device)).rejects.toMatchObject({ code: 'PLAN_REQUIRED' });
  });

  it('asks a plan holder who is past the offline limit to reconnect', async () => {
    useFakeClock();
    await buyProduct(device, 'unlimited_lifetime');
    jest.setSystemTime(Date.now() + OFFLINE_VALIDITY_MS);

    await expect(createRule(device)).rejects.toMatchObject({
      userMessage: expect.stringContaining('Reconnect'),
    });
  });
});
