import {
  getDayStart,
  MINUTE_MS,
  MINUTES_PER_DAY,
  type IsoDate,
} from '../../domain/dates';
import type { BandMetric, Reading } from '../../domain/readings/types';

/** Dates `slots` from the midnight of `date`. A slot of 0 was not measured. */
export function convertSlots(
  metric: BandMetric,
  date: IsoDate,
  intervalMin: number,
  slots: readonly number[],
): Reading[] {
  const dayStart = getDayStart(date);
  const slotCount = intervalMin > 0 ? MINUTES_PER_DAY / intervalMin : 0;
  return slots
    .slice(0, Math.ceil(slotCount))
    .map((value, index) => ({
      metric,
      measuredAt: dayStart + index * intervalMin * MINUTE_MS,
      value,
    }))
    .filter(reading => reading.value !== 0);
}
