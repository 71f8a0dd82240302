import { ApiError, toApiError } from './apiError';

const REQUEST_TIMEOUT_MS = 15_000;

/**
 * Runs a Firebase call, and rejects only with an ApiError. The SDK cannot
 * abort a call, so a write that timed out may still be applied.
 */
export async function runRequest<Result>(
  sendRequest: () => Promise<Result>,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new ApiError('timeout', `No response in ${timeoutMs} ms.`)),
      timeoutMs,
    );
  });
  try {
    return await Promise.race([sendRequest(), timeout]);
  } catch (error) {
    throw toApiError(error);
  } finally {
    clearTimeout(timer);
  }
}
