import type { BandSeries } from '../../domain/band/types';
import { SECOND_MS, type IsoDate, type Timestamp } from '../../domain/dates';
import type { BandEvent } from '../../services/devices/bandLink';
import { encodeUint, hasBit, readUint, toPercent } from '../bytes';
import { toWallClock } from '../wallClock';

/** The only commands that are sent. Others reset the band or rewrite its firmware. */
export const Command = {
  setTime: 0x01,
  battery: 0x03,
  heartRateHistory: 0x15,
  heartRateSetting: 0x16,
  spo2Setting: 0x2c,
  hrvSetting: 0x38,
  hrvHistory: 0x39,
  temperatureSetting: 0x3a,
  stepsHistory: 0x43,
  startSpot: 0x69,
  stopSpot: 0x6a,
} as const;

export const BulkType = { temperature: 0x25, sleep: 0x27, spo2: 0x2a } as const;

export const HEART_RATE_INTERVAL_MIN = 5;

const EVENT_COMMAND = 0x73;
const NEW_DATA_EVENTS = [0x01, 0x03, 0x04];
const BATTERY_EVENT = 0x0c;
const SPOT_SPO2 = 0x03;
const LANGUAGE_ENGLISH = 0x01;
const READ = 0x01;
const WRITE = 0x02;
const ON = 0x01;

export const START_SPO2_REQUEST = [Command.startSpot, SPOT_SPO2, 0x01];
export const STOP_SPO2_REQUEST = [Command.stopSpot, SPOT_SPO2];

function encodeBcd(value: number): number {
  return (Math.floor(value / 10) % 10) * 16 + (value % 10);
}

export function buildSetTimeRequest(now: Timestamp): number[] {
  return [
    Command.setTime,
    ...toWallClock(now).map(encodeBcd),
    LANGUAGE_ENGLISH,
  ];
}

/** The band takes its local midnight encoded as if it were UTC. */
export function buildHeartRateRequest(date: IsoDate): number[] {
  return [
    Command.heartRateHistory,
    ...encodeUint(Date.parse(date) / SECOND_MS, 4),
  ];
}

export function buildStepsRequest(daysAgo: number): number[] {
  // The fixed bytes select all 96 quarter-hours of the day.
  return [Command.stepsHistory, daysAgo, 0x0f, 0x00, 0x5f, 0x01];
}

/** A periodic measurement; the band records nothing while it is off. */
export interface MeasurementSetting {
  series: BandSeries;
  readRequest: number[];
  isEnabled(reply: Uint8Array): boolean;
  /** The requests to try in order, given the reply to `readRequest`. */
  buildEnableRequests(reply: Uint8Array): number[][];
}

export const MEASUREMENT_SETTINGS: readonly MeasurementSetting[] = [
  {
    series: 'hr',
    readRequest: [Command.heartRateSetting, READ],
    isEnabled: reply => reply[2] === ON && reply[3] === HEART_RATE_INTERVAL_MIN,
    // Newer firmware stays off unless bytes 4 to 7 are written back.
    buildEnableRequests: reply => [
      [
        Command.heartRateSetting,
        WRITE,
        ON,
        HEART_RATE_INTERVAL_MIN,
        ...reply.subarray(4, 8),
      ],
    ],
  },
  {
    series: 'spo2',
    readRequest: [Command.spo2Setting, READ],
    isEnabled: reply => reply[2] === ON,
    buildEnableRequests: () => [[Command.spo2Setting, WRITE, ON]],
  },
  {
    series: 'hrv',
    readRequest: [Command.hrvSetting, READ],
    isEnabled: reply => reply[2] === ON,
    // The second form is the vendor app's; its last two bytes are undocumented.
    buildEnableRequests: () => [
      [Command.hrvSetting, WRITE, ON],
      [Command.hrvSetting, WRITE, ON, 0x0a, 0x60],
    ],
  },
  {
    series: 'skinTemp',
    readRequest: [Command.temperatureSetting, 0x03, READ],
    isEnabled: reply => reply[3] === ON,
    buildEnableRequests: () => [[Command.temperatureSetting, 0x03, WRITE, ON]],
  },
];

/** Decodes the reply to the set-time request. */
export function decodeCapabilities(reply: Uint8Array): BandSeries[] {
  const capabilities: [BandSeries, boolean][] = [
    ['hr', true],
    ['steps', true],
    ['hrv', hasBit(readUint(reply, 14), 5)],
    ['spo2', hasBit(readUint(reply, 4), 1)],
    ['skinTemp', reply[1] === 1],
    ['sleep', reply[9] === 1],
  ];
  return capabilities
    .filter(([, isPresent]) => isPresent)
    .map(([series]) => series);
}

export function decodeBatteryReply(reply: Uint8Array): number | null {
  return toPercent(reply[1]);
}

/** `value` is 0 until the measurement is ready. */
export function decodeSpotReply(reply: Uint8Array): {
  isWorn: boolean;
  value: number;
} {
  return { isWorn: reply[2] === 0, value: readUint(reply, 3) };
}

/** Returns null for a frame that is not an event that the app acts on. */
export function decodeEvent(frame: Uint8Array): BandEvent | null {
  if (frame[0] !== EVENT_COMMAND) {
    return null;
  }
  if (frame[1] === BATTERY_EVENT) {
    const percent = toPercent(frame[2]);
    return percent === null ? null : { type: 'battery', percent };
  }
  return NEW_DATA_EVENTS.includes(readUint(frame, 1))
    ? { type: 'newData' }
    : null;
}
