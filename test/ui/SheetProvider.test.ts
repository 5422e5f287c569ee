import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { stageFiles } from '../support/scenarios';
import { flushUpdates, launchPhone, renderApp } from '../support/screens/renderApp';
import { expectHeading, pressButton } from '../support/screens/userActions';

beforeEach(async () => {
  const device = await launchPhone();
  await stageFiles(device, { 'a.txt': 'text' });
  await renderApp(device, '/create');
  await pressButton('Size limit, None');
});

function dragSheet(translationY) {
  return flushUpdates(() =>
    fireGestureHandler(getByGestureTestId('sheet-drag'), [{ translationY, velocityY: 0 }]),
  );
}

it('hides the screen beneath a sheet from screen readers', () => {
  expect(screen.queryByRole('heading', { name: 'Create ZIP' })).toBeNull();
});

it('closes a sheet on a tap outside it', async () => {
  await pressButton('Close sheet');

  await expectHeading('Create ZIP');
});

it('closes a sheet on a long drag', async () => {
  await dragSheet(200);

  await expectHeading('Create ZIP');
});

it('keeps a sheet after a short drag', async () => {
  await dragSheet(30);

  await expectHeading('Size limit');
});

it('closes a sheet when a link opens another screen', async () => {
  await flushUpdates(() => router.navigate('/analyzer'));

  await expectHeading('Analyzer');
});
