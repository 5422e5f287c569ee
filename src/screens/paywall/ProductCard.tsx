import { StyleSheet, View } from 'react-native';

import { PRODUCT_IDS, type Product, type ProductId } from '@/purchases/PurchaseService';
import { Card } from '@/ui/Card';
import { layout } from '@/ui/layout';
import { RadioMark } from '@/ui/RadioMark';
import { Text } from '@/ui/Text';
import { RADII } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeProvider';
import { Touchable } from '@/ui/Touchable';

const PRODUCT_TEXT: Record<ProductId, { title: string; description: string }> = {
  credit_single: { title: '1 credit', description: 'One ZIP. Never expires.' },
  unlimited_weekly: { title: 'Weekly unlimited', description: 'Renews weekly. Cancel any time.' },
  unlimited_lifetime: { title: 'Lifetime', description: 'Pay once, keep everything.' },
};

export function getPurchaseLabel({ productId, displayPrice }: Product): string {
  switch (productId) {
    case 'credit_single':
      return `Buy 1 credit for ${displayPrice}`;
    case 'unlimited_weekly':
      return `Subscribe for ${displayPrice} a week`;
    case 'unlimited_lifetime':
      return `Buy lifetime for ${displayPrice}`;
  }
}

interface ProductCardProps {
  product: Product;
  isSelected: boolean;
  /** True when the user came for a premium tool, which a credit does not unlock. */
  isPlanRequired: boolean;
  onPress: () => void;
}

export function ProductCard({ product, isSelected, isPlanRequired, onPress }: ProductCardProps) {
  const { colors, outline } = useTheme();
  const { title, description: defaultDescription } = PRODUCT_TEXT[product.productId];
  const isInsufficient = isPlanRequired && product.productId === 'credit_single';
  const description = isInsufficient ? 'One ZIP. No premium tools.' : defaultDescription;
  const idleBorderColor = outline.borderWidth > 0 ? outline.borderColor : colors.surface;
  return (
    <Touchable
      role="radio"
      aria-label={`${title}, ${product.displayPrice}`}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        layout.row,
        styles.card,
        {
          backgroundColor: colors.surface,
          borderColor: isSelected ? colors.accent : idleBorderColor,
        },
      ]}
    >
      <RadioMark isSelected={isSelected} />
      <View style={layout.fill}>
        <Text variant="row" weight={600}>
          {title}
        </Text>
        <Text variant="caption">{description}</Text>
      </View>
      <Text variant="row" weight={600}>
        {product.displayPrice}
      </Text>
    </Touchable>
  );
}

export function ProductPlaceholders() {
  const { colors } = useTheme();
  const lineStyle = [styles.placeholderLine, { backgroundColor: colors.surfaceMuted }];
  return PRODUCT_IDS.map((productId) => (
    <Card key={productId} aria-hidden style={{ gap: 9 }}>
      <View style={[lineStyle, { width: '35%' }]} />
      <View style={[lineStyle, { width: '60%' }]} />
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: 11, borderWidth: 2, borderRadius: RADII.card },
  placeholderLine: { height: 12, borderRadius: 6 },
});
