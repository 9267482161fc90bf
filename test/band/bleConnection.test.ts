import { HOUR_MS, SECOND_MS } from '../../src/domain/dates';
import { scanForBands } from '../../src/services/band/scanForBands';
import { startBandMonitoring } from '../../src/services/band/startBandMonitoring';
import type { ServiceContext } from '../../src/services/context';
import {
  createBleTestBed,
  createRingTestBed,
  MORNING,
  runForDuration,
  runUntilSettled,
} from './createBleTestBed';
import { loadReadings } from './loadStoredData';

function runScan(context: ServiceContext) {
  return runUntilSettled(scanForBands(context, new AbortController().signal));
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
