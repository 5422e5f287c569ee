import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { flushUpdates } from './renderApp';

export function findControl(role, name) {
  return screen.findByRole(role, { name });
}

async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name, disabled: false });
  await flushUpdates(() => fireEvent.press(control));
}

export const pressButton = (name) => pressControl('button', name);
export const selectOption = (name) => pressControl('radio', name);
export const toggleSwitch = (name) => pressControl('switch', name);
export const openTab = (name) => pressControl(Platform.OS === 'ios' ? 'button' : 'tab', name);

/** Delivers both taps before React renders the first. */
export async function doubleTapButton(name) {
  const button = await findControl('button', name);
  await flushUpdates(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await flushUpdates(() => fireEvent.changeText(field, text));
}

export async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

export async function expectLabel(label) {
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
}

export async function expectHeading(name) {
  expect(await findControl('heading', name)).toBeOnTheScreen();
}

export async function expectSharedNames(device, expectedNames) {
  await waitFor(() => expect(device.sharedFiles.map(({ name }) => name)).toEqual(expectedNames));
}

export async function pressPickerButton(label) {
  await flushUpdates(() => fireEvent.press(screen.getByLabelText(label)));
  await waitFor(() => expect(screen.queryByRole('button', { busy: true })).toBeNull());
}

/** Picks a new file for each key of `contentsByName` with the Files or Photos button. */
export async function pickFiles(device, contentsByName, buttonName = 'Files') {
  const files = Object.entries(contentsByName).map(([name, content]) =>
    device.writeFile(name, content),
  );
  device.adapters.pickers[`pick${buttonName}`].mockResolvedValueOnce(files);
  await pressPickerButton(buttonName);
}

export async function pickDirectory(device, name, contentsByPath) {
  device.adapters.pickers.pickDirectory.mockResolvedValueOnce(
    device.writeDirectory(name, contentsByPath),
  );
  await pressPickerButton('Folder');
}

/** Presses Build on Create ZIP, and waits for Preview. */
export async function buildAndPreview() {
  await pressButton('Build');
  await findControl('heading', 'Preview');
}
