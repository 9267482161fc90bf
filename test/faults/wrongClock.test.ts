import { DAY_MS, HOUR_MS, toIsoDate } from '../../src/domain/dates';
import { createRingTestBed, MORNING } from '../band/createBleTestBed';
import { buildRingDay } from '../band/createSimulatedRing';
import { loadReadings } from '../band/loadStoredData';

it('imports again after the ring was given a phone date that was a year ahead', async () => {
  const { context, ring, adapter, pair, sync } = await createRingTestBed(1);
  async function reconnectAt(time: number) {
    adapter.dropConnection();
    // The ring's own clock does not jump with the phone's.
    ring.clockOffsetMs -= time - Date.now();
    jest.setSystemTime(time);
    // The first sync only notices that the connection is gone.
    await sync();
    await sync();
  }
  await pair();
  const wrongTime = MORNING + 365 * DAY_MS;
  await reconnectAt(wrongTime);
  ring.days[toIsoDate(wrongTime)] = buildRingDay();
  await reconnectAt(MORNING + HOUR_MS);

  jest.setSystemTime(MORNING + 2 * HOUR_MS + 1000);
  await sync();

  const readings = await loadReadings(context, 'hr');
  expect(readings.at(-1)?.measuredAt).toBe(MORNING + 2 * HOUR_MS);
});
