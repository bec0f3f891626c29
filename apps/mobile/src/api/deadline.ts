const REQUEST_MS = 20_000;

/** Rejects, and aborts the signal, when the work takes too long. */
export function withDeadline<Result>(
  work: (signal: AbortSignal) => Promise<Result>,
  milliseconds = REQUEST_MS,
): Promise<Result> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Error(`No answer in ${milliseconds} ms`));
      controller.abort();
    }, milliseconds);
    work(controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
