import { seedProfile } from '../../dev/scenarios/seedProfile';
import { createBleBandLink } from '../../src/band/ble/createBleBandLink';
import { addDays, listDates, toIsoDate } from '../../src/domain/dates';
import { getBandRuntime } from '../../src/services/band/bandRuntime';
import { inspectBand, pairBand } from '../../src/services/band/pairBand';
import { syncBand } from '../../src/services/band/syncBand';
import { createTestContext } from '../createTestContext';
import {
  createSimulatedAdapter,
  type SimulatedPeripheral,
} from './createSimulatedAdapter';
import { buildRingDay, createSimulatedRing } from './createSimulatedRing';

export function parseIndiaTime(time: string) {
  return Date.parse(`${time}+05:30`);
}

export const TODAY = '2027-03-15';
export const MORNING = parseIndiaTime(`${TODAY}T09:30`);

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

/** Fires the fake timers, one at a time, until `isDone`. */
async function advanceUntil(isDone: () => boolean) {
  for (await flushPromises(); !isDone(); await flushPromises()) {
    if (jest.getTimerCount() === 0) {
      throw new Error('The operation hangs: it is pending, with no timer set');
    }
    jest.advanceTimersToNextTimer();
  }
}

export async function runUntilSettled<Result>(operation: Promise<Result>) {
  let isSettled = false;
  const markSettled = () => (isSettled = true);
  operation.then(markSettled, markSettled);
  await advanceUntil(() => isSettled);
  return operation;
}

export function runForDuration(durationMs: number) {
  return runUntilSettled(
    new Promise(resolve => setTimeout(resolve, durationMs)),
  );
}

/** The real services and the production link, facing `peripheral` on fake timers. */
export async function createBleTestBed(
  peripheral: SimulatedPeripheral,
  time = MORNING,
) {
  jest.useFakeTimers({ now: time, doNotFake: ['setImmediate', 'nextTick'] });
  jest.clearAllTimers();
  const adapter = createSimulatedAdapter(peripheral);
  const permission = { isGranted: true };
  const isGranted = async () => permission.isGranted;
  const clock = { getTime: () => Date.now() };
  const createClient = jest.fn(() => adapter.client);
  const context = {
    ...(await createTestContext()),
    clock,
    bandLink: createBleBandLink({
      clock,
      createClient,
      permissions: { check: isGranted, request: isGranted },
    }),
  };
  await seedProfile(context);

  const { id, name } = peripheral;
  const band = { id, name: name ?? id, rssi: -60, isRecognized: true };
  const inspect = () => runUntilSettled(inspectBand(context, band));
  return {
    context,
    adapter,
    permission,
    createClient,
    inspect,
    async pair(isEarlierDataHers = true) {
      await inspect();
      await runUntilSettled(pairBand(context, { isEarlierDataHers }));
    },
    sync: () => runUntilSettled(syncBand(context)),
    waitUntilIdle: () =>
      advanceUntil(() => !getBandRuntime(context).mutex.isLocked()),
  };
}

/** A ring that has been worn on `dayCount` days, the last of which is today. */
export async function createRingTestBed(dayCount: number, time = MORNING) {
  const ring = createSimulatedRing();
  const today = toIsoDate(time);
  for (const date of listDates(addDays(today, 1 - dayCount), today)) {
    ring.days[date] = buildRingDay();
  }
  return { ring, ...(await createBleTestBed(ring, time)) };
}
