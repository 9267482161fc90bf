import {
  addDays,
  getDayStart,
  HOUR_MS,
  listDates,
  MINUTE_MS,
  MINUTES_PER_DAY,
  parseClockTime,
  toIsoDate,
  type IsoDate,
  type Timestamp,
} from '../../../src/domain/dates';
import type {
  BandMetric,
  Reading,
  ReadingBatch,
  SleepSession,
} from '../../../src/domain/readings/types';
import { computeSum } from '../../../src/domain/statistics';
import {
  planFakeDay,
  sampleNoise,
  type FakeDay,
  type ShapeDay,
} from './planFakeDay';

export const FAKE_SAMPLING_INTERVAL_MIN = 5;

const EVENING_START_MIN = 18 * 60;

/** Relative activity in each hour: a morning walk, errands, an evening walk. */
const HOURLY_ACTIVITY = [
  0, 0, 0, 0, 0, 0, 1, 12, 9, 6, 4, 4, 5, 6, 3, 3, 5, 9, 14, 10, 6, 3, 0, 0,
];
const TOTAL_ACTIVITY = computeSum(HOURLY_ACTIVITY);

interface Night extends FakeDay {
  date: IsoDate;
  startedAt: Timestamp;
  endedAt: Timestamp;
}

function planNight(
  date: IsoDate,
  shapeDay: ShapeDay,
  noiseScale: number,
): Night {
  const day = { ...planFakeDay(date, noiseScale), ...shapeDay(date) };
  const clockMin = parseClockTime(day.sleepStart);
  const startMin =
    clockMin >= EVENING_START_MIN ? clockMin - MINUTES_PER_DAY : clockMin;
  const startedAt = getDayStart(date) + startMin * MINUTE_MS;
  const endedAt = startedAt + (day.sleepMin + day.awakeMin) * MINUTE_MS;
  return { ...day, date, startedAt, endedAt };
}

/** A night in progress at `now` is reported as far as it has gone. */
function buildSession(
  night: Night,
  now: Timestamp,
  noiseScale: number,
): SleepSession {
  const { startedAt } = night;
  const endedAt = Math.min(night.endedAt, now - (now % MINUTE_MS));
  const fraction = (endedAt - startedAt) / (night.endedAt - startedAt);
  const sleepMin = Math.round(night.sleepMin * fraction);
  const shift = sampleNoise(startedAt / MINUTE_MS, 10) * 0.04 * noiseScale;
  const deepMin = Math.round(sleepMin * (0.2 + shift));
  const remMin = Math.round(sleepMin * (0.22 - shift / 2));
  return {
    startedAt,
    endedAt,
    deepMin,
    remMin,
    lightMin: sleepMin - deepMin - remMin,
    awakeMin: (endedAt - startedAt) / MINUTE_MS - sleepMin,
  };
}

function sampleSlot(
  measuredAt: Timestamp,
  today: Night,
  tomorrow: Night,
  noiseScale: number,
): Reading[] {
  const minute = (measuredAt - getDayStart(today.date)) / MINUTE_MS;
  const night = measuredAt >= tomorrow.startedAt ? tomorrow : today;
  const progress =
    (measuredAt - night.startedAt) / (night.endedAt - night.startedAt);
  const isAsleep = progress >= 0 && progress <= 1;
  const activity = HOURLY_ACTIVITY[Math.floor(minute / 60)] ?? 0;
  const readings: Reading[] = [];

  function addReading(
    metric: BandMetric,
    mean: number,
    amplitude: number,
    decimalCount: number,
  ): void {
    const noise = sampleNoise(measuredAt / MINUTE_MS, 20 + readings.length);
    const value = mean + noise * amplitude * noiseScale;
    readings.push({
      metric,
      measuredAt,
      value: Number(value.toFixed(decimalCount)),
    });
  }

  if (isAsleep) {
    const dip = (0.7 - Math.sin(progress * Math.PI)) * 9 * noiseScale;
    addReading('hr', night.rhr + 3 + dip, 3, 0);
  } else {
    addReading('hr', night.rhr + 13 + activity * 1.5, 10, 0);
  }
  if (minute % 30 === 0) {
    addReading('hrv', night.hrv * (isAsleep ? 1 : 0.75), 7, 0);
    addReading('skinTemp', night.skinTemp - (isAsleep ? 0 : 1.4), 0.15, 2);
    addReading('spo2', night.spo2, 1.2, 0);
    if (isAsleep) {
      addReading('respRate', night.respRate, 0.8, 1);
    }
  }
  return readings;
}

/** The current hour's count grows with `now`, as on a real band. */
function sampleSteps(day: Night, now: Timestamp): Reading[] {
  return HOURLY_ACTIVITY.slice(0, day.wearHours)
    .map((activity, hour): Reading => {
      const measuredAt = getDayStart(day.date) + hour * HOUR_MS;
      const elapsed = Math.min(1, (now - measuredAt) / HOUR_MS);
      const value = (day.steps * activity * elapsed) / TOTAL_ACTIVITY;
      return { metric: 'steps', measuredAt, value: Math.round(value) };
    })
    .filter(reading => reading.value > 0);
}

/** Returns the same data for the same instants, whatever the range. */
export function generateFakeHistory(
  since: Timestamp,
  now: Timestamp,
  shapeDay: ShapeDay,
  noiseScale: number,
): ReadingBatch {
  const readings: Reading[] = [];
  const sleepSessions: SleepSession[] = [];
  for (const date of listDates(toIsoDate(since), toIsoDate(now))) {
    const today = planNight(date, shapeDay, noiseScale);
    const tomorrow = planNight(addDays(date, 1), shapeDay, noiseScale);
    const dayStart = getDayStart(date);
    const wornUntil = dayStart + today.wearHours * HOUR_MS;
    const slotMs = FAKE_SAMPLING_INTERVAL_MIN * MINUTE_MS;
    for (let time = dayStart; time < wornUntil; time += slotMs) {
      readings.push(...sampleSlot(time, today, tomorrow, noiseScale));
    }
    readings.push(...sampleSteps(today, now));

    const hasSlept = today.sleepMin > 0 && today.startedAt + slotMs < now;
    if (hasSlept && today.endedAt <= wornUntil && today.endedAt >= since) {
      sleepSessions.push(buildSession(today, now, noiseScale));
      readings.push({
        metric: 'rhr',
        measuredAt: today.endedAt,
        value: today.rhr,
      });
    }
  }
  return {
    readings: readings.filter(
      ({ measuredAt }) => measuredAt >= since && measuredAt <= now,
    ),
    sleepSessions,
    samplingIntervalMin: FAKE_SAMPLING_INTERVAL_MIN,
  };
}
