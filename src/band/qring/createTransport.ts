import mitt from 'mitt';
import { SECOND_MS } from '../../domain/dates';
import type { BandEvent } from '../../services/devices/bandLink';
import { rejectOnAbort, waitForDelay } from '../abortable';
import type { GattCharacteristic, GattConnection } from '../types';
import {
  appendBulkChunk,
  EMPTY_BULK_STREAM,
  encodeBulkFrame,
  encodeCommandFrame,
  isValidCommandFrame,
  type BulkFrame,
} from './frames';
import { decodeEvent } from './messages';

type ChannelName = 'command' | 'bulk';

function defineChannel(
  serviceUuid: string,
  writeUuid: string,
  notifyUuid: string,
): Record<'write' | 'notify', GattCharacteristic> {
  return {
    write: { serviceUuid, uuid: writeUuid },
    notify: { serviceUuid, uuid: notifyUuid },
  };
}

export const CHANNELS = {
  command: defineChannel(
    '6e40fff0-b5a3-f393-e0a9-e50e24dcca9e',
    '6e400002-b5a3-f393-e0a9-e50e24dcca9e',
    '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
  ),
  bulk: defineChannel(
    'de5bf728-d711-4e47-af26-65e3012a5dc7',
    'de5bf72a-d711-4e47-af26-65e3012a5dc7',
    'de5bf729-d711-4e47-af26-65e3012a5dc7',
  ),
};

const FIRST_FRAME_TIMEOUT_MS = 5 * SECOND_MS;
const NEXT_FRAME_TIMEOUT_MS = 2 * SECOND_MS;
/** Ends a reply that never stops. The longest real one has about 100 notifications. */
const MAX_NOTIFICATION_COUNT = 512;
const ERROR_FLAG = 0x80;

export interface CommandRequest<Result> {
  content: readonly number[];
  /** Defaults to a reply of one frame. */
  isComplete?: (frames: Uint8Array[]) => boolean;
  /** Returns null for a reply that is not usable. */
  decode: (frames: Uint8Array[]) => Result | null;
  /** Replaces both the timeout for the first frame and the one between frames. */
  timeoutMs?: number;
}

/**
 * Requests and their replies. The band does not tag replies, so callers keep
 * one request in flight. A request is repeated once; null means that both
 * attempts failed. It rejects only when the connection fails.
 */
export interface Transport {
  request<Result>(request: CommandRequest<Result>): Promise<Result | null>;
  /** Returns the payloads of the reply, up to the one that satisfies `isLast`. */
  requestBulk(
    frame: BulkFrame,
    isLast: (payload: Uint8Array) => boolean,
  ): Promise<Uint8Array[] | null>;
  /** Sends a command whose reply is not needed. */
  send(content: readonly number[]): Promise<void>;
}

export function createTransport(
  gatt: GattConnection,
  onEvent: (event: BandEvent) => void,
): Transport {
  const notifications = mitt<Record<ChannelName, Uint8Array>>();
  gatt.subscribe(CHANNELS.bulk.notify, chunk =>
    notifications.emit('bulk', chunk),
  );
  gatt.subscribe(CHANNELS.command.notify, frame => {
    if (isValidCommandFrame(frame)) {
      notifications.emit('command', frame);
      const event = decodeEvent(frame);
      if (event) {
        onEvent(event);
      }
    }
  });

  /** Writes `value`, and feeds `consume` until it is done or the band is silent. */
  async function exchangeFrames(
    channel: ChannelName,
    value: Uint8Array,
    consume: (notification: Uint8Array) => 'ignored' | 'partial' | 'done',
    timeoutMs?: number,
  ): Promise<void> {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    let notificationCount = 0;
    const reply = new Promise<void>((resolve, reject) => {
      function restartTimeout(defaultTimeoutMs: number): void {
        clearTimeout(timeout);
        timeout = setTimeout(resolve, timeoutMs ?? defaultTimeoutMs);
      }
      notifications.on(channel, notification => {
        const status = consume(notification);
        notificationCount += 1;
        if (status === 'done' || notificationCount >= MAX_NOTIFICATION_COUNT) {
          resolve();
        } else if (status === 'partial') {
          restartTimeout(NEXT_FRAME_TIMEOUT_MS);
        }
      });
      restartTimeout(FIRST_FRAME_TIMEOUT_MS);
      gatt.write(CHANNELS[channel].write, value).catch(reject);
    });
    try {
      await rejectOnAbort(reply, gatt.signal);
    } finally {
      clearTimeout(timeout);
      notifications.off(channel);
    }
  }

  async function retryOnce<Result>(
    attempt: () => Promise<Result | null>,
  ): Promise<Result | null> {
    const result = await attempt();
    if (result !== null) {
      return result;
    }
    const retryResult = await attempt();
    // A late reply to the first attempt must not pass for the next request's.
    await waitForDelay(NEXT_FRAME_TIMEOUT_MS, gatt.signal);
    return retryResult;
  }

  return {
    request: ({ content, decode, isComplete = () => true, timeoutMs }) =>
      retryOnce(async () => {
        const [command = 0] = content;
        const frames: Uint8Array[] = [];
        await exchangeFrames(
          'command',
          encodeCommandFrame(content),
          frame => {
            if (frame[0] !== command) {
              return frame[0] === (command | ERROR_FLAG) ? 'done' : 'ignored';
            }
            frames.push(frame);
            return isComplete(frames) ? 'done' : 'partial';
          },
          timeoutMs,
        );
        return frames.length > 0 ? decode(frames) : null;
      }),

    requestBulk: (frame, isLast) =>
      retryOnce(async () => {
        let stream = EMPTY_BULK_STREAM;
        const getPayloads = (): Uint8Array[] =>
          stream.frames
            .filter(({ type }) => type === frame.type)
            .map(({ payload }) => payload);
        await exchangeFrames('bulk', encodeBulkFrame(frame), chunk => {
          stream = appendBulkChunk(stream, chunk);
          return stream.remainder.length === 0 && getPayloads().some(isLast)
            ? 'done'
            : 'partial';
        });
        const isIntact = !stream.isCorrupt && stream.remainder.length === 0;
        const payloads = getPayloads();
        return isIntact && payloads.length > 0 ? payloads : null;
      }),

    send: content =>
      gatt.write(CHANNELS.command.write, encodeCommandFrame(content)),
  };
}
