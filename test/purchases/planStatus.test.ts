import { millisecondsInDay as DAY_MS } from 'date-fns/constants';

import { getPlanStatus } from '@/purchases/planStatus';

function createEntitlement(plan, planExpiresAtMs = null) {
  return { credits: 0, plan, planExpiresAtMs, lastVerifiedAtMs: 0 };
}

describe('getPlanStatus', () => {
  it('is none without a plan', () => {
    expect(getPlanStatus(createEntitlement('none'), 0)).toBe('none');
  });

  it.each([
    [DAY_MS - 1, 'active'],
    [DAY_MS, 'expired'],
  ])('ends a weekly plan exactly at its expiry: %d ms is %s', (nowMs, expected) => {
    expect(getPlanStatus(createEntitlement('weekly', DAY_MS), nowMs)).toBe(expected);
  });

  it.each([
    [7 * DAY_MS - 1, 'active'],
    [7 * DAY_MS, 'verificationRequired'],
  ])('trusts a lifetime plan for 7 days offline: %d ms is %s', (nowMs, expected) => {
    expect(getPlanStatus(createEntitlement('lifetime'), nowMs)).toBe(expected);
  });

  it('keeps an ended weekly plan expired past the offline limit', () => {
    expect(getPlanStatus(createEntitlement('weekly', DAY_MS), 30 * DAY_MS)).toBe('expired');
  });
});
