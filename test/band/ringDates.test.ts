import {
  DAY_MS,
  HOUR_MS,
  INDIA_OFFSET_MS,
  MINUTE_MS,
  toIsoDate,
} from '../../src/domain/dates';
import { loadBandStatus } from '../../src/services/band/loadBandStatus';
import {
  createRingTestBed,
  MORNING,
  parseIndiaTime,
  TODAY,
} from './createBleTestBed';
import { buildRingDay } from './createSimulatedRing';
import { loadNoticeKinds, loadReadings } from './loadStoredData';
import { buildStepsReply } from './ringEncoding';

describe('dates', () => {
  it('sets and requests 15 March when it syncs at 02:00 that day', async () => {
    const time = parseIndiaTime('2027-03-15T02:00');
    const { context, ring, pair } = await createRingTestBed(1, time);

    await pair();

    const setTime = ring.requests.find(([command]) => command === 0x01)!;
    const times = (await loadReadings(context, 'hr')).map(r => r.measuredAt);
    expect(setTime.slice(1, 6)).toEqual([0x27, 0x03, 0x15, 0x02, 0x00]);
    expect([times[0], times.at(-1)]).toEqual([time - 2 * HOUR_MS, time]);
  });

  it('keeps stored times and adds new data after the phone moves to Dubai', async () => {
    const { context, adapter, pair, sync } = await createRingTestBed(2);
    await pair();
    const before = await loadReadings(context, 'hr');

    // Every zone-dependent method of Date now answers as it does in Dubai.
    const DUBAI_OFFSET_MS = 4 * HOUR_MS;
    const spies = (['FullYear', 'Month', 'Date', 'Hours', 'Minutes'] as const)
      .map(field =>
        jest.spyOn(Date.prototype, `get${field}`).mockImplementation(function (
          this: Date,
        ) {
          return new Date(this.getTime() + DUBAI_OFFSET_MS)[`getUTC${field}`]();
        }),
      )
      .concat(
        jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-240),
      );
    adapter.dropConnection();
    jest.setSystemTime(MORNING + HOUR_MS + MINUTE_MS);
    await sync();
    await sync();
    spies.forEach(spy => spy.mockRestore());

    const after = await loadReadings(context, 'hr');
    expect(after.slice(0, before.length)).toEqual(before);
    expect(after).toHaveLength(before.length + 12);
  });

  it('repeats a sync that crosses midnight', async () => {
    const time = parseIndiaTime('2027-03-15T23:59:00');
    const { context, ring, pair } = await createRingTestBed(1, time);
    ring.overrideReply = ([command]) => {
      if (command === 0x39 && toIsoDate(Date.now()) === TODAY) {
        jest.setSystemTime(time + 2 * MINUTE_MS);
      }
      return null;
    };

    await pair();

    const dates = (await loadReadings(context, 'hrv')).map(({ measuredAt }) =>
      toIsoDate(measuredAt),
    );
    expect(dates).toEqual(Array(48).fill(TODAY));
  });

  describe('after a flat battery', () => {
    /** The ring returns in 2025, switched off, with a day recorded under that date. */
    async function createResetRing() {
      const testBed = await createRingTestBed(1, MORNING - 2 * DAY_MS);
      const { ring, context } = testBed;
      await testBed.pair();
      const storedBefore = await loadReadings(context);
      await context.bandLink.disconnect();
      jest.setSystemTime(MORNING);
      ring.clockOffsetMs = Date.parse('2025-01-01T20:00Z') - MORNING;
      ring.settings = { 0x16: [2, 30], 0x2c: [0], 0x38: [0], 0x3a: [0] };
      // Setting the clock relabels the ring's "today".
      ring.days = { '2025-01-01': buildRingDay(), [TODAY]: buildRingDay() };
      // This sync only notices that the connection is gone.
      await testBed.sync();
      return { ...testBed, storedBefore };
    }

    it('sets the time and enables the measurements', async () => {
      const { ring, sync } = await createResetRing();

      await sync();

      expect(Math.abs(ring.clockOffsetMs - INDIA_OFFSET_MS)).toBeLessThan(1000);
      expect(Object.values(ring.settings).map(([state]) => state)).toEqual([
        1, 1, 1, 1,
      ]);
    });

    it('stores nothing that was recorded under the wrong date', async () => {
      const { context, sync, storedBefore } = await createResetRing();

      await sync();
      await sync();

      expect(await loadReadings(context)).toEqual(storedBefore);
      expect(await loadNoticeKinds(context)).toEqual(['wrongDate']);
    });

    it('remembers the wrong date when the connection drops right after setting it', async () => {
      const { context, ring, adapter, sync, storedBefore } =
        await createResetRing();
      ring.overrideReply = ([command]) => {
        if (command === 0x16) {
          ring.overrideReply = () => null;
          adapter.dropConnection();
        }
        return null;
      };

      await sync();

      expect(await loadReadings(context)).toEqual(storedBefore);
      expect((await loadBandStatus(context)).isConnected).toBe(true);
    });

    it('stores what the ring records afterwards', async () => {
      const { context, sync, storedBefore } = await createResetRing();
      await sync();

      jest.setSystemTime(MORNING + 11 * MINUTE_MS);
      await sync();

      expect(await loadReadings(context)).toHaveLength(storedBefore.length + 2);
    });
  });

  it('drops rows dated 2024 and 2029, says so and keeps the sync position', async () => {
    const { context, ring, pair, sync } = await createRingTestBed(0);
    await pair(false);
    const before = await loadBandStatus(context);
    const rows = ['2024-05-01', '2029-05-01'].map(date => ({
      date,
      hour: 8,
      count: 100,
    }));
    ring.overrideReply = ([command]) =>
      command === 0x43 ? buildStepsReply(rows) : null;

    jest.setSystemTime(MORNING + HOUR_MS);
    await sync();

    const after = await loadBandStatus(context);
    expect(await loadReadings(context)).toEqual([]);
    expect(after.notices).toEqual([{ kind: 'wrongDate' }]);
    expect(after.device?.syncPositions).toEqual(before.device?.syncPositions);
  });
});
