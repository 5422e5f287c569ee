import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { PlatformError } from '@/platform/PlatformError';

import { stageFiles, startBuild } from '../support/scenarios';
import { flushUpdates, launchPhone, renderApp } from '../support/screens/renderApp';
import {
  expectHeading,
  expectText,
  findControl,
  pressButton,
} from '../support/screens/userActions';

/** Shows Progress for a build whose compression is held, and returns the device and the job. */
async function showPausedBuild(launchOptions) {
  const device = await launchPhone(launchOptions);
  device.pauseCompression();
  const jobId = await startBuild(device);
  await renderApp(device, `/progress/${jobId}`);
  await screen.findByText('notes.txt');
  return { device, job: device.services.buildService.findJob(jobId) };
}

it('shows the bytes done', async () => {
  const { job } = await showPausedBuild();

  await flushUpdates(() => (job.progress.processedBytes = 640));

  await expectText('640 B of 1.0 KB');
});

it('renders nothing but the display on a progress update', async () => {
  const { job } = await showPausedBuild();
  const headingProps = screen.getByText('Building').props;

  await flushUpdates(() => (job.progress.processedBytes = 640));

  expect(screen.getByText('Building').props).toBe(headingProps);
});

it('announces the result', async () => {
  const { device } = await showPausedBuild();

  device.resumeCompression();
  await findControl('heading', 'Preview');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Archive ready: Archive.zip',
  );
});

it('can be left and reopened through Recents', async () => {
  await showPausedBuild();

  await pressButton('Continue in the background');
  await pressButton('Archive.zip');

  await expectHeading('Building');
});

describe('motion', () => {
  it('shows the ring by default', async () => {
    await showPausedBuild({ animations: true });

    expect(screen.getByTestId('zipper-ring')).toBeOnTheScreen();
  });

  it('shows no ring with animations off', async () => {
    await showPausedBuild({ animations: false });

    expect(screen.queryByTestId('zipper-ring')).toBeNull();
  });

  it("shows no ring under the system's reduce-motion setting", async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);

    await showPausedBuild({ animations: true });

    expect(screen.queryByTestId('zipper-ring')).toBeNull();
  });
});

describe('the wake lock', () => {
  it('is held during the build', async () => {
    const { device } = await showPausedBuild();

    expect(device.system.state.wakeLockCount).toBe(1);
  });

  it('is released when the user leaves', async () => {
    const { device } = await showPausedBuild();

    await pressButton('Continue in the background');

    expect(device.system.state.wakeLockCount).toBe(0);
  });
});

describe("a free user's second build", () => {
  beforeEach(async () => {
    const device = await launchPhone();
    device.pauseCompression();
    await startBuild(device);
    await renderApp(device, `/progress/${await startBuild(device)}`);
  });

  it('waits visibly', async () => {
    await expectText('Waiting for another build to finish');
  });

  it('starts once a plan is bought', async () => {
    await pressButton('Skip the queue, Premium');

    await pressButton('Subscribe for $2.99 a week');

    await expectText('File 1 of 1');
  });
});

describe('a failed build', () => {
  beforeEach(async () => {
    const device = await launchPhone();
    jest
      .spyOn(device.adapters.fileSystem, 'moveFile')
      .mockRejectedValueOnce(new PlatformError('STORAGE_FULL', ''));
    await renderApp(device, `/progress/${await startBuild(device)}`);
  });

  it('names the cause', async () => {
    await expectText(/out of storage/);
  });

  it('can be tried again', async () => {
    await pressButton('Try again');

    await expectHeading('Preview');
  });
});

it('offers to leave out a file that turns out not to fit the size limit', async () => {
  const device = await launchPhone();
  await stageFiles(device, { 'large.bin': Buffer.alloc(50_000), 'a.txt': 'text' });
  const jobId = await startBuild(device, {
    compression: { level: 'store', sizeLimitBytes: 20_000 },
  });
  await renderApp(device, `/progress/${jobId}`);

  await pressButton('Build without it');

  await expectText('1 file left out: over the size limit');
});
