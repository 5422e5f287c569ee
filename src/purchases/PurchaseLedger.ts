import type { Change } from '@/database/Change';
import type { AppDatabase } from '@/database/openDatabase';
import type { Cryptography } from '@/platform/Cryptography';

import { OFFLINE_VALIDITY_MS, type Entitlement } from './planStatus';
import type { Purchase } from './PurchaseService';

const RECORD_STATES = { PENDING: 'pending', PURCHASED: 'granted', REFUNDED: 'refunded' } as const;

/** A record only advances through these states, so a repeated or late delivery changes nothing. */
const STATE_ORDER = [undefined, 'pending', 'granted', 'refunded'];

/** Turns the store's purchases into purchase records and the stored entitlement. */
export class PurchaseLedger {
  /** Increases with each plan grant, so that an older ownership answer cannot undo one. */
  planRevision = 0;

  constructor(
    private readonly database: AppDatabase,
    private readonly cryptography: Cryptography,
  ) {}

  /** Records the token and its effect in one batch. */
  recordPurchase(purchase: Purchase): Promise<void> {
    const { purchaseRecords } = this.database;
    return this.database.commitChanges(() => {
      const storeToken = purchase.purchaseToken;
      const record = purchaseRecords.getRows().find((row) => row.storeToken === storeToken);
      const state = RECORD_STATES[purchase.purchaseState];
      if (STATE_ORDER.indexOf(state) <= STATE_ORDER.indexOf(record?.state)) return [];

      const changes = [
        purchaseRecords.prepareUpsert(record?.id ?? this.cryptography.createUuid(), {
          productId: purchase.productId,
          storeToken,
          state,
          createdAtMs: record?.createdAtMs ?? Date.now(),
        }),
      ];
      const isCredit = purchase.productId === 'credit_single';
      if (state === 'granted') {
        changes.push(isCredit ? this.prepareCreditChange(1) : this.preparePlanGrant(purchase));
      } else if (isCredit && record?.state === 'granted') {
        changes.push(this.prepareCreditChange(-1));
      }
      return changes;
    });
  }

  /**
   * Sets the plan to what the store says is owned: the only way in which a plan is renewed or
   * removed. `requestRevision` is the value of `planRevision` when the store was asked.
   */
  recordOwnership(ownedPurchases: Purchase[], requestRevision: number): Promise<void> {
    const { entitlement, purchaseRecords } = this.database;
    return this.database.commitChanges(() => {
      if (requestRevision !== this.planRevision) return [];
      const paidPurchases = ownedPurchases.filter((owned) => owned.purchaseState === 'PURCHASED');
      const plan = derivePlan(entitlement.getFields(), paidPurchases, Date.now());
      const refundedRecords = purchaseRecords
        .getRows()
        .filter((row) => row.productId === 'unlimited_lifetime' && row.state === 'granted')
        .filter((row) => !paidPurchases.some((paid) => paid.purchaseToken === row.storeToken));
      return [
        entitlement.prepareUpdate(plan),
        ...refundedRecords.map(({ id }) =>
          purchaseRecords.prepareUpdate(id, { state: 'refunded' }),
        ),
      ];
    });
  }

  /** The refund of a credit that is already spent leaves the balance at zero. */
  private prepareCreditChange(delta: number): Change {
    const { entitlement } = this.database;
    const credits = Math.max(0, entitlement.getFields().credits + delta);
    return entitlement.prepareUpdate({ credits });
  }

  private preparePlanGrant(purchase: Purchase): Change {
    this.planRevision += 1;
    const current = this.database.entitlement.getFields();
    const isDowngrade = current.plan === 'lifetime' && purchase.productId === 'unlimited_weekly';
    const plan = isDowngrade ? {} : derivePlan(current, [purchase], Date.now());
    return this.database.entitlement.prepareUpdate(plan);
  }
}

function derivePlan(
  current: Entitlement,
  paidPurchases: Purchase[],
  nowMs: number,
): Omit<Entitlement, 'credits'> {
  if (paidPurchases.some(({ productId }) => productId === 'unlimited_lifetime')) {
    return { plan: 'lifetime', planExpiresAtMs: null, lastVerifiedAtMs: nowMs };
  }
  const expiryTimesMs = paidPurchases
    .filter(({ productId }) => productId === 'unlimited_weekly')
    .map(({ expiresAtMs }) => expiresAtMs ?? nowMs + OFFLINE_VALIDITY_MS);
  if (expiryTimesMs.length > 0) {
    return { plan: 'weekly', planExpiresAtMs: Math.max(...expiryTimesMs), lastVerifiedAtMs: nowMs };
  }
  if (current.plan === 'weekly') {
    // The plan stays recorded as expired, so that screens can say that it has ended.
    const planExpiresAtMs = Math.min(current.planExpiresAtMs ?? nowMs, nowMs);
    return { plan: 'weekly', planExpiresAtMs, lastVerifiedAtMs: nowMs };
  }
  return { plan: 'none', planExpiresAtMs: null, lastVerifiedAtMs: nowMs };
}
