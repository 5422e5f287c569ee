import { useState } from 'react';

import { useEntitlement } from './useEntitlement';

/**
 * True once a plan has been active while the caller was mounted. A form checks this, so that a
 * plan that lapses locks its main button and does not discard what was typed.
 */
export function useHasHadPlan(): boolean {
  const hasPlan = useEntitlement().planStatus === 'active';
  const [hasHadPlan, setHasHadPlan] = useState(hasPlan);
  if (hasPlan && !hasHadPlan) setHasHadPlan(true);
  return hasHadPlan;
}
