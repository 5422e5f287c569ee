import { millisecondsInWeek } from 'date-fns/constants';
import pLimit from 'p-limit';

import { joinUri } from '@/common/uri';
import type { PlatformAdapters } from '@/platform/PlatformAdapters';
import type { Product, ProductId, Purchase, PurchaseService } from '@/purchases/PurchaseService';

export const STORE_MODES = ['available', 'pending', 'cancelled', 'unavailable', 'slow'] as const;

const SLOW_RESPONSE_MS = 15_000;

const PRODUCTS: Product[] = [
  { productId: 'credit_single', displayPrice: '$0.99' },
  { productId: 'unlimited_weekly', displayPrice: '$2.99' },
  { productId: 'unlimited_lifetime', displayPrice: '$19.99' },
];

/** A store that charges nothing. It keeps its purchases in a file, so they survive a relaunch. */
export class FakePurchaseService implements PurchaseService {
  /** How the next calls end. */
  mode: (typeof STORE_MODES)[number] = 'available';

  private readonly listeners = new Set<(purchase: Purchase) => void>();
  private readonly runExclusively = pLimit(1);
  private readonly fileUri: string;

  constructor(private readonly adapters: Pick<PlatformAdapters, 'fileSystem' | 'cryptography'>) {
    this.fileUri = joinUri(adapters.fileSystem.documentDirectoryUri, 'fake-store.json');
  }

  async getProducts(): Promise<Product[]> {
    await this.simulateConnection();
    return PRODUCTS;
  }

  async purchase(productId: ProductId): Promise<Purchase | null> {
    const ownedPurchases = await this.getOwnedPurchases();
    if (this.mode === 'cancelled') return null;
    const ownedPurchase = ownedPurchases.find((owned) => owned.productId === productId);
    if (ownedPurchase) return ownedPurchase;

    const purchase: Purchase = {
      productId,
      purchaseToken: `tok-test-${this.adapters.cryptography.createUuid()}`,
      purchaseState: this.mode === 'pending' ? 'PENDING' : 'PURCHASED',
      acknowledged: false,
      ...(productId === 'unlimited_weekly' && { expiresAtMs: Date.now() + millisecondsInWeek }),
    };
    await this.runExclusively(async () => {
      await this.writePurchases([...(await this.readPurchases()), purchase]);
    });
    this.emitPurchases([purchase]);
    return purchase;
  }

  async getOwnedPurchases(): Promise<Purchase[]> {
    await this.simulateConnection();
    return (await this.runExclusively(() => this.readPurchases())).filter(isOwned);
  }

  async finish({ purchaseToken }: Purchase): Promise<void> {
    await this.simulateConnection();
    await this.updatePurchases((purchase) => purchase.purchaseToken === purchaseToken, {
      acknowledged: true,
    });
  }

  onPurchaseUpdated(listener: (purchase: Purchase) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async approvePendingPurchases(): Promise<void> {
    const isPending = (purchase: Purchase) => purchase.purchaseState === 'PENDING';
    this.emitPurchases(await this.updatePurchases(isPending, { purchaseState: 'PURCHASED' }));
  }

  async refundProduct(productId: ProductId): Promise<void> {
    const isProduct = (purchase: Purchase) => purchase.productId === productId;
    this.emitPurchases(await this.updatePurchases(isProduct, { purchaseState: 'REFUNDED' }));
  }

  /** A past time ends the weekly plan; a later one renews it. */
  async setPlanExpiry(expiresAtMs: number): Promise<void> {
    const isWeekly = (purchase: Purchase) => purchase.productId === 'unlimited_weekly';
    this.emitPurchases(await this.updatePurchases(isWeekly, { expiresAtMs }));
  }

  private async simulateConnection(): Promise<void> {
    if (this.mode === 'unavailable') throw new Error('FakePurchaseService.mode is unavailable');
    if (this.mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
  }

  private emitPurchases(purchases: Purchase[]): void {
    for (const listener of this.listeners) purchases.forEach((purchase) => listener(purchase));
  }

  private updatePurchases(isMatch: (purchase: Purchase) => boolean, fields: Partial<Purchase>) {
    return this.runExclusively(async () => {
      const purchases = await this.readPurchases();
      const matches = purchases.filter(isMatch);
      for (const match of matches) Object.assign(match, fields);
      await this.writePurchases(purchases);
      return matches;
    });
  }

  private async readPurchases(): Promise<Purchase[]> {
    const { fileSystem } = this.adapters;
    const sizeBytes = (await fileSystem.getFileInfo(this.fileUri))?.sizeBytes;
    if (!sizeBytes) return [];
    const reader = await fileSystem.openReader(this.fileUri);
    const bytes = await reader.readBytes(0, sizeBytes).finally(() => reader.close());
    return JSON.parse(new TextDecoder().decode(bytes)) as Purchase[];
  }

  private async writePurchases(purchases: Purchase[]): Promise<void> {
    const { fileSystem } = this.adapters;
    await fileSystem.deleteFile(this.fileUri);
    const writer = await fileSystem.createWriter(this.fileUri);
    const bytes = new TextEncoder().encode(JSON.stringify(purchases));
    await writer.writeBytes(bytes).finally(() => writer.close());
  }
}

function isOwned({ productId, purchaseState, acknowledged, expiresAtMs }: Purchase): boolean {
  if (purchaseState === 'REFUNDED') return false;
  if (productId === 'credit_single') return !acknowledged;
  return Date.now() < (expiresAtMs ?? Infinity);
}
