import { AppError } from './AppError';

/** Throws the result of a `validate…` function, so that forms and services share one rule. */
export function assertValidInput(parameterName: string, userMessage: string | null): void {
  if (userMessage === null) return;
  throw new AppError({
    code: 'INVALID_INPUT',
    message: `Invalid ${parameterName}: ${userMessage}`,
    userMessage,
  });
}
