import { View } from 'react-native';

import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { LockIcon } from '@/ui/icons';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme/ThemeProvider';

import { usePlanLock, type LockedTool } from './usePlanLock';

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
