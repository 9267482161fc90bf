import {
  DAY_MS,
  parseClockTime,
  toClockTime,
  type ClockTime,
  type IsoDate,
} from '../../../src/domain/dates';

/** What the wearer's body does on one date and in the night that ends on it. */
export interface FakeDay {
  rhr: number;
  hrv: number;
  skinTemp: number;
  respRate: number;
  spo2: number;
  /** From 18:00 on, it means the evening before the date. */
  sleepStart: ClockTime;
  /** Minutes asleep; 0 records no session. */
  sleepMin: number;
  awakeMin: number;
  /** The band is worn for this many hours from midnight. */
  wearHours: number;
  steps: number;
}

export type ShapeDay = (date: IsoDate) => Partial<FakeDay> | undefined;

/** The values of every noiseless day, and the means of the noisy ones. */
export const USUAL_FAKE_DAY: FakeDay = {
  rhr: 60,
  hrv: 45,
  skinTemp: 34.2,
  respRate: 15,
  spo2: 97,
  sleepStart: '23:00',
  sleepMin: 420,
  awakeMin: 30,
  wearHours: 24,
  steps: 6400,
};

/** Returns a value in (-1, 1) with sd 0.41, fixed by `index` and `channel`. */
export function sampleNoise(index: number, channel: number): number {
  let hash = Math.imul(index, 0x9e3779b1) ^ Math.imul(channel + 1, 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 16), 0x7feb352d);
  hash = Math.imul(hash ^ (hash >>> 15), 0x846ca68b);
  hash ^= hash >>> 16;
  return ((hash >>> 16) - (hash & 0xffff)) / 0x10000;
}

/** `noiseScale` is 1 for night-to-night variation and 0 for exact values. */
export function planFakeDay(date: IsoDate, noiseScale: number): FakeDay {
  const dayIndex = Date.parse(date) / DAY_MS;
  const getOffset = (channel: number, amplitude: number): number =>
    sampleNoise(dayIndex, channel) * amplitude * noiseScale;
  const usual = USUAL_FAKE_DAY;
  return {
    rhr: usual.rhr + Math.round(getOffset(1, 3)),
    hrv: usual.hrv + Math.round(getOffset(2, 8)),
    skinTemp: usual.skinTemp + getOffset(3, 0.15),
    respRate: usual.respRate + getOffset(4, 0.7),
    spo2: usual.spo2 + getOffset(5, 0.8),
    sleepStart: toClockTime(
      parseClockTime(usual.sleepStart) + Math.round(getOffset(6, 35)),
    ),
    sleepMin: usual.sleepMin + Math.round(getOffset(7, 40)),
    awakeMin: usual.awakeMin + Math.round(getOffset(8, 14)),
    wearHours: usual.wearHours,
    steps: usual.steps + Math.round(getOffset(9, 3500)),
  };
}
