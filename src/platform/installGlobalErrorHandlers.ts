import { SECOND_MS } from '../domain/dates';
import type { ServiceContext } from '../services/context';
import { recordError } from '../services/errorLog/errorLog';

const WRITE_TIMEOUT_MS = SECOND_MS;

/** React Native's typings omit the members of this global. */
declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
    onHandled(id: number): void;
  }): void;
};

/** Logs uncaught errors and unhandled rejections, then passes them to React Native. */
export function installGlobalErrorHandlers(context: ServiceContext): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();

  function handleError(error: unknown, isFatal = false): void {
    // The default handler ends the process on a fatal error, so the write comes first.
    void Promise.race([
      recordError(context, error, isFatal ? 'crash' : 'operation'),
      new Promise<void>(resolve => setTimeout(resolve, WRITE_TIMEOUT_MS)),
    ]).then(() => defaultHandler(error, isFatal));
  }

  ErrorUtils.setGlobalHandler(handleError);
  // React Native tracks rejections in debug builds only.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => handleError(reason),
    onHandled: () => undefined,
  });
}
