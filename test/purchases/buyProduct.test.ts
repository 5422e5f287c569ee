import { unavailablePurchaseService } from '@/purchases/unavailablePurchaseService';

import { shareArchive } from '../support/archives';
import { failDatabaseCalls, restoreDatabase } from '../support/databaseFaults';
import { launchDevice } from '../support/launchDevice';
import { buildArchive, buyProduct, getCredits } from '../support/scenarios';
import { useFakeClock } from '../support/useFakeClock';
import { waitUntil } from '../support/zip/waitUntil';

const STORE_UNAVAILABLE = { userMessage: 'Store unavailable, try later' };

let device;

beforeEach(async () => {
  device = await launchDevice();
});

/** Also waits for each update that the store has already reported, as commits run in order. */
function restorePurchases() {
  return device.services.entitlementService.restorePurchases();
}

describe('buying a credit', () => {
  it('grants one credit for each purchase', async () => {
    await buyProduct(device, 'credit_single');
    await buyProduct(device, 'credit_single');

    expect(getCredits(device)).toBe(2);
  });

  it('finishes the purchase only after the grant', async () => {
    const balancesAtFinish = new Set();
    jest
      .spyOn(device.store, 'finish')
      .mockImplementation(async () => balancesAtFinish.add(getCredits(device)));

    await buyProduct(device, 'credit_single');

    expect([...balancesAtFinish]).toEqual([1]);
  });

  it('grants nothing when the user cancels', async () => {
    device.store.mode = 'cancelled';

    expect(await buyProduct(device, 'credit_single')).toBe('cancelled');
    expect(getCredits(device)).toBe(0);
  });

  it('reports an unavailable store', async () => {
    device.store.mode = 'unavailable';

    await expect(buyProduct(device, 'credit_single')).rejects.toMatchObject(STORE_UNAVAILABLE);
  });

  it('reports an unavailable store in a build without a store adapter', async () => {
    device.adapters.purchaseService = unavailablePurchaseService;
    await device.launchApp();

    await expect(buyProduct(device, 'credit_single')).rejects.toMatchObject(STORE_UNAVAILABLE);
  });
});

describe('a pending purchase', () => {
  beforeEach(() => {
    device.store.mode = 'pending';
  });

  it.each(['credit_single', 'unlimited_lifetime'])('of %s grants nothing', async (productId) => {
    expect(await buyProduct(device, productId)).toBe('pending');
    await restorePurchases();

    expect(device.services.entitlementService.state).toMatchObject({ credits: 0, plan: 'none' });
  });

  it('is granted as soon as the store approves it', async () => {
    await buyProduct(device, 'credit_single');

    await device.store.approvePendingPurchases();
    await waitUntil(() => getCredits(device) > 0);

    expect(getCredits(device)).toBe(1);
  });

  it('is granted at launch when it was approved while the app was closed', async () => {
    await buyProduct(device, 'credit_single');
    device.services.entitlementService.dispose();
    await device.store.approvePendingPurchases();

    await device.launchApp();

    expect(getCredits(device)).toBe(1);
  });
});

describe('a slow store', () => {
  beforeEach(() => {
    device.store.mode = 'slow';
  });

  it.each(['getProducts', 'buyProduct', 'restorePurchases'])(
    'fails %s after exactly 10 s',
    async (method) => {
      jest.useFakeTimers();
      const onError = jest.fn();
      device.services.entitlementService[method]('credit_single').catch(onError);

      await jest.advanceTimersByTimeAsync(9_999);
      expect(onError).not.toHaveBeenCalled();
      await jest.advanceTimersByTimeAsync(1);
      expect(onError).toHaveBeenCalledWith(expect.objectContaining(STORE_UNAVAILABLE));
    },
  );

  it('still grants a purchase that completes after the timeout', async () => {
    useFakeClock();
    const outcome = buyProduct(device, 'credit_single');
    jest.advanceTimersByTime(10_000);
    await expect(outcome).rejects.toMatchObject(STORE_UNAVAILABLE);

    jest.advanceTimersByTime(5_000);
    await waitUntil(() => getCredits(device) > 0);

    expect(getCredits(device)).toBe(1);
  });
});

describe('a credit that was granted but not finished', () => {
  let finishMock;

  beforeEach(async () => {
    finishMock = jest.spyOn(device.store, 'finish').mockRejectedValue(new Error('disconnected'));
    await buyProduct(device, 'credit_single');
  });

  it('grants once, however often the store delivers it', async () => {
    await restorePurchases();
    await device.launchApp();

    expect(getCredits(device)).toBe(1);
  });

  it('is finished at the next launch', async () => {
    finishMock.mockRestore();

    await device.launchApp();

    expect(await device.store.getOwnedPurchases()).toEqual([]);
  });

  it('does not block the next credit', async () => {
    finishMock.mockRestore();

    await buyProduct(device, 'credit_single');

    expect(getCredits(device)).toBe(2);
  });
});

describe('a credit that was paid but not saved', () => {
  it('is granted at the next launch', async () => {
    failDatabaseCalls();
    await expect(buyProduct(device, 'credit_single')).rejects.toMatchObject({
      code: 'GRANT_NOT_SAVED',
    });

    restoreDatabase();
    await device.launchApp();

    expect(getCredits(device)).toBe(1);
  });
});

describe('a refunded credit', () => {
  async function refundCredits() {
    await device.store.refundProduct('credit_single');
    await restorePurchases();
  }

  it('leaves the balance', async () => {
    await buyProduct(device, 'credit_single');

    await refundCredits();

    expect(getCredits(device)).toBe(0);
  });

  it('leaves no debt when it was already spent', async () => {
    await buyProduct(device, 'credit_single');
    await shareArchive(device, await buildArchive(device));

    await refundCredits();

    expect(getCredits(device)).toBe(0);
  });

  it('is not granted again by a late delivery', async () => {
    const purchase = await device.store.purchase('credit_single');
    await refundCredits();
    jest.spyOn(device.store, 'getOwnedPurchases').mockResolvedValue([purchase]);

    await restorePurchases();

    expect(getCredits(device)).toBe(0);
  });
});
