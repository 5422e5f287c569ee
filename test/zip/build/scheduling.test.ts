import { existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { createNumberedFiles, createRandomContent } from '../../support/zip/content';
import { createBarrier } from '../../support/zip/createBarrier';
import { createEngineHarness } from '../../support/zip/createEngineHarness';
import { extractFiles } from '../../support/zip/readZip';
import { waitUntil } from '../../support/zip/waitUntil';

const FILES = { 'a.txt': 'a' };

/** Starts a build and suspends it inside its first native call. */
async function startSuspendedBuild(harness, { onProgress, finishCall } = {}) {
  const barrier = createBarrier();
  harness.hooks.zipFiles = async (request, zipFiles) => {
    await barrier.waitForRelease();
    await (finishCall ?? zipFiles)(request);
  };
  const controller = new AbortController();
  const result = harness
    .buildArchives({ signal: controller.signal, onProgress })
    .catch((error) => error);
  await barrier.reached;
  return {
    resumeBuild() {
      barrier.release();
      return result;
    },
    cancelBuild() {
      controller.abort();
      return result;
    },
  };
}

function createProgressLog() {
  const updates = [];
  const hasPhase = (phase) => updates.some((update) => update.phase === phase);
  return { updates, hasPhase, onProgress: (update) => updates.push(update) };
}

describe('cancelling a build', () => {
  it('rejects while the native call is still running', async () => {
    const { cancelBuild } = await startSuspendedBuild(createEngineHarness(FILES));

    expect(await cancelBuild()).toMatchObject({ code: 'CANCELLED' });
  });

  it('asks the native library to stop', async () => {
    const harness = createEngineHarness(FILES);

    await (await startSuspendedBuild(harness)).cancelBuild();

    expect(harness.cancelJob).toHaveBeenCalledTimes(1);
  });

  it('deletes what the abandoned native call writes later', async () => {
    const harness = createEngineHarness(FILES);
    const finishCall = jest.fn(({ outputUri }) => {
      mkdirSync(path.dirname(fileURLToPath(outputUri)));
      writeFileSync(fileURLToPath(outputUri), 'late output');
    });
    const { cancelBuild, resumeBuild } = await startSuspendedBuild(harness, { finishCall });
    await cancelBuild();

    await resumeBuild();

    const directoryPath = path.dirname(fileURLToPath(harness.nativeRequests[0].outputUri));
    await waitUntil(() => finishCall.mock.calls.length > 0 && !existsSync(directoryPath));
    expect(harness.listStoredFiles()).toEqual([]);
  });

  it("does not wait for a deleted archive's blocks to be freed", async () => {
    const harness = createEngineHarness(FILES);
    const { cancelBuild } = await startSuspendedBuild(harness);
    harness.hooks.beforeFileSystemCall = async ({ method, uri }) => {
      if (method !== 'deleteFile') return;
      rmSync(fileURLToPath(uri));
      await createBarrier().waitForRelease();
    };

    expect(await cancelBuild()).toMatchObject({ code: 'CANCELLED' });
  });

  it('leaves no file, at whichever file-system call it happens', async () => {
    const files = createNumberedFiles(2, (index) => createRandomContent(1000, index));
    const referenceHarness = createEngineHarness(files);
    await referenceHarness.buildArchives({ sizeLimitBytes: 1500 });

    for (const callIndex of referenceHarness.fileSystemCalls.keys()) {
      const harness = createEngineHarness(files);
      const controller = new AbortController();
      harness.hooks.beforeFileSystemCall = () => {
        if (harness.fileSystemCalls.length > callIndex) controller.abort();
      };

      const build = harness.buildArchives({ sizeLimitBytes: 1500, signal: controller.signal });

      await expect(build).rejects.toMatchObject({ code: 'CANCELLED' });
      expect(harness.listStoredFiles()).toEqual([]);
    }
  });

  it("that is queued does not stop another build's native call", async () => {
    const harness = createEngineHarness(FILES);
    const { resumeBuild } = await startSuspendedBuild(harness);
    const controller = new AbortController();
    const onProgress = ({ phase }) => phase === 'waiting' && controller.abort();

    await Promise.allSettled([harness.buildArchives({ signal: controller.signal, onProgress })]);
    await resumeBuild();

    expect(harness.cancelJob).not.toHaveBeenCalled();
  });
});

describe('a second build', () => {
  it("waits for a cancelled build's native call to settle", async () => {
    const harness = createEngineHarness(FILES);
    const { cancelBuild, resumeBuild } = await startSuspendedBuild(harness);
    await cancelBuild();
    const { hasPhase, onProgress } = createProgressLog();

    const secondBuild = harness.buildArchives({ onProgress });
    await waitUntil(() => hasPhase('waiting'));

    expect(harness.nativeRequests).toHaveLength(1);
    await Promise.all([resumeBuild(), secondBuild]);
  });

  it('finishes before a longer build that started first', async () => {
    const harness = createEngineHarness(createNumberedFiles(160, String));
    const manifest = await harness.createManifest();
    const { resumeBuild } = await startSuspendedBuild(harness);
    const smallBuild = harness.buildArchives({
      manifest: { ...manifest, files: manifest.files.slice(0, 1) },
    });

    const { archive } = await Promise.race([resumeBuild(), smallBuild]);

    expect(await extractFiles(archive)).toEqual({ '1.txt': '0' });
    await resumeBuild();
  });
});

describe('progress', () => {
  it("advances inside a file with the batch archive's size", async () => {
    const harness = createEngineHarness({ 'a.jpg': createRandomContent(1000) });
    const { updates, onProgress } = createProgressLog();
    const { cancelBuild } = await startSuspendedBuild(harness, { onProgress });

    writeFileSync(fileURLToPath(harness.nativeRequests[0].outputUri), Buffer.alloc(500));
    await waitUntil(() => updates.at(-1).processedBytes > 0);
    await cancelBuild();

    expect(updates.at(-1)).toEqual({
      phase: 'compressing',
      processedBytes: 250,
      processedFileCount: 0,
      currentPath: 'a.jpg',
    });
  });

  it('is "preparing" while a content:// source is copied', async () => {
    const { hasPhase, onProgress } = createProgressLog();

    await createEngineHarness(FILES, { scheme: 'content' }).buildArchives({ onProgress });

    expect(hasPhase('preparing')).toBe(true);
  });

  it('never decreases', async () => {
    const files = createNumberedFiles(60, (index) => createRandomContent(1000 * index));
    const { updates, onProgress } = createProgressLog();

    await createEngineHarness(files, { scheme: 'content' }).buildArchives({ onProgress });

    const byteCounts = updates.map((update) => update.processedBytes);
    expect(byteCounts).toEqual([...byteCounts].sort((left, right) => left - right));
  });

  it("ends at the manifest's totals even when a source grew", async () => {
    const harness = createEngineHarness({ 'a.txt': 'aaa', 'b.jpg': 'bb' });
    const manifest = await harness.createManifest();
    writeFileSync(harness.getSourcePath('a.txt'), 'a'.repeat(100));
    const { updates, onProgress } = createProgressLog();

    await harness.buildArchives({ manifest, onProgress });

    expect(updates.at(-1)).toEqual({
      phase: 'verifying',
      processedBytes: 5,
      processedFileCount: 2,
      currentPath: null,
    });
  });
});

it('reports no wait while its own sample is being compressed', async () => {
  const harness = createEngineHarness({ 'large.bin': createRandomContent(1_000_000) });
  const { updates, hasPhase, onProgress } = createProgressLog();
  const { resumeBuild } = await startSuspendedBuild(harness, { onProgress });

  await waitUntil(() => updates.length >= 6);
  await resumeBuild();

  expect(hasPhase('waiting')).toBe(false);
});
