import type { BandSeries } from '../../domain/band/types';
import { addDays, type IsoDate } from '../../domain/dates';
import type { Reading } from '../../domain/readings/types';
import {
  decodeSleepPayload,
  decodeSpo2Payload,
  decodeTemperaturePayload,
  type BulkDecoder,
  type DayBlock,
} from './bulkHistory';
import {
  decodeHeartRateDay,
  decodeHrvDay,
  decodeStepsDay,
  hasLastPacket,
  hasLastStepsRow,
} from './commandHistory';
import type { CommandRequest, Transport } from './createTransport';
import {
  buildHeartRateRequest,
  buildStepsRequest,
  BulkType,
  Command,
} from './messages';

const ALL_DAYS = 0xff;

interface SeriesQuery {
  transport: Transport;
  today: IsoDate;
  /** The number of days before `today` to include. */
  earlierDayCount: number;
}

interface SeriesResult {
  blocks: DayBlock[];
  isComplete: boolean;
}

/** Reads the newest day first, so that a bad old day cannot hold back today. */
async function readEachDay(
  { transport, earlierDayCount }: SeriesQuery,
  buildRequest: (daysAgo: number) => CommandRequest<Reading[]>,
): Promise<SeriesResult> {
  const blocks: DayBlock[] = [];
  for (let daysAgo = 0; daysAgo <= earlierDayCount; daysAgo += 1) {
    const readings = await transport.request(buildRequest(daysAgo));
    if (!readings) {
      return { blocks, isComplete: false };
    }
    blocks.push({ daysAgo, readings, sleepSessions: [] });
  }
  return { blocks, isComplete: true };
}

async function readBulk(
  { transport, today, earlierDayCount }: SeriesQuery,
  [type, ...payload]: [number, ...number[]],
  decode: BulkDecoder,
): Promise<SeriesResult> {
  const payloads = await transport.requestBulk(
    { type, payload: Uint8Array.from(payload) },
    reply => {
      const blocks = decode(reply, today);
      return blocks.length === 0 || blocks.some(block => block.daysAgo === 0);
    },
  );
  return {
    blocks: (payloads ?? [])
      .flatMap(reply => decode(reply, today))
      .filter(block => block.daysAgo <= earlierDayCount),
    isComplete: payloads !== null,
  };
}

async function readSleep(query: SeriesQuery): Promise<SeriesResult> {
  const result = await readBulk(
    query,
    [BulkType.sleep, ALL_DAYS, 0x01],
    decodeSleepPayload,
  );
  // Firmware differs in which of the two forms it answers.
  return result.isComplete
    ? result
    : readBulk(query, [BulkType.sleep, ALL_DAYS], decodeSleepPayload);
}

async function readTemperature(query: SeriesQuery): Promise<SeriesResult> {
  const blocks = new Map<number, DayBlock>();
  let isComplete = true;
  async function readDays(earlierDayCount: number): Promise<void> {
    const result = await readBulk(
      query,
      [BulkType.temperature, earlierDayCount],
      decodeTemperaturePayload,
    );
    result.blocks.forEach(block => blocks.set(block.daysAgo, block));
    isComplete &&= result.isComplete;
  }

  await readDays(query.earlierDayCount);
  // Each day has its own frame, and a lost frame looks like a day without data.
  if (isComplete && blocks.size <= query.earlierDayCount) {
    await readDays(query.earlierDayCount);
  }
  // Some firmware leaves today out of a request for earlier days.
  if (query.earlierDayCount > 0 && !blocks.has(0)) {
    await readDays(0);
  }
  return {
    blocks: [...blocks.values()].sort((a, b) => b.daysAgo - a.daysAgo),
    isComplete,
  };
}

export interface SeriesReader {
  series: BandSeries;
  channel: 'command' | 'bulk';
  read(query: SeriesQuery): Promise<SeriesResult>;
}

export const SERIES_READERS: readonly SeriesReader[] = [
  {
    series: 'steps',
    channel: 'command',
    read: query =>
      readEachDay(query, daysAgo => ({
        content: buildStepsRequest(daysAgo),
        isComplete: hasLastStepsRow,
        decode: decodeStepsDay,
      })),
  },
  {
    series: 'hr',
    channel: 'command',
    read: query =>
      readEachDay(query, daysAgo => {
        const date = addDays(query.today, -daysAgo);
        return {
          content: buildHeartRateRequest(date),
          isComplete: hasLastPacket,
          decode: frames => decodeHeartRateDay(frames, date),
        };
      }),
  },
  {
    series: 'hrv',
    channel: 'command',
    read: query =>
      readEachDay(query, daysAgo => ({
        content: [Command.hrvHistory, daysAgo],
        isComplete: hasLastPacket,
        decode: frames => decodeHrvDay(frames, query.today, daysAgo),
      })),
  },
  { series: 'sleep', channel: 'bulk', read: readSleep },
  {
    series: 'spo2',
    channel: 'bulk',
    read: query =>
      readBulk(query, [BulkType.spo2, ALL_DAYS], decodeSpo2Payload),
  },
  { series: 'skinTemp', channel: 'bulk', read: readTemperature },
];
