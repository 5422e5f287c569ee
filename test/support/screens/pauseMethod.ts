import { createBarrier } from '../zip/createBarrier';

/** Holds every call of an asynchronous method until the returned function is called. */
export function pauseMethod(object, methodName) {
  const barrier = createBarrier();
  const runMethod = object[methodName].bind(object);
  object[methodName] = jest.fn((...args) =>
    barrier.waitForRelease().then(() => runMethod(...args)),
  );
  return barrier.release;
}
