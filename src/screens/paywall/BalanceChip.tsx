import { formatCount } from '@/common/format';
import { Chip } from '@/ui/Chip';
import { InfinityIcon, TicketIcon } from '@/ui/icons';

import { useEntitlement } from './useEntitlement';
import { showPaywall } from './usePaywall';

export function BalanceChip() {
  const { credits, planStatus } = useEntitlement();
  const isUnlimited = planStatus === 'active';
  return (
    <Chip
      label={isUnlimited ? 'Unlimited' : formatCount(credits, 'credit')}
      leadingIcon={isUnlimited ? InfinityIcon : TicketIcon}
      isHighlighted
      onPress={() => showPaywall('credits')}
    />
  );
}
