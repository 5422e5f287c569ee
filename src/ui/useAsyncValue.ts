import { useEffect, useState } from 'react';

type Loader<Value> = (signal: AbortSignal) => Promise<Value>;

type AsyncState<Value> =
  | { status: 'loading'; value?: undefined; error?: undefined }
  | { status: 'loaded'; value: Value; error?: undefined }
  | { status: 'failed'; value?: undefined; error: unknown };

export type AsyncValue<Value> = ReturnType<typeof useAsyncValue<Value>>;

/**
 * Runs the memoised `loadValue`, and again whenever it changes, aborting the earlier run.
 * `latestValue` survives a reload, for a display that should not flicker.
 */
export function useAsyncValue<Value>(loadValue: Loader<Value>) {
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState<{
    loadValue: Loader<Value>;
    attempt: number;
    state: AsyncState<Value>;
  }>();

  useEffect(() => {
    const controller = new AbortController();
    const saveState = (state: AsyncState<Value>) => {
      if (!controller.signal.aborted) setResult({ loadValue, attempt, state });
    };
    loadValue(controller.signal).then(
      (value) => saveState({ status: 'loaded', value }),
      (error: unknown) => saveState({ status: 'failed', error }),
    );
    return () => controller.abort();
  }, [loadValue, attempt]);

  const isCurrent = result?.loadValue === loadValue && result.attempt === attempt;
  const state: AsyncState<Value> = isCurrent ? result.state : { status: 'loading' };
  return {
    ...state,
    latestValue: result?.state.value,
    reloadValue: () => setAttempt((count) => count + 1),
  };
}
