import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/domain/dates';
import { loadBandStatus } from '../../src/services/band/loadBandStatus';
import { startBandMonitoring } from '../../src/services/band/startBandMonitoring';
import { syncBand } from '../../src/services/band/syncBand';
import { unpairBand } from '../../src/services/band/unpairBand';
import { dumpDatabase } from '../dumpDatabase';
import {
  createRingTestBed,
  runForDuration,
  runUntilSettled,
} from './createBleTestBed';
import { COMMAND_NOTIFY } from './createSimulatedRing';
import { loadNoticeKinds, loadReadings } from './loadStoredData';
import { buildCommandFrame } from './ringEncoding';

async function createMonitoredRing() {
  const testBed = await createRingTestBed(1);
  await testBed.pair();
  startBandMonitoring(testBed.context);
  await testBed.waitUntilIdle();
  const countHeartRates = async () =>
    (await loadReadings(testBed.context, 'hr')).length - 115;
  return { ...testBed, countHeartRates };
}

describe('monitoring', () => {
  it('back-fills as soon as the ring is back in range', async () => {
    const { context, adapter, countHeartRates } = await createMonitoredRing();
    adapter.setInRange(false);
    await runForDuration(62 * MINUTE_MS);

    adapter.setInRange(true);
    await runForDuration(10 * SECOND_MS);

    expect(await countHeartRates()).toBe(12);
    expect(await loadNoticeKinds(context)).toEqual([]);
  });

  it('keeps a connection pending without a timeout while the ring is away', async () => {
    const { context, adapter } = await createMonitoredRing();

    adapter.setInRange(false);
    await runForDuration(SECOND_MS);

    expect(adapter.connectOptions.at(-1)).toEqual({ autoConnect: true });
    expect(await loadNoticeKinds(context)).toEqual(['connectionFailed']);
  });

  it('back-fills as soon as Bluetooth is switched on again', async () => {
    const { adapter, countHeartRates } = await createMonitoredRing();
    adapter.setState('PoweredOff');
    await runForDuration(21 * MINUTE_MS);

    adapter.setState('PoweredOn');
    await runForDuration(10 * SECOND_MS);

    expect(await countHeartRates()).toBe(4);
  });

  it('syncs every 15 minutes while connected', async () => {
    const { countHeartRates } = await createMonitoredRing();

    await runForDuration(31 * MINUTE_MS);

    expect(await countHeartRates()).toBe(6);
  });

  it('syncs once for a burst of new-data events', async () => {
    const { adapter, ring, countHeartRates } = await createMonitoredRing();
    await runForDuration(5 * MINUTE_MS);
    ring.requests = [];

    for (let count = 0; count < 5; count += 1) {
      adapter.notify(COMMAND_NOTIFY, buildCommandFrame([0x73, 0x04]));
      await runForDuration(10 * SECOND_MS);
    }

    expect(await countHeartRates()).toBe(1);
    expect(ring.requests.filter(([command]) => command === 0x15)).toHaveLength(
      1,
    );
  });

  it('shows a low battery that the ring announces', async () => {
    const { context, adapter } = await createMonitoredRing();

    adapter.notify(COMMAND_NOTIFY, buildCommandFrame([0x73, 0x0c, 12]));
    await runForDuration(SECOND_MS);

    expect((await loadBandStatus(context)).notices).toEqual([
      { kind: 'lowBattery', percent: 12 },
    ]);
  });

  it('backs off from a ring that accepts each connection and then drops it', async () => {
    const { adapter, ring } = await createMonitoredRing();
    ring.overrideReply = () => {
      adapter.dropConnection();
      return [];
    };

    adapter.dropConnection();
    await runForDuration(HOUR_MS);

    // Without the back-off there would be about 1,200 connections.
    expect(adapter.connectOptions.length).toBeLessThan(70);
  });

  it('stops a sync in progress and stays disconnected after unpairing', async () => {
    const { context, adapter, ring } = await createMonitoredRing();
    ring.overrideReply = () => [];
    void syncBand(context);
    await runForDuration(SECOND_MS);

    await runUntilSettled(unpairBand(context));
    await runForDuration(HOUR_MS);

    expect(adapter.isConnected).toBe(false);
    expect((await loadBandStatus(context)).device).toBeNull();
  });
});

describe('when the system discards the id of the ring', () => {
  async function createRingWithNewId() {
    const testBed = await createMonitoredRing();
    testBed.adapter.discardedId = testBed.ring.id;
    testBed.ring.id = 'new-id';
    testBed.adapter.dropConnection();
    return testBed;
  }

  it('finds the ring by its name and back-fills', async () => {
    const { context, countHeartRates } = await createRingWithNewId();

    await runForDuration(16 * MINUTE_MS);

    expect(await countHeartRates()).toBe(3);
    expect(await loadBandStatus(context)).toMatchObject({
      device: { id: 'new-id' },
      notices: [],
    });
  });

  it('continues the period of the baseline under the new id', async () => {
    const { context } = await createRingWithNewId();

    await runForDuration(16 * MINUTE_MS);

    expect((await dumpDatabase(context.database)).band_periods).toEqual([
      expect.objectContaining({ band_id: 'new-id' }),
    ]);
  });

  it('chooses neither of two devices with that name', async () => {
    const { context, adapter, ring } = await createRingWithNewId();
    adapter.advertisements = [{ id: 'other', name: ring.name, rssi: -50 }];

    await runForDuration(16 * MINUTE_MS);

    expect(await loadBandStatus(context)).toMatchObject({
      device: { id: 'ring' },
      notices: [{ kind: 'unknownId' }],
    });
  });
});

it('does not scan by name for a ring that is only out of range', async () => {
  const { adapter } = await createMonitoredRing();
  const startDeviceScan = jest.spyOn(adapter.client, 'startDeviceScan');

  adapter.setInRange(false);
  await runForDuration(16 * MINUTE_MS);

  expect(startDeviceScan).not.toHaveBeenCalled();
});
