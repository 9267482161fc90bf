import {
  addDays,
  DAY_MS,
  MINUTE_MS,
  SECOND_MS,
  type IsoDate,
} from '../../domain/dates';
import type { Reading } from '../../domain/readings/types';
import { readUint } from '../bytes';
import { fromWallClock } from '../wallClock';
import { getFrameContent } from './frames';
import { convertSlots } from './slots';

// Each decoder takes the frames of one reply, and returns null when the reply
// has a gap or answers another request.

type Frames = readonly Uint8Array[];

const NO_DATA = 0xff;
const STEPS_HEADER = 0xf0;
const QUARTER_HOURS_PER_DAY = 96;

function findPacket(frames: Frames, index: number): Uint8Array | undefined {
  return frames.find(frame => frame[1] === index);
}

/** Tells whether the last frame of a heart-rate or HRV reply has arrived. */
export function hasLastPacket(frames: Frames): boolean {
  const header = findPacket(frames, 0);
  const lastIndex = header ? readUint(header, 2) - 1 : NO_DATA;
  return findPacket(frames, lastIndex) !== undefined;
}

/** The slots start at `firstOffset` in packet 1, and at offset 2 in later packets. */
function joinPackets(
  frames: Frames,
  firstOffset: number,
): { first: Uint8Array; intervalMin: number; slots: number[] } | null {
  const header = findPacket(frames, 0);
  const first = findPacket(frames, 1);
  if (!header || !first) {
    return null;
  }
  const slots = getFrameContent(first, firstOffset);
  for (let index = 2; index < readUint(header, 2); index += 1) {
    const packet = findPacket(frames, index);
    if (!packet) {
      return null;
    }
    slots.push(...getFrameContent(packet, 2));
  }
  return { first, intervalMin: readUint(header, 3), slots };
}

function isNoDataReply(frames: Frames): boolean {
  return frames.length === 1 && frames[0]?.[1] === NO_DATA;
}

export function decodeHeartRateDay(
  frames: Frames,
  date: IsoDate,
): Reading[] | null {
  if (isNoDataReply(frames)) {
    return [];
  }
  const reply = joinPackets(frames, 6);
  if (!reply) {
    return null;
  }
  // The echoed time is within the requested day, but not always its midnight.
  const echoedAt = readUint(reply.first, 2, 4) * SECOND_MS;
  return echoedAt - (echoedAt % DAY_MS) === Date.parse(date)
    ? convertSlots('hr', date, reply.intervalMin, reply.slots)
    : null;
}

export function decodeHrvDay(
  frames: Frames,
  today: IsoDate,
  daysAgo: number,
): Reading[] | null {
  if (isNoDataReply(frames)) {
    return [];
  }
  const reply = joinPackets(frames, 3);
  const date = addDays(today, -daysAgo);
  return reply?.first[2] === daysAgo
    ? convertSlots('hrv', date, reply.intervalMin, reply.slots)
    : null;
}

function isStepsRow(frame: Uint8Array): boolean {
  return frame[1] !== STEPS_HEADER && frame[1] !== NO_DATA;
}

export function hasLastStepsRow(frames: Frames): boolean {
  return (
    isNoDataReply(frames) ||
    frames.some(row => isStepsRow(row) && row[5] === readUint(row, 6) - 1)
  );
}

function readBcd(frame: Uint8Array, offset: number): number {
  const byte = readUint(frame, offset);
  return (byte >> 4) * 10 + (byte & 0x0f);
}

/** Decodes the rows that arrived, each under the date that it carries. */
export function decodeStepsRows(frames: Frames): Reading[] {
  return frames.filter(isStepsRow).flatMap((row): Reading[] => {
    const year = 2000 + readBcd(row, 1);
    const dayStart = fromWallClock([
      year,
      readBcd(row, 2),
      readBcd(row, 3),
      0,
      0,
      0,
    ]);
    const quarterHour = readUint(row, 4);
    if (dayStart === null || quarterHour >= QUARTER_HOURS_PER_DAY) {
      return [];
    }
    const measuredAt = dayStart + quarterHour * 15 * MINUTE_MS;
    return [{ metric: 'steps', measuredAt, value: readUint(row, 9, 2) }];
  });
}

export function decodeStepsDay(frames: Frames): Reading[] | null {
  const header = findPacket(frames, STEPS_HEADER);
  const rowIndices = new Set(frames.filter(isStepsRow).map(row => row[5]));
  return isNoDataReply(frames) || header?.[2] === rowIndices.size
    ? decodeStepsRows(frames)
    : null;
}
