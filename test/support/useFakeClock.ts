afterEach(() => jest.useRealTimers());

/** Lets a test skip time. The clock also advances alone, for loops that yield through a timer. */
export function useFakeClock() {
  jest.useFakeTimers({
    advanceTimers: 1,
    doNotFake: ['nextTick', 'performance', 'queueMicrotask', 'setImmediate'],
  });
}
