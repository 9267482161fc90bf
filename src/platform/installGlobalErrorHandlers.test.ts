import { createTestContext } from '../../test/createTestContext';
import { loadErrorLog } from '../services/errorLog/errorLog';
import { installGlobalErrorHandlers } from './installGlobalErrorHandlers';

/** Installs the handlers over stand-ins for the two globals of React Native. */
async function installHandlers() {
  const context = await createTestContext();
  const setGlobalHandler = jest.fn();
  const enablePromiseRejectionTracker = jest.fn();
  const defaultHandler = jest.fn(() => loadErrorLog(context));
  Object.assign(globalThis, {
    ErrorUtils: { getGlobalHandler: () => defaultHandler, setGlobalHandler },
    HermesInternal: { enablePromiseRejectionTracker },
  });
  installGlobalErrorHandlers(context);
  return {
    context,
    defaultHandler,
    handleError: setGlobalHandler.mock.calls[0][0],
    tracker: enablePromiseRejectionTracker.mock.calls[0][0],
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('installGlobalErrorHandlers', () => {
  it('logs a fatal error before React Native ends the process', async () => {
    const { handleError, defaultHandler } = await installHandlers();

    handleError(new RangeError(), true);
    await jest.runAllTimersAsync();

    expect(await defaultHandler.mock.results[0]?.value).toMatchObject([
      { source: 'crash', description: { name: 'RangeError' } },
    ]);
  });

  it('passes a fatal error on when the log does not answer', async () => {
    const { context, handleError, defaultHandler } = await installHandlers();
    context.settingsStore.setItem = () => new Promise(() => undefined);
    const error = new Error();

    handleError(error, true);
    await jest.runAllTimersAsync();

    expect(defaultHandler).toHaveBeenCalledWith(error, true);
  });

  it('logs an unhandled rejection as not fatal', async () => {
    const { context, tracker } = await installHandlers();

    tracker.onUnhandled(1, new TypeError());
    await jest.runAllTimersAsync();

    expect(await loadErrorLog(context)).toMatchObject([
      { source: 'operation', description: { name: 'TypeError' } },
    ]);
  });
});
