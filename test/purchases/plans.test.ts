import fs from 'node:fs';
import path from 'node:path';

import { millisecondsInDay as DAY_MS } from 'date-fns/constants';

import { launchDevice } from '../support/launchDevice';
import { buyProduct, expirePlan, getCredits } from '../support/scenarios';
import { useFakeClock } from '../support/useFakeClock';
import { createBarrier } from '../support/zip/createBarrier';
import { waitUntil } from '../support/zip/waitUntil';

let device;

beforeEach(async () => {
  useFakeClock();
  device = await launchDevice();
});

const getState = () => device.services.entitlementService.state;
const restorePurchases = () => device.services.entitlementService.restorePurchases();

async function relaunchAfter(durationMs, storeMode = 'available') {
  device.store.mode = storeMode;
  jest.setSystemTime(Date.now() + durationMs);
  await device.launchApp();
}

function mockNextOwnershipAnswer(purchases) {
  jest.spyOn(device.store, 'getOwnedPurchases').mockResolvedValueOnce(purchases);
}

describe('the lifetime plan', () => {
  beforeEach(() => buyProduct(device, 'unlimited_lifetime'));

  it('returns after a reinstall', async () => {
    fs.rmSync(path.join(device.rootPath, 'database.db'));

    await device.launchApp();

    expect(getState()).toMatchObject({ plan: 'lifetime', planStatus: 'active' });
  });

  it('is not replaced by a weekly purchase', async () => {
    await buyProduct(device, 'unlimited_weekly');

    expect(getState().plan).toBe('lifetime');
  });

  it('is removed by a refund while the app is open', async () => {
    await device.store.refundProduct('unlimited_lifetime');
    await waitUntil(() => getState().planStatus !== 'active');

    expect(getState().plan).toBe('none');
  });

  it('is verified when the app returns to the foreground', async () => {
    mockNextOwnershipAnswer([]);

    device.system.enterForeground();
    await waitUntil(() => getState().planStatus !== 'active');

    expect(getState().plan).toBe('none');
  });

  it('returns when the user buys it again after using another store account', async () => {
    mockNextOwnershipAnswer([]);
    await restorePurchases();

    await buyProduct(device, 'unlimited_lifetime');

    expect(getState().planStatus).toBe('active');
  });
});

describe('without a store connection', () => {
  it.each([
    [6, 'active'],
    [7, 'verificationRequired'],
  ])('a plan is, after %d days, %s', async (dayCount, expected) => {
    await buyProduct(device, 'unlimited_lifetime');

    await relaunchAfter(dayCount * DAY_MS, 'unavailable');

    expect(getState()).toMatchObject({ plan: 'lifetime', planStatus: expected });
  });

  it('a plan past the limit returns on reconnection', async () => {
    await buyProduct(device, 'unlimited_lifetime');
    await relaunchAfter(30 * DAY_MS, 'unavailable');

    device.store.mode = 'available';
    await restorePurchases();

    expect(getState().planStatus).toBe('active');
  });

  it('a credit never expires', async () => {
    await buyProduct(device, 'credit_single');

    await relaunchAfter(1000 * DAY_MS, 'unavailable');

    expect(getCredits(device)).toBe(1);
  });
});

describe('the weekly plan', () => {
  beforeEach(() => buyProduct(device, 'unlimited_weekly'));

  it.each([
    [6, 'active'],
    [7, 'expired'],
  ])('is, after %d days, %s', async (dayCount, expected) => {
    await relaunchAfter(dayCount * DAY_MS);

    expect(getState()).toMatchObject({ plan: 'weekly', planStatus: expected });
  });

  it('lapses while the app is open and offline', async () => {
    await relaunchAfter(6 * DAY_MS);
    device.store.mode = 'unavailable';

    jest.advanceTimersByTime(DAY_MS);

    expect(getState().planStatus).toBe('expired');
  });

  it('is extended by a renewal under the same token', async () => {
    const { planExpiresAtMs } = getState();

    await device.store.setPlanExpiry(planExpiresAtMs + 7 * DAY_MS);
    await waitUntil(() => getState().planExpiresAtMs !== planExpiresAtMs);

    expect(getState().planExpiresAtMs).toBe(planExpiresAtMs + 7 * DAY_MS);
  });

  it('is not shortened by the late delivery of an earlier week', async () => {
    const [currentWeek] = await device.store.getOwnedPurchases();
    const earlierWeek = {
      ...currentWeek,
      purchaseToken: 'earlier',
      acknowledged: false,
      expiresAtMs: Date.now() - DAY_MS,
    };
    mockNextOwnershipAnswer([currentWeek, earlierWeek]);

    await restorePurchases();

    expect(getState().planExpiresAtMs).toBe(currentWeek.expiresAtMs);
  });

  it('ends with a refund', async () => {
    await device.store.refundProduct('unlimited_weekly');
    await waitUntil(() => getState().planStatus !== 'active');

    expect(getState().planStatus).toBe('expired');
  });

  it('can be bought again after it ends', async () => {
    await expirePlan(device);

    await buyProduct(device, 'unlimited_weekly');

    expect(getState().planStatus).toBe('active');
  });

  it('is replaced by the lifetime plan', async () => {
    await buyProduct(device, 'unlimited_lifetime');

    expect(getState()).toMatchObject({ plan: 'lifetime', planExpiresAtMs: null });
  });
});

describe('a weekly plan without an expiry, as on Android', () => {
  const purchase = {
    productId: 'unlimited_weekly',
    purchaseToken: 'token',
    purchaseState: 'PURCHASED',
    acknowledged: true,
  };

  beforeEach(async () => {
    mockNextOwnershipAnswer([purchase]);
    await restorePurchases();
  });

  it('lasts a week from the latest ownership check', async () => {
    mockNextOwnershipAnswer([purchase]);
    await relaunchAfter(6 * DAY_MS);

    await relaunchAfter(6 * DAY_MS, 'unavailable');

    expect(getState().planStatus).toBe('active');
  });

  it('needs verification, and is not expired, after a week offline', async () => {
    await relaunchAfter(7 * DAY_MS, 'unavailable');

    expect(getState().planStatus).toBe('verificationRequired');
  });

  it('expires as soon as the store no longer lists it', async () => {
    await relaunchAfter(DAY_MS);

    expect(getState().planStatus).toBe('expired');
  });
});

describe('a stale ownership answer', () => {
  /** Asks the store now, and delivers its answer only after `runMeanwhile`. */
  async function delayOwnershipAnswer(runMeanwhile) {
    const barrier = createBarrier();
    const ownedPurchases = await device.store.getOwnedPurchases();
    mockNextOwnershipAnswer(barrier.waitForRelease().then(() => ownedPurchases));
    const restoration = restorePurchases();
    await runMeanwhile();
    barrier.release();
    await restoration;
  }

  it('does not remove a plan that was bought meanwhile', async () => {
    await delayOwnershipAnswer(() => buyProduct(device, 'unlimited_lifetime'));

    expect(getState().planStatus).toBe('active');
  });

  it('does not end a plan that was renewed meanwhile', async () => {
    await buyProduct(device, 'unlimited_weekly');
    await expirePlan(device);

    await delayOwnershipAnswer(async () => {
      await device.store.setPlanExpiry(Date.now() + 7 * DAY_MS);
      await waitUntil(() => getState().planStatus === 'active');
    });

    expect(getState().planStatus).toBe('active');
  });

  it('does not bring back a plan that was refunded meanwhile', async () => {
    await buyProduct(device, 'unlimited_lifetime');

    await delayOwnershipAnswer(async () => {
      await device.store.refundProduct('unlimited_lifetime');
      await waitUntil(() => getState().plan === 'none');
    });

    expect(getState().plan).toBe('none');
  });
});
