import './support/mockFileSystem';

import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { pickers } from '@/device/pickers';

import {
  CACHE_URI,
  createCodedError,
  DOWNLOADS_TREE_URI,
  INBOX_URI,
  nativeStorage,
  SHARED_TREE_URI,
} from './support/nativeStorage';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
}));

const CANCELLED_RESULT = { canceled: true, assets: null };

beforeEach(() => {
  nativeStorage.reset();
  jest.clearAllMocks();
});
afterEach(() => jest.restoreAllMocks());

describe('pickFiles', () => {
  function pickDocuments(...assets) {
    getDocumentAsync.mockResolvedValue({ canceled: false, assets });
    return pickers.pickFiles();
  }

  it('selects several files without a main-thread copy', async () => {
    await pickDocuments();

    expect(getDocumentAsync).toHaveBeenCalledWith({ multiple: true, copyToCacheDirectory: false });
  });

  it('returns a content:// original', async () => {
    const uri = nativeStorage.addDocument(DOWNLOADS_TREE_URI, 'a.pdf', 'abc');

    const files = await pickDocuments({ uri, name: 'a.pdf', size: 3, lastModified: 9 });

    expect(files).toEqual([
      { uri, name: 'a.pdf', sizeBytes: 3, modifiedAtMs: 9, isAppCopy: false, assetId: null },
    ]);
  });

  it("does not repeat the picker's provider queries", async () => {
    const uri = nativeStorage.addDocument(DOWNLOADS_TREE_URI, 'a.pdf', 'abc');

    await pickDocuments({ uri, name: 'a.pdf', size: 3, lastModified: 9 });

    expect(nativeStorage.providerQueryCount).toBe(0);
  });

  it('measures a document of unknown size from a copy', async () => {
    const uri = nativeStorage.addDocument(DOWNLOADS_TREE_URI, 'a.pdf', '', { pipedContent: 'abc' });

    const files = await pickDocuments({ uri, name: 'a.pdf', size: null });

    expect(files).toMatchObject([{ name: 'a.pdf', sizeBytes: 3, isAppCopy: true }]);
  });

  it('encodes the URI of a file:// copy exactly once', async () => {
    const uri = nativeStorage.addFile(`${INBOX_URI}/%5B1%5D%7C%23%25.pdf`, 'abc');

    const files = await pickDocuments({ uri: `${INBOX_URI}/[1]|%23%25.pdf`, name: '[1]|#%.pdf' });

    expect(files).toMatchObject([{ uri, isAppCopy: true }]);
  });

  it('deletes every copy when one item is unreadable', async () => {
    const readableAsset = { uri: nativeStorage.addFile(`${INBOX_URI}/a`, 'abc'), name: 'a' };

    const picking = pickDocuments({ uri: `${INBOX_URI}/missing`, name: 'missing' }, readableAsset);

    await expect(picking).rejects.toHaveProperty('code', 'PICKER_FAILED');
    expect(nativeStorage.listFileUris(INBOX_URI)).toEqual([]);
  });
});

describe('pickPhotos', () => {
  it('asks for untranscoded photos and videos', async () => {
    launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);

    await pickers.pickPhotos();

    expect(launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
      mediaTypes: ['images', 'videos'],
      quality: 1,
      preferredAssetRepresentationMode: 'current',
    });
  });

  it('measures the copy instead of trusting the provider', async () => {
    const uri = nativeStorage.addFile(`${CACHE_URI}/ImagePicker/1.jpeg`, 'abc');
    const assets = [{ uri, fileName: 'IMG_1.HEIC', fileSize: 99, assetId: 'A1' }];
    launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });

    expect(await pickers.pickPhotos()).toEqual([
      { uri, name: 'IMG_1.HEIC', sizeBytes: 3, modifiedAtMs: null, isAppCopy: true, assetId: 'A1' },
    ]);
  });
});

describe.each([
  ['pickFiles', getDocumentAsync],
  ['pickPhotos', launchImageLibraryAsync],
])('%s without a selection', (method, openPicker) => {
  it('returns no files when cancelled', async () => {
    openPicker.mockResolvedValue(CANCELLED_RESULT);

    expect(await pickers[method]()).toEqual([]);
  });

  it('rejects with PICKER_FAILED when the picker fails', async () => {
    openPicker.mockRejectedValue(createCodedError('ERR_PICKING_IN_PROGRESS'));

    await expect(pickers[method]()).rejects.toHaveProperty('code', 'PICKER_FAILED');
  });
});

describe('requestPhotoAccess', () => {
  it.each([
    [{ granted: true, accessPrivileges: 'all' }, 'full'],
    [{ granted: true, accessPrivileges: 'limited' }, 'limited'],
    [{ granted: false, accessPrivileges: 'none' }, 'denied'],
  ])('maps the iOS permission %j to %s', async (permission, expectedAccess) => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    requestMediaLibraryPermissionsAsync.mockResolvedValue(permission);

    expect(await pickers.requestPhotoAccess()).toBe(expectedAccess);
  });

  it('requests no permission on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    expect(await pickers.requestPhotoAccess()).toBe('full');
    expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('pickDirectory', () => {
  it.each([
    ['file:///provider/Site%20%231', 'Site #1'],
    [SHARED_TREE_URI, 'Docs'],
    [`${SHARED_TREE_URI}%2FTax%3A%202030`, 'Tax: 2030'],
    [SHARED_TREE_URI.replace('Docs', ''), 'Folder'],
    [DOWNLOADS_TREE_URI.replace('msd%3A12', 'raw%3A%2Fstorage%2FScans'), 'Scans'],
    [DOWNLOADS_TREE_URI, 'Folder'],
  ])('names %s as %s', async (uri, name) => {
    nativeStorage.pickDirectory.mockResolvedValue(uri);

    expect(await pickers.pickDirectory()).toEqual({ uri, name });
  });

  it.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'returns null after %s',
    async (code) => {
      nativeStorage.pickDirectory.mockRejectedValue(createCodedError(code));

      expect(await pickers.pickDirectory()).toBeNull();
    },
  );

  it('rejects with PICKER_FAILED after any other error', async () => {
    nativeStorage.pickDirectory.mockRejectedValue(createCodedError('ERR_PICKING_IN_PROGRESS'));

    await expect(pickers.pickDirectory()).rejects.toHaveProperty('code', 'PICKER_FAILED');
  });
});
