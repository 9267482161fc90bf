import type { Timestamp } from '../dates';
import { BAND_METRICS, type ReadingSeries, type StoredReading } from './types';

/** From `start` up to but not including `end`. */
export interface TimeRange {
  start: Timestamp;
  end: Timestamp;
}

function groupByMetric(readings: readonly StoredReading[]): ReadingSeries {
  const series: ReadingSeries = {
    hr: [],
    hrv: [],
    rhr: [],
    spo2: [],
    skinTemp: [],
    respRate: [],
    steps: [],
  };
  for (const reading of readings) {
    series[reading.metric].push(reading);
  }
  return series;
}

/** A step count only grows, so a lower one is an outdated copy. */
function supersedes(reading: StoredReading, stored: StoredReading): boolean {
  return reading.metric === 'steps'
    ? reading.value > stored.value
    : reading.value !== stored.value ||
        reading.coverageMin !== stored.coverageMin;
}

/**
 * Returns all readings as series, and those that `incoming` added or changed.
 * `changedReadings` keeps the order in which it must be written.
 */
export function mergeReadings(
  stored: readonly StoredReading[],
  incoming: readonly StoredReading[],
): { series: ReadingSeries; changedReadings: StoredReading[] } {
  const series = groupByMetric(stored);
  const incomingSeries = groupByMetric(incoming);
  const changedReadings: StoredReading[] = [];

  for (const metric of BAND_METRICS) {
    const readingsByTime = new Map<Timestamp, StoredReading>();
    for (const reading of series[metric]) {
      readingsByTime.set(reading.measuredAt, reading);
    }
    for (const reading of incomingSeries[metric]) {
      const existing = readingsByTime.get(reading.measuredAt);
      if (!existing || supersedes(reading, existing)) {
        readingsByTime.set(reading.measuredAt, reading);
        changedReadings.push(reading);
      }
    }
    series[metric] = Array.from(readingsByTime.values()).sort(
      (left, right) => left.measuredAt - right.measuredAt,
    );
  }
  return { series, changedReadings };
}

/** Returns the index of the first reading at or after `time`, by binary search. */
function findLowerBound(
  readings: readonly StoredReading[],
  time: Timestamp,
): number {
  let lowIndex = 0;
  let highIndex = readings.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if ((readings[middleIndex]?.measuredAt ?? Infinity) < time) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

/** `readings` must be ordered by time. */
export function sliceReadings(
  readings: readonly StoredReading[],
  { start, end }: TimeRange,
): StoredReading[] {
  return readings.slice(
    findLowerBound(readings, start),
    findLowerBound(readings, end),
  );
}
