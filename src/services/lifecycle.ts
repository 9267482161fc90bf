import { MINUTE_MS } from '../domain/dates';
import { resumeBand } from './band/resumeBand';
import { startBandMonitoring } from './band/startBandMonitoring';
import { getToday, TOPICS, type ServiceContext } from './context';
import { recordError } from './errorLog/errorLog';
import { updateDailyInsights } from './insights/updateDailyInsights';
import {
  deleteAllData,
  isDeletionPending,
  runOutsideDeletion,
} from './privacy/deleteAllData';
import { loadProfile } from './profile/loadProfile';

/** Evaluates what time, or an interrupted run, has left stale. It needs no band. */
function refreshInsights(context: ServiceContext): Promise<void> {
  return runOutsideDeletion(context, async () => {
    // An update stores its progress, and an erased database has to stay empty.
    if (await loadProfile(context)) {
      await updateDailyInsights(context);
    }
  }).catch(error => context.events.emit('error', error));
}

/** Brings everything that depends on the time up to date. */
async function refreshForCurrentTime(context: ServiceContext): Promise<void> {
  await refreshInsights(context);
  context.events.emit('change', TOPICS);
}

/** Completes a deletion that the end of the process cut short. */
async function resumeDeletion(context: ServiceContext): Promise<void> {
  if (await isDeletionPending(context)) {
    await deleteAllData(context);
  }
}

/** Starts the work that runs without a React tree. Returns the stop function. */
export function startServices(context: ServiceContext): () => void {
  const logError = (error: unknown): void => void recordError(context, error);
  context.events.on('error', logError);
  resumeDeletion(context)
    .then(() => refreshInsights(context))
    .catch(logError);
  const stopBandMonitoring = startBandMonitoring(context);

  // Polling also notices a changed phone clock, which a timer to midnight would miss.
  let date = getToday(context);
  const dateTimer = setInterval(() => {
    if (date !== getToday(context)) {
      date = getToday(context);
      void refreshForCurrentTime(context);
    }
  }, MINUTE_MS / 4);

  return () => {
    clearInterval(dateTimer);
    stopBandMonitoring();
    context.events.off('error', logError);
  };
}

export async function resumeServices(context: ServiceContext): Promise<void> {
  await refreshForCurrentTime(context);
  await resumeBand(context);
}
