import { View } from 'react-native';

import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { LockIcon } from '@/ui/icons';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme/ThemeProvider';

import { showPaywall, useEntitlement } from './usePaywall';

type LockedTool = 'rules' | 'shortcuts';

/** Explains why the user's saved rules or shortcuts are locked. Null while a plan is active. */
export function usePlanLock(tool: LockedTool) {
  const { planStatus } = useEntitlement();
  if (planStatus === 'active') return null;
  const onPress = () => showPaywall(tool);
  if (planStatus === 'verificationRequired') {
    return {
      title: 'Reconnect to confirm your plan',
      message: `Your ${tool} are kept. Go online once and they unlock again.`,
      action: { label: 'Confirm my plan', onPress },
    };
  }
  return {
    title: planStatus === 'expired' ? 'Your weekly plan has ended' : 'You have no unlimited plan',
    message: `Your ${tool} are kept. Go unlimited to use or edit them again.`,
    action: { label: 'See plans', onPress },
  };
}

export function PlanLockCard({ tool }: { tool: LockedTool }) {
  const { colors } = useTheme();
  const planLock = usePlanLock(tool);
  if (!planLock) return null;
  return (
    <Card color="accentBackground">
      <View style={layout.row}>
        <LockIcon size={20} color={colors.accent} />
        <Text role="heading" variant="row" weight={600} style={layout.fill}>
          {planLock.title}
        </Text>
      </View>
      <Text color="textSecondary">{planLock.message}</Text>
      <Button {...planLock.action} />
    </Card>
  );
}
