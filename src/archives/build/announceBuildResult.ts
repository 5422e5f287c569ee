import { formatBytes, formatCount } from '@/common/format';
import type { AppLifecycle } from '@/platform/AppLifecycle';
import type { Notifications } from '@/platform/Notifications';
import type { EntitlementService } from '@/purchases/EntitlementService';
import type { SettingsService } from '@/settings/SettingsService';

import type { Archive } from '../Archive';

export interface AnnouncementDependencies {
  appLifecycle: AppLifecycle;
  entitlementService: EntitlementService;
  notifications: Notifications;
  settingsService: SettingsService;
}

/** Plays a haptic effect in the foreground; in the background, sends the premium alert. */
export async function announceBuildResult(
  { appLifecycle, entitlementService, notifications, settingsService }: AnnouncementDependencies,
  archive: Archive,
  errorMessage: string | null,
): Promise<void> {
  if (appLifecycle.isInForeground()) {
    settingsService.playHaptic(errorMessage === null ? 'success' : 'error');
  } else if (settingsService.state.backgroundAlerts && entitlementService.hasActivePlan()) {
    await notifications.showNotification({
      title: `Archive ${errorMessage === null ? 'ready' : 'failed'}: ${archive.name}`,
      body:
        errorMessage ??
        `${formatBytes(archive.sizeBytes)} · ${formatCount(archive.entryCount, 'file')}`,
      archiveId: archive.id,
    });
  }
}
