import { sumBy } from 'remeda';
import { proxy, ref, subscribe } from 'valtio/vanilla';

import { getUserMessage } from '@/common/AppError';
import { assertValidInput } from '@/common/assertValidInput';
import { ignoreFailure } from '@/common/ignoreFailure';
import { joinUri } from '@/common/uri';
import type { RuleService } from '@/rules/RuleService';
import type { SourceLease, StagingService } from '@/staging/StagingService';
import { getRequiredSpaceBytes } from '@/zip/getRequiredSpaceBytes';
import type { ZipEngine } from '@/zip/ZipEngine';
import { OversizedFilesError } from '@/zip/ZipError';

import { ArchiveError } from '../ArchiveError';
import { validateArchiveName } from '../archiveName';
import type { ArchiveService } from '../ArchiveService';
import { assertFreeSpace } from '../assertFreeSpace';
import { announceBuildResult, type AnnouncementDependencies } from './announceBuildResult';
import { createQueuedJob, type BuildJob, type BuildSettings } from './BuildJob';
import { BuildQueue } from './BuildQueue';
import { BuildRecords, type BuildRecordsDependencies } from './BuildRecords';
import { createBuildPlan, type PlanOptions } from './createBuildPlan';
import { createProgressReporter } from './createProgressReporter';
import { validatePassword } from './validatePassword';
import { writeArchives } from './writeArchives';

const FREE_CONCURRENCY = 1;
const UNLIMITED_CONCURRENCY = 2;

interface Dependencies extends AnnouncementDependencies, BuildRecordsDependencies {
  archiveService: ArchiveService;
  ruleService: RuleService;
  stagingService: StagingService;
  temporaryDirectoryUri: string;
  zipEngine: ZipEngine;
}

interface JobContext {
  jobId: string;
  job: BuildJob;
  settings: BuildSettings;
  planOptions: PlanOptions;
  sourceLease: SourceLease;
  signal: AbortSignal;
}

/** Runs builds of the staged items. A job's id is the id of its first archive. */
export class BuildService {
  private readonly jobs = new Map<string, BuildJob>();
  private readonly activeJobs = new Map<
    string,
    { controller: AbortController; completion: Promise<void> }
  >();
  private readonly failedSettings = new Map<string, BuildSettings>();
  private readonly queue: BuildQueue;
  private readonly records: BuildRecords;

  constructor(private readonly dependencies: Dependencies) {
    const { entitlementService } = dependencies;
    this.records = new BuildRecords(dependencies);
    this.queue = new BuildQueue(() =>
      entitlementService.hasActivePlan() ? UNLIMITED_CONCURRENCY : FREE_CONCURRENCY,
    );
    subscribe(entitlementService.state, () => this.queue.startWaitingTasks());
  }

  /** Returns the job as a valtio proxy, or undefined unless this process started it. */
  findJob(jobId: string): BuildJob | undefined {
    return this.jobs.get(jobId);
  }

  /** Checks the settings, limits and free space, then queues the build and resolves to its id. */
  async startBuild(settings: BuildSettings): Promise<string> {
    const { cryptography, ruleService, stagingService } = this.dependencies;
    const { password } = settings.compression;
    assertValidInput('name', validateArchiveName(settings.name));
    if (password !== null) assertValidInput('password', validatePassword(password));
    const rule = settings.ruleId === null ? null : ruleService.getUsableRule(settings.ruleId);

    const jobId = cryptography.createUuid();
    const planOptions = { skipHidden: settings.skipHidden, rule };
    const sourceLease = stagingService.leaseSources();
    try {
      const plan = await this.createCheckedPlan(sourceLease.sources, planOptions, settings);
      await this.records.insertJobRecord(jobId, settings, plan);

      const job = proxy(createQueuedJob(plan));
      const controller = new AbortController();
      const { signal } = controller;
      this.jobs.set(jobId, job);
      const completion = this.runJob({ jobId, job, settings, planOptions, sourceLease, signal });
      this.activeJobs.set(jobId, { controller, completion });
      return jobId;
    } catch (error) {
      await sourceLease.releaseSources();
      throw error;
    }
  }

  /** Starts a job with a failed job's settings, leaving out the files that did not fit. */
  async retryBuild(jobId: string): Promise<string> {
    const settings = this.failedSettings.get(jobId);
    if (!settings) throw new ArchiveError('ARCHIVE_NOT_FOUND', `No failed job has id ${jobId}`);
    const oversizedUris = this.jobs.get(jobId)?.oversizedFiles.map(({ source }) => source.uri);
    const skippableUris = settings.skippableUris.concat(oversizedUris ?? []);
    const newJobId = await this.startBuild({ ...settings, skippableUris });
    this.failedSettings.delete(jobId);
    return newJobId;
  }

  /** Resolves once the job's files are deleted and its record is marked cancelled. */
  async cancelBuild(jobId: string): Promise<void> {
    this.activeJobs.get(jobId)?.controller.abort();
    await this.waitForJob(jobId);
  }

  async waitForJob(jobId: string): Promise<void> {
    await this.activeJobs.get(jobId)?.completion;
  }

  /** Cancels whichever of the archives are still building, then deletes them all. */
  async cancelAndDeleteArchives(archiveIds: string[]): Promise<void> {
    const { archiveService } = this.dependencies;
    await Promise.all(archiveIds.map((id) => this.cancelBuild(id)));
    for (const id of archiveIds) {
      // The status is still `building` when the database failed as the job ended.
      const { status } = archiveService.getArchive(id);
      if (status === 'building') await this.records.markUnfinished(id, null);
    }
    await archiveService.deleteArchives(archiveIds);
  }

  private async createCheckedPlan(
    sources: SourceLease['sources'],
    planOptions: PlanOptions,
    { compression }: BuildSettings,
  ) {
    const plan = await createBuildPlan(sources, planOptions);
    if (plan.groups.length === 0) {
      throw new ArchiveError('NOTHING_TO_BUILD', `No entry remains of ${sources.length} sources`);
    }
    const requiredBytes = sumBy(plan.groups, ({ manifest }) =>
      getRequiredSpaceBytes(manifest, compression),
    );
    await assertFreeSpace(this.dependencies.fileSystem, requiredBytes);
    return plan;
  }

  /** Never rejects: the outcome goes to the job and its record. */
  private async runJob(context: JobContext): Promise<void> {
    const { appLifecycle, archiveService } = this.dependencies;
    const { jobId, job, signal } = context;
    const releaseBackgroundLease = appLifecycle.acquireBackgroundLease();
    try {
      await this.queue.runTask(() => this.buildAndPublish(context), signal);
      job.status = 'ready';
    } catch (error) {
      await this.recordFailure(context, error);
    }
    if (job.status !== 'cancelled') {
      const archive = archiveService.getArchive(jobId);
      await ignoreFailure(announceBuildResult(this.dependencies, archive, job.errorMessage));
    }
    await context.sourceLease.releaseSources();
    releaseBackgroundLease();
    this.activeJobs.delete(jobId);
  }

  private async buildAndPublish(context: JobContext): Promise<void> {
    const { archiveService, fileSystem, temporaryDirectoryUri } = this.dependencies;
    const { jobId, job, settings, planOptions, sourceLease, signal } = context;
    job.progress.phase = 'preparing';
    const sources = await sourceLease.rescanSources(signal);
    const plan = await this.createCheckedPlan(sources, planOptions, settings);
    Object.assign(job.progress, { totalBytes: plan.totalBytes, fileCount: plan.fileCount });

    const outputDirectoryUri = joinUri(temporaryDirectoryUri, jobId);
    const { reportProgress, flushProgress } = createProgressReporter(job.progress);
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

  private async recordFailure({ jobId, job, settings, signal }: JobContext, error: unknown) {
    const isCancelled = signal.aborted;
    if (!isCancelled) {
      job.errorMessage = getUserMessage(error);
      job.oversizedFiles = ref(error instanceof OversizedFilesError ? error.files : []);
      this.failedSettings.set(jobId, settings);
    }
    await ignoreFailure(this.records.markUnfinished(jobId, job.errorMessage));
    job.status = isCancelled ? 'cancelled' : 'failed';
  }
}
