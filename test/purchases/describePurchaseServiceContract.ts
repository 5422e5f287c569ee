import { PRODUCT_IDS } from '@/purchases/PurchaseService';

import { waitUntil } from '../support/zip/waitUntil';

/**
 * Declares the tests that every `PurchaseService` must pass. `createStore` makes a store account
 * with no purchases, and returns the controls that docs/purchases.md lists.
 */
export function describePurchaseServiceContract(name, createStore) {
  describe(`${name} as a PurchaseService`, () => {
    let store;
    let service;

    beforeEach(async () => {
      store = await createStore();
      service = await store.createService();
    });

    async function buyAndFinish(productId) {
      const purchase = await service.purchase(productId);
      await service.finish(purchase);
      return purchase;
    }

    async function captureUpdate(causeUpdate) {
      const updates = [];
      service.onPurchaseUpdated((purchase) => updates.push(purchase));
      await causeUpdate();
      await waitUntil(() => updates.length > 0);
      return updates[0];
    }

    it('lists each product with a price', async () => {
      const expected = PRODUCT_IDS.map((productId) => ({
        productId,
        displayPrice: expect.stringMatching(/\d/),
      }));

      expect(await service.getProducts()).toEqual(expect.arrayContaining(expected));
    });

    it.each(PRODUCT_IDS)('sells %s as an unfinished purchase', async (productId) => {
      expect(await service.purchase(productId)).toMatchObject({
        productId,
        purchaseToken: expect.any(String),
        purchaseState: 'PURCHASED',
        acknowledged: false,
      });
    });

    it('also reports a purchase to listeners, for a caller that has timed out', async () => {
      const update = await captureUpdate(() => service.purchase('credit_single'));

      expect(update).toMatchObject({ productId: 'credit_single', purchaseState: 'PURCHASED' });
    });

    it('reports nothing to a listener that has unsubscribed', async () => {
      const listener = jest.fn();
      const unsubscribe = service.onPurchaseUpdated(listener);
      unsubscribe();

      await captureUpdate(() => service.purchase('credit_single'));

      expect(listener).not.toHaveBeenCalled();
    });

    it('delivers an unfinished credit with the same token after a relaunch', async () => {
      const { purchaseToken } = await service.purchase('credit_single');

      const relaunchedService = await store.createService();

      expect(await relaunchedService.getOwnedPurchases()).toMatchObject([
        { purchaseToken, acknowledged: false },
      ]);
    });

    it('consumes a finished credit', async () => {
      await buyAndFinish('credit_single');

      expect(await service.getOwnedPurchases()).toEqual([]);
    });

    it('gives the next credit a new token, after a relaunch too', async () => {
      const firstPurchase = await buyAndFinish('credit_single');
      const relaunchedService = await store.createService();

      const secondPurchase = await relaunchedService.purchase('credit_single');

      expect(secondPurchase.purchaseToken).not.toBe(firstPurchase.purchaseToken);
    });

    it.each(['unlimited_weekly', 'unlimited_lifetime'])(
      'keeps a finished %s after a relaunch',
      async (productId) => {
        const { purchaseToken } = await buyAndFinish(productId);

        const relaunchedService = await store.createService();

        expect(await relaunchedService.getOwnedPurchases()).toMatchObject([
          { productId, purchaseToken, acknowledged: true },
        ]);
      },
    );

    it('resolves to the existing purchase for a product that is already owned', async () => {
      const { purchaseToken } = await buyAndFinish('unlimited_lifetime');

      expect(await service.purchase('unlimited_lifetime')).toMatchObject({ purchaseToken });
    });

    it('resolves to null when the user cancels', async () => {
      store.setMode('cancelled');

      expect(await service.purchase('credit_single')).toBeNull();
    });

    it('lists a deferred payment as pending', async () => {
      store.setMode('pending');

      const { purchaseToken } = await service.purchase('credit_single');

      expect(await service.getOwnedPurchases()).toMatchObject([
        { purchaseToken, purchaseState: 'PENDING' },
      ]);
    });

    it('reports the approval of a pending purchase', async () => {
      store.setMode('pending');
      await service.purchase('credit_single');

      const update = await captureUpdate(() => store.approvePendingPurchases());

      expect(update).toMatchObject({ productId: 'credit_single', purchaseState: 'PURCHASED' });
    });

    it('no longer lists a refunded plan', async () => {
      await buyAndFinish('unlimited_lifetime');

      await store.refundProduct('unlimited_lifetime');

      expect(await service.getOwnedPurchases()).toEqual([]);
    });

    it('no longer lists an expired weekly plan', async () => {
      await buyAndFinish('unlimited_weekly');

      await store.expirePlan();

      expect(await service.getOwnedPurchases()).toEqual([]);
    });

    it.each([
      ['getProducts', () => service.getProducts()],
      ['purchase', () => service.purchase('unlimited_weekly')],
      ['getOwnedPurchases', () => service.getOwnedPurchases()],
      ['finish', (purchase) => service.finish(purchase)],
    ])('rejects %s while the store is unavailable', async (_method, callMethod) => {
      const purchase = await service.purchase('credit_single');
      store.setMode('unavailable');

      await expect(callMethod(purchase)).rejects.toThrow();
    });
  });
}
