import type { ServiceContext } from '../context';
import { runBandTask } from './bandRuntime';
import { startBackgroundMonitor } from './startBackgroundMonitor';
import { syncBand } from './syncBand';

/** Restarts the service, which a battery manager may have stopped, and back-fills. */
export async function resumeBand(context: ServiceContext): Promise<void> {
  await Promise.all([
    runBandTask(context, () => startBackgroundMonitor(context)),
    syncBand(context),
  ]);
}
