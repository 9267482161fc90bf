import { addDays, MINUTE_MS } from '../../src/domain/dates';
import {
  dismissAlert,
  loadAlertPage,
} from '../../src/services/alerts/alertList';
import { getToday } from '../../src/services/context';
import { storeReadingBatch } from '../../src/services/insights/storeReadingBatch';
import { updateDailyInsights } from '../../src/services/insights/updateDailyInsights';
import type { FakeDay } from '../fakes/band/planFakeDay';
import type { FakeContext } from '../fakes/createFakeContext';
import { pairFakeBand } from '../fakes/pairFakeBand';
import { seedProfile } from './seedProfile';
import type { Scenarios } from './types';

/** The values of the days from `firstAge` to `lastAge` days ago. */
type Spell = [firstAge: number, lastAge: number, values: Partial<FakeDay>];

const RAISED_PULSE = { rhr: 67 };
const SHORT_SLEEP = { sleepMin: 330, awakeMin: 22 };
const BROKEN_SLEEP = { sleepStart: '22:15', awakeMin: 85 };
const STRAIN = { rhr: 68, skinTemp: 34.8, respRate: 16.3, hrv: 35 };

async function seedSpells(
  context: FakeContext,
  spells: readonly Spell[],
): Promise<void> {
  const today = getToday(context);
  await seedProfile(context, { lifeStage: 'menopause', ageYears: 53 });
  await pairFakeBand(context, context.bandLink, {
    historyDays: 28,
    shapeDay: date =>
      spells.find(
        ([firstAge, lastAge]) =>
          date >= addDays(today, -firstAge) && date <= addDays(today, -lastAge),
      )?.[2],
  });
}

async function dismissOlderAlerts(context: FakeContext): Promise<void> {
  for (const { id } of (await loadAlertPage(context, 0)).slice(1)) {
    await dismissAlert(context, id);
  }
}

export const alertsScenarios: Scenarios = {
  'alerts-empty': context => seedSpells(context, []),
  async 'alerts-permission'(context) {
    context.notifier.setPermissionStatus('undetermined');
    await seedSpells(context, []);
  },
  async 'alerts-sleep'(context) {
    await seedSpells(context, [
      [14, 12, RAISED_PULSE],
      [1, 0, SHORT_SLEEP],
    ]);
    await dismissOlderAlerts(context);
  },
  async 'alerts-strain'(context) {
    await seedSpells(context, [
      [10, 9, BROKEN_SLEEP],
      [2, 0, STRAIN],
    ]);
    await dismissOlderAlerts(context);
  },
  async 'alerts-follow-up'(context) {
    await seedSpells(context, [[9, 0, RAISED_PULSE]]);
    await dismissOlderAlerts(context);
  },
  async 'alerts-oxygen'(context) {
    await seedSpells(context, []);
    const now = context.clock.getTime();
    const readings = Array.from({ length: 13 }, (_, index) => ({
      metric: 'spo2' as const,
      measuredAt: now - (index + 1) * MINUTE_MS,
      value: 89,
    }));
    const batch = { readings, sleepSessions: [], samplingIntervalMin: 1 };
    await context.database.write(sql => storeReadingBatch(sql, batch, now));
    await updateDailyInsights(context);
  },
};
