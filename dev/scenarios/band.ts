import type { BluetoothProblem } from '../../src/domain/band/types';
import { DAY_MS, HOUR_MS } from '../../src/domain/dates';
import { syncBand } from '../../src/services/band/syncBand';
import { DEFAULT_BAND_OPTIONS } from '../fakes/band/fakeBands';
import type { FakeContext } from '../fakes/createFakeContext';
import { pairFakeBand, syncFakeDays } from '../fakes/pairFakeBand';
import { seedProfile } from './seedProfile';
import type { Scenarios } from './types';

async function seedBluetoothProblem(
  context: FakeContext,
  problem: BluetoothProblem,
): Promise<void> {
  await seedProfile(context);
  context.bandLink.bluetoothProblem = problem;
}

async function seedAbsentBand(
  context: FakeContext,
  absenceMs: number,
  battery: number,
): Promise<void> {
  await seedProfile(context);
  await pairFakeBand(context, context.bandLink, { historyDays: 14, battery });
  context.bandLink.setInRange(false);
  context.clock.advanceTime(absenceMs);
  await syncBand(context);
}

export const bandScenarios: Scenarios = {
  'band-permission-denied': context =>
    seedBluetoothProblem(context, 'permissionDenied'),
  'band-bluetooth-off': context =>
    seedBluetoothProblem(context, 'bluetoothOff'),
  'band-location-off': context => seedBluetoothProblem(context, 'locationOff'),
  'band-no-bluetooth': context =>
    seedBluetoothProblem(context, 'bluetoothUnsupported'),
  async 'band-none-nearby'(context) {
    await seedProfile(context);
    context.bandLink.setInRange(false);
  },
  async 'band-connection-fails'(context) {
    await seedProfile(context);
    context.bandLink.failingConnectCount = 3;
  },
  async 'band-unsupported-device'(context) {
    await seedProfile(context);
    context.bandLink.bands.push({
      ...DEFAULT_BAND_OPTIONS,
      id: 'fake-earphones',
      name: 'Earphones',
      rssi: -71,
      isRecognized: false,
      supportedMetrics: [],
    });
  },
  'band-out-of-range': context => seedAbsentBand(context, 3 * HOUR_MS, 14),
  'band-memory-filling': context => seedAbsentBand(context, 5 * DAY_MS, 82),
  async 'band-not-recording'(context) {
    await seedProfile(context);
    await pairFakeBand(context, context.bandLink, {
      shapeDay: () => ({ wearHours: 0 }),
    });
    await syncFakeDays(context, context.clock, 2);
  },
};
