import {
  buildBatch,
  buildReadings,
  buildSleepSession,
  parseIndiaTime,
} from '../../../test/builders/buildReadingBatch';
import { DAY_MS, MINUTE_MS } from '../dates';
import { validateBatch } from './validateBatch';

const NOW = parseIndiaTime('03-15 14:00');

describe('validateBatch', () => {
  it.each([
    ['hr', 30, 220],
    ['rhr', 30, 220],
    ['hrv', 1, 300],
    ['spo2', 70, 100],
    ['skinTemp', 30, 40],
    ['respRate', 4, 60],
    ['steps', 0, 200_000],
  ] as const)('keeps %s from %d to %d inclusive', (metric, min, max) => {
    const values = [min - 0.1, min, max, max + 0.1, NaN, Infinity];
    const batch = buildBatch({
      readings: buildReadings(metric, '03-15 08:00', values),
    });

    const { readings } = validateBatch(batch, NOW);

    expect(readings.map(({ value }) => value)).toEqual([min, max]);
  });

  it.each([
    ['5 minutes ahead', 5 * MINUTE_MS, 0],
    ['6 minutes ahead', 6 * MINUTE_MS, 1],
    ['90 days old', -90 * DAY_MS, 0],
    ['over 90 days old', -90 * DAY_MS - 1, 1],
    ['dated NaN', NaN, 1],
  ])('judges the date of a reading that is %s', (_, offset, misdatedCount) => {
    const batch = buildBatch({
      readings: [{ metric: 'hr', measuredAt: NOW + offset, value: 70 }],
    });

    const result = validateBatch(batch, NOW);

    expect(result.misdatedCount).toBe(misdatedCount);
    expect(result.readings).toHaveLength(1 - misdatedCount);
  });

  it.each([
    [60, 30],
    [5, 5],
    [0, 1],
    [NaN, 1],
  ])('lets a %d-minute interval cover %d minutes', (interval, expected) => {
    const batch = buildBatch({
      readings: buildReadings('hr', '03-15 08:00', [70]),
      samplingIntervalMin: interval,
    });

    expect(validateBatch(batch, NOW).readings[0]?.coverageMin).toBe(expected);
  });

  it.each([
    ['a negative stage', { deepMin: -5 }],
    ['a NaN stage', { remMin: NaN }],
    ['no sleep', { lightMin: 0 }],
    ['an end before its start', { endedAt: parseIndiaTime('03-14 22:00') }],
    ['a span over a day', { startedAt: parseIndiaTime('03-13 23:00') }],
    ['an end in the future', { endedAt: parseIndiaTime('03-15 15:00') }],
  ])('drops a sleep session with %s', (_, overrides) => {
    const session = buildSleepSession('03-14 23:00', '03-15 06:00', overrides);

    const result = validateBatch(buildBatch({ sleepSessions: [session] }), NOW);

    expect(result.sleepSessions).toEqual([]);
  });
});
