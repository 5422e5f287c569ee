import { useRef, useState } from 'react';

import { getUserMessage } from '@/common/AppError';
import { CancellationError } from '@/common/cancellation';

import { useShowToast } from './toast/ToastProvider';

/** Returns a function that shows an error's message in a toast. Cancellation shows nothing. */
export function useShowError() {
  const showToast = useShowToast();
  return (error: unknown) => {
    if (error instanceof CancellationError) return;
    showToast({ message: getUserMessage(error), isError: true });
  };
}

/**
 * Turns an asynchronous function into a press handler that ignores a second press while the first
 * runs, and shows a failure in a toast. Also returns whether it is running.
 */
export function useAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
): [runAction: (...args: Arguments) => void, isRunning: boolean] {
  const showError = useShowError();
  const [isRunning, setIsRunning] = useState(false);
  // Two taps can arrive before the render that follows the first.
  const isRunningRef = useRef(false);

  function updateRunning(value: boolean) {
    isRunningRef.current = value;
    setIsRunning(value);
  }

  function runAction(...args: Arguments) {
    if (isRunningRef.current) return;
    updateRunning(true);
    action(...args)
      .catch(showError)
      .finally(() => updateRunning(false));
  }

  return [runAction, isRunning];
}
