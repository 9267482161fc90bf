import { DAY_MS } from '../../src/domain/dates';
import { loadBandStatus } from '../../src/services/band/loadBandStatus';
import { loadDailySnapshot } from '../../src/services/insights/loadDailySnapshot';
import {
  createRingTestBed,
  MORNING,
  parseIndiaTime,
  TODAY,
} from './createBleTestBed';
import { buildRingDay, BULK_SERVICE } from './createSimulatedRing';
import {
  loadNoticeKinds,
  loadReadings,
  loadSleepSessions,
  loadVitals,
} from './loadStoredData';
import { buildBulkFrame, Stage } from './ringEncoding';

const YESTERDAY = '2027-03-14';

function isSleepRequest([marker, type]: number[]) {
  return marker === 0xbc && type === 0x27;
}

describe('a first sync', () => {
  it('stores every series of the seven days that the ring holds', async () => {
    const { context, pair } = await createRingTestBed(7);

    await pair();

    const countReadings = async (metric: Parameters<typeof loadReadings>[1]) =>
      (await loadReadings(context, metric)).length;
    expect({
      hr: await countReadings('hr'),
      hrv: await countReadings('hrv'),
      spo2: await countReadings('spo2'),
      skinTemp: await countReadings('skinTemp'),
      steps: await countReadings('steps'),
      sleep: (await loadSleepSessions(context)).length,
    }).toEqual({
      hr: 6 * 288 + 115,
      hrv: 6 * 48 + 20,
      spo2: 6 * 24 + 10,
      skinTemp: 6 * 48 + 20,
      steps: 6 * 3 + 2,
      sleep: 7,
    });
  });

  it('summarises a day in the units of the app', async () => {
    const { context, pair } = await createRingTestBed(3);

    await pair();

    expect(await loadVitals(context, YESTERDAY)).toMatchObject({
      wearMinutes: 1440,
      steps: 3330,
      sleepMin: 430,
      deepMin: 90,
      remMin: 100,
      skinTemp: 36.2,
      spo2: 97,
    });
  });

  it('reports the battery and what the ring measures', async () => {
    const { context, pair } = await createRingTestBed(1);

    await pair();

    expect((await loadBandStatus(context)).device).toMatchObject({
      battery: 64,
      supportedMetrics: ['steps', 'hr', 'hrv', 'sleep', 'spo2', 'skinTemp'],
    });
  });

  it('leaves out the series that the capability reply lacks', async () => {
    const { context, ring, pair } = await createRingTestBed(1);
    ring.capabilities[1] = 0;
    ring.capabilities[14] = 0;

    await pair();

    const metrics = (await loadReadings(context)).map(({ metric }) => metric);
    expect(new Set(metrics)).toEqual(new Set(['hr', 'spo2', 'steps']));
  });

  it('continues without the bulk service', async () => {
    const { context, ring, pair } = await createRingTestBed(1);
    ring.services = Object.fromEntries(
      Object.entries(ring.services).filter(([uuid]) => uuid !== BULK_SERVICE),
    );

    await pair();

    expect(await loadBandStatus(context)).toMatchObject({
      device: { supportedMetrics: ['steps', 'hr', 'hrv'] },
      notices: [],
    });
  });

  it('credits a full day to history that was sampled every 30 minutes', async () => {
    const { context, ring, pair } = await createRingTestBed(2);
    ring.days[YESTERDAY]!.hr = buildRingDay().hr!.map((bpm, index) =>
      index % 6 === 0 ? bpm : 0,
    );

    await pair();

    expect((await loadVitals(context, YESTERDAY))?.wearMinutes).toBe(1440);
  });

  it('keeps two of the heart-rate slots 62, 0, 255 and 64', async () => {
    const { context, ring, pair } = await createRingTestBed(0);
    ring.days[TODAY] = { hr: [62, 0, 255, 64] };

    await pair();

    const readings = await loadReadings(context, 'hr');
    expect(readings.map(({ value }) => value)).toEqual([62, 64]);
  });
});

describe('measurement settings', () => {
  it('enables each measurement and preserves the extra heart-rate byte', async () => {
    const { ring, pair } = await createRingTestBed(0);

    await pair();

    expect(ring.settings[0x16]!.slice(0, 3)).toEqual([1, 5, 5]);
    expect([0x2c, 0x38, 0x3a].map(key => ring.settings[key]![0])).toEqual([
      1, 1, 1,
    ]);
  });

  it('uses the long HRV request when the short one has no effect', async () => {
    const { ring, pair } = await createRingTestBed(0);
    ring.overrideReply = request =>
      request[0] === 0x38 && request[1] === 2 && request[3] === 0
        ? [request]
        : null;

    await pair();

    expect(ring.settings[0x38]!.slice(0, 3)).toEqual([1, 0x0a, 0x60]);
  });
});

describe('later syncs', () => {
  it('stores the 14:00 steps row once, as 279 after it read 267', async () => {
    const time = parseIndiaTime('2027-03-15T14:16');
    const { context, ring, pair, sync } = await createRingTestBed(0, time);
    ring.days[TODAY] = { steps: { 14: 267 } };
    await pair();

    ring.days[TODAY] = { steps: { 14: 279 } };
    await sync();

    expect(await loadReadings(context, 'steps')).toMatchObject([
      { value: 279 },
    ]);
  });

  it('counts 450 minutes for a night in two parts that is synced twice', async () => {
    const { context, ring, pair, sync } = await createRingTestBed(0);
    const stages = [[Stage.light, 180]];
    ring.days[TODAY] = {
      sleep: [
        { startMin: 22 * 60 + 30, endMin: 90, stages },
        { startMin: 120, endMin: 390, stages: [...stages, [Stage.rem, 90]] },
      ],
    };

    await pair();
    await sync();

    expect((await loadVitals(context, TODAY))?.sleepMin).toBe(450);
  });

  it('stores no new reading in 30 reconnections without a measurement', async () => {
    const time = parseIndiaTime('2027-03-15T23:31');
    const { context, ring, adapter, pair, sync } = await createRingTestBed(
      1,
      time,
    );
    ring.days[TODAY]!.hr!.length = 280;
    await pair();
    const before = await loadReadings(context);

    for (let count = 0; count < 30; count += 1) {
      adapter.dropConnection();
      await sync();
      await sync();
    }

    expect(adapter.connectOptions.length).toBeGreaterThan(30);
    expect(await loadReadings(context)).toEqual(before);
  });

  it('requests only today once the earlier days are stored', async () => {
    const { ring, pair, sync } = await createRingTestBed(7);
    await pair();
    ring.requests = [];

    await sync();

    expect(ring.requests.filter(([command]) => command === 0x15)).toHaveLength(
      1,
    );
  });

  it('shows a hint, no progress and no score after seven days without data', async () => {
    const { context, pair, sync } = await createRingTestBed(0);
    await pair();

    for (let day = 1; day <= 7; day += 1) {
      jest.setSystemTime(MORNING + day * DAY_MS);
      await sync();
    }

    const snapshot = await context.database.read(sql =>
      loadDailySnapshot(sql, Date.now()),
    );
    expect(await loadNoticeKinds(context)).toEqual(['noData']);
    expect(snapshot.baseline.qualifyingDayCount).toBe(0);
    expect(Object.values(snapshot.scores).map(({ score }) => score)).toEqual(
      Array(6).fill(null),
    );
  });
});

describe('firmware differences', () => {
  it('keeps the valid part of a sleep record that ends in invalid pairs', async () => {
    const { context, ring, pair } = await createRingTestBed(1);
    ring.days[TODAY]!.sleep![0]!.stages.push([0x00, 0xff], [Stage.light, 6]);

    await pair();

    expect(await loadSleepSessions(context)).toMatchObject([
      { lightMin: 240, endedAt: parseIndiaTime('2027-03-15T06:30') },
    ]);
  });

  it('falls back to the short sleep request after a timeout', async () => {
    const { context, ring, pair } = await createRingTestBed(1);
    ring.overrideReply = request =>
      isSleepRequest(request) && request[2] === 2 ? [] : null;

    await pair();

    expect(await loadSleepSessions(context)).toHaveLength(1);
    expect(await loadNoticeKinds(context)).toEqual([]);
  });

  it('syncs the other series while the ring ignores both sleep requests', async () => {
    const { context, ring, pair, sync } = await createRingTestBed(1);
    ring.overrideReply = request => (isSleepRequest(request) ? [] : null);

    await pair();
    await sync();

    expect(await loadReadings(context, 'skinTemp')).toHaveLength(20);
    expect(await loadNoticeKinds(context)).toEqual(['partialSync']);
  });

  it('fetches the whole week of a series that timed out before', async () => {
    const { context, ring, pair, sync } = await createRingTestBed(7);
    ring.overrideReply = request => (isSleepRequest(request) ? [] : null);
    await pair();

    ring.overrideReply = () => null;
    await sync();

    expect(await loadSleepSessions(context)).toHaveLength(7);
  });

  it('asks for the temperature of today when the week leaves it out', async () => {
    const { context, ring, pair } = await createRingTestBed(1);
    ring.overrideReply = request =>
      request[1] === 0x25 && request[6] !== 0
        ? [buildBulkFrame(0x25, [1, 30, 165])]
        : null;

    await pair();

    expect(await loadReadings(context, 'skinTemp')).toHaveLength(1 + 20);
  });
});
