import { MINUTE_MS } from '../../src/domain/dates';
import { startBandMonitoring } from '../../src/services/band/startBandMonitoring';
import { createRingTestBed, runForDuration, TODAY } from './createBleTestBed';
import { loadAlertRules, loadReadings } from './loadStoredData';

/** Monitors for 40 minutes after the ring stores `hourlySpo2` for the current hour. */
async function monitorSpo2(hourlySpo2: number, spotSpo2: number | null) {
  const { context, ring, pair } = await createRingTestBed(1);
  await pair();
  ring.days[TODAY]!.spo2!.fill(0, 9)[9] = hourlySpo2;
  ring.spotSpo2 = spotSpo2;
  startBandMonitoring(context);
  await runForDuration(40 * MINUTE_MS);
  const countRequests = (command: number) =>
    ring.requests.filter(request => request[0] === command).length;
  return {
    context,
    startCount: countRequests(0x69),
    stopCount: countRequests(0x6a),
  };
}

it('raises the alert when spot measurements stay low for 10 minutes', async () => {
  const { context } = await monitorSpo2(90, 89);

  expect(await loadAlertRules(context)).toEqual(['spo2Low']);
});

it('stores one spot measurement a minute and stops after the 10 minutes', async () => {
  const { context, startCount, stopCount } = await monitorSpo2(90, 89);

  const readings = await loadReadings(context, 'spo2');
  expect(readings.filter(({ value }) => value === 89)).toHaveLength(11);
  expect(stopCount).toBe(startCount);
});

it('stops without an alert at the first normal spot measurement', async () => {
  const { context, startCount } = await monitorSpo2(90, 96);

  expect(startCount).toBe(1);
  expect(await loadAlertRules(context)).toEqual([]);
});

it('gives up after three measurements of a ring that is not worn', async () => {
  expect((await monitorSpo2(90, null)).startCount).toBe(3);
});

it.each([92, 65])('takes no spot measurement for an hourly %i', async value => {
  expect((await monitorSpo2(value, 89)).startCount).toBe(0);
});
