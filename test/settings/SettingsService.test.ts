import { failDatabaseCalls } from '../support/databaseFaults';
import { launchDevice } from '../support/launchDevice';
import { buyProduct, expirePlan } from '../support/scenarios';

let device;
let settingsService;

beforeEach(async () => {
  device = await launchDevice();
  ({ settingsService } = device.services);
});

describe('SettingsService', () => {
  it('keeps each setting across a relaunch', async () => {
    const fields = {
      theme: 'highContrast',
      accent: 'teal',
      animations: false,
      haptics: false,
      boldText: true,
    };
    await settingsService.updateSettings(fields);

    await device.launchApp();

    expect(device.services.settingsService.state).toMatchObject(fields);
  });

  it('keeps both of two overlapping updates', async () => {
    await Promise.all([
      settingsService.updateSettings({ theme: 'dark' }),
      settingsService.updateSettings({ accent: 'pink' }),
    ]);

    expect(settingsService.state).toMatchObject({ theme: 'dark', accent: 'pink' });
  });

  it('reports a failed save and keeps the stored value', async () => {
    failDatabaseCalls();

    await expect(settingsService.updateSettings({ theme: 'dark' })).rejects.toMatchObject({
      code: 'DATABASE_WRITE_FAILED',
    });
    expect(settingsService.state.theme).toBe('system');
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('with haptics %s, plays %d effects', async (haptics, expectedCount) => {
    await settingsService.updateSettings({ haptics });

    settingsService.playHaptic('success');

    expect(device.adapters.haptics.playEffect).toHaveBeenCalledTimes(expectedCount);
  });

  it('asks for the notification permission when background alerts are turned on', async () => {
    await buyProduct(device, 'unlimited_weekly');

    await settingsService.setBackgroundAlerts(true);

    expect(device.adapters.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('saves background alerts without the permission, which the user can still grant', async () => {
    await buyProduct(device, 'unlimited_weekly');
    device.adapters.notifications.requestPermission.mockResolvedValue(false);

    await settingsService.setBackgroundAlerts(true);

    expect(settingsService.state.backgroundAlerts).toBe(true);
  });

  it('turns background alerts off after the plan has lapsed', async () => {
    await buyProduct(device, 'unlimited_weekly');
    await settingsService.setBackgroundAlerts(true);
    await expirePlan(device);

    await settingsService.setBackgroundAlerts(false);

    expect(settingsService.state.backgroundAlerts).toBe(false);
  });
});
