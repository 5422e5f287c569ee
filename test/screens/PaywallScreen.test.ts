import { screen } from '@testing-library/react-native';
import { millisecondsInWeek } from 'date-fns/constants';

import { buildArchive, buyProduct, getCredits } from '../support/scenarios';
import { flushUpdates, launchPhone, renderApp } from '../support/screens/renderApp';
import {
  doubleTapButton,
  expectHeading,
  expectSharedNames,
  expectText,
  findControl,
  pressButton,
  selectOption,
} from '../support/screens/userActions';

const BUY_CREDIT = 'Buy 1 credit for $0.99';

let device;

beforeEach(async () => {
  device = await launchPhone();
});

async function listProductLabels() {
  return (await screen.findAllByRole('radio')).map((card) => card.props.accessibilityLabel);
}

describe('opened by an export', () => {
  beforeEach(async () => {
    await renderApp(device, `/preview/${(await buildArchive(device)).id}`);
    await pressButton('Export / Share');
    await findControl('button', BUY_CREDIT);
  });

  it("lists three products at the store's prices", async () => {
    expect(await listProductLabels()).toEqual([
      '1 credit, $0.99',
      'Weekly unlimited, $2.99',
      'Lifetime, $19.99',
    ]);
  });

  it('resumes the export after a credit is bought', async () => {
    await pressButton(BUY_CREDIT);

    await expectHeading('Use 1 credit?');
  });

  it('opens the share sheet after a plan is bought', async () => {
    await selectOption('Lifetime, $19.99');

    await pressButton('Buy lifetime for $19.99');

    await expectSharedNames(device, ['Archive.zip']);
  });

  it('buys once on a double tap', async () => {
    await doubleTapButton(BUY_CREDIT);
    await findControl('heading', 'Use 1 credit?');

    expect(getCredits(device)).toBe(1);
  });

  it('plays the success haptic after a purchase', async () => {
    device.adapters.haptics.playEffect.mockClear();

    await pressButton(BUY_CREDIT);
    await findControl('heading', 'Use 1 credit?');

    expect(device.adapters.haptics.playEffect.mock.calls).toEqual([['success']]);
  });

  it.each([
    ['pending', 'Payment pending'],
    ['unavailable', 'Store unavailable, try later'],
  ])('reports a purchase that is %s', async (mode, expectedText) => {
    device.store.mode = mode;

    await pressButton(BUY_CREDIT);

    await expectText(expectedText);
  });

  it('resumes the export when a pending purchase is approved', async () => {
    device.store.mode = 'pending';
    await pressButton(BUY_CREDIT);
    await screen.findByText('Payment pending');

    await flushUpdates(() => device.store.approvePendingPurchases());

    await expectHeading('Use 1 credit?');
  });

  it('shows no message for a cancelled purchase', async () => {
    const textCount = screen.getAllByText(/./).length;
    device.store.mode = 'cancelled';

    await pressButton(BUY_CREDIT);
    await screen.findByRole('button', { name: BUY_CREDIT, busy: false });

    expect(screen.getAllByText(/./)).toHaveLength(textCount);
  });
});

it('preselects the weekly plan for a premium tool', async () => {
  await renderApp(device, '/paywall?reason=metadata');

  expect(await findControl('radio', 'Weekly unlimited, $2.99')).toBeChecked();
});

it('reports the approval of a pending credit while it stays open for a premium tool', async () => {
  await renderApp(device, '/paywall?reason=metadata');
  await selectOption('1 credit, $0.99');
  device.store.mode = 'pending';
  await pressButton(BUY_CREDIT);
  await screen.findByText('Payment pending');

  await flushUpdates(() => device.store.approvePendingPurchases());

  await expectText('1 credit added');
});

it('shows the general heading for an unknown reason in a link', async () => {
  await renderApp(device, '/paywall?reason=constructor');

  await expectHeading('Go unlimited');
});

it('restores a plan that was bought on another device', async () => {
  await renderApp(device);
  await pressButton('0 credits');
  jest.spyOn(device.store, 'getOwnedPurchases').mockResolvedValue([
    {
      productId: 'unlimited_lifetime',
      purchaseToken: 'token',
      purchaseState: 'PURCHASED',
      acknowledged: true,
    },
  ]);

  await pressButton('Restore purchases');

  await expectText('Unlimited');
});

describe('with a plan that has not been verified for 7 days', () => {
  beforeEach(async () => {
    await buyProduct(device, 'unlimited_lifetime');
    jest.spyOn(device.store, 'getOwnedPurchases').mockRejectedValue(new Error('offline'));
    const clock = jest
      .spyOn(Date, 'now')
      .mockReturnValue(new Date().getTime() + millisecondsInWeek);
    await device.launchApp();
    clock.mockRestore();
    await renderApp(device, '/paywall');
  });

  it('asks the user to reconnect', async () => {
    await expectText('Reconnect to confirm your plan');
  });

  it('does not offer the plan again', async () => {
    expect(await listProductLabels()).toEqual(['1 credit, $0.99']);
  });
});
