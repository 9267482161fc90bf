import { recordBandPeriod } from '../../database/bandRepository';
import { getSyncStarts } from '../../domain/band/syncPositions';
import type { PairedBand } from '../../domain/band/types';
import { MINUTE_MS, toIsoDate, type Timestamp } from '../../domain/dates';
import { isMisdated } from '../../domain/readings/validateBatch';
import type { ServiceContext } from '../context';
import type { DiscoveredBand } from '../devices/bandLink';
import { markInsightsStale } from '../insights/markInsightsStale';
import { updateDailyInsights } from '../insights/updateDailyInsights';
import { applyBandInfo } from './applyBandInfo';
import {
  getBandRuntime,
  interruptBandTasks,
  runBandTask,
  updateBandState,
  type PairingCandidate,
} from './bandRuntime';
import { connectWithRetries } from './connectWithRetries';
import { startBackgroundMonitor } from './startBackgroundMonitor';
import { storeHistory } from './storeBandData';
import { syncBand } from './syncBand';

/** A streaming sensor dates its first live reading to the start of the minute. */
const LIVE_READING_AGE_MS = 2 * MINUTE_MS;

interface BandInspection {
  /** Whether to ask her if she was the one wearing the band. */
  mayHoldEarlierData: boolean;
  /** The time of the band's oldest usable data, when some was read. */
  earliestDataAt: Timestamp | null;
}

function findEarliestDataAt({
  history: { batch },
  info,
  readAt,
}: PairingCandidate): Timestamp | null {
  const times = [
    ...batch.readings.map(row => row.measuredAt),
    ...batch.sleepSessions.map(row => row.endedAt),
  ].filter(
    time =>
      time >= (info.clockResetAt ?? 0) &&
      time < readAt - LIVE_READING_AGE_MS &&
      !isMisdated(time, readAt),
  );
  return times.length > 0 ? times.reduce((a, b) => Math.min(a, b)) : null;
}

/**
 * The first step of pairing: connects to `band` and reads its memory without
 * storing anything. `pairBand` or `cancelPairing` must follow.
 */
export function inspectBand(
  context: ServiceContext,
  band: DiscoveredBand,
  listeners?: {
    onRetry(retryCount: number): void;
    onProgress(fraction: number): void;
  },
): Promise<BandInspection> {
  return runBandTask(context, async signal => {
    const { bandLink, clock } = context;
    const runtime = getBandRuntime(context);
    runtime.connection = null;
    await bandLink.disconnect();
    const info = await connectWithRetries(
      context,
      band.id,
      signal,
      listeners?.onRetry,
    );
    runtime.connection = info;
    listeners?.onProgress(0);
    const readAt = clock.getTime();
    const history = await bandLink.readHistory(
      getSyncStarts({ syncPositions: {}, importFrom: 0 }),
      fraction => listeners?.onProgress(fraction),
    );
    runtime.candidate = { band, info, history, readAt };
    const earliestDataAt = findEarliestDataAt(runtime.candidate);
    return {
      earliestDataAt,
      mayHoldEarlierData:
        earliestDataAt !== null || history.incompleteSeries.length > 0,
    };
  });
}

function createPairedBand(
  { band, info, readAt }: PairingCandidate,
  importFrom: Timestamp,
): PairedBand {
  return applyBandInfo(
    {
      id: band.id,
      name: band.name,
      battery: null,
      supportedMetrics: [],
      memoryDays: 0,
      pairedAt: readAt,
      importFrom,
      syncPositions: {},
      lastSyncAt: readAt,
      lastReadingAt: null,
      lastMisdatedAt: null,
    },
    info,
    readAt,
  );
}

/**
 * Saves the inspected band as hers. Data from before the pairing is imported,
 * now and by later syncs, only when `isEarlierDataHers`.
 */
export async function pairBand(
  context: ServiceContext,
  { isEarlierDataHers }: { isEarlierDataHers: boolean },
): Promise<void> {
  const runtime = getBandRuntime(context);
  await runBandTask(context, async () => {
    const { candidate } = runtime;
    if (!candidate) {
      throw new Error('pairBand requires a completed inspectBand call');
    }
    const { history, readAt } = candidate;
    const importFrom = isEarlierDataHers ? 0 : readAt - LIVE_READING_AGE_MS;
    const band = createPairedBand(candidate, importFrom);
    const firstDate = toIsoDate(
      (isEarlierDataHers ? findEarliestDataAt(candidate) : null) ?? readAt,
    );
    await context.database.write(async sql => {
      await recordBandPeriod(sql, band.id, firstDate);
      await markInsightsStale(sql, firstDate);
      const now = context.clock.getTime();
      await storeHistory(sql, band, history, { readAt, now });
    });
    await updateDailyInsights(context);
    runtime.candidate = null;
    updateBandState(context, { problem: null });
    context.events.emit('change', ['insights']);
    await startBackgroundMonitor(context);
  });
  // The band can have left while she considered the question.
  if (!runtime.connection) {
    void syncBand(context);
  }
}

/** Abandons an inspection, and returns to the paired band if there is one. */
export async function cancelPairing(context: ServiceContext): Promise<void> {
  await interruptBandTasks(context);
  await syncBand(context);
}
