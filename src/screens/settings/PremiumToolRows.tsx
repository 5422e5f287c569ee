import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSnapshot } from 'valtio';

import { useServices } from '@/services/ServicesContext';
import { Banner } from '@/ui/Banner';
import { RowGroup } from '@/ui/Card';
import { BellIcon, LinkIcon } from '@/ui/icons';
import { layout } from '@/ui/layout';
import { NavigationRow } from '@/ui/rows/NavigationRow';
import { SwitchRow } from '@/ui/rows/SwitchRow';
import { useAction } from '@/ui/useAction';

import { usePaywall } from '../paywall/usePaywall';

export function PremiumToolRows() {
  const { appLifecycle, notifications, ruleService, settingsService } = useServices();
  const { backgroundAlerts } = useSnapshot(settingsService.state);
  const { shortcuts } = useSnapshot(ruleService.state);
  const { isLocked, requirePlan } = usePaywall();
  const [hasPermission, setHasPermission] = useState(true);

  // The permission can change in the system settings while the app is in the background.
  useEffect(() => {
    if (!backgroundAlerts) return;
    const checkPermission = () => void notifications.hasPermission().then(setHasPermission);
    checkPermission();
    return appLifecycle.addForegroundListener(checkPermission);
  }, [appLifecycle, backgroundAlerts, notifications]);

  const [setAlerts] = useAction(async (isEnabled: boolean) => {
    if (await requirePlan('alerts')) await settingsService.setBackgroundAlerts(isEnabled);
  });
  const [openSystemSettings] = useAction(() => appLifecycle.openSystemSettings());
  const [openShortcuts] = useAction(async () => {
    // Saved shortcuts stay visible, read-only, after a plan ends.
    if (shortcuts.length > 0 || (await requirePlan('shortcuts'))) router.navigate('/shortcuts');
  });

  const alertsRow = { icon: BellIcon, label: 'Background alerts' };
  return (
    <View style={layout.stack}>
      {!isLocked && backgroundAlerts && !hasPermission && (
        <Banner
          tone="warning"
          icon={BellIcon}
          title="Notifications are turned off"
          description="Background alerts can't reach you. Open the system settings to allow them."
          isAlert
          onPress={openSystemSettings}
        />
      )}
      <RowGroup>
        {isLocked ? (
          <NavigationRow {...alertsRow} isLocked onPress={() => setAlerts(true)} />
        ) : (
          <SwitchRow {...alertsRow} isOn={backgroundAlerts} onChange={setAlerts} />
        )}
        <NavigationRow
          icon={LinkIcon}
          label="Shortcuts"
          value={shortcuts.length > 0 ? String(shortcuts.length) : undefined}
          isLocked={isLocked}
          onPress={openShortcuts}
        />
      </RowGroup>
    </View>
  );
}
