import { MINUTE_MS } from '../domain/dates';
import { resumeBand } from './band/resumeBand';
import { startBandMonitoring } from './band/startBandMonitoring';
import { getToday, TOPICS, type ServiceContext } from './context';
import { updateDailyInsights } from './insights/updateDailyInsights';

/** Brings everything that depends on the time up to date. */
async function refreshForCurrentTime(context: ServiceContext): Promise<void> {
  try {
    await updateDailyInsights(context);
  } catch (error) {
    context.events.emit('error', error);
  }
  context.events.emit('change', TOPICS);
}

/** Starts the work that runs without a React tree. Returns the stop function. */
export function startServices(context: ServiceContext): () => void {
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
  };
}

export async function resumeServices(context: ServiceContext): Promise<void> {
  await refreshForCurrentTime(context);
  await resumeBand(context);
}
