/**
 * Deleting takes time in proportion to the size. A smaller file is deleted synchronously, which
 * avoids a wait on the one serial queue that all Expo modules share for asynchronous calls.
 */
export const MIN_ASYNC_DELETION_BYTES = 20_000_000;
