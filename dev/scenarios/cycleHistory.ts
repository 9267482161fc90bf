import { upsertCycleLogs } from '../../src/database/cycleLogRepository';
import type { CycleLog, Flow } from '../../src/domain/cycle/types';
import {
  addDays,
  countDaysBetween,
  DAY_MS,
  type IsoDate,
} from '../../src/domain/dates';
import type { Symptom } from '../../src/domain/profile/types';
import { clamp } from '../../src/domain/statistics';
import { getToday, type ServiceContext } from '../../src/services/context';
import { updatePeriods } from '../../src/services/cycle/updatePeriods';
import { updateDailyInsights } from '../../src/services/insights/updateDailyInsights';
import { buildCycleLog } from '../../test/builders/buildCycleHistory';
import {
  sampleNoise,
  USUAL_FAKE_DAY,
  type ShapeDay,
} from '../fakes/band/planFakeDay';

const PERIOD_DAYS: readonly [Flow, Symptom[]][] = [
  ['medium', ['cramps', 'backPain']],
  ['heavy', ['cramps', 'lowEnergy']],
  ['medium', []],
  ['light', []],
  ['light', []],
];

const LUTEAL_DAYS = 13;
const LUTEAL_RISE_C = 0.33;

/** Returns the starts of cycles of `lengths`, oldest first, followed by `lastStart`. */
export function listStarts(
  lengths: readonly number[],
  lastStart: IsoDate,
): IsoDate[] {
  return lengths.reduceRight(
    (starts, length) => [addDays(starts[0] ?? lastStart, -length), ...starts],
    [lastStart],
  );
}

/** Stores `logs` up to today in one transaction, which is much faster than saving each. */
export async function seedCycleLogs(
  context: ServiceContext,
  logs: readonly CycleLog[],
): Promise<void> {
  const pastLogs = logs.filter(log => log.date <= getToday(context));
  const [firstDate] = pastLogs.map(log => log.date).sort();
  if (firstDate) {
    await context.database.write(async sql => {
      await upsertCycleLogs(sql, pastLogs);
      await updatePeriods(sql, firstDate);
    });
    await updateDailyInsights(context);
  }
}

/** Logs a five-day period from each of `starts`. */
export function seedPeriods(
  context: ServiceContext,
  starts: readonly IsoDate[],
): Promise<void> {
  return seedCycleLogs(
    context,
    starts.flatMap(start =>
      PERIOD_DAYS.map(([flow, symptoms], index) =>
        buildCycleLog(addDays(start, index), flow, symptoms),
      ),
    ),
  );
}

/**
 * Shapes a fake band's nights around an ovulation 13 days before each period,
 * with night-to-night noise of about 0.17 °C and a slow drift.
 * `nextStarts` includes the period that is still to come.
 */
export function shapeOvulatoryNights(nextStarts: readonly IsoDate[]): ShapeDay {
  return date => {
    const dayIndex = Date.parse(date) / DAY_MS;
    const nextStart = nextStarts.find(start => start > date);
    const lutealDay = nextStart
      ? LUTEAL_DAYS + 1 - countDaysBetween(date, nextStart)
      : 0;
    const lutealShare = clamp(lutealDay / 3, 0, 1);
    const noise =
      0.4 * sampleNoise(dayIndex, 26) +
      0.15 * sampleNoise(Math.floor(dayIndex / 4), 27);
    return {
      skinTemp: USUAL_FAKE_DAY.skinTemp + LUTEAL_RISE_C * lutealShare + noise,
      rhr: Math.round(
        USUAL_FAKE_DAY.rhr + 3 * lutealShare + 3 * sampleNoise(dayIndex, 23),
      ),
      hrv: Math.round(
        USUAL_FAKE_DAY.hrv * (1 - 0.1 * lutealShare) +
          8 * sampleNoise(dayIndex, 24),
      ),
    };
  };
}
