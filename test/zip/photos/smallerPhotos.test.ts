import { readFileSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';

import { PlatformError } from '@/platform/PlatformError';

import { createNumberedFiles, createRandomContent } from '../../support/zip/content';
import { createBarrier } from '../../support/zip/createBarrier';
import { createEngineHarness } from '../../support/zip/createEngineHarness';
import { extractFiles } from '../../support/zip/readZip';
import { waitUntil } from '../../support/zip/waitUntil';

const PHOTO = `\xff\xd8\xff${createRandomContent(997)}`;
const RESIZED = 'resized JPEG';

function createPng(colorType, ...chunkTypes) {
  const createChunk = (type, data) => `\0\0\0${String.fromCharCode(data.length)}${type}${data}CRC.`;
  const header = createChunk('IHDR', `${'\0'.repeat(9)}${String.fromCharCode(colorType)}\0\0\0`);
  return `\x89PNG\r\n\x1a\n${header}${[...chunkTypes, 'IDAT'].map((type) => createChunk(type, 'data')).join('')}`;
}

function createHeif(metadata) {
  return `\0\0\0\x18ftypheic\0\0\0\0mif1heic${metadata}`;
}

function createPhotoHarness(files, harnessOptions) {
  const harness = createEngineHarness(files, harnessOptions);
  harness.hooks.resizePhoto = jest.fn(async () => RESIZED);
  return harness;
}

async function buildSmallPhotos(harness) {
  return extractFiles((await harness.buildArchives({ photoSize: 'small' })).archive);
}

describe('smaller photos', () => {
  it.each([
    ['original', []],
    ['large', [2560]],
    ['small', [1280]],
  ])('of size %s ask for the long edges %j', async (photoSize, expectedEdges) => {
    const harness = createPhotoHarness({ 'a.jpg': PHOTO });

    await harness.buildArchives({ photoSize });

    expect(harness.hooks.resizePhoto.mock.calls.map(([, pixels]) => pixels)).toEqual(expectedEdges);
  });

  it.each([
    ['a.JPEG', 'a.JPEG', PHOTO],
    ['a.HEIC', 'a.jpg', createHeif('urn:mpeg:hevc:2015:auxid:2')],
    ['dir/a.png', 'dir/a.jpg', createPng(2, 'iCCP')],
  ])('store a resized %s as %s', async (path, expectedPath, content) => {
    expect(await buildSmallPhotos(createPhotoHarness({ [path]: content }))).toEqual({
      [expectedPath]: RESIZED,
    });
  });

  it('resize a content:// photo', async () => {
    const harness = createPhotoHarness({ 'a.jpg': PHOTO }, { scheme: 'content' });

    expect(await buildSmallPhotos(harness)).toEqual({ 'a.jpg': RESIZED });
  });

  it.each([
    ['a PNG with an alpha channel', 'a.png', createPng(6)],
    ['a PNG with a transparent colour', 'a.png', createPng(3, 'PLTE', 'tRNS')],
    ['an animated PNG', 'a.png', createPng(2, 'acTL')],
    ['a transparent PNG named .jpg', 'a.jpg', createPng(6)],
    ['a HEIC with an alpha image', 'a.heic', createHeif('urn:mpeg:hevc:2015:auxid:1')],
    ['a HEIC sequence', 'a.heic', createHeif('msf1')],
    ['a GIF named .jpg', 'a.jpg', `GIF89a${PHOTO}`],
    ['a RAW photo', 'a.dng', PHOTO],
  ])('leave %s alone', async (_, name, content) => {
    expect(await buildSmallPhotos(createPhotoHarness({ [name]: content }))).toEqual({
      [name]: content,
    });
  });

  it.each([
    ['is small already', async () => null],
    ['would not shrink', async () => 'x'.repeat(PHOTO.length)],
    ['cannot be decoded', () => Promise.reject(new PlatformError('IMAGE_UNREADABLE', 'corrupt'))],
  ])('keep a photo that %s', async (_, resizePhoto) => {
    const harness = createEngineHarness({ 'a.heic': PHOTO });
    harness.hooks.resizePhoto = resizePhoto;

    expect(await buildSmallPhotos(harness)).toEqual({ 'a.heic': PHOTO });
  });

  it('report a new path that no file or directory has', async () => {
    const harness = createPhotoHarness({
      'a.heic': PHOTO,
      'a.heif': PHOTO,
      'A.JPG': PHOTO,
      'a (2).jpg/b': 'b',
    });

    const { warnings } = await harness.buildArchives({ photoSize: 'small' });

    expect(warnings).toEqual([
      { path: 'a.heic', reason: 'renamed', renamedPath: 'a (3).jpg' },
      { path: 'a.heif', reason: 'renamed', renamedPath: 'a (4).jpg' },
    ]);
  });

  it("count the original's size as the source size", async () => {
    const { archive } = await createPhotoHarness({ 'a.jpg': PHOTO }).buildArchives({
      photoSize: 'small',
    });

    expect(archive).toMatchObject({
      sourceBytes: PHOTO.length,
      entries: [{ originalBytes: RESIZED.length }],
    });
  });

  it('fit a size limit that the originals exceed, with a password', async () => {
    const options = { photoSize: 'small', sizeLimitBytes: 500, password: 'secret' };

    const { archive } = await createPhotoHarness({ 'a.jpg': PHOTO }).buildArchives(options);

    expect(await extractFiles(archive, 'secret')).toEqual({ 'a.jpg': RESIZED });
  });

  it('leave the original untouched', async () => {
    const harness = createPhotoHarness({ 'a.jpg': PHOTO });

    await buildSmallPhotos(harness);

    expect(readFileSync(harness.getSourcePath('a.jpg'), 'latin1')).toBe(PHOTO);
  });

  it('are resized one at a time, across builds too', async () => {
    const harness = createEngineHarness(createNumberedFiles(2, () => PHOTO, 'jpg'));
    const events = [];
    harness.hooks.resizePhoto = async () => {
      events.push('start');
      await setTimeout(10);
      events.push('end');
      return RESIZED;
    };

    await Promise.all([buildSmallPhotos(harness), buildSmallPhotos(harness)]);

    expect(events).toEqual(Array(4).fill(['start', 'end']).flat());
  });

  it('are deleted when the resize finishes after a cancellation', async () => {
    const harness = createEngineHarness({ 'a.jpg': PHOTO });
    const barrier = createBarrier();
    const controller = new AbortController();
    harness.hooks.resizePhoto = async () => {
      controller.abort();
      await barrier.waitForRelease();
      return RESIZED;
    };
    await Promise.allSettled([
      harness.buildArchives({ photoSize: 'small', signal: controller.signal }),
    ]);
    let lateFiles = [];
    harness.hooks.beforeFileSystemCall = () => (lateFiles = harness.listStoredFiles());

    barrier.release();
    await waitUntil(() => lateFiles.length > 0 && harness.listStoredFiles().length === 0);

    expect(lateFiles).toEqual([expect.stringMatching(/\.jpg$/)]);
  });
});
