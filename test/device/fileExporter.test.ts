import './support/mockFileSystem';

import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { joinUri } from '@/common/uri';
import { createFileExporter } from '@/device/createFileExporter';

import {
  CACHE_URI,
  createCodedError,
  DOCUMENT_URI,
  DOWNLOADS_TREE_URI,
  nativeStorage,
  SHARED_TREE_URI,
} from './support/nativeStorage';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const ARCHIVE_NAME = 'Trip [1].zip';
const ARCHIVE_URI = joinUri(DOCUMENT_URI, ARCHIVE_NAME);

let fileExporter;

beforeEach(() => {
  nativeStorage.reset();
  nativeStorage.addFile(ARCHIVE_URI, 'archive');
  shareAsync.mockReset().mockResolvedValue(undefined);
  fileExporter = createFileExporter();
});
afterEach(() => jest.restoreAllMocks());

describe('openShareSheet', () => {
  const openSheet = () => fileExporter.openShareSheet(ARCHIVE_URI);

  function openSheetThatNeverSettles() {
    shareAsync.mockReturnValueOnce(new Promise(() => undefined));
    return openSheet();
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('offers the file as a ZIP', async () => {
    await openSheet();

    expect(shareAsync).toHaveBeenCalledWith(ARCHIVE_URI, { mimeType: 'application/zip' });
  });

  it('rejects a missing file with FILE_NOT_FOUND', async () => {
    nativeStorage.deleteTree(ARCHIVE_URI);

    await expect(openSheet()).rejects.toHaveProperty('code', 'FILE_NOT_FOUND');
  });

  it('rejects with SHARE_FAILED when the sheet fails to open', async () => {
    shareAsync.mockRejectedValue(new Error('Cannot determine the current view controller'));

    await expect(openSheet()).rejects.toHaveProperty('code', 'SHARE_FAILED');
  });

  it('refuses a second sheet while the first is opening', async () => {
    openSheetThatNeverSettles();

    await expect(openSheet()).rejects.toHaveProperty('code', 'SHARE_FAILED');
  });

  it('opens again as soon as the first sheet closes', async () => {
    await openSheet();
    await openSheet();

    expect(shareAsync).toHaveBeenCalledTimes(2);
  });

  it.each([
    ['ios', 'resolves, as it may have been refused', 1],
    ['android', 'stays pending', 0],
  ])('on %s, a call that does not settle %s', async (platform, _description, expectedCount) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const onResolved = jest.fn();
    openSheetThatNeverSettles().then(onResolved);

    await jest.runAllTimersAsync();

    expect(onResolved).toHaveBeenCalledTimes(expectedCount);
  });

  it('opens again after iOS refused a sheet', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    openSheetThatNeverSettles();
    await jest.runAllTimersAsync();

    await openSheet();

    expect(shareAsync).toHaveBeenCalledTimes(2);
  });
});

describe.each([
  ['an iOS directory', 'file:///provider/My%20Files'],
  ['external storage', SHARED_TREE_URI],
  ['Downloads', DOWNLOADS_TREE_URI],
])('saveToDirectory into %s', (_description, directoryUri) => {
  const saveAs = (fileName) => fileExporter.saveToDirectory(ARCHIVE_URI, directoryUri, fileName);

  it.each([ARCHIVE_NAME, 'Trip #1 (2).zip'])('saves the bytes as %s', async (fileName) => {
    await saveAs(fileName);

    expect(nativeStorage.readDirectory(directoryUri)).toEqual({ [fileName]: 'archive' });
  });

  it('leaves only the archive in app storage', async () => {
    await saveAs('Other.zip');

    expect(nativeStorage.listFileUris(CACHE_URI)).toEqual([]);
    expect(nativeStorage.listFileUris(DOCUMENT_URI)).toEqual([ARCHIVE_URI]);
  });

  it('never overwrites a file', async () => {
    await saveAs(ARCHIVE_NAME);
    nativeStorage.addFile(ARCHIVE_URI, 'edited archive');

    await expect(saveAs(ARCHIVE_NAME)).rejects.toHaveProperty('code', 'IO_FAILED');

    expect(nativeStorage.readDirectory(directoryUri)).toEqual({ [ARCHIVE_NAME]: 'archive' });
  });

  it.each([
    ['diskFull', 'STORAGE_FULL'],
    ['truncated', 'IO_FAILED'],
  ])('leaves no partial file after a %s write', async (writeFault, expectedCode) => {
    nativeStorage.writeFault = writeFault;

    await expect(saveAs(ARCHIVE_NAME)).rejects.toHaveProperty('code', expectedCode);

    expect(nativeStorage.readDirectory(directoryUri)).toEqual({});
  });
});

it('keeps a document of the same name that another app creates during the save', async () => {
  jest.spyOn(File.prototype, 'copy').mockImplementation(async () => {
    nativeStorage.addDocument(SHARED_TREE_URI, ARCHIVE_NAME, 'other');
    throw createCodedError('ERR_DESTINATION_ALREADY_EXISTS');
  });

  const save = fileExporter.saveToDirectory(ARCHIVE_URI, SHARED_TREE_URI, ARCHIVE_NAME);

  await expect(save).rejects.toHaveProperty('code', 'IO_FAILED');
  expect(nativeStorage.readDirectory(SHARED_TREE_URI)).toEqual({ [ARCHIVE_NAME]: 'other' });
});
