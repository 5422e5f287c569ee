/**
 * Waits for work whose failure must not change the caller's result, because a later launch
 * repeats it: deleting leftover files, and contacting the store in the background.
 */
export async function ignoreFailure(work: Promise<unknown>): Promise<void> {
  await Promise.allSettled([work]);
}
