import { INDIA_OFFSET_MS, MINUTE_MS, type Timestamp } from '../domain/dates';

/** Year, month, day, hour, minute and second on a band's clock, which shows Indian time. */
type WallClockFields = [number, number, number, number, number, number];

export function toWallClock(timestamp: Timestamp): WallClockFields {
  const date = new Date(timestamp + INDIA_OFFSET_MS);
  return [
    date.getUTCFullYear(),
    date.getUTCMonth() + 1,
    date.getUTCDate(),
    date.getUTCHours(),
    date.getUTCMinutes(),
    date.getUTCSeconds(),
  ];
}

/** Returns null when `fields` name no real date and time. */
export function fromWallClock(fields: WallClockFields): Timestamp | null {
  const [year, month, ...rest] = fields;
  const timestamp = Date.UTC(year, month - 1, ...rest) - INDIA_OFFSET_MS;
  return toWallClock(timestamp).join() === fields.join() ? timestamp : null;
}

/** Live readings are dated to their minute, so each metric stores one a minute. */
export function floorToMinute(timestamp: Timestamp): Timestamp {
  return timestamp - (timestamp % MINUTE_MS);
}
