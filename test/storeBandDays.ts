import { seedProfile, type ProfileSeed } from '../dev/scenarios/seedProfile';
import {
  addDays,
  getDayStart,
  HOUR_MS,
  MINUTE_MS,
  type IsoDate,
} from '../src/domain/dates';
import type { Reading, ReadingBatch } from '../src/domain/readings/types';
import { getToday, type ServiceContext } from '../src/services/context';
import { loadDailySnapshot } from '../src/services/insights/loadDailySnapshot';
import { storeReadingBatch } from '../src/services/insights/storeReadingBatch';
import { updateDailyInsights } from '../src/services/insights/updateDailyInsights';
import { buildBatch, parseIndiaTime } from './builders/buildReadingBatch';
import { createTestContext } from './createTestContext';

export interface BandDay {
  rhr?: number;
  skinTemp?: number;
  /** The session ends at 06:30. */
  sleepMin?: number;
  /** From midnight; 13 by default. */
  wearHours?: number;
}

/** Returns a context with a profile, at `time` in the form of `parseIndiaTime`. */
export async function createProfileContext(
  time = '03-15 14:00',
  seed: ProfileSeed = {},
) {
  const context = await createTestContext({ time: parseIndiaTime(time) });
  await seedProfile(context, seed);
  return context;
}

export function buildDayBatch(date: IsoDate, day: BandDay): ReadingBatch {
  const { rhr = 60, skinTemp, sleepMin, wearHours = 13 } = day;
  const dayStart = getDayStart(date);
  const readings: Reading[] = Array.from(
    { length: wearHours * 2 },
    (_, index) => ({
      metric: 'hr',
      measuredAt: dayStart + index * 30 * MINUTE_MS,
      value: rhr,
    }),
  );
  if (skinTemp !== undefined) {
    const measuredAt = dayStart + 5 * HOUR_MS;
    readings.push({ metric: 'skinTemp', measuredAt, value: skinTemp });
  }
  const endedAt = dayStart + 6.5 * HOUR_MS;
  const sleepSessions = (sleepMin ? [sleepMin] : []).map(lightMin => ({
    startedAt: endedAt - lightMin * MINUTE_MS,
    endedAt,
    lightMin,
    remMin: 0,
    deepMin: 0,
    awakeMin: 0,
  }));
  return { readings, sleepSessions, samplingIntervalMin: 30 };
}

/** Returns one batch of consecutive `days`, the last of which is `lastDate`. */
export function buildDaysBatch(lastDate: IsoDate, days: readonly BandDay[]) {
  const batches = days.map((day, index) =>
    buildDayBatch(addDays(lastDate, index + 1 - days.length), day),
  );
  return buildBatch({
    readings: batches.flatMap(batch => batch.readings),
    sleepSessions: batches.flatMap(batch => batch.sleepSessions),
    samplingIntervalMin: 30,
  });
}

/** Stores a batch and updates the insights, as a sync does. */
export async function storeBatch(
  context: ServiceContext,
  batch: Partial<ReadingBatch>,
) {
  const result = await context.database.write(sql =>
    storeReadingBatch(sql, buildBatch(batch), context.clock.getTime()),
  );
  await updateDailyInsights(context);
  return result;
}

/** Stores consecutive `days`, the last of which is today. */
export function storeBandDays(
  context: ServiceContext,
  days: readonly BandDay[],
) {
  return storeBatch(context, buildDaysBatch(getToday(context), days));
}

export function loadSnapshot({ database, clock }: ServiceContext) {
  return database.read(sql => loadDailySnapshot(sql, clock.getTime()));
}
