import { sumBy } from 'remeda';

import { formatBytes, formatCount } from '@/common/format';
import type { AppLifecycle } from '@/platform/AppLifecycle';
import type { Notifications } from '@/platform/Notifications';
import type { EntitlementService } from '@/purchases/EntitlementService';
import type { SettingsService } from '@/settings/SettingsService';

import type { Archive } from '../Archive';
import type { ArchiveService } from '../ArchiveService';

export interface AnnouncementDependencies {
  appLifecycle: AppLifecycle;
  archiveService: ArchiveService;
  entitlementService: EntitlementService;
  notifications: Notifications;
  settingsService: SettingsService;
}

/** Plays a haptic effect in the foreground; in the background, sends the premium alert. */
export async function announceBuildResult(
  dependencies: AnnouncementDependencies,
  jobId: string,
): Promise<void> {
  const { appLifecycle, archiveService, entitlementService, settingsService } = dependencies;
  const { name, error } = archiveService.getArchive(jobId);
  if (appLifecycle.isInForeground()) {
    settingsService.playHaptic(error === null ? 'success' : 'error');
  } else if (settingsService.state.backgroundAlerts && entitlementService.hasActivePlan()) {
    await dependencies.notifications.showNotification({
      title: `Archive ${error === null ? 'ready' : 'failed'}: ${name}`,
      body: error ?? describeArchives(archiveService.getJobArchives(jobId)),
      archiveId: jobId,
    });
  }
}

function describeArchives(archives: Archive[]): string {
  const totalBytes = sumBy(archives, ({ sizeBytes }) => sizeBytes);
  const fileCount = sumBy(archives, ({ entryCount }) => entryCount);
  const totals = `${formatBytes(totalBytes)} · ${formatCount(fileCount, 'file')}`;
  return archives.length === 1 ? totals : `${formatCount(archives.length, 'ZIP')} · ${totals}`;
}
