import { deletePairedBand } from '../../database/bandRepository';
import type { ServiceContext } from '../context';
import { interruptBandTasks } from './bandRuntime';

/** Forgets the band and keeps its readings. Resolves when no sync is running. */
export function unpairBand(context: ServiceContext): Promise<void> {
  return interruptBandTasks(context, async () => {
    await context.backgroundMonitor.stop();
    await context.database.write(deletePairedBand);
    context.events.emit('change', ['insights']);
  });
}
