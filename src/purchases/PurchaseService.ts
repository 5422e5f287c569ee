export const PRODUCT_IDS = ['credit_single', 'unlimited_weekly', 'unlimited_lifetime'] as const;

export type ProductId = (typeof PRODUCT_IDS)[number];

export interface Product {
  productId: ProductId;
  /** The price as the store formats it, with its currency. */
  displayPrice: string;
}

export interface Purchase {
  productId: ProductId;
  /** Unique to the transaction, and the same each time that the store delivers it. */
  purchaseToken: string;
  purchaseState: 'PURCHASED' | 'PENDING' | 'REFUNDED';
  /** True once `finish` has succeeded. */
  acknowledged: boolean;
  /** The end of a weekly plan's paid period. Google Play supplies none. */
  expiresAtMs?: number;
}

/** The app store. Every asynchronous method rejects when the store cannot be reached. */
export interface PurchaseService {
  getProducts(): Promise<Product[]>;
  /** Resolves to null when the user cancels. */
  purchase(productId: ProductId): Promise<Purchase | null>;
  /** Lists active plans, pending purchases, and credits that are not finished yet. */
  getOwnedPurchases(): Promise<Purchase[]>;
  /** Confirms the grant to the store. A finished credit is consumed and is not delivered again. */
  finish(purchase: Purchase): Promise<void>;
  /** Reports purchases, approvals, renewals and refunds. Returns the unsubscribe function. */
  onPurchaseUpdated(listener: (purchase: Purchase) => void): () => void;
}
