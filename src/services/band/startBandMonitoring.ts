import { findPairedBand, savePairedBand } from '../../database/bandRepository';
import type { PairedBand } from '../../domain/band/types';
import { MINUTE_MS } from '../../domain/dates';
import type { ReadingBatch } from '../../domain/readings/types';
import type { ServiceContext, Topic } from '../context';
import type { BandEvent } from '../devices/bandLink';
import { updateDailyInsights } from '../insights/updateDailyInsights';
import { getBandRuntime, runBandTask, updateBandState } from './bandRuntime';
import { getBandProblem } from './getBandProblem';
import { resumeBand } from './resumeBand';
import { startBackgroundMonitor } from './startBackgroundMonitor';
import { storeLiveBatch } from './storeBandData';
import { syncBand } from './syncBand';

const SYNC_INTERVAL_MS = 15 * MINUTE_MS;

/** Runs `task` in turn with the syncs, unless no band is paired. */
function runForPairedBand(
  context: ServiceContext,
  task: (band: PairedBand) => Promise<void> | void,
): void {
  runBandTask(context, async signal => {
    const band = await context.database.read(findPairedBand);
    if (band && !signal.aborted && !getBandRuntime(context).candidate) {
      await task(band);
    }
  }).catch(error => {
    updateBandState(context, { problem: getBandProblem(error) });
    context.events.emit('error', error);
  });
}

function storeReadings(context: ServiceContext, batch: ReadingBatch): void {
  runForPairedBand(context, async band => {
    await context.database.write(sql =>
      storeLiveBatch(sql, band, batch, context.clock.getTime()),
    );
    await updateDailyInsights(context);
    context.events.emit('change', ['band']);
  });
}

function storeBattery(context: ServiceContext, battery: number): void {
  runForPairedBand(context, async band => {
    await context.database.write(sql =>
      savePairedBand(sql, { ...band, battery }),
    );
    context.events.emit('change', ['band']);
  });
}

function watchForReconnection(context: ServiceContext): void {
  getBandRuntime(context).connection = null;
  runForPairedBand(context, band => {
    // A sync that ran in between can have reconnected.
    if (!getBandRuntime(context).connection) {
      updateBandState(context, { problem: 'connectionFailed' });
      context.bandLink.watchForBand(band.id);
    }
  });
}

function handleEvent(context: ServiceContext, event: BandEvent): void {
  switch (event.type) {
    case 'inRange':
    case 'newData':
      void syncBand(context);
      break;
    case 'disconnected':
      watchForReconnection(context);
      break;
    case 'battery':
      storeBattery(context, event.percent);
      break;
  }
}

/**
 * Keeps the paired band's data flowing into the database, with or without a
 * React tree. Returns the function that stops it.
 */
export function startBandMonitoring(context: ServiceContext): () => void {
  const { backgroundMonitor, bandLink, events } = context;

  // The service's notification follows her language.
  function handleChange(topics: readonly Topic[]): void {
    if (topics.includes('settings')) {
      void runBandTask(context, () => startBackgroundMonitor(context));
    }
  }

  // A Bluetooth packet wakes the CPU only briefly, and what follows it needs timers.
  const removeReadingsListener = bandLink.onReadings(batch => {
    backgroundMonitor.acquireWakeLock();
    storeReadings(context, batch);
  });
  const removeEventListener = bandLink.onEvent(event => {
    backgroundMonitor.acquireWakeLock();
    handleEvent(context, event);
  });
  backgroundMonitor.setScheduledTask(() => syncBand(context));
  events.on('change', handleChange);
  const interval = setInterval(() => syncBand(context), SYNC_INTERVAL_MS);
  void resumeBand(context);

  return () => {
    removeReadingsListener();
    removeEventListener();
    events.off('change', handleChange);
    clearInterval(interval);
  };
}
