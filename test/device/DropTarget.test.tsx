import './support/mockFileSystem';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { DropTarget } from '@/device/DropTarget';

import { CACHE_URI, DOWNLOADS_TREE_URI, nativeStorage } from './support/nativeStorage';

jest.mock('expo-drag-drop-content-view', () => ({ DragDropContentView: 'DragDropContentView' }));

const onHoverChange = jest.fn();
const onDrop = jest.fn();

function fireDragEvent(eventName, event = { assets: [] }) {
  fireEvent(screen.getByText('Staging'), eventName, event);
}

function dropAssets(...assets) {
  fireDragEvent('drop', { assets });
  return onDrop.mock.lastCall[0];
}

beforeEach(() => {
  nativeStorage.reset();
  jest.clearAllMocks();
  render(
    <DropTarget onHoverChange={onHoverChange} onDrop={onDrop}>
      <Text>Staging</Text>
    </DropTarget>,
  );
});

it.each(['exit', 'dragEnd', 'drop'])('reports hovering from enter until %s', (eventName) => {
  fireDragEvent('enter');
  fireDragEvent(eventName);

  expect(onHoverChange.mock.calls).toEqual([[true], [false]]);
});

it('delivers an iOS copy under the original name', async () => {
  const uri = nativeStorage.addFile(`${CACHE_URI}/ImagePicker/1.HEIC`, 'abc');

  const files = await dropAssets({ uri, fileName: 'IMG_1.HEIC' });

  expect(files).toMatchObject([{ uri, name: 'IMG_1.HEIC', sizeBytes: 3, isAppCopy: true }]);
});

it('delivers an Android document as an original', async () => {
  const uri = nativeStorage.addDocument(DOWNLOADS_TREE_URI, 'a.pdf', 'abc');

  const files = await dropAssets({ uri, fileName: 'a.pdf' });

  expect(files).toMatchObject([{ uri, name: 'a.pdf', sizeBytes: 3, isAppCopy: false }]);
});

it('rejects a drop with an unreadable item, and keeps the originals', async () => {
  const uri = nativeStorage.addDocument(DOWNLOADS_TREE_URI, 'a.pdf', 'abc');

  const droppedFiles = dropAssets({ uri, fileName: 'a.pdf' }, {});

  await expect(droppedFiles).rejects.toHaveProperty('code', 'PICKER_FAILED');
  expect(nativeStorage.readText(uri)).toBe('abc');
});

it('tells the user how to add a dropped directory', async () => {
  const uri = nativeStorage.addNode(`${CACHE_URI}/ImagePicker/1`, { isDirectory: true });

  await expect(dropAssets({ uri, fileName: 'Scans' })).rejects.toMatchObject({
    userMessage: expect.stringContaining('“Scans” is a folder. Tap Folder'),
  });
});
