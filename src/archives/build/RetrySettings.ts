import { millisecondsInMinute } from 'date-fns/constants';
import { isShallowEqual } from 'remeda';

import { ArchiveError } from '../ArchiveError';
import type { BuildSettings } from './BuildJob';

export const PASSWORD_RETENTION_MS = 10 * millisecondsInMinute;

interface FailedJob {
  settings: BuildSettings;
  sourceUris: string[];
}

/** The settings of failed jobs, kept for a retry. Those that hold a password expire. */
export class RetrySettings {
  private readonly failedJobs = new Map<string, FailedJob>();
  private readonly expiryTimers: ReturnType<typeof setTimeout>[] = [];

  saveSettings(jobId: string, settings: BuildSettings, sourceUris: string[]): void {
    this.failedJobs.set(jobId, { settings, sourceUris });
    if (settings.compression.password === null) return;
    this.expiryTimers.push(setTimeout(() => this.deleteSettings(jobId), PASSWORD_RETENTION_MS));
  }

  /** Throws unless `stagedUris` are the job's own, so that a retry never zips other files. */
  getSettings(jobId: string, stagedUris: string[]): BuildSettings {
    const job = this.failedJobs.get(jobId);
    if (!job) throw new ArchiveError('RETRY_EXPIRED', `No settings remain for job ${jobId}`);
    if (!isShallowEqual(job.sourceUris, stagedUris)) {
      throw new ArchiveError('STAGING_CHANGED', `stagedUris differ from those of job ${jobId}`);
    }
    return job.settings;
  }

  deleteSettings(jobId: string): void {
    this.failedJobs.delete(jobId);
  }

  dispose(): void {
    for (const timer of this.expiryTimers) clearTimeout(timer);
  }
}
