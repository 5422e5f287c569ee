import { screen, within } from '@testing-library/react-native';

import { stageDirectory, stageFiles } from '../support/scenarios';
import { pauseMethod } from '../support/screens/pauseMethod';
import { readLatestArchive } from '../support/screens/readLatestArchive';
import { launchPhone, renderApp } from '../support/screens/renderApp';
import {
  buildAndPreview,
  expectLabel,
  expectText,
  pressButton,
} from '../support/screens/userActions';
import { createNumberedFiles } from '../support/zip/content';

let device;

beforeEach(async () => {
  device = await launchPhone();
});

it('charts the ten largest items, largest first', async () => {
  await stageFiles(
    device,
    createNumberedFiles(12, (index) => 'x'.repeat(index + 1)),
  );

  await renderApp(device, '/analyzer');

  const names = within(screen.getByTestId('largest-items')).getAllByText(/\.txt$/);
  expect(names.map((name) => parseInt(name.props.children))).toEqual([
    12, 11, 10, 9, 8, 7, 6, 5, 4, 3,
  ]);
});

it('removes a charted item from Staging', async () => {
  await stageFiles(device, { 'a.txt': '1', 'b.txt': '22' });
  await renderApp(device, '/analyzer');

  await pressButton('Remove b.txt');

  await expectLabel('Total size 1 B');
});

it('finds no duplicates among different files of one size', async () => {
  await stageFiles(device, { 'a.txt': 'one', 'b.txt': 'two' });

  await renderApp(device, '/analyzer');

  await expectText('No duplicates');
});

it('builds without the copies inside a directory after "Keep one"', async () => {
  await stageDirectory(device, 'Docs', { 'a.txt': 'same', 'b.txt': 'same', 'c.txt': 'same' });
  await renderApp(device, '/analyzer');

  await pressButton('Keep one');
  await pressButton('Back');
  await pressButton('Create ZIP');
  await buildAndPreview();

  expect((await readLatestArchive(device)).files).toEqual({ 'a.txt': 'same' });
});

it('marks the list partial when hashing is cancelled', async () => {
  await stageFiles(device, { 'a.txt': 'same', 'b.txt': 'same' });
  const resumeHashing = pauseMethod(device.adapters.cryptography, 'computeSha256');
  await renderApp(device, '/analyzer');

  await pressButton('Cancel');
  resumeHashing();

  await expectText('The duplicate list is partial');
});
