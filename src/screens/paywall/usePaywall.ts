import { router, useNavigation } from 'expo-router';

import { useServices } from '@/services/ServicesContext';

import type { PaywallReason } from './paywallReasons';
import { useEntitlement } from './useEntitlement';

export function showPaywall(reason: PaywallReason): void {
  router.navigate({ pathname: '/paywall', params: { reason } });
}

export function usePaywall() {
  const { entitlementService } = useServices();
  const { planStatus } = useEntitlement();
  const navigation = useNavigation();

  /** Resolves when the user is back on the calling screen, with or without a purchase. */
  function awaitPaywall(reason: PaywallReason): Promise<void> {
    return new Promise((resolve) => {
      const removeListener = navigation.addListener('focus', () => {
        removeListener();
        resolve();
      });
      showPaywall(reason);
    });
  }

  /** Opens the Paywall unless a plan is active. Resolves to whether the action may continue. */
  async function requirePlan(reason: PaywallReason): Promise<boolean> {
    if (!entitlementService.hasActivePlan()) await awaitPaywall(reason);
    return entitlementService.hasActivePlan();
  }

  return { isLocked: planStatus !== 'active', awaitPaywall, requirePlan };
}
