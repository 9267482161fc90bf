import { Mutex } from 'async-mutex';
import { interruptBandTasks } from '../band/bandRuntime';
import type { ServiceContext } from '../context';
import { createContextState } from '../createContextState';
import { waitForErrorLog } from '../errorLog/errorLog';
import { readSetting, writeSetting, type Setting } from '../settings';

/** Set by the first step of a deletion, and cleared with all settings by its last. */
const DELETION_PENDING_SETTING: Setting<boolean> = {
  key: 'isDeletionPending',
  defaultValue: false,
};

const getDeletionMutex = createContextState(() => new Mutex());

export function isDeletionPending(context: ServiceContext): Promise<boolean> {
  return readSetting(context, DELETION_PENDING_SETTING);
}

/** Runs `work` wholly before or wholly after a deletion. */
export function runOutsideDeletion(
  context: ServiceContext,
  work: () => Promise<void>,
): Promise<void> {
  return getDeletionMutex(context).runExclusive(work);
}

/**
 * Returns the app to its installed state. Every step can be repeated, so a
 * second call completes a failed one. `waitForScreenCalls` resolves when no
 * service call that a screen started can still write.
 */
export function deleteAllData(
  context: ServiceContext,
  waitForScreenCalls?: () => Promise<unknown>,
): Promise<void> {
  return getDeletionMutex(context).runExclusive(async () => {
    // A full disk refuses the marker, and must not prevent the deletion.
    await writeSetting(context, DELETION_PENDING_SETTING, true).catch(
      () => undefined,
    );
    context.speechRecognizer.cancel();
    // A screen's call may be waiting for a sync, so the sync ends first.
    await interruptBandTasks(context);
    await waitForScreenCalls?.();

    // As a band task, these steps overlap no sync or live reading.
    await interruptBandTasks(context, async () => {
      await context.database.erase();
      await context.backgroundMonitor.stop();
      await context.notifier.cancelAll();
      await waitForErrorLog(context);
      // Last, so that the PIN and the marker outlive the data.
      await context.settingsStore.clear();
    });
  });
}
