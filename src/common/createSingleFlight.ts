/** Returns a function through which overlapping calls with one `key` share the first one's result. */
export function createSingleFlight<Result>() {
  const resultsByKey = new Map<string, Promise<Result>>();
  return (key: string, runTask: () => Promise<Result>): Promise<Result> => {
    const result = resultsByKey.get(key) ?? runTask().finally(() => resultsByKey.delete(key));
    resultsByKey.set(key, result);
    return result;
  };
}
