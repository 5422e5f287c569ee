import { getCaptureTimeMs, getMediaName } from '@/device/selection/mediaMetadata';

describe('getMediaName', () => {
  it.each([
    ['IMG_1.HEIC', 'image/heic', 'IMG_1.HEIC'],
    ['IMG_1.jpeg', 'image/heic', 'IMG_1.heic'],
    ['Scan.jpg.jpeg', 'image/jpeg', 'Scan.jpg'],
    ['Beach 8.1.2030', 'image/jpeg', 'Beach 8.1.2030.jpg'],
    ['DSC_1.NEF', 'image/x-nikon-nef', 'DSC_1.NEF'],
  ])('names %s of type %s as %s', (fileName, mimeType, expectedName) => {
    expect(getMediaName({ fileName, mimeType })).toBe(expectedName);
  });

  it('names an unnamed video after its MIME type, not its copy', () => {
    const asset = { fileName: null, type: 'video', mimeType: 'video/webm', uri: 'file:///1.mp4' };

    expect(getMediaName(asset)).toBe('Video.webm');
  });
});

describe('getCaptureTimeMs', () => {
  it('applies the recorded UTC offset', () => {
    const exif = { DateTimeOriginal: '2030:01:08 12:00:00', OffsetTimeOriginal: '+09:00' };

    expect(getCaptureTimeMs({ exif })).toBe(Date.parse('2030-01-08T03:00:00Z'));
  });

  it('reads a time without an offset as local time', () => {
    const exif = { DateTimeOriginal: '2030:01:08 12:00:00' };

    expect(getCaptureTimeMs({ exif })).toBe(new Date(2030, 0, 8, 12).getTime());
  });

  it.each([null, {}, { DateTimeOriginal: '0000:00:00 00:00:00' }])('is null for %j', (exif) => {
    expect(getCaptureTimeMs({ exif })).toBeNull();
  });
});
