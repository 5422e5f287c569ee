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
  private latestRevision = 0;
  /** The revision of the grant or the ownership answer that the stored plan reflects. */
  private planRevision = 0;

  constructor(
    private readonly database: AppDatabase,
    private readonly cryptography: Cryptography,
  ) {}

  /** Orders ownership requests and plan grants, so that an older answer undoes nothing newer. */
  createRevision(): number {
    this.latestRevision += 1;
    return this.latestRevision;
  }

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
   * Sets the plan to what the store says is owned: the only way in which a plan is shortened or
   * removed. `requestRevision` was created when the store was asked.
   */
  recordOwnership(ownedPurchases: Purchase[], requestRevision: number): Promise<void> {
    const { entitlement, purchaseRecords } = this.database;
    return this.database.commitChanges(() => {
      if (requestRevision < this.planRevision) return [];
      this.planRevision = requestRevision;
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
    this.planRevision = this.createRevision();
    const current = this.database.entitlement.getFields();
    const granted = derivePlan(current, [purchase], Date.now());
    // A late delivery of an earlier week, or any week beside the lifetime plan, ends sooner.
    const isShorter =
      current.plan !== 'none' &&
      (granted.planExpiresAtMs ?? Infinity) < (current.planExpiresAtMs ?? Infinity);
    return this.database.entitlement.prepareUpdate(isShorter ? {} : granted);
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
