import { launchDevice } from '../support/launchDevice';
import { buildArchive } from '../support/scenarios';

describe('createServices', () => {
  it('lists a built archive unchanged after a relaunch', async () => {
    const device = await launchDevice();
    const archive = await buildArchive(device);

    const { archiveService } = await device.launchApp();

    expect(archiveService.state.archives).toEqual([{ ...archive, status: 'ready' }]);
  });
});
