import { addDays, countDaysBetween, type IsoDate } from '../../dates';
import { computeMedian } from '../../statistics';
import type { CycleHistory, NightVitals } from '../types';

/** Bounds the work on a cycle that never ends, such as the one before a pregnancy. */
export const MAX_ANALYZED_DAYS = 90;

/** Over twice the luteal rise, so ovulation does not explain it. */
const FEVER_RISE_C = 0.75;

/** A smaller rise is a fever when the pulse also rises well past the luteal 4 bpm. */
const MILD_FEVER_RISE_C = 0.3;
const FEVER_PULSE_RISE_BPM = 6.5;

export interface Night {
  cycleDay: number;
  skinTemp: number;
  rhr?: number;
}

/** Returns the cycle's nights with a temperature from one band, without those of a fever. */
export function selectNights(
  { nights: vitals, bandChangeDates }: CycleHistory,
  startDate: IsoDate,
  dayCount: number,
): Night[] {
  const lastDate = addDays(startDate, dayCount - 1);
  // Two sensors can differ by more than the luteal rise.
  const firstDate = bandChangeDates.reduce(
    (latest, date) => (date > latest && date <= lastDate ? date : latest),
    startDate,
  );
  const nights: Night[] = [];
  for (const { date, skinTemp, rhr } of sliceFrom(vitals, firstDate)) {
    if (date <= lastDate && skinTemp !== undefined) {
      nights.push({
        cycleDay: countDaysBetween(startDate, date) + 1,
        skinTemp,
        rhr,
      });
    }
  }
  return nights.length > 0 ? excludeFever(nights) : nights;
}

/** Searches from the end, so that the current cycle costs the same after any history. */
function sliceFrom(
  vitals: readonly NightVitals[],
  firstDate: IsoDate,
): NightVitals[] {
  let index = vitals.length;
  while ((vitals[index - 1]?.date ?? '') >= firstDate) {
    index -= 1;
  }
  return vitals.slice(index, index + MAX_ANALYZED_DAYS);
}

/** Also excludes the nights on which a fever of two or more nights rises and fades. */
function excludeFever(nights: readonly Night[]): Night[] {
  const medianTemp = computeMedian(nights.map(night => night.skinTemp));
  const pulses = nights
    .map(night => night.rhr)
    .filter(rhr => rhr !== undefined);
  const feverPulse =
    pulses.length > 0 ? computeMedian(pulses) + FEVER_PULSE_RISE_BPM : Infinity;
  const isFever = nights.map(
    ({ skinTemp, rhr = 0 }) =>
      skinTemp - medianTemp >=
      (rhr >= feverPulse ? MILD_FEVER_RISE_C : FEVER_RISE_C),
  );
  return nights.filter(
    (_, index) =>
      !isFever[index] &&
      !(isFever[index - 1] && isFever[index - 2]) &&
      !(isFever[index + 1] && isFever[index + 2]),
  );
}
