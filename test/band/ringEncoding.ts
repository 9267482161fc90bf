// The ring's side of the protocol, written without the app's own encoders.

export function toLittleEndian(value: number, byteCount: number) {
  const buffer = Buffer.alloc(byteCount);
  buffer.writeUIntLE(value, 0, byteCount);
  return [...buffer];
}

export function buildCommandFrame(content: number[]) {
  const frame = Array.from({ length: 15 }, (_, index) => content[index] ?? 0);
  return [...frame, frame.reduce((sum, byte) => sum + byte) & 0xff];
}

export function buildBulkFrame(type: number, payload: number[]) {
  let crc = 0xffff;
  for (const byte of payload) {
    crc ^= byte;
    for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
      crc = crc & 1 ? (crc >> 1) ^ 0xa001 : crc >> 1;
    }
  }
  return [
    0xbc,
    type,
    ...toLittleEndian(payload.length, 2),
    ...toLittleEndian(crc, 2),
    ...payload,
  ];
}

/** Builds a heart-rate or HRV reply: a header, then 13 bytes of `content` a packet. */
export function buildIndexedReply(
  command: number,
  intervalMin: number,
  content: number[],
) {
  const packetCount = Math.ceil(content.length / 13);
  return [
    [command, 0, packetCount + 1, intervalMin],
    ...Array.from({ length: packetCount }, (_, index) => [
      command,
      index + 1,
      ...content.slice(index * 13, (index + 1) * 13),
    ]),
  ].map(buildCommandFrame);
}

interface StepsRow {
  date: string;
  hour: number;
  count: number;
}

export function buildStepsReply(rows: StepsRow[]) {
  if (rows.length === 0) {
    return [buildCommandFrame([0x43, 0xff])];
  }
  return [
    [0x43, 0xf0, rows.length, 1],
    ...rows.map(({ date, hour, count }, index) => [
      0x43,
      ...date
        .slice(2)
        .split('-')
        .map(digits => parseInt(digits, 16)),
      hour * 4,
      index,
      rows.length,
      ...toLittleEndian(count * 4, 2),
      ...toLittleEndian(count, 2),
    ]),
  ].map(buildCommandFrame);
}

export const Stage = { light: 2, deep: 3, rem: 4, awake: 5 };

export interface SleepRecord {
  startMin: number;
  endMin: number;
  /** Pairs of stage and minutes. */
  stages: number[][];
}

export function buildSleepPayload(
  records: (SleepRecord & { daysAgo: number })[],
) {
  return [
    records.length,
    ...records.flatMap(({ daysAgo, startMin, endMin, stages }) => [
      daysAgo,
      4 + 2 * stages.length,
      ...toLittleEndian(startMin, 2),
      ...toLittleEndian(endMin, 2),
      ...stages.flat(),
    ]),
  ];
}
