import { launchDevice } from '../../support/launchDevice';
import {
  buildArchive,
  buyProduct,
  expirePlan,
  stageFiles,
  startBuild,
} from '../../support/scenarios';
import { deleteSource } from '../../support/staging';

let device;
let showNotification;

beforeEach(async () => {
  device = await launchDevice();
  ({ showNotification } = device.adapters.notifications);
  await buyProduct(device, 'unlimited_weekly');
  await device.services.settingsService.setBackgroundAlerts(true);
});

async function runFailingBuild() {
  const [file] = await stageFiles(device, { 'a.txt': 'a' });
  deleteSource(file);
  return buildArchive(device);
}

describe('a build that ends in the background', () => {
  beforeEach(() => device.system.enterBackground());

  it('announces the archive', async () => {
    const { id, sizeBytes } = await buildArchive(device, { name: 'Trip' });

    expect(showNotification.mock.calls).toEqual([
      [{ title: 'Archive ready: Trip.zip', body: `${sizeBytes} B · 1 file`, archiveId: id }],
    ]);
  });

  it('announces several parts once, with their totals', async () => {
    await stageFiles(device, { 'a.txt': 'a'.repeat(600), 'b.txt': 'b'.repeat(600) });

    await buildArchive(device, { compression: { level: 'store', sizeLimitBytes: 1000 } });

    expect(showNotification.mock.calls).toMatchObject([
      [{ body: expect.stringMatching(/^2 ZIPs · 1\.\d KB · 2 files$/) }],
    ]);
  });

  it('announces a failure with its cause', async () => {
    const { id } = await runFailingBuild();

    expect(showNotification).toHaveBeenCalledWith({
      title: 'Archive failed: Archive.zip',
      body: 'No readable files',
      archiveId: id,
    });
  });

  it('announces no cancellation', async () => {
    device.pauseCompression();

    await device.services.buildService.cancelBuild(await startBuild(device));

    expect(showNotification).not.toHaveBeenCalled();
  });

  it.each([
    ['alerts are off', () => device.services.settingsService.setBackgroundAlerts(false)],
    ['the plan has lapsed', () => expirePlan(device)],
  ])('announces nothing when %s', async (_condition, disableAlerts) => {
    await disableAlerts();

    await buildArchive(device);

    expect(showNotification).not.toHaveBeenCalled();
  });

  it('stays ready when the notification fails', async () => {
    showNotification.mockRejectedValue(new Error('permission denied'));

    expect((await buildArchive(device)).status).toBe('ready');
  });
});

describe('a build that ends in the foreground', () => {
  it.each([
    ['success', () => buildArchive(device)],
    ['error', runFailingBuild],
  ])('plays the %s effect instead of a notification', async (effect, runBuild) => {
    await runBuild();

    expect(device.adapters.haptics.playEffect.mock.calls).toEqual([[effect]]);
    expect(showNotification).not.toHaveBeenCalled();
  });
});
