import { setImmediate } from 'node:timers/promises';

import { createThumbnailLoader } from '@/staging/createThumbnailLoader';

describe('createThumbnailLoader', () => {
  it('decodes each source once', async () => {
    const getThumbnailUri = jest.fn(async () => 'file:///thumbnail.jpg');
    const loadThumbnail = createThumbnailLoader({ getThumbnailUri });

    await loadThumbnail('file:///a.mov', 'video');
    await loadThumbnail('file:///a.mov', 'video');

    expect(getThumbnailUri).toHaveBeenCalledTimes(1);
  });

  it('decodes at most two sources at once', async () => {
    const getThumbnailUri = jest.fn(() => new Promise(() => {}));
    const loadThumbnail = createThumbnailLoader({ getThumbnailUri });

    for (const name of ['a', 'b', 'c']) loadThumbnail(`file:///${name}.mov`, 'video');
    await setImmediate();

    expect(getThumbnailUri).toHaveBeenCalledTimes(2);
  });
});
