import { DeviceEventEmitter } from 'react-native';

import { buyProduct, stageFiles } from '../support/scenarios';
import { flushUpdates, launchPhone, renderApp } from '../support/screens/renderApp';
import { expectHeading, fillField, pressButton } from '../support/screens/userActions';

let device;

beforeEach(async () => {
  device = await launchPhone();
  await buyProduct(device, 'unlimited_weekly');
  await stageFiles(device, { 'a.txt': 'text' });
});

function pressBackButton() {
  return flushUpdates(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

it.each(['/settings', '/analyzer', '/create', '/paywall', '/presets', '/shortcuts', '/rule/new'])(
  'returns from %s to Staging',
  async (route) => {
    await renderApp(device, route);

    await pressBackButton();

    await expectHeading('Staging');
  },
);

it('closes a sheet and stays on its screen', async () => {
  await renderApp(device, '/create');
  await pressButton('Password, Off');

  await pressBackButton();

  await expectHeading('Create ZIP');
});

it('asks before discarding typed changes', async () => {
  await renderApp(device, '/rule/new');
  await fillField('Rule name', 'Pictures');

  await pressBackButton();

  await expectHeading('Discard your changes?');
});
