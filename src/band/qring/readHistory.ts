import type { BandSeries } from '../../domain/band/types';
import {
  countDaysBetween,
  MINUTE_MS,
  toIsoDate,
  type IsoDate,
} from '../../domain/dates';
import { clamp, computeMedian } from '../../domain/statistics';
import type {
  BandHistory,
  HistoryRequest,
} from '../../services/devices/bandLink';
import type { DayBlock } from './bulkHistory';
import type { Transport } from './createTransport';
import { HEART_RATE_INTERVAL_MIN } from './messages';
import type { SeriesReader } from './readSeries';
import { readBattery } from './setUpBand';

export const MEMORY_DAYS = 7;

/**
 * Days recorded before pairing follow the vendor app's interval, which no reply
 * reports reliably. The spacing of a day's samples shows it.
 */
function estimateSamplingInterval(blocks: readonly DayBlock[]): number {
  const dailyIntervals = blocks.flatMap(({ readings }) => {
    const times = readings
      .filter(({ metric }) => metric === 'hr')
      .map(({ measuredAt }) => measuredAt);
    const gaps = times
      .slice(1)
      .map((time, index) => time - (times[index] ?? 0));
    return gaps.length > 0 ? [computeMedian(gaps) / MINUTE_MS] : [];
  });
  return Math.round(Math.max(HEART_RATE_INTERVAL_MIN, ...dailyIntervals));
}

/** Reads each series in turn; one that fails does not stop the others. */
export async function readHistory(
  transport: Transport,
  readers: readonly SeriesReader[],
  { today, request }: { today: IsoDate; request: HistoryRequest },
  onProgress: (fraction: number) => void,
): Promise<BandHistory> {
  const battery = await readBattery(transport);
  const blocks: DayBlock[] = [];
  const incompleteSeries: BandSeries[] = [];
  for (const [index, { series, read }] of readers.entries()) {
    const earlierDayCount = clamp(
      countDaysBetween(toIsoDate(request[series]), today),
      0,
      MEMORY_DAYS - 1,
    );
    const result = await read({ transport, today, earlierDayCount });
    blocks.push(...result.blocks);
    if (!result.isComplete) {
      incompleteSeries.push(series);
    }
    onProgress((index + 1) / readers.length);
  }
  return {
    battery,
    incompleteSeries,
    batch: {
      readings: blocks.flatMap(block => block.readings),
      sleepSessions: blocks.flatMap(block => block.sleepSessions),
      samplingIntervalMin: estimateSamplingInterval(blocks),
    },
  };
}
