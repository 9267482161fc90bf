import { MINUTE_MS, SECOND_MS } from '../../src/domain/dates';
import { loadBandStatus } from '../../src/services/band/loadBandStatus';
import { startBandMonitoring } from '../../src/services/band/startBandMonitoring';
import {
  createBleTestBed,
  MORNING,
  parseIndiaTime,
  runForDuration,
} from './createBleTestBed';
import type { SimulatedPeripheral } from './createSimulatedAdapter';
import { loadAlertRules, loadReadings } from './loadStoredData';
import { toLittleEndian } from './ringEncoding';

const expandUuid = (id: string) => `0000${id}-0000-1000-8000-00805f9b34fb`;
const HEART_RATE = expandUuid('2a37');
const TEMPERATURE = expandUuid('2a1c');
const OXIMETER = expandUuid('2a5f');
const BATTERY = expandUuid('2a19');

const SENSOR: SimulatedPeripheral = {
  id: 'sensor',
  name: 'Sensor',
  services: {
    [expandUuid('180d')]: [HEART_RATE],
    [expandUuid('1809')]: [TEMPERATURE],
    [expandUuid('1822')]: [OXIMETER],
    [expandUuid('180f')]: [BATTERY],
  },
  handleRead: () => [73],
};

/** 34.5 °C, recorded at 03:10 on 15 March 2027. */
const STORED_TEMPERATURE = [2, 0x59, 1, 0, 0xff, 0xeb, 7, 3, 15, 3, 10, 0];

/** Pairs `peripheral`, and waits for the start of the next minute. */
async function createMonitoredSensor(peripheral = SENSOR) {
  const testBed = await createBleTestBed(peripheral);
  const { context, adapter } = testBed;
  await testBed.pair();
  startBandMonitoring(context);
  await runForDuration(MORNING + MINUTE_MS - Date.now());

  /** Sends one value a second, then disconnects so that the last minute is stored. */
  async function streamValues(
    uuid: string,
    secondCount: number,
    buildValue: (second: number) => number[],
  ) {
    for (let second = 0; second < secondCount; second += 1) {
      adapter.notify(uuid, buildValue(second));
      await runForDuration(SECOND_MS);
    }
    adapter.setInRange(false);
    await runForDuration(SECOND_MS);
  }
  const loadValues = async (metric: Parameters<typeof loadReadings>[1]) =>
    (await loadReadings(context, metric)).map(({ value }) => value);
  return { ...testBed, streamValues, loadValues };
}

/** A value with skin contact and one RR interval, in 1/1024 s. */
function buildBeat(interval: number) {
  return [0x16, 60, ...toLittleEndian(interval, 2)];
}

it('reports the battery and the metrics of the services that it finds', async () => {
  const { context } = await createMonitoredSensor();

  expect((await loadBandStatus(context)).device).toMatchObject({
    battery: 73,
    memoryDays: 0,
    supportedMetrics: ['hr', 'hrv', 'skinTemp', 'spo2'],
  });
});

it('stores the mean heart rate of each minute', async () => {
  const { streamValues, loadValues } = await createMonitoredSensor();

  await streamValues(HEART_RATE, 150, second => [0, 60 + (second % 2) * 4]);

  expect(await loadValues('hr')).toEqual([62, 62, 62]);
});

it('discards a heart rate of 72 with the no-contact flag', async () => {
  const { streamValues, loadValues } = await createMonitoredSensor();

  await streamValues(HEART_RATE, 5, () => [0x04, 72]);

  expect(await loadValues('hr')).toEqual([]);
});

it('stores the RMSSD of the RR intervals as HRV', async () => {
  const { streamValues, loadValues } = await createMonitoredSensor();

  await streamValues(HEART_RATE, 30, second =>
    buildBeat(second % 2 ? 1024 : 992),
  );

  expect(await loadValues('hrv')).toEqual([31.25]);
});

it('takes no RR difference across a loss of contact or a missed beat', async () => {
  const { streamValues, loadValues } = await createMonitoredSensor();

  await streamValues(HEART_RATE, 50, second => {
    if (second === 20) {
      return [0x04, 0];
    }
    const interval = (second < 20 ? 992 : 896) + (second % 2) * 32;
    return buildBeat(second === 40 ? 2 * interval : interval);
  });

  expect(await loadValues('hrv')).toEqual([31.25]);
});

it('leaves an SpO2 of 65 out of the mean of its minute', async () => {
  const { streamValues, loadValues } = await createMonitoredSensor();

  await streamValues(OXIMETER, 10, second => [
    0,
    second % 2 ? 65 : 97,
    0,
    70,
    0,
  ]);

  expect(await loadValues('spo2')).toEqual([97]);
});

it('discards SpO2 from a sensor that is not on the user', async () => {
  const { streamValues, loadValues } = await createMonitoredSensor();

  await streamValues(OXIMETER, 5, () => [0x08, 85, 0, 70, 0, 0x00, 0x08, 0x00]);

  expect(await loadValues('spo2')).toEqual([]);
});

it('raises the alert for an oximeter that stays below 92', async () => {
  const { context, streamValues } = await createMonitoredSensor();

  await streamValues(OXIMETER, 11 * 60, () => [0, 89, 0, 70, 0]);

  expect(await loadAlertRules(context)).toEqual(['spo2Low']);
});

it('keeps a temperature from the mouth out of skin temperature', async () => {
  const { streamValues, loadValues } = await createMonitoredSensor();

  await streamValues(TEMPERATURE, 1, () => [0x04, 0x72, 1, 0, 0xff, 6]);

  expect(await loadValues('skinTemp')).toEqual([]);
});

describe('a thermometer that resends its stored record', () => {
  const thermometer: SimulatedPeripheral = {
    ...SENSOR,
    handleSubscribe: (uuid, notify) =>
      uuid === TEMPERATURE && notify(uuid, STORED_TEMPERATURE),
  };

  it('stores it once in 30 reconnections', async () => {
    const { context, adapter } = await createMonitoredSensor(thermometer);

    for (let count = 0; count < 30; count += 1) {
      adapter.dropConnection();
      await runForDuration(MINUTE_MS);
    }

    expect(adapter.connectOptions).toHaveLength(31);
    expect(await loadReadings(context)).toMatchObject([
      { value: 34.5, measuredAt: parseIndiaTime('2027-03-15T03:10') },
    ]);
  });

  it('makes pairing ask whose record it is', async () => {
    const { inspect } = await createBleTestBed(thermometer);

    expect((await inspect()).mayHoldEarlierData).toBe(true);
  });
});
