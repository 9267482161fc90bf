import fc from 'fast-check';
import {
  addDays,
  getDayStart,
  HOUR_MS,
  MINUTE_MS,
  type Timestamp,
} from '../../../src/domain/dates';
import type { ReadingBatch } from '../../../src/domain/readings/types';
import { buildBatch } from '../../builders/buildReadingBatch';
import { buildDaysBatch, type BandDay } from '../../storeBandDays';

export const DAY_COUNT = 24;
export const getDate = (dayIndex: number) => addDays('2027-02-01', dayIndex);

/** The baseline is ready by then. */
const FIRST_SPELL_INDEX = 9;

const spellArbitrary = fc.record({
  firstIndex: fc.integer({ min: FIRST_SPELL_INDEX, max: DAY_COUNT - 3 }),
  dayCount: fc.integer({ min: 3, max: 11 }),
});

/** Her body has at most one episode of each kind. */
export const wearerArbitrary = fc.record({
  raisedPulse: spellArbitrary,
  shortSleep: spellArbitrary,
  spo2DropIndex: fc.nat(DAY_COUNT - 1),
  firstWarmIndex: fc.integer({ min: 8, max: DAY_COUNT }),
  unwornIndex: fc.nat(FIRST_SPELL_INDEX - 1),
});

export type Wearer =
  typeof wearerArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function isInSpell(
  { firstIndex, dayCount }: Wearer['shortSleep'],
  index: number,
) {
  return index >= firstIndex && index < firstIndex + dayCount;
}

function buildDay(wearer: Wearer, index: number): BandDay {
  if (index === wearer.unwornIndex) {
    return { wearHours: 0 };
  }
  return {
    rhr: (isInSpell(wearer.raisedPulse, index) ? 74 : 60) + (index % 2),
    skinTemp: (index >= wearer.firstWarmIndex ? 34.35 : 34) + (index % 3) / 50,
    sleepMin: (isInSpell(wearer.shortSleep, index) ? 270 : 420) + (index % 4),
    wearHours: 12,
  };
}

/** Returns all that her band ever records. The drop in SpO2 spans a midnight. */
export function buildRecording(wearer: Wearer): ReadingBatch {
  const recording = buildDaysBatch(
    getDate(DAY_COUNT - 1),
    Array.from({ length: DAY_COUNT }, (_, index) => buildDay(wearer, index)),
  );
  const midnight = getDayStart(getDate(wearer.spo2DropIndex));
  for (const minute of [-10, -5, 0, 5, 10]) {
    const measuredAt = midnight + minute * MINUTE_MS;
    recording.readings.push({ metric: 'spo2', measuredAt, value: 89 });
  }
  return recording;
}

/** Returns the part of `recording` from `since` to `until`; a night in progress is cut there. */
export function sliceRecording(
  recording: ReadingBatch,
  since: Timestamp,
  until: Timestamp,
): ReadingBatch {
  return buildBatch({
    ...recording,
    readings: recording.readings.filter(
      ({ measuredAt }) => measuredAt >= since && measuredAt <= until,
    ),
    sleepSessions: recording.sleepSessions
      .filter(
        ({ startedAt, endedAt }) =>
          endedAt >= since && startedAt + HOUR_MS <= until,
      )
      .map(session => {
        const endedAt = Math.min(session.endedAt, until);
        const lightMin = (endedAt - session.startedAt) / MINUTE_MS;
        return { ...session, endedAt, lightMin };
      }),
  });
}
