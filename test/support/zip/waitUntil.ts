import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const TIMEOUT_MS = 30_000;

export async function waitUntil(isConditionMet) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!isConditionMet()) {
    if (Date.now() > deadlineMs) throw new Error(`condition is false after ${TIMEOUT_MS} ms`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}
