import { DAY_MS } from '../../src/domain/dates';
import { runBandTask } from '../../src/services/band/bandRuntime';
import { inspectBand, pairBand } from '../../src/services/band/pairBand';
import { syncBand } from '../../src/services/band/syncBand';
import type { ServiceContext } from '../../src/services/context';
import {
  DEFAULT_BAND_OPTIONS,
  WORN_BAND_ID,
  type FakeBand,
  type FakeBandOptions,
} from './band/fakeBands';
import type { FakeBandLink } from './createFakeBandLink';
import type { FakeClock } from './createFakeClock';

/**
 * Pairs the band with `WORN_BAND_ID` and imports its history through the real
 * services. `options` replace the two-week band's own. Returns the fake band,
 * whose fields can be changed before a later sync.
 */
export async function pairFakeBand(
  context: ServiceContext,
  bandLink: FakeBandLink,
  options?: Partial<FakeBandOptions>,
): Promise<FakeBand> {
  const band = bandLink.bands.find(({ id }) => id === WORN_BAND_ID);
  if (!band) {
    throw new Error(`bandLink.bands has no band with id "${WORN_BAND_ID}"`);
  }
  if (options) {
    Object.assign(band, DEFAULT_BAND_OPTIONS, options);
  }
  await inspectBand(context, band);
  await pairBand(context, { isEarlierDataHers: true });
  return band;
}

/** Moves `clock` forward one day at a time, with a sync after each. */
export async function syncFakeDays(
  context: ServiceContext,
  clock: Pick<FakeClock, 'advanceTime'>,
  dayCount: number,
): Promise<void> {
  for (let index = 0; index < dayCount; index += 1) {
    clock.advanceTime(DAY_MS);
    await syncBand(context);
  }
}

/** Resolves when the work that band events have started so far is done. */
export function waitForBandTasks(context: ServiceContext): Promise<void> {
  return runBandTask(context, async () => undefined);
}
