import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { getUserMessage } from '@/common/AppError';
import type { EntitlementState } from '@/purchases/EntitlementService';
import type { ProductId } from '@/purchases/PurchaseService';
import { useServices } from '@/services/ServicesContext';
import { CircleAlertIcon, CircleCheckIcon, HourglassIcon, InfoIcon, type Icon } from '@/ui/icons';
import { useCloseScreen } from '@/ui/navigation';
import type { Tone } from '@/ui/theme/colors';
import { useAction } from '@/ui/useAction';

interface CheckoutNotice {
  tone: Tone;
  icon: Icon;
  title: string;
  description?: string;
}

interface PendingOrder {
  productId: ProductId;
  previousCredits: number;
}

const CREDIT_NOTICE: CheckoutNotice = {
  tone: 'success',
  icon: CircleCheckIcon,
  title: '1 credit added',
};

const PENDING_NOTICE: CheckoutNotice = {
  tone: 'warning',
  icon: HourglassIcon,
  title: 'Payment pending',
  description: 'Your purchase unlocks as soon as the store approves it.',
};

/**
 * Buys and restores. The Paywall closes as soon as the entitlement gains what the user came for,
 * also when that is a restored, late or newly approved purchase.
 */
export function useCheckout(entitlement: EntitlementState, isPlanRequired: boolean) {
  const { entitlementService, settingsService } = useServices();
  const [initialEntitlement] = useState(() => entitlementService.getEntitlement());
  const [notice, setNotice] = useState<CheckoutNotice | null>(null);
  const [pendingOrder, setPendingOrder] = useState<PendingOrder | null>(null);
  const isFocused = useIsFocused();
  const closeScreen = useCloseScreen();

  const hasNewPlan =
    entitlement.planStatus === 'active' &&
    (initialEntitlement.planStatus !== 'active' || initialEntitlement.plan !== entitlement.plan);
  const hasNewCredit = entitlement.credits > initialEntitlement.credits;
  const shouldClose = isFocused && (hasNewPlan || (hasNewCredit && !isPlanRequired));

  // An approved credit leaves the Paywall open when the user came for a plan.
  if (
    pendingOrder?.productId === 'credit_single' &&
    entitlement.credits > pendingOrder.previousCredits
  ) {
    setPendingOrder(null);
    setNotice(CREDIT_NOTICE);
  }

  useEffect(() => {
    if (!shouldClose) return;
    settingsService.playHaptic('success');
    closeScreen();
  }, [closeScreen, settingsService, shouldClose]);

  async function showOutcome(runStoreCall: () => Promise<CheckoutNotice | null>) {
    setNotice(null);
    try {
      setNotice(await runStoreCall());
    } catch (error) {
      setNotice({ tone: 'danger', icon: CircleAlertIcon, title: getUserMessage(error) });
    }
  }

  const [buyProduct, isBuying] = useAction((productId: ProductId) =>
    showOutcome(async () => {
      const outcome = await entitlementService.buyProduct(productId);
      if (outcome === 'pending') {
        setPendingOrder({ productId, previousCredits: entitlement.credits });
        return PENDING_NOTICE;
      }
      if (outcome === 'cancelled' || productId !== 'credit_single' || !isPlanRequired) return null;
      settingsService.playHaptic('success');
      return CREDIT_NOTICE;
    }),
  );

  const [restorePurchases, isRestoring] = useAction(() =>
    showOutcome(async () => {
      await entitlementService.restorePurchases();
      return entitlementService.hasActivePlan()
        ? { tone: 'success', icon: CircleCheckIcon, title: 'Your plan is up to date' }
        : { tone: 'neutral', icon: InfoIcon, title: 'This store account has no active plan' };
    }),
  );

  return {
    notice,
    pendingProductId: pendingOrder?.productId ?? null,
    buyProduct,
    isBuying: isBuying || shouldClose,
    restorePurchases,
    isRestoring,
  };
}
