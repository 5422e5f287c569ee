import './support/mockFileSystem';

import { ImageManipulator } from 'expo-image-manipulator';
import { getThumbnailAsync } from 'expo-video-thumbnails';

import { images } from '@/device/images';

import { CACHE_URI, nativeStorage } from './support/nativeStorage';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-video-thumbnails', () => ({ getThumbnailAsync: jest.fn() }));

const SOURCE_URI = 'file:///media/source';
const OUTPUT_URI = `${CACHE_URI}/ImageManipulator/1.jpg`;
const JPEG_BYTES = [0xff, 0xd8, 0x00, 0xff, 0xd9];

/** Returns the sizes of the saved images, and the native objects that have not been released. */
function mockPhoto({ width = 4000, height = 3000, outputBytes = JPEG_BYTES, isCorrupt = false }) {
  const savedSizes = [];
  const retainedObjects = new Set();
  let size = { width, height };

  function createSharedObject(members) {
    const sharedObject = { ...members, release: () => retainedObjects.delete(sharedObject) };
    retainedObjects.add(sharedObject);
    return sharedObject;
  }
  async function saveAsync() {
    savedSizes.push([this.width, this.height]);
    return { uri: nativeStorage.addFile(OUTPUT_URI, outputBytes) };
  }
  ImageManipulator.manipulate.mockImplementation(() =>
    createSharedObject({
      resize: (newSize) => (size = newSize),
      async renderAsync() {
        if (isCorrupt) throw new Error(`File '${SOURCE_URI}' is not readable`);
        return createSharedObject({ ...size, saveAsync });
      },
    }),
  );
  return { savedSizes, retainedObjects };
}

beforeEach(() => nativeStorage.reset());

describe('resizePhoto', () => {
  const resizePhoto = () => images.resizePhoto(SOURCE_URI, 1280);

  it('returns the URI of the JPEG', async () => {
    mockPhoto({});

    expect(await resizePhoto()).toBe(OUTPUT_URI);
  });

  it.each([
    [4000, 3000, [1280, 960]],
    [3000, 4000, [960, 1280]],
    [9000, 1, [1280, 1]],
  ])('scales %d by %d to %j', async (width, height, expectedSize) => {
    const { savedSizes } = mockPhoto({ width, height });

    await resizePhoto();

    expect(savedSizes).toEqual([expectedSize]);
  });

  it.each([1280, 800])('returns null for a long edge of %d pixels', async (width) => {
    mockPhoto({ width, height: 600 });

    expect(await resizePhoto()).toBeNull();
  });

  it('rejects corrupt data with IMAGE_UNREADABLE', async () => {
    mockPhoto({ isCorrupt: true });

    await expect(resizePhoto()).rejects.toHaveProperty('code', 'IMAGE_UNREADABLE');
  });

  it.each([0, 3])('discards a JPEG that a full disk cut to %d bytes', async (sizeBytes) => {
    mockPhoto({ outputBytes: JPEG_BYTES.slice(0, sizeBytes) });

    await expect(resizePhoto()).rejects.toHaveProperty('code', 'STORAGE_FULL');

    expect(nativeStorage.listFileUris(CACHE_URI)).toEqual([]);
  });

  it.each([
    ['resized', {}],
    ['small', { width: 80, height: 60 }],
    ['corrupt', { isCorrupt: true }],
    ['truncated', { outputBytes: [] }],
  ])('releases the native memory of a %s photo', async (_description, photo) => {
    const { retainedObjects } = mockPhoto(photo);

    await Promise.allSettled([resizePhoto()]);

    expect(retainedObjects.size).toBe(0);
  });
});

describe('getThumbnailUri', () => {
  it('uses a photo as its own thumbnail', async () => {
    expect(await images.getThumbnailUri(SOURCE_URI, 'photo')).toBe(SOURCE_URI);
  });

  it('extracts a frame from a video', async () => {
    getThumbnailAsync.mockResolvedValue({ uri: OUTPUT_URI });

    expect(await images.getThumbnailUri(SOURCE_URI, 'video')).toBe(OUTPUT_URI);
  });

  it('returns null for a video that cannot be decoded', async () => {
    getThumbnailAsync.mockRejectedValue(new Error('Could not generate thumbnail'));

    expect(await images.getThumbnailUri(SOURCE_URI, 'video')).toBeNull();
  });
});
