import { createSingleFlight } from '@/common/createSingleFlight';

describe('createSingleFlight', () => {
  it('shares a result between overlapping calls with one key only', async () => {
    const runSingleFlight = createSingleFlight();

    const results = ['a', 'a', 'b'].map((key, index) => runSingleFlight(key, async () => index));

    expect(await Promise.all(results)).toEqual([0, 0, 2]);
  });

  it('runs the task again after a failure', async () => {
    const runSingleFlight = createSingleFlight();
    await Promise.allSettled([runSingleFlight('a', () => Promise.reject(new Error('failed')))]);

    expect(await runSingleFlight('a', async () => 'second')).toBe('second');
  });
});
