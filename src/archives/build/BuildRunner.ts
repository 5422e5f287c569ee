import { sumBy } from 'remeda';
import { subscribe } from 'valtio/vanilla';

import { ignoreFailure } from '@/common/ignoreFailure';
import { joinUri } from '@/common/uri';
import type { EntitlementService } from '@/purchases/EntitlementService';
import type { SourceLease } from '@/staging/StagingService';
import { getRequiredSpaceBytes } from '@/zip/getRequiredSpaceBytes';
import type { CompressionOptions, ZipEngine } from '@/zip/ZipEngine';

import { ArchiveError } from '../ArchiveError';
import type { ArchiveService } from '../ArchiveService';
import { assertFreeSpace } from '../assertFreeSpace';
import type { BuildSettings, JobProgress } from './BuildJob';
import { BuildQueue } from './BuildQueue';
import type { BuildRecords, BuildRecordsDependencies } from './BuildRecords';
import { createBuildPlan, type BuildPlan, type PlanOptions } from './createBuildPlan';
import { createProgressReporter } from './createProgressReporter';
import { writeArchives } from './writeArchives';

const FREE_CONCURRENCY = 1;
const UNLIMITED_CONCURRENCY = 2;

export interface BuildRunnerDependencies extends BuildRecordsDependencies {
  archiveService: ArchiveService;
  entitlementService: EntitlementService;
  temporaryDirectoryUri: string;
  zipEngine: ZipEngine;
}

export interface BuildTask {
  jobId: string;
  progress: JobProgress;
  settings: BuildSettings;
  planOptions: PlanOptions;
  sourceLease: SourceLease;
  signal: AbortSignal;
}

/** Takes builds from the queue to published archives, sharing the free space between them. */
export class BuildRunner {
  private readonly queue: BuildQueue;
  private readonly requiredBytesByRunningTask = new Map<BuildTask, number>();

  constructor(
    private readonly dependencies: BuildRunnerDependencies,
    private readonly records: BuildRecords,
  ) {
    const { entitlementService } = dependencies;
    this.queue = new BuildQueue(() =>
      entitlementService.hasActivePlan() ? UNLIMITED_CONCURRENCY : FREE_CONCURRENCY,
    );
    subscribe(entitlementService.state, () => this.queue.startWaitingTasks());
  }

  /** Throws unless `plan` has content and fits beside what the running builds have yet to write. */
  async assertBuildable(plan: BuildPlan, compression: CompressionOptions): Promise<void> {
    assertHasGroups(plan);
    const requiredBytes = getRequiredBytes(plan, compression) + this.getReservedBytes();
    await assertFreeSpace(this.dependencies.fileSystem, requiredBytes);
  }

  runBuild(task: BuildTask): Promise<void> {
    return this.queue.runTask(async () => {
      try {
        await this.writeAndPublish(task, await this.preparePlan(task));
      } finally {
        this.requiredBytesByRunningTask.delete(task);
      }
    }, task.signal);
  }

  /** Plans and checks again: the sources and the free space may have changed in the queue. */
  private async preparePlan(task: BuildTask): Promise<BuildPlan> {
    const { progress, settings, planOptions, sourceLease, signal } = task;
    progress.phase = 'preparing';
    const plan = await createBuildPlan(await sourceLease.rescanSources(signal), planOptions);
    assertHasGroups(plan);
    Object.assign(progress, { totalBytes: plan.totalBytes, fileCount: plan.fileCount });
    this.requiredBytesByRunningTask.set(task, getRequiredBytes(plan, settings.compression));
    await assertFreeSpace(this.dependencies.fileSystem, this.getReservedBytes());
    return plan;
  }

  private async writeAndPublish({ jobId, progress, settings, signal }: BuildTask, plan: BuildPlan) {
    const { archiveService, fileSystem, temporaryDirectoryUri } = this.dependencies;
    const outputDirectoryUri = joinUri(temporaryDirectoryUri, jobId);
    const { reportProgress, flushProgress } = createProgressReporter(progress);
    try {
      const request = { plan, settings, outputDirectoryUri, signal, onProgress: reportProgress };
      const archives = await writeArchives(this.dependencies, request);
      const jobRecord = archiveService.getArchive(jobId);
      await this.records.publishArchives(jobRecord, settings.name, archives, signal);
    } finally {
      flushProgress();
      await ignoreFailure(fileSystem.deleteDirectory(outputDirectoryUri));
    }
  }

  /** The free space already reflects the processed bytes. */
  private getReservedBytes(): number {
    return sumBy(
      [...this.requiredBytesByRunningTask],
      ([{ progress }, requiredBytes]) => requiredBytes - progress.processedBytes,
    );
  }
}

function assertHasGroups({ groups, warnings }: BuildPlan): void {
  if (groups.length > 0) return;
  throw new ArchiveError('NOTHING_TO_BUILD', `Plan has 0 groups and ${warnings.length} warnings`);
}

function getRequiredBytes({ groups }: BuildPlan, compression: CompressionOptions): number {
  return sumBy(groups, ({ manifest }) => getRequiredSpaceBytes(manifest, compression));
}
