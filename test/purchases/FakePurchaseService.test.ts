import { FakePurchaseService } from '../../dev/billing/FakePurchaseService';
import { createSqliteAdapter } from '../support/launchDevice';
import { TestDevice } from '../support/TestDevice';
import { describePurchaseServiceContract } from './describePurchaseServiceContract';

describePurchaseServiceContract('FakePurchaseService', () => {
  const { adapters } = new TestDevice(createSqliteAdapter);
  let service;
  return {
    createService: () => (service = new FakePurchaseService(adapters)),
    setMode: (mode) => (service.mode = mode),
    approvePendingPurchases: () => service.approvePendingPurchases(),
    refundProduct: (productId) => service.refundProduct(productId),
    expirePlan: () => service.setPlanExpiry(0),
  };
});
