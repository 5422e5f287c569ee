import { screen, waitFor } from '@testing-library/react-native';

import { buildArchive, buyProduct, createRule, getCredits, stageFiles } from '../support/scenarios';
import { readLatestArchive } from '../support/screens/readLatestArchive';
import { launchPhone, renderApp } from '../support/screens/renderApp';
import {
  buildAndPreview,
  expectHeading,
  expectLabel,
  expectSharedNames,
  expectText,
  findControl,
  openTab,
  pickDirectory,
  pickFiles,
  pressButton,
  selectOption,
  toggleSwitch,
} from '../support/screens/userActions';

let device;

beforeEach(async () => {
  device = await launchPhone();
});

describe('1. Empty app', () => {
  beforeEach(() => renderApp(device));

  it('shows the empty prompt on Staging', async () => {
    await expectText('What do you want to zip?');
  });

  it('shows "No archives yet" on Recents', async () => {
    await openTab('Recents');

    await expectText('No archives yet');
  });

  it('has no credits', async () => {
    await expectText('0 credits');
  });
});

describe('2. Staging from two sources', () => {
  beforeEach(async () => {
    await renderApp(device);
    await pickFiles(device, { 'a.jpg': 'a'.repeat(1000), 'b.jpg': 'b'.repeat(2000) }, 'Photos');
    await pickFiles(device, { 'c.pdf': 'c'.repeat(4500) });
  });

  it('lists three rows', () => {
    const rowLabels = screen
      .getAllByLabelText(/^\w\.\w+, /)
      .map((row) => row.props.accessibilityLabel);

    expect(rowLabels).toEqual([
      'a.jpg, Photo, 1.0 KB',
      'b.jpg, Photo, 2.0 KB',
      'c.pdf, PDF document, 4.5 KB',
    ]);
  });

  it('totals their sizes', async () => {
    await expectLabel('Total 7.5 KB, 3 items');
  });
});

describe('3. Skip hidden', () => {
  beforeEach(async () => {
    await renderApp(device);
    await pickDirectory(device, 'Project', { '.secret': 'key', 'a.txt': 'text' });
    await pressButton('Create ZIP');
    await buildAndPreview();
  });

  it('archives only a.txt', async () => {
    expect((await readLatestArchive(device)).files).toEqual({ 'a.txt': 'text' });
  });

  it('shows 1 skipped on Preview', async () => {
    await expectText('1 hidden file skipped');
  });
});

describe('4. Duplicates', () => {
  beforeEach(async () => {
    await renderApp(device);
    await pickFiles(device, { 'plan.pdf': 'p'.repeat(3000), 'plan copy.pdf': 'p'.repeat(3000) });
    await pressButton('Analyze');
  });

  it('shows both copies in one group', async () => {
    await expectText('2 identical files · 3.0 KB wasted');
  });

  it('updates the total when one is removed', async () => {
    await pressButton('Remove duplicate plan copy.pdf');

    await expectLabel('Total size 3.0 KB');
  });
});

describe('5. Free preview', () => {
  beforeEach(async () => {
    await stageFiles(device, { 'report.txt': 'line '.repeat(400) });
    await renderApp(device, '/create');
    await buildAndPreview();
  });

  it('shows the entry tree', async () => {
    await expectText('report.txt');
    await expectText('was 2.0 KB');
  });

  it('opens the Paywall from Export / Share', async () => {
    await pressButton('Export / Share');

    await expectText('Buy 1 credit for $0.99');
  });
});

describe('6. Spending a credit', () => {
  beforeEach(async () => {
    await buyProduct(device, 'credit_single');
    const archive = await buildArchive(device);
    await renderApp(device, `/preview/${archive.id}`);
    await pressButton('Export / Share');
    await pressButton('Use 1 credit');
    await screen.findByText('Unlocked. Export it as often as you like.');
  });

  it('opens the share sheet', async () => {
    await expectSharedNames(device, ['Archive.zip']);
  });

  it('leaves no credits', () => {
    expect(getCredits(device)).toBe(0);
  });

  it('exports the same archive again without a charge', async () => {
    await pressButton('Export / Share');

    await expectSharedNames(device, ['Archive.zip', 'Archive.zip']);
  });
});

describe('7. Locked re-download', () => {
  it('opens the Paywall for a second archive', async () => {
    await buyProduct(device, 'credit_single');
    const firstArchive = await buildArchive(device, { name: 'First' });
    await device.services.exportService.shareArchive(firstArchive.id, { isCreditConfirmed: true });
    await buildArchive(device, { name: 'Second' });
    await renderApp(device, '/recents');

    await pressButton('Re-download Second.zip');

    await expectHeading('Ready to send');
  });
});

describe('8. Lifetime unlock', () => {
  const ARCHIVE_NAMES = ['A.zip', 'B.zip', 'C.zip'];

  beforeEach(async () => {
    await buyProduct(device, 'credit_single');
    for (const name of ARCHIVE_NAMES) await buildArchive(device, { name });
    await renderApp(device, '/settings');
    await pressButton('See plans');
    await selectOption('Lifetime, $19.99');
    await pressButton('Buy lifetime for $19.99');
    await openTab('Recents');
    for (const [index, name] of ARCHIVE_NAMES.entries()) {
      await pressButton(`Re-download ${name}`);
      await expectSharedNames(device, ARCHIVE_NAMES.slice(0, index + 1));
    }
  });

  it('exports three archives', async () => {
    await expectSharedNames(device, ARCHIVE_NAMES);
  });

  it('leaves the credits unchanged', () => {
    expect(getCredits(device)).toBe(1);
  });

  it('unlocks Rules', async () => {
    await openTab('Rules');

    await pressButton('New rule');

    await expectText('Save rule');
  });
});

describe('9. Weekly expiry', () => {
  beforeEach(async () => {
    await buyProduct(device, 'unlimited_weekly');
    await createRule(device, { name: 'Photos only' });
    await device.store.setPlanExpiry(Date.now() - 1);
    await device.services.entitlementService.restorePurchases();
    await renderApp(device, '/rules');
  });

  it('shows the rules behind a lock', async () => {
    await expectText('Your weekly plan has ended');
    await expectLabel('Photos only, locked');
  });

  it('opens the Paywall instead of the editor', async () => {
    await pressButton('Photos only, locked');

    await expectHeading('Zip by your rules');
  });
});

describe('10. Cancelling a build', () => {
  beforeEach(async () => {
    await stageFiles(device, { 'large.txt': Buffer.alloc(20_000_000, 'text ') });
    device.pauseCompression();
    await renderApp(device, '/create');
    await pressButton('Build');
    await pressButton('Cancel');
    await findControl('heading', 'Build cancelled');
  });

  it('leaves no file', () => {
    expect(device.listAppFiles()).toEqual([]);
  });

  it('marks the archive cancelled', () => {
    expect(device.services.archiveService.state.archives).toMatchObject([{ status: 'cancelled' }]);
  });
});

describe('11. Background alert', () => {
  it('notifies when a build finishes in the background', async () => {
    await buyProduct(device, 'unlimited_weekly');
    await stageFiles(device, { 'Report.txt': 'text' });
    device.pauseCompression();
    await renderApp(device, '/settings');
    await toggleSwitch('Background alerts');
    await openTab('Staging');
    await pressButton('Create ZIP');
    await selectOption('First item');
    await pressButton('Build');
    await findControl('heading', 'Building');

    device.system.enterBackground();
    device.resumeCompression();
    // The router's queue is global: a navigation left in it would run in the next test.
    await findControl('heading', 'Preview');

    await waitFor(() =>
      expect(device.adapters.notifications.showNotification).toHaveBeenCalledWith(
        expect.objectContaining({ title: 'Archive ready: Report.zip' }),
      ),
    );
  });
});

describe('12. Buying offline', () => {
  beforeEach(async () => {
    device.store.mode = 'unavailable';
    await renderApp(device);
    await pressButton('0 credits');
  });

  it('shows "Store unavailable, try later"', async () => {
    await expectText('Store unavailable, try later');
  });

  it('still stages files', async () => {
    await pressButton('Close');

    await pickFiles(device, { 'a.txt': 'text' });

    await expectLabel('Total 4 B, 1 item');
  });
});
