import { BandLinkError } from '../services/devices/bandLink';

/** Settles like `operation`, but rejects as soon as `signal` aborts. */
export function rejectOnAbort<Result>(
  operation: Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void =>
      reject(new BandLinkError('connectionFailed'));
    if (signal.aborted) {
      handleAbort();
    }
    signal.addEventListener('abort', handleAbort);
    operation
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', handleAbort));
  });
}

/** Resolves after `durationMs`, or rejects when `signal` aborts. */
export function waitForDelay(
  durationMs: number,
  signal: AbortSignal,
): Promise<void> {
  let timeout: ReturnType<typeof setTimeout>;
  const delay = new Promise<void>(resolve => {
    timeout = setTimeout(resolve, durationMs);
  });
  return rejectOnAbort(delay, signal).finally(() => clearTimeout(timeout));
}

/** Settles like `operation`, but rejects after `timeoutMs` or when `signal` aborts. */
export function rejectOnTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
  signal: AbortSignal,
): Promise<Result> {
  let timeout: ReturnType<typeof setTimeout>;
  const expiry = new Promise<never>((_, reject) => {
    timeout = setTimeout(
      () => reject(new BandLinkError('connectionFailed')),
      timeoutMs,
    );
  });
  return rejectOnAbort(Promise.race([operation, expiry]), signal).finally(() =>
    clearTimeout(timeout),
  );
}
