import { PurchaseError } from './PurchaseError';
import type { PurchaseService } from './PurchaseService';

function rejectCall(): Promise<never> {
  return Promise.reject(new PurchaseError('STORE_UNAVAILABLE', 'No store adapter is bundled'));
}

/** The release build's store until a store adapter is added; see docs/purchases.md. */
export const unavailablePurchaseService: PurchaseService = {
  getProducts: rejectCall,
  purchase: rejectCall,
  getOwnedPurchases: rejectCall,
  finish: rejectCall,
  onPurchaseUpdated: () => () => undefined,
};
