import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { isContentUri } from '@/common/uri';
import type { PhotoAccess, PickedDirectory, PickedFile, Pickers } from '@/platform/Pickers';

import { normalizeUri, parseDisplayName } from './files/nativeUris';
import { callNative, hasNativeErrorCode } from './nativeErrors';
import { getCaptureTimeMs, getMediaName } from './selection/mediaMetadata';
import { readPickedFile } from './selection/readPickedFile';
import { readSelection } from './selection/readSelection';

// expo-file-system cannot read the display name of a document tree's root.
const DEFAULT_DIRECTORY_NAME = 'Folder';

const CANCELLATION_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

async function pickFiles(): Promise<PickedFile[]> {
  // `copyToCacheDirectory` would copy every file on the main thread.
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
  return readSelection(assets ?? [], readDocument);
}

async function readDocument(asset: DocumentPickerAsset): Promise<PickedFile> {
  const { uri, name, size, lastModified } = asset;
  if (!isContentUri(uri) || !size || size < 0) return readPickedFile(uri, name);
  // The picker has already queried the provider for these values.
  const modifiedAtMs = lastModified > 0 ? lastModified : null;
  return { uri, name, sizeBytes: size, modifiedAtMs, isAppCopy: false, assetId: null };
}

async function requestPhotoAccess(): Promise<PhotoAccess> {
  // Android's system photo picker needs no permission.
  if (Platform.OS === 'android') return 'full';
  const { granted, accessPrivileges } = await ImagePicker.requestMediaLibraryPermissionsAsync();
  if (!granted) return 'denied';
  return accessPrivileges === 'limited' ? 'limited' : 'full';
}

async function pickPhotos(): Promise<PickedFile[]> {
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: ['images', 'videos'],
    allowsMultipleSelection: true,
    shouldDownloadFromNetwork: true,
    exif: true,
    // Any other value of these options transcodes the media.
    quality: 1,
    preferredAssetRepresentationMode:
      ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
  });
  return readSelection(assets ?? [], async (asset) => ({
    ...(await readPickedFile(asset.uri, getMediaName(asset))),
    // The copy's own modification time is the time of picking.
    modifiedAtMs: getCaptureTimeMs(asset),
    assetId: asset.assetId ?? null,
  }));
}

async function pickDirectory(): Promise<PickedDirectory | null> {
  try {
    const uri = normalizeUri((await Directory.pickDirectoryAsync()).uri);
    return { uri, name: parseDisplayName(uri) ?? DEFAULT_DIRECTORY_NAME };
  } catch (error) {
    if (hasNativeErrorCode(error, ...CANCELLATION_CODES)) return null;
    throw error;
  }
}

export const pickers: Pickers = {
  pickFiles: () => callNative('PICKER_FAILED', 'pickFiles()', pickFiles),
  requestPhotoAccess: () => callNative('PICKER_FAILED', 'requestPhotoAccess()', requestPhotoAccess),
  pickPhotos: () => callNative('PICKER_FAILED', 'pickPhotos()', pickPhotos),
  pickDirectory: () => callNative('PICKER_FAILED', 'pickDirectory()', pickDirectory),
};
