import { isProductOffered } from '@/purchases/isProductOffered';
import { PRODUCT_IDS } from '@/purchases/PurchaseService';

describe('isProductOffered', () => {
  it.each([
    ['none', 'none', PRODUCT_IDS],
    ['weekly', 'expired', PRODUCT_IDS],
    ['weekly', 'active', ['unlimited_lifetime']],
    ['lifetime', 'active', []],
    ['weekly', 'verificationRequired', ['credit_single']],
    ['lifetime', 'verificationRequired', ['credit_single']],
  ])('with plan %s and planStatus %s, offers %j', (plan, planStatus, expected) => {
    expect(PRODUCT_IDS.filter((id) => isProductOffered(id, { plan, planStatus }))).toEqual(
      expected,
    );
  });
});
