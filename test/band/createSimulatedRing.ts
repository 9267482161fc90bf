import { DAY_MS, INDIA_OFFSET_MS, MINUTE_MS } from '../../src/domain/dates';
import type { Notify, SimulatedPeripheral } from './createSimulatedAdapter';
import {
  buildBulkFrame,
  buildCommandFrame,
  buildIndexedReply,
  buildSleepPayload,
  buildStepsReply,
  Stage,
  type SleepRecord,
} from './ringEncoding';

export const COMMAND_NOTIFY = '6e400003-b5a3-f393-e0a9-e50e24dcca9e';
export const BULK_SERVICE = 'de5bf728-d711-4e47-af26-65e3012a5dc7';
const COMMAND_WRITE = '6e400002-b5a3-f393-e0a9-e50e24dcca9e';
const BULK_WRITE = 'de5bf72a-d711-4e47-af26-65e3012a5dc7';
const BULK_NOTIFY = 'de5bf729-d711-4e47-af26-65e3012a5dc7';
const SPOT_DURATION_MS = 20_000;
const RETAINED_DAYS = [6, 5, 4, 3, 2, 1, 0];

/** One day in the ring's memory. Each series has one raw byte a slot. */
interface RingDay {
  hr?: number[];
  hrv?: number[];
  spo2?: number[];
  temperature?: number[];
  /** Counts by hour. */
  steps?: Record<number, number>;
  /** The sleep that ended on this day. */
  sleep?: SleepRecord[];
}

/** A full day of wear, with sleep from 23:00 to 06:30. */
export function buildRingDay(): RingDay {
  const buildSlots = (length: number, first: number, period: number) =>
    Array.from({ length }, (_, index) => first + (index % period));
  return {
    hr: buildSlots(288, 58, 17),
    hrv: buildSlots(48, 38, 7),
    spo2: buildSlots(24, 96, 3),
    temperature: buildSlots(48, 160, 5),
    steps: { 1: 30, 7: 900, 18: 2400 },
    sleep: [
      {
        startMin: 23 * 60,
        endMin: 6 * 60 + 30,
        stages: [
          [Stage.light, 240],
          [Stage.deep, 90],
          [Stage.awake, 20],
          [Stage.rem, 100],
        ],
      },
    ],
  };
}

/** A QRing-family ring with its own wall clock, which runs with `Date.now`. */
export function createSimulatedRing() {
  const getWallClock = () => Date.now() + ring.clockOffsetMs;
  const getDate = (daysAgo: number) =>
    new Date(getWallClock() - daysAgo * DAY_MS).toISOString().slice(0, 10);
  const getDay = (date: string) => ring.days[date] ?? {};
  const hasPassed = (date: string, minute: number) =>
    Date.parse(date) + minute * MINUTE_MS <= getWallClock();

  /** Pads a series to the whole day, with 0 for slots that are still to come. */
  function getSlots(date: string, slots: number[], intervalMin: number) {
    return Array.from({ length: 1440 / intervalMin }, (_, index) =>
      hasPassed(date, index * intervalMin) ? (slots[index] ?? 0) : 0,
    );
  }

  function setTime([year, month, day, hour, minute, second]: string[]) {
    const time = `20${year}-${month}-${day}T${hour}:${minute}:${second}Z`;
    ring.clockOffsetMs = Date.parse(time) - Date.now();
  }

  function answerSetting(request: number[], modeIndex: number) {
    const command = request[0]!;
    if (request[modeIndex] === 2) {
      ring.settings[command] = request.slice(modeIndex + 1, 8);
    }
    const state = request[modeIndex] === 2 ? [] : ring.settings[command]!;
    return [buildCommandFrame([...request.slice(0, modeIndex + 1), ...state])];
  }

  function answerCommand(request: number[]): number[][] {
    const [command, argument] = request as [number, number];
    const noData = [buildCommandFrame([command, 0xff])];
    switch (command) {
      case 0x01:
        setTime(Buffer.from(request.slice(1, 7)).toString('hex').match(/../g)!);
        return [[0x2f, 0xf4], ring.capabilities].map(buildCommandFrame);
      case 0x03:
        return [buildCommandFrame([command, ring.battery])];
      case 0x16:
      case 0x2c:
      case 0x38:
        return answerSetting(request, 1);
      case 0x3a:
        return answerSetting(request, 2);
      case 0x15: {
        const seconds = Buffer.from(request).readUInt32LE(1);
        const date = new Date(seconds * 1000).toISOString().slice(0, 10);
        const { hr } = getDay(date);
        const content = [
          ...request.slice(1, 5),
          ...getSlots(date, hr ?? [], 5),
        ];
        return hr ? buildIndexedReply(command, 5, content) : noData;
      }
      case 0x39: {
        const date = getDate(argument);
        const { hrv } = getDay(date);
        const content = [argument, ...getSlots(date, hrv ?? [], 30)];
        return hrv ? buildIndexedReply(command, 30, content) : noData;
      }
      case 0x43: {
        const date = getDate(argument);
        return buildStepsReply(
          Object.entries(getDay(date).steps ?? {})
            .map(([hour, count]) => ({ date, hour: Number(hour), count }))
            .filter(({ hour }) => hasPassed(date, hour * 60)),
        );
      }
      case 0x69:
        return [buildCommandFrame([command, argument, 0, 0])];
      case 0x6a:
        return [];
      default:
        return [buildCommandFrame([command | 0x80])];
    }
  }

  function answerBulk(type: number, argument: number): number[][] {
    const days = RETAINED_DAYS.map(daysAgo => {
      const date = getDate(daysAgo);
      return { daysAgo, date, ...getDay(date) };
    });
    if (type === 0x27) {
      const records = days.flatMap(({ daysAgo, date, sleep = [] }) =>
        sleep
          .filter(record => hasPassed(date, record.endMin))
          .map(record => ({ daysAgo, ...record })),
      );
      return [buildSleepPayload(records)];
    }
    if (type === 0x2a) {
      const blocks = days.flatMap(({ daysAgo, date, spo2 }) =>
        spo2 ? [daysAgo, ...getSlots(date, spo2, 60).flatMap(v => [v, v])] : [],
      );
      return [blocks];
    }
    const frames = days.flatMap(({ daysAgo, date, temperature }) =>
      temperature && daysAgo <= argument
        ? [[daysAgo, 30, ...getSlots(date, temperature, 30)]]
        : [],
    );
    return frames.length > 0 ? frames : [[0, 30]];
  }

  function handleWrite(uuid: string, request: number[], notify: Notify) {
    ring.requests.push(request);
    const override = ring.overrideReply(request);
    if (uuid === BULK_WRITE) {
      const type = request[1]!;
      const frames =
        override ??
        answerBulk(type, request[6]!).map(bytes => buildBulkFrame(type, bytes));
      frames.forEach(frame => notify(BULK_NOTIFY, frame));
      return;
    }
    (override ?? answerCommand(request)).forEach(frame =>
      notify(COMMAND_NOTIFY, frame),
    );
    if (request[0] === 0x69) {
      setTimeout(() => {
        const { spotSpo2 } = ring;
        const result = spotSpo2 === null ? [1, 0] : [0, spotSpo2];
        notify(COMMAND_NOTIFY, buildCommandFrame([0x69, 3, ...result]));
      }, SPOT_DURATION_MS);
    }
  }

  const peripheral: SimulatedPeripheral = {
    id: 'ring',
    name: 'R09_1A2B',
    services: {
      '6e40fff0-b5a3-f393-e0a9-e50e24dcca9e': [COMMAND_WRITE, COMMAND_NOTIFY],
      [BULK_SERVICE]: [BULK_WRITE, BULK_NOTIFY],
    },
    handleWrite,
  };
  const ring = Object.assign(peripheral, {
    /** The ring's wall clock minus UTC. */
    clockOffsetMs: INDIA_OFFSET_MS,
    battery: 64,
    capabilities: [0x01, 1, 0, 0, 0x02, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0x20],
    /** The bytes after the mode byte, by command. Everything starts switched off. */
    settings: { 0x16: [2, 30, 5], 0x2c: [0], 0x38: [0], 0x3a: [0] } as Record<
      number,
      number[]
    >,
    days: {} as Record<string, RingDay>,
    /** The result of a spot measurement; null means "not worn". */
    spotSpo2: 97 as number | null,
    requests: [] as number[][],
    /** Returns the frames to send in place of the normal reply. */
    overrideReply: (() => null) as (request: number[]) => number[][] | null,
  });
  return ring;
}
