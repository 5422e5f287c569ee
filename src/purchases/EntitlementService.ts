import pTimeout from 'p-timeout';
import { proxy } from 'valtio/vanilla';

import { createSingleFlight } from '@/common/createSingleFlight';
import { ignoreFailure } from '@/common/ignoreFailure';
import type { AppDatabase } from '@/database/openDatabase';
import type { Cryptography } from '@/platform/Cryptography';

import { getPlanDeadlineMs, getPlanStatus, type Entitlement, type PlanStatus } from './planStatus';
import { PurchaseError } from './PurchaseError';
import { PurchaseLedger } from './PurchaseLedger';
import type { Product, ProductId, Purchase, PurchaseService } from './PurchaseService';

const STORE_TIMEOUT_MS = 10_000;
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

export type EntitlementState = Entitlement & { readonly planStatus: PlanStatus };

type PurchaseOutcome = 'granted' | 'pending' | 'cancelled';

interface Dependencies {
  cryptography: Cryptography;
  database: AppDatabase;
  purchaseService: PurchaseService;
}

/** The user's credits and plan, and the store calls that change them. */
export class EntitlementService {
  readonly state: EntitlementState;

  private readonly database: AppDatabase;
  private readonly store: PurchaseService;
  private readonly ledger: PurchaseLedger;
  private readonly unsubscribeFromStore: () => void;
  private readonly runSingleFlight = createSingleFlight<PurchaseOutcome>();
  /** Granted purchases whose `finish` call has not succeeded. */
  private readonly unfinishedPurchases = new Map<ProductId, Purchase>();
  private deadlineTimer: ReturnType<typeof setTimeout> | undefined;

  constructor({ cryptography, database, purchaseService }: Dependencies) {
    this.database = database;
    this.store = purchaseService;
    this.ledger = new PurchaseLedger(database, cryptography);
    this.state = proxy(this.getEntitlement());
    database.entitlement.observeFields(() => this.updateState());
    this.unsubscribeFromStore = purchaseService.onPurchaseUpdated((purchase) => {
      void ignoreFailure(this.handleStoreUpdate(purchase));
    });
  }

  /** Returns the entitlement as of this instant; `state` follows it by a timer. */
  getEntitlement(): EntitlementState {
    const entitlement = this.database.entitlement.getFields();
    return { ...entitlement, planStatus: getPlanStatus(entitlement, Date.now()) };
  }

  hasActivePlan(): boolean {
    return this.getEntitlement().planStatus === 'active';
  }

  assertActivePlan(): void {
    const { planStatus } = this.getEntitlement();
    if (planStatus === 'active') return;
    const code = planStatus === 'verificationRequired' ? 'PLAN_NOT_VERIFIED' : 'PLAN_REQUIRED';
    throw new PurchaseError(code, `Expected planStatus active, got ${planStatus}`);
  }

  getProducts(): Promise<Product[]> {
    return awaitStoreCall(this.store.getProducts());
  }

  /**
   * Overlapping calls for one product buy it once. A purchase that completes after the timeout
   * arrives through `onPurchaseUpdated`.
   */
  buyProduct(productId: ProductId): Promise<PurchaseOutcome> {
    return this.runSingleFlight(productId, () => this.requestPurchase(productId));
  }

  /** Verifies the plan and grants unfinished purchases. */
  async restorePurchases(): Promise<void> {
    const requestRevision = this.ledger.createRevision();
    const ownedPurchases = await awaitStoreCall(this.store.getOwnedPurchases());
    await this.ledger.recordOwnership(ownedPurchases, requestRevision);
    for (const purchase of ownedPurchases) await this.processPurchase(purchase);
  }

  /** Like `restorePurchases`, but a failure keeps the cached entitlement without an error. */
  async refreshEntitlement(): Promise<void> {
    this.updateState();
    await ignoreFailure(this.restorePurchases());
  }

  dispose(): void {
    this.unsubscribeFromStore();
    clearTimeout(this.deadlineTimer);
  }

  private async requestPurchase(productId: ProductId): Promise<PurchaseOutcome> {
    // The store does not sell a credit while the previous one is unfinished.
    const unfinishedPurchase = this.unfinishedPurchases.get(productId);
    if (unfinishedPurchase) await ignoreFailure(this.finishPurchase(unfinishedPurchase));

    const purchase = await awaitStoreCall(this.store.purchase(productId));
    if (!purchase) return 'cancelled';
    await this.handleStoreUpdate(purchase);
    return purchase.purchaseState === 'PURCHASED' ? 'granted' : 'pending';
  }

  private async handleStoreUpdate(purchase: Purchase): Promise<void> {
    await this.processPurchase(purchase);
    const isRenewalOrRefund = purchase.acknowledged || purchase.purchaseState === 'REFUNDED';
    if (purchase.productId !== 'credit_single' && isRenewalOrRefund) await this.restorePurchases();
  }

  private async processPurchase(purchase: Purchase): Promise<void> {
    const isPaid = purchase.purchaseState === 'PURCHASED';
    try {
      await this.ledger.recordPurchase(purchase);
    } catch (error) {
      if (!isPaid) throw error;
      throw new PurchaseError('GRANT_NOT_SAVED', `Cannot record ${purchase.productId}`, error);
    }
    // The store delivers an unfinished purchase again, and its token then grants nothing more.
    if (isPaid && !purchase.acknowledged) await ignoreFailure(this.finishPurchase(purchase));
  }

  private async finishPurchase(purchase: Purchase): Promise<void> {
    this.unfinishedPurchases.set(purchase.productId, purchase);
    await awaitStoreCall(this.store.finish(purchase));
    this.unfinishedPurchases.delete(purchase.productId);
  }

  private updateState(): void {
    Object.assign(this.state, this.getEntitlement());
    clearTimeout(this.deadlineTimer);
    if (this.state.planStatus !== 'active') return;
    const delayMs = Math.min(getPlanDeadlineMs(this.state) - Date.now(), MAX_TIMER_DELAY_MS);
    this.deadlineTimer = setTimeout(() => void this.refreshEntitlement(), delayMs);
  }
}

async function awaitStoreCall<Result>(call: Promise<Result>): Promise<Result> {
  try {
    return await pTimeout(call, { milliseconds: STORE_TIMEOUT_MS });
  } catch (error) {
    throw new PurchaseError('STORE_UNAVAILABLE', `Store call failed: ${String(error)}`, error);
  }
}
