import { isDeepEqual, uniqueWith } from 'remeda';

import { getUserMessage } from '@/common/AppError';

import { listArchives } from '../../support/archives';
import { waitUntil } from '../../support/zip/waitUntil';
import { FaultDevice } from './FaultDevice';
import {
  expectConsistentArchives,
  expectExactCreditBalance,
  listLeftoverFiles,
} from './invariants';

const MESSAGE_WITHOUT_CAUSE = getUserMessage(new Error());

/**
 * Declares tests that fail `runOperation`, or kill the app, at each of its adapter calls.
 * `expectOutcome` checks what holds after any fault. `expectAfterFailure` checks what also holds when
 * one call failed and the app kept running, given the operation's error or null.
 */
export function describeFaultTolerance(
  name,
  { setUp, runOperation, expectOutcome, expectAfterFailure },
) {
  describe(name, () => {
    let device;
    let initialSnapshot;
    let originalFiles;

    beforeEach(async () => {
      device = new FaultDevice();
      await device.launchApp();
      await setUp(device);
      await device.waitForStoreUpdates();
      initialSnapshot = device.captureStorage();
      originalFiles = device.captureStorage('user');
    });

    async function expectInvariantsAfterLaunch() {
      await expectConsistentArchives(device);
      await expectOutcome(device);
      expectExactCreditBalance(device);
      expect(listLeftoverFiles(device)).toEqual([]);
      expect(device.captureStorage('user')).toMatchObject(originalFiles);
    }

    async function expectInvariantsAfterFailure({ error, failedCalls }) {
      const messages = listArchives(device).map((archive) => archive.error);
      expect([...messages, error && getUserMessage(error)]).not.toContain(MESSAGE_WITHOUT_CAUSE);
      expect(device.system.state.backgroundLeaseCount).toBe(0);
      await expectConsistentArchives(device);
      if (failedCalls.length === 1) await expectAfterFailure?.(device, error);
      // A file whose deletion failed waits for the next launch.
      if (!failedCalls.some((callName) => callName.startsWith('delete'))) {
        await waitUntil(() => listLeftoverFiles(device).length === 0);
      }
      await device.launchApp();
      await expectInvariantsAfterLaunch();
    }

    it.each([
      ['any one call fails', (index, faultIndex) => index === faultIndex],
      ['every call fails from any point on', (index, faultIndex) => index >= faultIndex],
    ])('loses nothing when %s', async (_fault, shouldFail) => {
      for (let faultIndex = 0; ; faultIndex += 1) {
        await device.launchFromSnapshot(initialSnapshot);

        const result = await device.runWithFailures(
          () => runOperation(device),
          (index) => shouldFail(index, faultIndex),
        );

        if (result.failedCalls.length === 0) return expect(faultIndex).toBeGreaterThan(0);
        await expectInvariantsAfterFailure(result).catch(
          addContext(`Call ${faultIndex}, ${result.failedCalls[0]}`),
        );
      }
    });

    it('loses nothing when the app is killed at any call', async () => {
      const { error, snapshots } = await device.captureKillPoints(() => runOperation(device));
      expect(error).toBeNull();

      for (const snapshot of uniqueWith(snapshots, isDeepEqual)) {
        await device.launchFromSnapshot(snapshot);
        await expectInvariantsAfterLaunch().catch(
          addContext(`Call ${snapshots.indexOf(snapshot)}`),
        );
      }
    });
  });
}

function addContext(context) {
  return (error) => {
    throw new Error(`${context}: ${error.message}`, { cause: error });
  };
}
