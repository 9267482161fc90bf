import crc16modbus from 'crc/calculators/crc16modbus';
import { encodeUint, readUint } from '../bytes';

const COMMAND_FRAME_LENGTH = 16;
const CHECKSUM_OFFSET = COMMAND_FRAME_LENGTH - 1;
const BULK_MARKER = 0xbc;
const BULK_HEADER_LENGTH = 6;
/** Eight nights of the longest possible sleep record take about 2,000 bytes. */
export const MAX_BULK_PAYLOAD_LENGTH = 4096;

export interface BulkFrame {
  type: number;
  payload: Uint8Array;
}

function computeChecksum(frame: Uint8Array): number {
  const content = frame.subarray(0, CHECKSUM_OFFSET);
  return content.reduce((sum, byte) => sum + byte, 0) % 256;
}

/** `content` is the command byte followed by its payload. */
export function encodeCommandFrame(content: readonly number[]): Uint8Array {
  const frame = new Uint8Array(COMMAND_FRAME_LENGTH);
  frame.set(content);
  frame[CHECKSUM_OFFSET] = computeChecksum(frame);
  return frame;
}

export function isValidCommandFrame(frame: Uint8Array): boolean {
  return (
    frame.length === COMMAND_FRAME_LENGTH &&
    frame[CHECKSUM_OFFSET] === computeChecksum(frame)
  );
}

/** Returns the bytes of a command frame from `offset` up to its checksum. */
export function getFrameContent(frame: Uint8Array, offset: number): number[] {
  return [...frame.subarray(offset, CHECKSUM_OFFSET)];
}

export function encodeBulkFrame({ type, payload }: BulkFrame): Uint8Array {
  return Uint8Array.of(
    BULK_MARKER,
    type,
    ...encodeUint(payload.length, 2),
    ...encodeUint(crc16modbus(payload), 2),
    ...payload,
  );
}

interface BulkStream {
  frames: BulkFrame[];
  /** The start of a frame whose end has not arrived. */
  remainder: Uint8Array;
  /** True once bytes were discarded, so that `frames` has a gap. */
  isCorrupt: boolean;
}

export const EMPTY_BULK_STREAM: BulkStream = {
  frames: [],
  remainder: new Uint8Array(),
  isCorrupt: false,
};

/** Returns `stream` extended by one notification, wherever that splits a frame. */
export function appendBulkChunk(
  stream: BulkStream,
  chunk: Uint8Array,
): BulkStream {
  const frames = [...stream.frames];
  let { isCorrupt } = stream;
  let remainder = Uint8Array.from([...stream.remainder, ...chunk]);
  while (remainder.length > 0) {
    const payloadLength = readUint(remainder, 2, 2);
    if (
      remainder[0] !== BULK_MARKER ||
      payloadLength > MAX_BULK_PAYLOAD_LENGTH
    ) {
      // A marker further on can be payload, so the rest is not searched.
      return { frames, remainder: new Uint8Array(), isCorrupt: true };
    }
    const frameLength = BULK_HEADER_LENGTH + payloadLength;
    if (remainder.length < frameLength) {
      break;
    }
    const payload = remainder.slice(BULK_HEADER_LENGTH, frameLength);
    if (crc16modbus(payload) === readUint(remainder, 4, 2)) {
      frames.push({ type: readUint(remainder, 1), payload });
    } else {
      isCorrupt = true;
    }
    remainder = remainder.slice(frameLength);
  }
  return { frames, remainder, isCorrupt };
}
