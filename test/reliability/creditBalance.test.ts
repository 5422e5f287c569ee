import fc from 'fast-check';

import { listArchives, saveArchive, shareArchive } from '../support/archives';
import { buildArchive, buyProduct, getCredits } from '../support/scenarios';
import { FaultDevice } from './support/FaultDevice';
import { expectExactCreditBalance } from './support/invariants';

const ARCHIVE_COUNT = 3;

async function buyCredit(device, storeMode) {
  device.store.mode = storeMode;
  await buyProduct(device, 'credit_single').finally(() => (device.store.mode = 'available'));
}

const ACTIONS = {
  buyCredit: (device) => buyCredit(device, 'available'),
  buyPendingCredit: (device) => buyCredit(device, 'pending'),
  buyOffline: (device) => buyCredit(device, 'unavailable'),
  cancelPurchase: (device) => buyCredit(device, 'cancelled'),
  buyPlan: (device) => buyProduct(device, 'unlimited_weekly'),
  restorePurchases: (device) => device.services.entitlementService.restorePurchases(),
  shareArchive: (device, archive) => shareArchive(device, archive),
  saveArchive: (device, archive) =>
    saveArchive(device, archive, device.writeDirectory('Downloads')),
};

const FAULTS = {
  none: (device, operation) => device.runWithFailures(operation, () => false),
  oneFailure: (device, operation, faultIndex) =>
    device.runWithFailures(operation, (index) => index === faultIndex),
  lastingFailure: (device, operation, faultIndex) =>
    device.runWithFailures(operation, (index) => index >= faultIndex),
  async kill(device, operation, faultIndex) {
    const { snapshots } = await device.captureKillPoints(operation);
    await device.launchFromSnapshot(snapshots[faultIndex] ?? snapshots.at(-1));
  },
};

/** While the app is closed, the store approves pending payments and ends the weekly plan. */
async function relaunchLater(device) {
  device.services.entitlementService.dispose();
  await device.store.approvePendingPurchases();
  await device.store.setPlanExpiry(0);
  await device.launchApp();
}

const stepArbitrary = fc.record({
  action: fc.oneof(
    fc.constantFrom('buyCredit', 'shareArchive'),
    fc.constantFrom(...Object.keys(ACTIONS)),
  ),
  archiveIndex: fc.nat(ARCHIVE_COUNT - 1),
  fault: fc.constantFrom(...Object.keys(FAULTS)),
  faultIndex: fc.nat(4),
  shouldRelaunch: fc.constantFrom(false, false, false, true),
});

it('keeps credits equal to grants minus unlocks over any sequence of steps and faults', async () => {
  const device = new FaultDevice();
  await device.launchApp();
  for (let index = 0; index < ARCHIVE_COUNT; index += 1) await buildArchive(device);
  const initialSnapshot = device.captureStorage();

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 4, maxLength: 14 }),
    async (steps) => {
      await device.launchFromSnapshot(initialSnapshot);
      for (const { action, archiveIndex, fault, faultIndex, shouldRelaunch } of steps) {
        const operation = () => ACTIONS[action](device, listArchives(device)[archiveIndex]);
        await FAULTS[fault](device, operation, faultIndex);
        if (shouldRelaunch) await relaunchLater(device);
        expect(getCredits(device)).toBeGreaterThanOrEqual(0);
      }
      await device.launchApp();
      expectExactCreditBalance(device);
    },
  );

  await fc.assert(property, { seed: 20_300_108, numRuns: 30 });
});
