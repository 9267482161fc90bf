import { SECOND_MS, type Timestamp } from '../../domain/dates';
import type { BandMetric, Reading } from '../../domain/readings/types';
import { isInPhysicalRange } from '../../domain/readings/validateBatch';
import { floorToMinute } from '../wallClock';

/** A longer silence can hide beats, so the intervals around it are not successive. */
const MAX_NOTIFICATION_GAP_MS = 3 * SECOND_MS;
/** A larger change from one interval to the next is a missed or extra beat. */
const MAX_RR_CHANGE = 0.25;
const MIN_RR_DIFFERENCE_COUNT = 10;

interface Bucket {
  metric: BandMetric;
  measuredAt: Timestamp;
  /** For `hrv`, the sum of squared differences between successive intervals. */
  sum: number;
  count: number;
}

/** Reduces a stream of samples to one reading per metric and minute. */
export interface MinuteAggregator {
  addSample(metric: BandMetric, value: number | null, time: Timestamp): void;
  addRrIntervals(intervalsMs: readonly number[], time: Timestamp): void;
  /** Marks a loss of contact: the next interval does not follow the last one. */
  breakRrSequence(): void;
  /** Removes and returns the readings of every minute but that of `now`. */
  takeFinishedReadings(now: Timestamp): Reading[];
  /** Returns the readings so far; those of the current minute can still change. */
  listReadings(): Reading[];
}

function toReadings({ metric, measuredAt, sum, count }: Bucket): Reading[] {
  if (metric !== 'hrv') {
    return [{ metric, measuredAt, value: sum / count }];
  }
  const rmssd = Math.sqrt(sum / count);
  return count >= MIN_RR_DIFFERENCE_COUNT
    ? [{ metric, measuredAt, value: rmssd }]
    : [];
}

export function createMinuteAggregator(): MinuteAggregator {
  let buckets: Bucket[] = [];
  let previousRr: { intervalMs: number; time: Timestamp } | null = null;

  function addToBucket(
    metric: BandMetric,
    value: number,
    time: Timestamp,
  ): void {
    const measuredAt = floorToMinute(time);
    const bucket = buckets.find(
      entry => entry.metric === metric && entry.measuredAt === measuredAt,
    );
    if (bucket) {
      bucket.sum += value;
      bucket.count += 1;
    } else {
      buckets.push({ metric, measuredAt, sum: value, count: 1 });
    }
  }

  return {
    addSample(metric, value, time) {
      // An impossible sample must go before it is averaged into a possible mean.
      if (value !== null && isInPhysicalRange(metric, value)) {
        addToBucket(metric, value, time);
      }
    },

    addRrIntervals(intervalsMs, time) {
      for (const intervalMs of intervalsMs) {
        if (previousRr && time - previousRr.time <= MAX_NOTIFICATION_GAP_MS) {
          const difference = Math.abs(intervalMs - previousRr.intervalMs);
          if (difference < MAX_RR_CHANGE * previousRr.intervalMs) {
            addToBucket('hrv', difference ** 2, time);
          }
        }
        previousRr = { intervalMs, time };
      }
    },

    breakRrSequence() {
      previousRr = null;
    },

    takeFinishedReadings(now) {
      const minute = floorToMinute(now);
      const finished = buckets.filter(bucket => bucket.measuredAt !== minute);
      buckets = buckets.filter(bucket => bucket.measuredAt === minute);
      return finished.flatMap(toReadings);
    },

    listReadings: () => buckets.flatMap(toReadings),
  };
}
