import { buildArchive, buyProduct } from '../support/scenarios';
import { flushUpdates, launchPhone, renderApp } from '../support/screens/renderApp';
import { expectHeading, expectText, pressButton } from '../support/screens/userActions';

let device;

beforeEach(async () => {
  device = await launchPhone();
  await buyProduct(device, 'credit_single');
});

it('opens the archive of a tapped notification', async () => {
  const archive = await buildArchive(device, { name: 'Taxes' });
  await renderApp(device);

  await flushUpdates(() => device.system.tapNotification(archive.id));

  await expectHeading('Taxes.zip');
});

it('opens the archive of the notification that launched the app', async () => {
  const archive = await buildArchive(device, { name: 'Taxes' });
  jest.spyOn(device.adapters.notifications, 'addTapListener').mockImplementationOnce((listener) => {
    listener(archive.id);
    return () => {};
  });

  await renderApp(device);

  await expectHeading('Taxes.zip');
});

describe('a database that fails to open', () => {
  beforeEach(async () => {
    jest.spyOn(device.adapters, 'createDatabaseAdapter').mockImplementationOnce(() => {
      throw new Error('disk I/O error');
    });
    await renderApp(device, '/', () => device.launchApp());
  });

  it('shows an error screen that names the cause', async () => {
    await expectText(/database couldn't be opened/);
  });

  it('opens with the stored data on "Try again"', async () => {
    await pressButton('Try again');

    await expectText('1 credit');
  });
});

describe('a render error', () => {
  let dropTargetSpy;

  beforeEach(async () => {
    dropTargetSpy = jest.spyOn(device.services, 'DropTarget').mockImplementation(() => {
      throw new Error('render failure');
    });
    await renderApp(device);
    // React logs each error that a boundary catches.
    console.error.mockClear();
  });

  it('shows an error screen', async () => {
    await expectHeading('Something went wrong');
  });

  it('returns to the app with the stored data on "Try again"', async () => {
    dropTargetSpy.mockRestore();

    await pressButton('Try again');

    await expectText('1 credit');
  });
});
