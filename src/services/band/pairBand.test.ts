import { NEW_BAND_ID, WORN_BAND_ID } from '../../../dev/fakes/band/fakeBands';
import { pairFakeBand, syncFakeDays } from '../../../dev/fakes/pairFakeBand';
import { seedProfile } from '../../../dev/scenarios/seedProfile';
import { SCENARIO_TIME } from '../../../dev/scenarios/types';
import {
  loadAlertRules,
  loadReadings,
} from '../../../test/band/loadStoredData';
import { createTestContext } from '../../../test/createTestContext';
import { listBandChangeDates } from '../../database/bandRepository';
import { HOUR_MS } from '../../domain/dates';
import { loadDailySnapshot } from '../insights/loadDailySnapshot';
import { loadBandStatus } from './loadBandStatus';
import { cancelPairing, inspectBand, pairBand } from './pairBand';
import { syncBand } from './syncBand';
import { unpairBand } from './unpairBand';

async function createContext() {
  const context = await createTestContext();
  await seedProfile(context, { lifeStage: 'menopause' });
  const findBand = (id: string) =>
    context.bandLink.bands.find(band => band.id === id)!;
  return {
    context,
    wornBand: findBand(WORN_BAND_ID),
    newBand: findBand(NEW_BAND_ID),
  };
}

describe('inspectBand', () => {
  it('reports where the earlier readings start, and stores none', async () => {
    const { context, wornBand } = await createContext();

    expect(await inspectBand(context, wornBand)).toEqual({
      mayHoldEarlierData: true,
      earliestDataAt: Date.parse('2026-12-28T00:00+05:30'),
    });
    expect(await loadReadings(context)).toEqual([]);
  });

  it('has no question about a new band', async () => {
    const { context, newBand } = await createContext();

    expect((await inspectBand(context, newBand)).mayHoldEarlierData).toBe(
      false,
    );
  });

  it('succeeds on the second retry', async () => {
    const { context, newBand } = await createContext();
    context.bandLink.failingConnectCount = 2;

    await inspectBand(context, newBand);

    expect(context.bandLink.connectedId).toBe(NEW_BAND_ID);
  });

  it('makes no third retry', async () => {
    const { context, newBand } = await createContext();
    context.bandLink.failingConnectCount = 3;

    await expect(inspectBand(context, newBand)).rejects.toMatchObject({
      problem: 'connectionFailed',
    });
  });
});

describe('pairBand', () => {
  it('imports both weeks when the earlier data is hers', async () => {
    const { context } = await createContext();

    await pairFakeBand(context, context.bandLink);

    const { baseline } = await context.database.read(sql =>
      loadDailySnapshot(sql, SCENARIO_TIME),
    );
    expect(baseline).toMatchObject({ isReady: true, qualifyingDayCount: 14 });
  });

  it('keeps out earlier data that is not hers, also in later syncs', async () => {
    const { context, wornBand } = await createContext();
    context.clock.advanceTime(HOUR_MS / 20);
    await inspectBand(context, wornBand);
    await pairBand(context, { isEarlierDataHers: false });

    await syncFakeDays(context, context.clock, 1);

    const times = (await loadReadings(context)).map(row => row.measuredAt);
    expect(Math.min(...times)).toBe(SCENARIO_TIME + HOUR_MS / 12);
  });

  it('starts the background service with text in her language', async () => {
    const { context } = await createContext();

    await pairFakeBand(context, context.bandLink, {});

    expect(context.backgroundMonitor.notification?.title).toBe(
      'Staying in touch with your band',
    );
  });
});

it('disconnects and pairs nothing when pairing is cancelled', async () => {
  const { context, wornBand } = await createContext();
  await inspectBand(context, wornBand);

  await cancelPairing(context);

  expect(context.bandLink.connectedId).toBeNull();
  expect((await loadBandStatus(context)).device).toBeNull();
});

describe('unpairBand', () => {
  it('forgets the band, stops the service and keeps the readings', async () => {
    const { context } = await createContext();
    await pairFakeBand(context, context.bandLink, { historyDays: 1 });
    const readings = await loadReadings(context);

    await unpairBand(context);

    expect((await loadBandStatus(context)).device).toBeNull();
    expect(context.backgroundMonitor.notification).toBeNull();
    expect(await loadReadings(context)).toEqual(readings);
  });

  it('is not undone by a sync that was requested just before', async () => {
    const { context } = await createContext();
    await pairFakeBand(context, context.bandLink, {});

    await Promise.all([syncBand(context), unpairBand(context)]);

    expect(context.bandLink.connectedId).toBeNull();
    expect((await loadBandStatus(context)).device).toBeNull();
  });
});

describe('a change of band', () => {
  const OTHER_SENSOR = { hrv: 25, skinTemp: 36.6, rhr: 67, sleepMin: 340 };

  /** After two usual weeks, pairs the band `id` and wears it with other values. */
  async function changeBand(id: string) {
    const { context, wornBand } = await createContext();
    await pairFakeBand(context, context.bandLink, { historyDays: 14 });
    await unpairBand(context);
    Object.assign(wornBand, {
      id,
      historyDays: 0,
      shapeDay: () => OTHER_SENSOR,
    });
    await inspectBand(context, wornBand);
    await pairBand(context, { isEarlierDataHers: false });
    await syncFakeDays(context, context.clock, 10);
    return context;
  }

  it('raises no alert when the new band measures differently', async () => {
    const context = await changeBand('another-model');

    expect(await loadAlertRules(context)).toEqual([]);
    expect(await context.database.read(listBandChangeDates)).toEqual([
      '2027-01-11',
    ]);
  });

  it('keeps the baseline when the same band is paired again', async () => {
    const context = await changeBand(WORN_BAND_ID);

    expect(await loadAlertRules(context)).toContain('sleepLow');
  });
});
