import { AppError } from './AppError';

export class CancellationError extends AppError<'CANCELLED'> {
  constructor() {
    super({ code: 'CANCELLED', message: 'signal.aborted is true', userMessage: 'Cancelled' });
  }
}

/** React Native's `AbortSignal` has no `throwIfAborted` method and no `reason`. */
export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new CancellationError();
}
