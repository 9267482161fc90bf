import fc from 'fast-check';
import {
  buildBulkFrame,
  buildCommandFrame,
} from '../../../test/band/ringEncoding';
import {
  appendBulkChunk,
  EMPTY_BULK_STREAM,
  encodeBulkFrame,
  encodeCommandFrame,
  isValidCommandFrame,
  MAX_BULK_PAYLOAD_LENGTH,
} from './frames';

const commandContents = fc.array(fc.nat(255), { maxLength: 15 });
const bulkFrames = fc.record({
  type: fc.nat(255),
  // The marker is frequent, because inside a payload it must not start a frame.
  payload: fc
    .array(fc.oneof(fc.nat(255), fc.constant(0xbc)), { size: 'medium' })
    .map(bytes => Uint8Array.from(bytes)),
});

describe('command frames', () => {
  it('pads the content and appends its sum modulo 256', () => {
    fc.assert(
      fc.property(commandContents, content => {
        expect([...encodeCommandFrame(content)]).toEqual(
          buildCommandFrame(content),
        );
      }),
    );
  });

  it('rejects a frame with any one bit flipped', () => {
    fc.assert(
      fc.property(commandContents, fc.nat(127), (content, bitIndex) => {
        const frame = encodeCommandFrame(content);
        frame[bitIndex >> 3]! ^= 1 << (bitIndex & 7);

        expect(isValidCommandFrame(frame)).toBe(false);
      }),
    );
  });
});

describe('bulk frames', () => {
  it('uses CRC-16/MODBUS over the payload', () => {
    const frame = encodeBulkFrame({
      type: 1,
      payload: Buffer.from('123456789'),
    });

    expect([...frame.subarray(0, 6)]).toEqual([0xbc, 1, 9, 0, 0x37, 0x4b]);
  });

  it('reassembles frames wherever the notifications split them', () => {
    const chunkLengths = fc.infiniteStream(fc.integer({ min: 1, max: 60 }));
    fc.assert(
      fc.property(fc.array(bulkFrames), chunkLengths, (frames, lengths) => {
        const bytes = frames.flatMap(({ type, payload }) =>
          buildBulkFrame(type, [...payload]),
        );
        let stream = EMPTY_BULK_STREAM;
        while (bytes.length > 0) {
          const chunk = bytes.splice(0, lengths.next().value);
          stream = appendBulkChunk(stream, Uint8Array.from(chunk));
        }

        expect(stream).toEqual({ ...EMPTY_BULK_STREAM, frames });
      }),
    );
  });

  it('marks the stream as corrupt for a wrong CRC', () => {
    const chunk = Uint8Array.from(buildBulkFrame(0x2a, [1, 2, 3]));
    chunk[7] = 9;

    expect(appendBulkChunk(EMPTY_BULK_STREAM, chunk)).toMatchObject({
      frames: [],
      isCorrupt: true,
    });
  });

  it('buffers less than one largest frame, whatever arrives', () => {
    const chunks = fc.oneof(
      fc.uint8Array({ maxLength: 514, size: 'max' }),
      fc.nat(0x20).map(high => Uint8Array.of(0xbc, 0x27, 0xff, high)),
    );
    fc.assert(
      fc.property(fc.array(chunks, { maxLength: 40, size: 'max' }), all => {
        const stream = all.reduce(appendBulkChunk, EMPTY_BULK_STREAM);

        expect(stream.remainder.length).toBeLessThan(
          MAX_BULK_PAYLOAD_LENGTH + 6,
        );
      }),
    );
  });
});
