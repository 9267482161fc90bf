import fc from 'fast-check';
import {
  buildIndexedReply,
  buildSleepPayload,
  buildStepsReply,
  Stage,
  toLittleEndian,
} from '../../../test/band/ringEncoding';
import {
  decodeSleepPayload,
  decodeSpo2Payload,
  decodeTemperaturePayload,
} from './bulkHistory';
import {
  decodeHeartRateDay,
  decodeHrvDay,
  decodeStepsDay,
  hasLastPacket,
  hasLastStepsRow,
} from './commandHistory';
import {
  decodeBatteryReply,
  decodeCapabilities,
  decodeEvent,
  decodeSpotReply,
} from './messages';

const TODAY = '2027-02-01';

const toFrames = (reply: number[][]) => reply.map(row => Uint8Array.from(row));
const parseTime = (time: string) => Date.parse(`2027-${time}+05:30`);

function buildHeartRateReply(
  echo: string,
  intervalMin: number,
  slots: number[],
) {
  const timestamp = toLittleEndian(Date.parse(echo) / 1000, 4);
  return toFrames(
    buildIndexedReply(0x15, intervalMin, [...timestamp, ...slots]),
  );
}

describe('decodeHeartRateDay', () => {
  it('takes the interval from the header and starts at midnight', () => {
    const frames = buildHeartRateReply(`${TODAY}T04:00Z`, 30, [0, 0, 0, 71]);

    expect(decodeHeartRateDay(frames, TODAY)).toEqual([
      { metric: 'hr', measuredAt: parseTime('02-01T01:30'), value: 71 },
    ]);
  });

  it('ignores slots at or beyond 24:00', () => {
    const frames = buildHeartRateReply(TODAY, 60, Array(30).fill(65));

    expect(decodeHeartRateDay(frames, TODAY)).toHaveLength(24);
  });

  it('rejects the reply for another day', () => {
    const frames = buildHeartRateReply('2027-01-31', 5, [65]);

    expect(decodeHeartRateDay(frames, TODAY)).toBeNull();
  });
});

describe('decodeHrvDay', () => {
  const frames = toFrames(buildIndexedReply(0x39, 30, [1, 0, 0, 41]));

  it('dates the slots from the day index', () => {
    expect(decodeHrvDay(frames, TODAY, 1)).toEqual([
      { metric: 'hrv', measuredAt: parseTime('01-31T01:00'), value: 41 },
    ]);
  });

  it('rejects the reply for another day', () => {
    expect(decodeHrvDay(frames, TODAY, 2)).toBeNull();
  });
});

it('skips a steps row whose date does not exist', () => {
  const reply = buildStepsReply([
    { date: '2027-13-01', hour: 8, count: 10 },
    { date: TODAY, hour: 9, count: 4100 },
  ]);

  expect(decodeStepsDay(toFrames(reply))).toEqual([
    { metric: 'steps', measuredAt: parseTime('02-01T09:00'), value: 4100 },
  ]);
});

it('takes the lower value of an SpO2 pair, and skips a pair with a 0', () => {
  const payload = new Uint8Array(49);
  payload.set([0, 98, 95, 0, 97]);

  expect(decodeSpo2Payload(payload, TODAY)[0]?.readings).toEqual([
    { metric: 'spo2', measuredAt: parseTime('02-01T00:00'), value: 95 },
  ]);
});

it('reads temperature bytes above 127 as unsigned', () => {
  const [block] = decodeTemperaturePayload(Uint8Array.of(2, 30, 0, 163), TODAY);

  expect(block?.readings).toEqual([
    { metric: 'skinTemp', measuredAt: parseTime('01-30T00:30'), value: 36.3 },
  ]);
});

it('finds the next sleep record after one with invalid pairs', () => {
  const payload = buildSleepPayload([
    {
      daysAgo: 1,
      startMin: 1380,
      endMin: 60,
      stages: [
        [Stage.deep, 50],
        [9, 70],
      ],
    },
    {
      daysAgo: 0,
      startMin: 30,
      endMin: 90,
      stages: [
        [0, 0],
        [Stage.rem, 60],
      ],
    },
  ]);

  const blocks = decodeSleepPayload(Uint8Array.from(payload), TODAY);

  expect(blocks.flatMap(block => block.sleepSessions)).toMatchObject([
    { startedAt: parseTime('01-30T23:00'), endedAt: parseTime('01-30T23:50') },
    { startedAt: parseTime('02-01T00:30'), remMin: 60 },
  ]);
});

describe('fuzzing', () => {
  // Small bytes are frequent, so that indices, counts and stages often fit together.
  const bytes = fc.oneof(fc.nat(5), fc.nat(255), fc.constantFrom(0xf0, 0xff));
  const buildBytes = (minLength: number, maxLength: number) =>
    fc
      .array(bytes, { minLength, maxLength, size: 'max' })
      .map(values => Uint8Array.from(values));

  /** JSON has no NaN or infinity, so only finite results survive the round trip. */
  const roundTrip = (value: unknown) => JSON.parse(JSON.stringify(value));

  it('decodes any command frames to finite values', () => {
    fc.assert(
      fc.property(fc.array(buildBytes(0, 16)), fc.nat(5), (frames, daysAgo) => {
        const results = [
          hasLastPacket(frames),
          hasLastStepsRow(frames),
          decodeHeartRateDay(frames, '1970-01-01'),
          decodeHrvDay(frames, TODAY, daysAgo),
          decodeStepsDay(frames),
          frames.map(decodeBatteryReply),
          frames.map(decodeCapabilities),
          frames.map(decodeEvent),
          frames.map(decodeSpotReply),
        ];

        expect(roundTrip(results)).toEqual(results);
      }),
      { numRuns: 1500 },
    );
  });

  it('decodes any bulk payload to finite values', () => {
    fc.assert(
      fc.property(buildBytes(0, 110), payload => {
        const results = [
          decodeSleepPayload,
          decodeSpo2Payload,
          decodeTemperaturePayload,
        ].map(decode => decode(payload, TODAY));

        expect(roundTrip(results)).toEqual(results);
      }),
      { numRuns: 1000 },
    );
  });
});
