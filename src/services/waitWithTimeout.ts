export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`The operation did not finish within ${timeoutMs} ms`);
  }
}

/** Settles like `operation`, or rejects with a `TimeoutError` after `timeoutMs`. */
export function waitWithTimeout<T>(operation: Promise<T>, timeoutMs: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeoutError(timeoutMs)), timeoutMs);
    operation.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
