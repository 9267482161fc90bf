import { Mutex } from 'async-mutex';
import type { Timestamp } from '../../domain/dates';
import type { ServiceContext } from '../context';
import { createContextState } from '../createContextState';
import { readSetting, type Setting } from '../settings';
import { describeError, type ErrorDescription } from './describeError';

export const MAX_ERROR_LOG_LENGTH = 30;

/** A failed operation, a screen that failed to render, or an error that closed the app. */
type ErrorSource = 'operation' | 'screen' | 'crash';

export interface ErrorLogEntry {
  source: ErrorSource;
  description: ErrorDescription;
  lastOccurredAt: Timestamp;
  occurrenceCount: number;
}

/** Newest first. It is a setting so that it works when the database does not. */
const ERROR_LOG_SETTING: Setting<ErrorLogEntry[]> = {
  key: 'errorLog',
  defaultValue: [],
};

const getLogMutex = createContextState(() => new Mutex());

export function loadErrorLog(
  context: ServiceContext,
): Promise<ErrorLogEntry[]> {
  return readSetting(context, ERROR_LOG_SETTING);
}

/** Equal for the occurrences of one error, which share an entry. */
export function getEntryKey({
  source,
  description,
}: Pick<ErrorLogEntry, 'source' | 'description'>): string {
  return JSON.stringify([source, description]);
}

async function prependEntry(
  context: ServiceContext,
  error: unknown,
  source: ErrorSource,
): Promise<void> {
  const description = describeError(error);
  const key = getEntryKey({ source, description });
  const entries = await loadErrorLog(context);
  const previous = entries.find(entry => getEntryKey(entry) === key);
  const newEntry: ErrorLogEntry = {
    source,
    description,
    lastOccurredAt: context.clock.getTime(),
    occurrenceCount: (previous?.occurrenceCount ?? 0) + 1,
  };
  // `writeSetting` would reload the settings' queries, and a failing one logs again.
  await context.settingsStore.setItem(
    ERROR_LOG_SETTING.key,
    JSON.stringify(
      [newEntry, ...entries.filter(entry => entry !== previous)].slice(
        0,
        MAX_ERROR_LOG_LENGTH,
      ),
    ),
  );
  context.events.emit('change', ['errorLog']);
}

/** Never rejects, because the log is the last place to report a failure. */
export function recordError(
  context: ServiceContext,
  error: unknown,
  source: ErrorSource = 'operation',
): Promise<void> {
  return getLogMutex(context)
    .runExclusive(() => prependEntry(context, error, source))
    .catch(() => undefined);
}

export function clearErrorLog(context: ServiceContext): Promise<void> {
  return getLogMutex(context).runExclusive(async () => {
    await context.settingsStore.removeItem(ERROR_LOG_SETTING.key);
    context.events.emit('change', ['errorLog']);
  });
}

/** Resolves when every error reported so far is written. */
export function waitForErrorLog(context: ServiceContext): Promise<void> {
  return getLogMutex(context).runExclusive(() => undefined);
}
