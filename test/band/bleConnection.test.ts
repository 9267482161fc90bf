import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/domain/dates';
import { loadBandStatus } from '../../src/services/band/loadBandStatus';
import { scanForBands } from '../../src/services/band/scanForBands';
import { startBandMonitoring } from '../../src/services/band/startBandMonitoring';
import { syncBand } from '../../src/services/band/syncBand';
import { unpairBand } from '../../src/services/band/unpairBand';
import type { ServiceContext } from '../../src/services/context';
import type { DiscoveredBand } from '../../src/services/devices/bandLink';
import {
  createBleTestBed,
  createRingTestBed,
  MORNING,
  runForDuration,
  runUntilSettled,
} from './createBleTestBed';
import { COMMAND_NOTIFY } from './createSimulatedRing';
import { loadNoticeKinds, loadReadings } from './loadStoredData';
import { buildCommandFrame } from './ringEncoding';

async function runScan(context: ServiceContext) {
  let bands: DiscoveredBand[] = [];
  const { signal } = new AbortController();
  await runUntilSettled(scanForBands(context, all => (bands = all), signal));
  return bands;
}

describe('scanning', () => {
  it('stops after 15 seconds', async () => {
    const { context, adapter } = await createRingTestBed(0);

    await runScan(context);

    expect([Date.now() - MORNING, adapter.isScanning]).toEqual([15_000, false]);
  });

  it('merges results, and recognizes a band by its name or its service', async () => {
    const { context, adapter } = await createRingTestBed(0);
    const heartRateService = '0000180D-0000-1000-8000-00805F9B34FB';
    adapter.advertisements = [
      { id: 'beacon', name: null, rssi: -70 },
      { id: 'strap', name: null, rssi: -75, serviceUUIDs: [heartRateService] },
      { id: 'strap', name: null, localName: 'Chest strap', rssi: -74 },
      { id: 'television', name: 'Living room', rssi: -80 },
    ];

    expect(await runScan(context)).toEqual([
      { id: 'ring', name: 'R09_1A2B', rssi: -60, isRecognized: true },
      { id: 'strap', name: 'Chest strap', rssi: -74, isRecognized: true },
      { id: 'television', name: 'Living room', rssi: -80, isRecognized: false },
    ]);
  });

  it('lists a band that is already connected to the phone', async () => {
    const { context, adapter } = await createRingTestBed(0);
    adapter.isConnected = true;

    expect(await runScan(context)).toMatchObject([{ id: 'ring', rssi: null }]);
  });

  it('waits for an adapter that is still starting', async () => {
    const { context, adapter } = await createRingTestBed(0);
    adapter.state = 'Unknown';
    setTimeout(() => adapter.setState('PoweredOn'), 8 * SECOND_MS);

    expect(await runScan(context)).toHaveLength(1);
  });

  it.each([
    ['PoweredOff', 'bluetoothOff'],
    ['Unauthorized', 'permissionDenied'],
    ['Unsupported', 'bluetoothUnsupported'],
  ])('reports the adapter state %s as %s', async (state, problem) => {
    const { context, adapter } = await createRingTestBed(0);
    adapter.state = state;

    await expect(runScan(context)).rejects.toMatchObject({ problem });
  });

  it.each([
    [600, 'scanFailed'],
    [601, 'locationOff'],
  ])('reports the error code %i as %s', async (errorCode, problem) => {
    const { context, adapter } = await createRingTestBed(0);
    adapter.scanErrorCode = errorCode;

    await expect(runScan(context)).rejects.toMatchObject({ problem });
  });

  it('reports a denied run-time permission', async () => {
    const { context, permission } = await createRingTestBed(0);
    permission.isGranted = false;

    await expect(runScan(context)).rejects.toMatchObject({
      problem: 'permissionDenied',
    });
  });

  it('starts at most five scans in 30 seconds', async () => {
    const { context, adapter } = await createRingTestBed(0);
    adapter.scanErrorCode = 601;

    for (let count = 0; count < 6; count += 1) {
      await runScan(context).catch(() => undefined);
    }

    expect(Date.now() - MORNING).toBeGreaterThan(30 * SECOND_MS);
  });
});

describe('connecting', () => {
  it('gives up after two retries, which refresh the service cache', async () => {
    const { adapter, inspect } = await createRingTestBed(0);
    adapter.isInRange = false;

    await expect(inspect()).rejects.toMatchObject({
      problem: 'connectionFailed',
    });

    expect(adapter.connectOptions).toEqual([
      { timeout: 10_000, requestMTU: 247 },
      { timeout: 10_000, refreshGatt: 'OnConnected' },
      { timeout: 10_000, refreshGatt: 'OnConnected' },
    ]);
  });

  it('rejects and disconnects a device without a known service', async () => {
    const services = { '0000110b-0000-1000-8000-00805f9b34fb': [] };
    const { adapter, inspect } = await createBleTestBed({
      id: 'speaker',
      name: 'Speaker',
      services,
    });

    await expect(inspect()).rejects.toMatchObject({
      problem: 'unsupportedDevice',
    });

    expect(adapter.isConnected).toBe(false);
  });

  it('takes over a connection that the system restored', async () => {
    const { context, adapter, pair } = await createRingTestBed(1);
    adapter.isConnected = true;

    await pair();

    expect(adapter.connectOptions).toEqual([]);
    expect(await loadReadings(context, 'hr')).toHaveLength(115);
  });

  it('leaves Bluetooth untouched at start-up while no band is paired', async () => {
    const { context, createClient } = await createRingTestBed(0);

    startBandMonitoring(context);
    await runForDuration(HOUR_MS);

    expect(createClient).not.toHaveBeenCalled();
  });
});

describe('monitoring', () => {
  async function createMonitoredRing() {
    const testBed = await createRingTestBed(1);
    await testBed.pair();
    startBandMonitoring(testBed.context);
    await testBed.waitUntilIdle();
    const countHeartRates = async () =>
      (await loadReadings(testBed.context, 'hr')).length - 115;
    return { ...testBed, countHeartRates };
  }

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
