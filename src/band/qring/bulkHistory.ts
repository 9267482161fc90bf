import {
  addDays,
  getDayStart,
  MINUTE_MS,
  MINUTES_PER_DAY,
  type IsoDate,
} from '../../domain/dates';
import type { Reading, SleepSession } from '../../domain/readings/types';
import { readUint } from '../bytes';
import { convertSlots } from './slots';

/** One day of a bulk reply. */
export interface DayBlock {
  daysAgo: number;
  readings: Reading[];
  sleepSessions: SleepSession[];
}

/** Decodes one bulk payload. No blocks means that the band has no data. */
export type BulkDecoder = (payload: Uint8Array, today: IsoDate) => DayBlock[];

const SPO2_BLOCK_LENGTH = 49;
const TEMPERATURE_BLOCK_LENGTH = 50;
const SLEEP_HEADER_LENGTH = 6;
const SLEEP_STAGES: Record<
  number,
  'lightMin' | 'deepMin' | 'remMin' | 'awakeMin'
> = { 2: 'lightMin', 3: 'deepMin', 4: 'remMin', 5: 'awakeMin' };

/** Splits `bytes` into blocks of `length`; the last one can be shorter. */
function splitBlocks(bytes: Uint8Array, length: number): Uint8Array[] {
  return Array.from({ length: Math.ceil(bytes.length / length) }, (_, index) =>
    bytes.subarray(index * length, (index + 1) * length),
  );
}

export const decodeSpo2Payload: BulkDecoder = (payload, today) =>
  splitBlocks(payload, SPO2_BLOCK_LENGTH)
    .filter(block => block.length === SPO2_BLOCK_LENGTH)
    .map(block => {
      const daysAgo = readUint(block, 0);
      // Each hour has its minimum and maximum, in an unconfirmed order.
      const slots = splitBlocks(block.subarray(1), 2).map(pair =>
        Math.min(...pair),
      );
      const readings = convertSlots(
        'spo2',
        addDays(today, -daysAgo),
        60,
        slots,
      );
      return { daysAgo, readings, sleepSessions: [] };
    });

export const decodeTemperaturePayload: BulkDecoder = (payload, today) =>
  splitBlocks(payload, TEMPERATURE_BLOCK_LENGTH).map(block => {
    const daysAgo = readUint(block, 0);
    const slots = [...block.subarray(2)].map(byte => byte && (byte + 200) / 10);
    const date = addDays(today, -daysAgo);
    const readings = convertSlots('skinTemp', date, readUint(block, 1), slots);
    return { daysAgo, readings, sleepSessions: [] };
  });

function decodeSleepRecord(
  record: Uint8Array,
  endDate: IsoDate,
): SleepSession[] {
  const startMin = readUint(record, 2, 2);
  const endMin = readUint(record, 4, 2);
  const startDate = startMin > endMin ? addDays(endDate, -1) : endDate;
  const startedAt = getDayStart(startDate) + startMin * MINUTE_MS;
  const session = {
    startedAt,
    endedAt: startedAt,
    lightMin: 0,
    deepMin: 0,
    remMin: 0,
    awakeMin: 0,
  };
  for (const pair of splitBlocks(record.subarray(SLEEP_HEADER_LENGTH), 2)) {
    const stage = SLEEP_STAGES[readUint(pair, 0)];
    const minutes = readUint(pair, 1);
    if (stage) {
      session[stage] += minutes;
      session.endedAt += minutes * MINUTE_MS;
    } else if (minutes > 0) {
      // Some firmware pads a record with bytes that are not sleep.
      break;
    }
  }
  const isValid = Math.max(startMin, endMin) <= MINUTES_PER_DAY;
  return isValid && session.endedAt > startedAt ? [session] : [];
}

export const decodeSleepPayload: BulkDecoder = (payload, today) => {
  const blocks: DayBlock[] = [];
  let rest = payload.subarray(1);
  while (
    blocks.length < readUint(payload, 0) &&
    rest.length >= SLEEP_HEADER_LENGTH
  ) {
    const daysAgo = readUint(rest, 0);
    const recordLength = 2 + readUint(rest, 1);
    const sleepSessions = decodeSleepRecord(
      rest.subarray(0, recordLength),
      addDays(today, -daysAgo),
    );
    blocks.push({ daysAgo, readings: [], sleepSessions });
    rest = rest.subarray(recordLength);
  }
  return blocks;
};
