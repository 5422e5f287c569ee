import { proxy, ref } from 'valtio/vanilla';

import { getUserMessage } from '@/common/AppError';
import { assertValidInput } from '@/common/assertValidInput';
import { createSingleFlight } from '@/common/createSingleFlight';
import { ignoreFailure } from '@/common/ignoreFailure';
import type { RuleService } from '@/rules/RuleService';
import type { StagingService } from '@/staging/StagingService';
import { OversizedFilesError } from '@/zip/ZipError';

import { validateArchiveName } from '../archiveName';
import { markUnfinished } from '../markUnfinished';
import { announceBuildResult, type AnnouncementDependencies } from './announceBuildResult';
import { createQueuedJob, type BuildJob, type BuildSettings } from './BuildJob';
import { BuildRecords } from './BuildRecords';
import { BuildRunner, type BuildRunnerDependencies, type BuildTask } from './BuildRunner';
import { createBuildPlan } from './createBuildPlan';
import { RetrySettings } from './RetrySettings';
import { validatePassword } from './validatePassword';

interface Dependencies extends AnnouncementDependencies, BuildRunnerDependencies {
  ruleService: RuleService;
  stagingService: StagingService;
}

/** Starts, tracks and cancels builds of the staged items. A job's id is its first archive's id. */
export class BuildService {
  private readonly jobs = new Map<string, BuildJob>();
  private readonly activeJobs = new Map<
    string,
    { controller: AbortController; completion: Promise<void> }
  >();
  private readonly retrySettings = new RetrySettings();
  private readonly runSingleFlight = createSingleFlight<string>();
  private readonly records: BuildRecords;
  private readonly runner: BuildRunner;

  constructor(private readonly dependencies: Dependencies) {
    this.records = new BuildRecords(dependencies);
    this.runner = new BuildRunner(dependencies, this.records);
  }

  /** Returns the job as a valtio proxy, or undefined unless this process started it. */
  findJob(jobId: string): BuildJob | undefined {
    return this.jobs.get(jobId);
  }

  /**
   * Checks the settings, limits and free space, then queues the build and resolves to its id.
   * Overlapping calls with one name start one job.
   */
  startBuild(settings: BuildSettings): Promise<string> {
    return this.runSingleFlight(settings.name, () => this.createJob(settings));
  }

  /** Starts a job with a failed job's settings, leaving out the files that did not fit. */
  async retryBuild(jobId: string): Promise<string> {
    const stagedUris = this.dependencies.stagingService.state.items.map(({ source }) => source.uri);
    const newJobId = await this.startBuild(this.retrySettings.getSettings(jobId, stagedUris));
    this.retrySettings.deleteSettings(jobId);
    return newJobId;
  }

  /** Resolves once the job has ended: cancelled, or ready if its commit had already begun. */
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
    const jobIds = archiveIds.filter((id) => archiveService.getArchive(id).status === 'building');
    await Promise.all(archiveIds.map((id) => this.cancelBuild(id)));
    // A job that was already committing has replaced its one record with all of its archives.
    const jobArchives = jobIds.flatMap((jobId) => archiveService.getJobArchives(jobId));
    const allIds = new Set([...archiveIds, ...jobArchives.map(({ id }) => id)]);
    await archiveService.deleteArchives([...allIds]);
    for (const id of allIds) this.retrySettings.deleteSettings(id);
  }

  dispose(): void {
    this.retrySettings.dispose();
  }

  private async createJob(settings: BuildSettings): Promise<string> {
    const { cryptography, ruleService, stagingService } = this.dependencies;
    const { password } = settings.compression;
    assertValidInput('name', validateArchiveName(settings.name));
    if (password !== null) assertValidInput('password', validatePassword(password));
    const rule = settings.ruleId === null ? null : ruleService.getUsableRule(settings.ruleId);

    const jobId = cryptography.createUuid();
    const planOptions = { skipHidden: settings.skipHidden, rule };
    const sourceLease = stagingService.leaseSources();
    try {
      const plan = await createBuildPlan(sourceLease.sources, planOptions);
      await this.runner.assertBuildable(plan, settings.compression);
      await this.records.insertJobRecord(jobId, settings, plan);

      const job = proxy(createQueuedJob(plan));
      const controller = new AbortController();
      const { signal } = controller;
      const task = { jobId, progress: job.progress, settings, planOptions, sourceLease, signal };
      this.jobs.set(jobId, job);
      this.activeJobs.set(jobId, { controller, completion: this.runJob(job, task) });
      return jobId;
    } catch (error) {
      await sourceLease.releaseSources();
      throw error;
    }
  }

  /** Never rejects: the outcome goes to the job and its record. */
  private async runJob(job: BuildJob, task: BuildTask): Promise<void> {
    const releaseBackgroundLease = this.dependencies.appLifecycle.acquireBackgroundLease();
    try {
      await this.runner.runBuild(task);
      job.status = 'ready';
    } catch (error) {
      await this.recordFailure(job, task, error);
    }
    if (job.status !== 'cancelled') {
      await ignoreFailure(announceBuildResult(this.dependencies, task.jobId));
    }
    await task.sourceLease.releaseSources();
    releaseBackgroundLease();
    this.activeJobs.delete(task.jobId);
  }

  private async recordFailure(job: BuildJob, task: BuildTask, error: unknown): Promise<void> {
    const { jobId, settings, sourceLease, signal } = task;
    const isCancelled = signal.aborted;
    if (!isCancelled) {
      const oversizedFiles = error instanceof OversizedFilesError ? error.files : [];
      const oversizedUris = oversizedFiles.map(({ source }) => source.uri);
      const skippableUris = settings.skippableUris.concat(oversizedUris);
      job.errorMessage = getUserMessage(error);
      job.oversizedFiles = ref(oversizedFiles);
      const sourceUris = sourceLease.sources.map(({ uri }) => uri);
      this.retrySettings.saveSettings(jobId, { ...settings, skippableUris }, sourceUris);
    }
    await markUnfinished(this.dependencies.database, jobId, job.errorMessage);
    job.status = isCancelled ? 'cancelled' : 'failed';
  }
}
