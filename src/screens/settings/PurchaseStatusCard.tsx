import { View } from 'react-native';

import { formatCount } from '@/common/format';
import type { EntitlementState } from '@/purchases/EntitlementService';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { InfinityIcon, TicketIcon } from '@/ui/icons';
import { IconTile } from '@/ui/IconTile';
import { layout, useSizeClass } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme/ThemeProvider';

import { useEntitlement } from '../paywall/useEntitlement';
import { showPaywall } from '../paywall/usePaywall';

export function PurchaseStatusCard() {
  const { colors } = useTheme();
  const { isNarrow } = useSizeClass();
  const entitlement = useEntitlement();
  const isUnlimited = entitlement.planStatus === 'active';
  const { title, detail } = describeEntitlement(entitlement);
  return (
    <Card style={[!isNarrow && layout.row, { padding: 14 }]}>
      <View accessible style={[layout.row, !isNarrow && layout.fill]}>
        <IconTile icon={isUnlimited ? InfinityIcon : TicketIcon} color={colors.accent} />
        <View style={layout.fill}>
          <Text variant="row" weight={600}>
            {title}
          </Text>
          <Text variant="caption">{detail}</Text>
          {isUnlimited && entitlement.credits > 0 && (
            <Text variant="caption">{formatCount(entitlement.credits, 'credit')} saved</Text>
          )}
        </View>
      </View>
      {!(isUnlimited && entitlement.plan === 'lifetime') && (
        <Button
          label={entitlement.planStatus === 'verificationRequired' ? 'Confirm' : 'See plans'}
          variant="tonal"
          isCompact
          onPress={() => showPaywall('plans')}
        />
      )}
    </Card>
  );
}

function describeEntitlement({ credits, plan, planStatus }: EntitlementState) {
  const title = formatCount(credits, 'credit');
  switch (planStatus) {
    case 'none':
      return { title, detail: 'No unlimited plan' };
    case 'expired':
      return { title, detail: 'Your weekly plan has ended' };
    case 'verificationRequired':
      return { title, detail: 'Reconnect to confirm your plan' };
    case 'active':
      return plan === 'weekly'
        ? { title: 'Weekly unlimited', detail: 'Manage it in your store account' }
        : { title: 'Lifetime unlimited', detail: 'Every export and tool, for good' };
  }
}
