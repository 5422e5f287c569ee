const TIME_SLICE_MS = 16;

// One slice for the whole thread: concurrent tasks share the event loop, so they share its budget.
let sliceStartedAtMs = performance.now();

/**
 * Long loops call `if (isTimeSliceExpired()) await yieldToEventLoop()`. Phone file calls are
 * synchronous, so awaiting them lets no touch or frame through.
 */
export function isTimeSliceExpired(): boolean {
  return performance.now() - sliceStartedAtMs >= TIME_SLICE_MS;
}

/** Uses a timer, because React Native runs `setImmediate` callbacks as microtasks. */
export async function yieldToEventLoop(): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, 0));
  sliceStartedAtMs = performance.now();
}
