import { millisecondsInWeek } from 'date-fns/constants';

import type { Fields } from '@/database/Change';
import type { EntitlementModel } from '@/database/models/EntitlementModel';

export type Entitlement = Fields<EntitlementModel>;

export type PlanStatus = 'none' | 'active' | 'expired' | 'verificationRequired';

/** How long a plan stays valid without an answer from the store. */
export const OFFLINE_VALIDITY_MS = millisecondsInWeek;

/** Returns the time from which the plan is no longer active. */
export function getPlanDeadlineMs({ planExpiresAtMs, lastVerifiedAtMs }: Entitlement): number {
  return Math.min(planExpiresAtMs ?? Infinity, lastVerifiedAtMs + OFFLINE_VALIDITY_MS);
}

export function getPlanStatus(entitlement: Entitlement, nowMs: number): PlanStatus {
  if (entitlement.plan === 'none') return 'none';
  const deadlineMs = getPlanDeadlineMs(entitlement);
  if (nowMs < deadlineMs) return 'active';
  const isOfflineDeadline = deadlineMs === entitlement.lastVerifiedAtMs + OFFLINE_VALIDITY_MS;
  return isOfflineDeadline ? 'verificationRequired' : 'expired';
}
