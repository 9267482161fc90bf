import { DAY_MS } from '../../src/domain/dates';
import type { ManualMeasurement } from '../../src/domain/manual/types';
import { addManualReading } from '../../src/services/manual/manualReadings';
import type { FakeContext } from '../fakes/createFakeContext';
import { pairFakeBand } from '../fakes/pairFakeBand';
import { seedPlanHistory } from './seedPlanHistory';
import { seedProfile } from './seedProfile';
import type { Scenarios } from './types';

const PROFILE = { lastPeriodStart: '2027-01-02' };

function buildPressure(value: number, diastolic: number): ManualMeasurement {
  return { kind: 'bloodPressure', value, diastolic };
}

/** Adds one measurement a day, ending today. */
async function seedManualReadings(
  context: FakeContext,
  measurements: ManualMeasurement[],
): Promise<void> {
  context.clock.advanceTime(-measurements.length * DAY_MS);
  for (const measurement of measurements) {
    context.clock.advanceTime(DAY_MS);
    await addManualReading(context, measurement);
  }
}

export const homeScenarios: Scenarios = {
  'new-user': async () => undefined,
  'no-band': context => seedProfile(context, PROFILE),
  async learning(context) {
    await seedProfile(context, PROFILE);
    await pairFakeBand(context, context.bandLink, { historyDays: 2 });
  },
  async 'learning-short-wear'(context) {
    await seedProfile(context, PROFILE);
    await pairFakeBand(context, context.bandLink, {
      historyDays: 4,
      shapeDay: date => (date === '2027-01-10' ? { wearHours: 8 } : undefined),
    });
  },
  async ready(context) {
    await seedPlanHistory(context, {
      pastDayCount: 11,
      profile: { lastPeriodStart: '2026-12-30', symptoms: ['lowEnergy'] },
    });
    await pairFakeBand(context, context.bandLink);
  },
  async 'steady-luteal'(context) {
    await seedProfile(context, {
      lastPeriodStart: '2026-12-22',
      dosha: 'vata',
    });
    await pairFakeBand(context, context.bandLink, {
      historyDays: 20,
      isNoiseless: true,
      shapeDay: date =>
        date > '2027-01-04' ? { skinTemp: 34.55, rhr: 63, hrv: 42 } : undefined,
    });
  },
  async 'partial-data'(context) {
    await seedProfile(context, {
      lifeStage: 'menopause',
      ageYears: 55,
      dosha: 'kapha',
    });
    await pairFakeBand(context, context.bandLink, {
      historyDays: 14,
      supportedMetrics: ['hr', 'spo2', 'steps', 'sleep'],
    });
  },
  async 'night-not-worn'(context) {
    await seedProfile(context, PROFILE);
    await pairFakeBand(context, context.bandLink, {
      historyDays: 14,
      pairingDay: { wearHours: 0, sleepMin: 0 },
    });
  },
  async 'manual-readings'(context) {
    await seedProfile(context, PROFILE);
    await seedManualReadings(context, [
      buildPressure(116, 76),
      buildPressure(118, 78),
      buildPressure(114, 75),
      { kind: 'glucoseFasting', value: 88, diastolic: null },
      buildPressure(126, 80),
    ]);
  },
  async 'safety-notice'(context) {
    await seedProfile(context, { lifeStage: 'pregnant' });
    await pairFakeBand(context, context.bandLink);
    await seedManualReadings(context, [buildPressure(164, 104)]);
  },
  async 'after-midnight'(context) {
    await seedProfile(context, PROFILE);
    await pairFakeBand(context, context.bandLink);
    context.clock.setTime(Date.parse('2027-01-12T00:30+05:30'));
  },
  async 'overdue-recheck'(context) {
    await seedProfile(context, PROFILE);
    await seedManualReadings(context, [buildPressure(152, 96)]);
    context.clock.advanceTime(8 * DAY_MS);
  },
  async 'lasting-notice'(context) {
    await seedProfile(context, {
      lifeStage: 'menopause',
      ageYears: 55,
      conditions: ['highBloodPressure', 'kneeInjury'],
    });
    await seedManualReadings(context, [buildPressure(148, 92)]);
  },
  'period-day': context =>
    seedProfile(context, { lastPeriodStart: '2027-01-10' }),
  async 'newer-database'({ database }) {
    await database.read(sql => sql.execute('PRAGMA user_version = 999'));
    await database.close();
  },
};
