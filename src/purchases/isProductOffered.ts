import type { EntitlementState } from './EntitlementService';
import type { ProductId } from './PurchaseService';

/** A plan that the user holds is never offered again, even while it cannot be verified. */
export function isProductOffered(
  productId: ProductId,
  { plan, planStatus }: Pick<EntitlementState, 'plan' | 'planStatus'>,
): boolean {
  switch (planStatus) {
    case 'none':
    case 'expired':
      return true;
    case 'verificationRequired':
      return productId === 'credit_single';
    case 'active':
      return plan === 'weekly' && productId === 'unlimited_lifetime';
  }
}
