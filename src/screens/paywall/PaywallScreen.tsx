import { useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { getUserMessage } from '@/common/AppError';
import { formatCount } from '@/common/format';
import { isProductOffered } from '@/purchases/isProductOffered';
import type { ProductId } from '@/purchases/PurchaseService';
import { useServices } from '@/services/ServicesContext';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Pill } from '@/ui/Chip';
import { CloudOffIcon, TicketIcon, WifiOffIcon } from '@/ui/icons';
import { useSizeClass } from '@/ui/layout';
import { Screen } from '@/ui/screen/Screen';
import { ScrollContent } from '@/ui/screen/ScrollContent';
import { StackHeader } from '@/ui/screen/StackHeader';
import { SectionHeader } from '@/ui/SectionHeader';
import { Message } from '@/ui/StateView';
import { Text } from '@/ui/Text';
import { useAsyncValue } from '@/ui/useAsyncValue';

import { BenefitList, PaywallHero } from './PaywallHero';
import { parsePaywallReason, PAYWALL_REASONS } from './paywallReasons';
import { getPurchaseLabel, ProductCard, ProductPlaceholders } from './ProductCard';
import { useCheckout } from './useCheckout';
import { useEntitlement } from './useEntitlement';

const ACTIVE_PLAN_HEADING = { title: "You're unlimited", pitch: 'Your plan includes:' };

export function PaywallScreen() {
  const { entitlementService } = useServices();
  const reason = parsePaywallReason(useLocalSearchParams<{ reason?: string }>().reason);
  const isCreditPreferred = reason === 'export' || reason === 'credits';
  const isPlanRequired = !isCreditPreferred && reason !== 'plans';

  const entitlement = useEntitlement();
  const checkout = useCheckout(entitlement, isPlanRequired);
  const products = useAsyncValue(
    useCallback(() => entitlementService.getProducts(), [entitlementService]),
  );
  const [selectedId, setSelectedId] = useState<ProductId>(
    isCreditPreferred ? 'credit_single' : 'unlimited_weekly',
  );
  const offeredProducts =
    products.value?.filter(({ productId }) => isProductOffered(productId, entitlement)) ?? [];
  const selectedProduct =
    offeredProducts.find(({ productId }) => productId === selectedId) ?? offeredProducts[0];
  const isSelectionPending = selectedProduct?.productId === checkout.pendingProductId;
  const balanceText = formatCount(entitlement.credits, 'credit');
  const heading =
    entitlement.planStatus === 'active' ? ACTIVE_PLAN_HEADING : PAYWALL_REASONS[reason];
  // A short screen shows the prices first.
  const { isShort } = useSizeClass();

  return (
    <Screen
      header={
        <StackHeader exitKind="close" title={isShort ? heading.title : undefined}>
          {!isShort && <Pill label={balanceText} leadingIcon={TicketIcon} isHighlighted />}
        </StackHeader>
      }
      footer={
        <>
          {checkout.notice && <Banner {...checkout.notice} isAlert />}
          {products.status === 'loading' && (
            <Button label="Loading prices" isBusy isDisabled onPress={products.reloadValue} />
          )}
          {selectedProduct && (
            <Button
              label={
                isSelectionPending ? 'Waiting for approval' : getPurchaseLabel(selectedProduct)
              }
              isDisabled={isSelectionPending}
              isBusy={checkout.isBuying}
              onPress={() => checkout.buyProduct(selectedProduct.productId)}
            />
          )}
          <Button
            label="Restore purchases"
            variant="plain"
            isCompact
            isBusy={checkout.isRestoring}
            onPress={checkout.restorePurchases}
          />
        </>
      }
    >
      <ScrollContent>
        {!isShort && (
          <>
            <PaywallHero {...heading} />
            <BenefitList />
          </>
        )}
        <View style={{ gap: 8 }}>
          {entitlement.planStatus === 'verificationRequired' && (
            <Banner
              tone="warning"
              icon={WifiOffIcon}
              title="Reconnect to confirm your plan"
              description="It hasn't been checked for 7 days. Go online and tap Restore purchases. There's no need to buy it again."
            />
          )}
          {products.status === 'loading' && <ProductPlaceholders />}
          {products.status === 'failed' && (
            <Card style={{ alignItems: 'center', gap: 16, paddingVertical: 28 }}>
              <Message
                icon={CloudOffIcon}
                tone="warning"
                title={getUserMessage(products.error)}
                message={
                  reason === 'export'
                    ? 'Your archive is saved in Recents.'
                    : 'Staging, building and previewing still work.'
                }
              />
              <Button label="Try again" variant="tonal" isCompact onPress={products.reloadValue} />
            </Card>
          )}
          {offeredProducts.map((product) => (
            <ProductCard
              key={product.productId}
              product={product}
              isSelected={product === selectedProduct}
              isPlanRequired={isPlanRequired}
              onPress={() => setSelectedId(product.productId)}
            />
          ))}
        </View>
        {isShort && (
          <>
            <SectionHeader title="Weekly and Lifetime include" />
            <BenefitList />
            <Text variant="caption" align="center">
              You have {balanceText}.
            </Text>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
