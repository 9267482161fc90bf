/** An Asia/Kolkata calendar day as `YYYY-MM-DD`. String order is date order. */
export type IsoDate = string;

/** An Asia/Kolkata wall-clock time as `HH:mm`. */
export type ClockTime = string;

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 24 * 60;

/** India has no daylight saving, so a fixed offset defines every day boundary. */
export const INDIA_OFFSET_MS = 330 * MINUTE_MS;

export function toIsoDate(timestamp: Timestamp): IsoDate {
  return new Date(timestamp + INDIA_OFFSET_MS).toISOString().slice(0, 10);
}

export function getDayStart(date: IsoDate): Timestamp {
  return Date.parse(date) - INDIA_OFFSET_MS;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(getDayStart(date) + dayCount * DAY_MS);
}

/** Returns `lastDate - firstDate` in days; negative when `lastDate` is earlier. */
export function countDaysBetween(
  firstDate: IsoDate,
  lastDate: IsoDate,
): number {
  return (Date.parse(lastDate) - Date.parse(firstDate)) / DAY_MS;
}

/** Returns every date from `firstDate` to `lastDate`, both included. */
export function listDates(firstDate: IsoDate, lastDate: IsoDate): IsoDate[] {
  const length = countDaysBetween(firstDate, lastDate) + 1;
  return Array.from({ length }, (_, index) => addDays(firstDate, index));
}

export function getMinuteOfDay(timestamp: Timestamp): number {
  return Math.floor(((timestamp + INDIA_OFFSET_MS) % DAY_MS) / MINUTE_MS);
}

/** Returns the minutes after midnight. */
export function parseClockTime(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** `minuteOfDay` wraps around midnight in both directions. */
export function toClockTime(minuteOfDay: number): ClockTime {
  return new Date(minuteOfDay * MINUTE_MS).toISOString().slice(11, 16);
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: IsoDate): number {
  return new Date(date).getUTCDay();
}

/** Returns the first day of the month that is `monthOffset` months after `date`. */
export function getMonthStart(date: IsoDate, monthOffset = 0): IsoDate {
  const year = Number(date.slice(0, 4));
  const monthIndex = Number(date.slice(5, 7)) - 1;
  return toIsoDate(Date.UTC(year, monthIndex + monthOffset));
}
