/** Suspends the code under test at one point, until the test lets it continue. */
export function createBarrier() {
  let notifyReached;
  let release;
  const reached = new Promise((resolve) => (notifyReached = resolve));
  const released = new Promise((resolve) => (release = resolve));
  return {
    reached,
    release,
    waitForRelease() {
      notifyReached();
      return released;
    },
  };
}
