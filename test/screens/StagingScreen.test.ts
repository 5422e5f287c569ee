import { fireEvent, screen } from '@testing-library/react-native';

import { PlatformError } from '@/platform/PlatformError';

import { stageFiles } from '../support/scenarios';
import { flushUpdates, launchPhone, relaunchApp, renderApp } from '../support/screens/renderApp';
import {
  expectLabel,
  expectText,
  pickDirectory,
  pickFiles,
  pressButton,
  pressPickerButton,
} from '../support/screens/userActions';

let device;

beforeEach(async () => {
  device = await launchPhone();
});

describe('adding items', () => {
  beforeEach(() => renderApp(device));

  it('shows a directory as one row with its file count and size', async () => {
    await pickDirectory(device, 'Survey', { 'a.txt': '123', 'nested/b.txt': '4567' });

    await expectLabel('Survey, 2 files, 7 B');
  });

  it('shows a thumbnail for a photo', async () => {
    await pickFiles(device, { 'a.jpg': 'photo' }, 'Photos');

    expect(
      await screen.findByTestId('thumbnail', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it('says so when a file was already staged', async () => {
    await pickFiles(device, { 'a.txt': 'text' });

    await pickFiles(device, { 'a.txt': 'text' });

    await expectText('1 item was already staged');
  });

  it('names the limit when a file is too large', async () => {
    const file = { ...device.writeFile('film.mov', ''), sizeBytes: 4e9 };
    device.adapters.pickers.pickFiles.mockResolvedValueOnce([file]);

    await pressPickerButton('Files');

    await expectText(/under 4 GB/);
  });

  it('shows the message of a failed picker', async () => {
    device.adapters.pickers.pickFiles.mockRejectedValueOnce(new PlatformError('PICKER_FAILED', ''));

    await pressPickerButton('Files');

    await expectText(/Your selection couldn't be opened/);
  });
});

describe('photo permission', () => {
  async function pressPhotos(access) {
    device.adapters.pickers.requestPhotoAccess.mockResolvedValueOnce(access);
    await renderApp(device);
    await pressPickerButton('Photos');
  }

  it('opens no picker when access is denied', async () => {
    await pressPhotos('denied');

    expect(device.adapters.pickers.pickPhotos).not.toHaveBeenCalled();
  });

  it('links "Allow photo access" to the system settings', async () => {
    await pressPhotos('denied');

    await pressButton('Allow photo access');

    expect(device.adapters.appLifecycle.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('drops the notice when the user returns with access granted', async () => {
    await pressPhotos('denied');

    await flushUpdates(device.system.enterForeground);

    expect(screen.queryByText('Allow photo access')).toBeNull();
  });

  it('explains limited access', async () => {
    await pressPhotos('limited');

    await expectText('Photo access is limited');
  });
});

describe('drag and drop', () => {
  beforeEach(() => renderApp(device));

  it('highlights the screen under a drag', async () => {
    await flushUpdates(() => device.system.state.dropTargetProps.onHoverChange(true));

    await expectText('Drop to add');
  });

  it('stages a dropped file under its name', async () => {
    const droppedFiles = Promise.resolve([device.writeFile('Scan #1.pdf', 'scan')]);

    await flushUpdates(() => device.system.state.dropTargetProps.onDrop(droppedFiles));

    await expectLabel('Scan #1.pdf, PDF document, 4 B');
  });
});

describe('removing items', () => {
  beforeEach(async () => {
    await stageFiles(device, { 'a.txt': '1', 'b.txt': '22' });
    await renderApp(device);
  });

  it('removes a row with the button behind it', async () => {
    await pressButton('Remove a.txt');

    await expectLabel('Total 2 B, 1 item');
  });

  it('removes a row with its accessibility action', async () => {
    fireEvent(screen.getByLabelText(/^a\.txt/), 'accessibilityAction', {
      nativeEvent: { actionName: 'remove' },
    });

    await expectLabel('Total 2 B, 1 item');
  });

  it('returns to the empty prompt after Clear all', async () => {
    await pressButton('Clear all');

    await expectText('What do you want to zip?');
  });

  it('restores the rows on Undo', async () => {
    await pressButton('Clear all');

    await pressButton('Undo');

    await expectLabel('Total 3 B, 2 items');
  });
});

it('marks a row that cannot be read after a relaunch', async () => {
  const [file] = await stageFiles(device, { 'a.txt': 'text' });
  await renderApp(device);
  await device.adapters.fileSystem.deleteFile(file.uri);

  await relaunchApp(device);

  await expectText("Can't be read. Add it again.");
});

it('renders only a window of 2,000 rows', async () => {
  await stageFiles(
    device,
    Object.fromEntries(Array.from({ length: 2000 }, (_, index) => [`${index}.txt`, ''])),
  );

  await renderApp(device);

  expect(screen.getAllByText('TXT document').length).toBeLessThan(50);
});
