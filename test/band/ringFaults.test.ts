import fc from 'fast-check';
import { BAND_SERIES } from '../../src/domain/band/types';
import type { HistoryRequest } from '../../src/services/devices/bandLink';
import {
  createRingTestBed,
  MORNING,
  runUntilSettled,
} from './createBleTestBed';
import { COMMAND_NOTIFY } from './createSimulatedRing';
import { loadReadings, loadSleepSessions } from './loadStoredData';
import { buildBulkFrame, buildCommandFrame } from './ringEncoding';

type TestBed = Awaited<ReturnType<typeof createRingTestBed>>;

const DAY_COUNT = 2;
const EVERYTHING = Object.fromEntries(
  BAND_SERIES.map(series => [series, 0]),
) as HistoryRequest;

async function loadAllData({ context }: TestBed) {
  return [await loadReadings(context), await loadSleepSessions(context)];
}

/** Reconnects, and reads everything through the link alone. */
async function readEverything({ context: { bandLink }, adapter }: TestBed) {
  await bandLink.disconnect();
  jest.setSystemTime(MORNING);
  adapter.packetCount = 0;
  await runUntilSettled(bandLink.connect('ring', 0));
  return runUntilSettled(bandLink.readHistory(EVERYTHING, () => undefined));
}

describe('the link', () => {
  let testBed: TestBed;
  let expected: Awaited<ReturnType<typeof readEverything>>;
  let packetIndices: number[];

  beforeEach(async () => {
    testBed = await createRingTestBed(DAY_COUNT);
    await readEverything(testBed);
    expected = await readEverything(testBed);
    packetIndices = [...Array(testBed.adapter.packetCount).keys()];
  });

  it.each([24, 64, 185, 247, 517])('reads the same at MTU %i', async mtu => {
    testBed.adapter.mtu = mtu;

    expect(await readEverything(testBed)).toEqual(expected);
  });

  it.each([23, 247])(
    'recovers from the loss of any one packet at MTU %i',
    async mtu => {
      testBed.adapter.mtu = mtu;
      for (const lostIndex of packetIndices) {
        testBed.adapter.filterPacket = (packet, index) =>
          index === lostIndex ? [] : [packet];

        expect(await readEverything(testBed)).toEqual(expected);
      }
    },
  );

  it('recovers from a flipped bit in any one packet', async () => {
    for (const corruptIndex of packetIndices) {
      testBed.adapter.filterPacket = (packet, index) => [
        packet.map((byte, offset) =>
          index === corruptIndex && offset === index % packet.length
            ? byte ^ 0x10
            : byte,
        ),
      ];

      expect(await readEverything(testBed)).toEqual(expected);
    }
  });

  it('ignores events between the packets of a reply', async () => {
    const { adapter } = testBed;
    adapter.filterPacket = packet =>
      packet[0] === 0x15 && packet.length === 16
        ? [buildCommandFrame([0x73, 0x12, 0, 5, 133]), packet]
        : [packet];

    expect(await readEverything(testBed)).toEqual(expected);
  });

  it('ignores a bulk frame of another type before the reply', async () => {
    testBed.adapter.filterPacket = packet =>
      packet[0] === 0xbc && packet[1] === 0x27
        ? [buildBulkFrame(0x3e, [0]), packet]
        : [packet];

    expect(await readEverything(testBed)).toEqual(expected);
  });

  it('reports a series as incomplete unless all of it arrived', async () => {
    const lossPatterns = fc.uniqueArray(fc.nat(250), { size: 'medium' });
    await fc.assert(
      fc.asyncProperty(lossPatterns, async lostIndices => {
        // The first packets are the set-up, whose failure rejects the connection.
        testBed.adapter.filterPacket = (packet, index) =>
          index > 12 && lostIndices.includes(index) ? [] : [packet];

        const { batch, incompleteSeries } = await readEverything(testBed);

        const isComplete = ({ metric }: (typeof batch.readings)[number]) =>
          !incompleteSeries.includes(metric);
        expect(batch.readings.filter(isComplete)).toEqual(
          expected.batch.readings.filter(isComplete),
        );
      }),
      { numRuns: 40 },
    );
  });

  it('ends a reply that never stops', async () => {
    const { adapter, ring } = testBed;
    const packet = buildCommandFrame([0x15, 7, 60]);
    ring.overrideReply = ([command]) => (command === 0x15 ? [] : null);
    setInterval(() => adapter.notify(COMMAND_NOTIFY, packet), 500);

    const { incompleteSeries } = await readEverything(testBed);

    expect(incompleteSeries).toEqual(['hr']);
  });

  it('treats an error reply as a failure, not as "no data"', async () => {
    testBed.ring.overrideReply = ([command]) =>
      command === 0x39 ? [buildCommandFrame([0xb9])] : null;

    expect((await readEverything(testBed)).incompleteSeries).toEqual(['hrv']);
  });

  it('sends only the documented commands', () => {
    const commands = testBed.ring.requests.map(([command, type]) =>
      command === 0xbc ? `bulk ${type!.toString(16)}` : command!.toString(16),
    );

    expect(new Set(commands)).toEqual(
      new Set([
        '1',
        '3',
        '15',
        '16',
        '2c',
        '38',
        '39',
        '3a',
        '43',
        'bulk 25',
        'bulk 27',
        'bulk 2a',
      ]),
    );
  });
});

it('loses and duplicates nothing when a sync is cut off at any packet', async () => {
  /** Pairs an empty ring, which then records a day and a half. */
  async function createUnsyncedRing() {
    const testBed = await createRingTestBed(DAY_COUNT);
    const { ring, adapter } = testBed;
    const { days } = ring;
    const now = Date.now();
    ring.days = {};
    jest.setSystemTime(Date.parse('2027-03-13T20:00+05:30'));
    await testBed.pair(false);
    ring.days = days;
    jest.setSystemTime(now);
    // The first sync notices that the connection is gone, and the next one makes a new one.
    adapter.setInRange(false);
    await testBed.sync();
    adapter.setInRange(true);
    adapter.packetCount = 0;
    return testBed;
  }
  const clean = await createUnsyncedRing();
  await clean.sync();
  const expected = await loadAllData(clean);

  for (let cutIndex = 0; cutIndex < clean.adapter.packetCount; cutIndex += 1) {
    const testBed = await createUnsyncedRing();
    testBed.adapter.filterPacket = (packet, index) => {
      if (index === cutIndex) {
        testBed.adapter.dropConnection();
      }
      return [packet];
    };

    await testBed.sync();
    await testBed.sync();

    expect(await loadAllData(testBed)).toEqual(expected);
  }
  expect(expected[0]!.length).toBeGreaterThan(500);
});
