import { findPairedBand, savePairedBand } from '../../database/bandRepository';
import { getSyncStarts } from '../../domain/band/syncPositions';
import type { PairedBand } from '../../domain/band/types';
import type { ServiceContext } from '../context';
import { BandLinkError } from '../devices/bandLink';
import { updateDailyInsights } from '../insights/updateDailyInsights';
import { applyBandInfo } from './applyBandInfo';
import { getBandRuntime, runBandTask, updateBandState } from './bandRuntime';
import { connectWithRetries } from './connectWithRetries';
import { getBandProblem } from './getBandProblem';
import { recoverBandId } from './recoverBandId';
import { storeHistory } from './storeBandData';

async function transferHistory(
  context: ServiceContext,
  pairedBand: PairedBand,
  signal: AbortSignal,
): Promise<void> {
  const { bandLink, clock, database } = context;
  const connection =
    getBandRuntime(context).connection ??
    (await connectWithRetries(context, pairedBand.id, signal));
  updateBandState(context, { connection });
  const band = applyBandInfo(pairedBand, connection, clock.getTime());
  if (band.importFrom !== pairedBand.importFrom) {
    // The band's clock is right from now on, so only this row remembers the fault.
    await database.write(sql => savePairedBand(sql, band));
  }

  const readAt = clock.getTime();
  const history = await bandLink.readHistory(getSyncStarts(band), progress =>
    updateBandState(context, { progress }),
  );
  await database.write(sql =>
    storeHistory(sql, band, history, { readAt, now: clock.getTime() }),
  );
  await updateDailyInsights(context);
  if (band.supportedMetrics.join() !== pairedBand.supportedMetrics.join()) {
    context.events.emit('change', ['insights']);
  }
  updateBandState(context, {
    problem: history.incompleteSeries.length > 0 ? 'partialSync' : null,
  });
}

async function runSync(
  context: ServiceContext,
  signal: AbortSignal,
): Promise<void> {
  const runtime = getBandRuntime(context);
  const band = await context.database.read(findPairedBand);
  if (!band || runtime.candidate || signal.aborted) {
    return;
  }
  updateBandState(context, { progress: 0 });
  try {
    await transferHistory(context, band, signal);
  } catch (error) {
    runtime.problem = getBandProblem(error);
    if (!(error instanceof BandLinkError)) {
      throw error;
    }
    const id =
      error.problem === 'unknownId'
        ? await recoverBandId(context, band, signal)
        : band.id;
    if (!signal.aborted) {
      runtime.connection = null;
      await context.bandLink.disconnect();
      context.bandLink.watchForBand(id);
    }
  } finally {
    updateBandState(context, { progress: null });
  }
}

/**
 * Connects when necessary and stores what the paired band holds. It never
 * rejects: a failure appears in the band's status. A call during a sync is
 * served by one further sync.
 */
export function syncBand(context: ServiceContext): Promise<void> {
  const runtime = getBandRuntime(context);
  runtime.queuedSync ??= runBandTask(context, signal => {
    runtime.queuedSync = null;
    return runSync(context, signal);
  }).catch(error => context.events.emit('error', error));
  return runtime.queuedSync;
}
