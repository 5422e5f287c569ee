import { listArchives, saveArchive, shareArchive } from '../support/archives';
import { buildArchive, buyProduct, getCredits } from '../support/scenarios';
import { describeFaultTolerance } from './support/describeFaultTolerance';

describeFaultTolerance('a credit purchase', {
  setUp: (device) => buyProduct(device, 'credit_single'),
  runOperation: (device) => buyProduct(device, 'credit_single'),
  async expectOutcome(device) {
    expect(await device.store.getOwnedPurchases()).toEqual([]);
  },
  expectAfterFailure(device, error) {
    if (!error) expect(getCredits(device)).toBe(2);
  },
});

describeFaultTolerance('a plan purchase', {
  setUp: (device) => buyProduct(device, 'credit_single'),
  runOperation: (device) => buyProduct(device, 'unlimited_weekly'),
  async expectOutcome(device) {
    const expected = device.services.entitlementService.hasActivePlan()
      ? [{ acknowledged: true }]
      : [];
    expect(await device.store.getOwnedPurchases()).toMatchObject(expected);
  },
});

const EXPORT_STEPS = {
  async setUp(device) {
    await buyProduct(device, 'credit_single');
    await buildArchive(device);
  },
  expectOutcome(device) {
    const savedFileCount = Object.keys(device.captureStorage('user/Downloads')).length;
    const spentCreditCount = 1 - getCredits(device);
    expect(listArchives(device)).toMatchObject([
      { status: 'ready', exportedCount: spentCreditCount },
    ]);
    expect(savedFileCount).toBeLessThanOrEqual(spentCreditCount);
  },
  expectAfterFailure(device, error) {
    expect(error).not.toBeNull();
    expect(getCredits(device)).toBe(1);
  },
};

describeFaultTolerance('an export to the share sheet', {
  ...EXPORT_STEPS,
  runOperation: (device) => shareArchive(device, listArchives(device)[0]),
});

describeFaultTolerance('an export to a directory', {
  ...EXPORT_STEPS,
  runOperation: (device) =>
    saveArchive(device, listArchives(device)[0], device.writeDirectory('Downloads')),
});
