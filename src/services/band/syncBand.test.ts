import {
  pairFakeBand,
  waitForBandTasks,
} from '../../../dev/fakes/pairFakeBand';
import type { FakeContext } from '../../../dev/fakes/createFakeContext';
import { seedProfile } from '../../../dev/scenarios/seedProfile';
import { SCENARIO_TIME } from '../../../dev/scenarios/types';
import {
  loadNoticeKinds,
  loadReadings,
} from '../../../test/band/loadStoredData';
import { createTestContext } from '../../../test/createTestContext';
import { createTestDatabaseFile } from '../../../test/createTestDatabase';
import { createFaultyFile } from '../../../test/faults/createFaultyFile';
import { HOUR_MS } from '../../domain/dates';
import { LANGUAGE_SETTING, writeSetting } from '../settings';
import { loadBandStatus } from './loadBandStatus';
import { resumeBand } from './resumeBand';
import { startBandMonitoring } from './startBandMonitoring';
import { syncBand } from './syncBand';

/** Pairs a new band, which then records for an hour. */
async function prepareBand(context: FakeContext) {
  await seedProfile(context);
  await pairFakeBand(context, context.bandLink, {});
  context.clock.advanceTime(HOUR_MS);
  return context;
}

it('serves all requests during a sync with one further sync', async () => {
  const context = await prepareBand(await createTestContext());
  const { readHistory } = context.bandLink;
  const laterSyncs: Promise<void>[] = [];
  const spy = jest
    .spyOn(context.bandLink, 'readHistory')
    .mockImplementationOnce((...parameters) => {
      laterSyncs.push(syncBand(context), syncBand(context), syncBand(context));
      return readHistory(...parameters);
    });

  await syncBand(context);
  await Promise.all(laterSyncs);

  expect(spy).toHaveBeenCalledTimes(2);
});

it('keeps the last sync time when the band is out of range', async () => {
  const context = await prepareBand(await createTestContext());
  context.bandLink.setInRange(false);

  await syncBand(context);

  expect(await loadBandStatus(context)).toMatchObject({
    device: { lastSyncAt: SCENARIO_TIME },
    isConnected: false,
    isSyncing: false,
    notices: [{ kind: 'connectionFailed' }],
  });
});

it('reports a full disk, and clears the notice once a sync succeeds', async () => {
  const databaseFile = createFaultyFile(await createTestDatabaseFile());
  const context = await prepareBand(await createTestContext({ databaseFile }));
  databaseFile.failAfter(3);

  await syncBand(context);
  const noticesAfterFailure = await loadNoticeKinds(context);
  await syncBand(context);

  expect(noticesAfterFailure).toContain('storageFull');
  expect(await loadNoticeKinds(context)).toEqual([]);
});

it('restarts a stopped background service and syncs on resume', async () => {
  const context = await prepareBand(await createTestContext());
  await context.backgroundMonitor.stop();

  await resumeBand(context);

  expect(context.backgroundMonitor.notification).not.toBeNull();
  expect(await loadReadings(context, 'hr')).toHaveLength(12);
});

it('still syncs when the system refuses the background service', async () => {
  const context = await prepareBand(await createTestContext());
  jest
    .spyOn(context.backgroundMonitor, 'start')
    .mockRejectedValue(new Error('Refused'));

  await resumeBand(context);

  expect(await loadReadings(context, 'hr')).toHaveLength(12);
});

it('translates the text of the service when the language changes', async () => {
  const context = await prepareBand(await createTestContext());
  const stopMonitoring = startBandMonitoring(context);

  await writeSetting(context, LANGUAGE_SETTING, 'hi');
  await waitForBandTasks(context);
  stopMonitoring();

  expect(context.backgroundMonitor.notification?.title).toContain('बैंड');
});

it("ends the system's scheduled task only after the readings are stored", async () => {
  const context = await prepareBand(await createTestContext());
  const stopMonitoring = startBandMonitoring(context);
  await waitForBandTasks(context);
  context.clock.advanceTime(HOUR_MS);

  await context.backgroundMonitor.runScheduledTask();
  stopMonitoring();

  expect(await loadReadings(context, 'hr')).toHaveLength(24);
});

it('acquires the wake lock for each event and live reading of the band', async () => {
  const context = await prepareBand(await createTestContext());
  const spy = jest.spyOn(context.backgroundMonitor, 'acquireWakeLock');
  const stopMonitoring = startBandMonitoring(context);

  context.bandLink.emitEvent({ type: 'newData' });
  context.bandLink.emitBatch({});
  await waitForBandTasks(context);
  stopMonitoring();

  expect(spy).toHaveBeenCalledTimes(2);
});
