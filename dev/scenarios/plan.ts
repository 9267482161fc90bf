import { DAY_MS } from '../../src/domain/dates';
import { getToday } from '../../src/services/context';
import { saveCycleLog } from '../../src/services/cycle/saveCycleLog';
import type { FakeContext } from '../fakes/createFakeContext';
import { pairFakeBand } from '../fakes/pairFakeBand';
import { completeTasks, seedPlanHistory } from './seedPlanHistory';
import { seedProfile, type ProfileSeed } from './seedProfile';
import type { Scenarios } from './types';

const REVERSAL_PROFILE: ProfileSeed = { symptoms: ['lowEnergy', 'stress'] };

async function seedDayTwelve(
  context: FakeContext,
  doneCount: number,
): Promise<void> {
  await seedPlanHistory(context, {
    pastDayCount: 11,
    profile: { ...REVERSAL_PROFILE, lastPeriodStart: '2026-12-22' },
  });
  await completeTasks(context, doneCount);
}

async function seedSpotting(
  context: FakeContext,
  profile: ProfileSeed,
): Promise<void> {
  await seedPlanHistory(context, { pastDayCount: 16, profile });
  await saveCycleLog(context, {
    date: getToday(context),
    flow: 'spotting',
    symptoms: [],
    hasHeavyFlowWarning: false,
  });
}

export const planScenarios: Scenarios = {
  'plan-first-day': context => seedProfile(context, REVERSAL_PROFILE),
  'plan-underway': context => seedDayTwelve(context, 2),
  'plan-all-done': context => seedDayTwelve(context, 5),
  'plan-last-day': context =>
    seedPlanHistory(context, {
      pastDayCount: 41,
      profile: { ...REVERSAL_PROFILE, lifeStage: 'pregnant' },
    }),
  'plan-after-caesarean': context =>
    seedProfile(context, {
      ...REVERSAL_PROFILE,
      lifeStage: 'postpartum',
      conditions: ['recentSurgery', 'kneeInjury'],
    }),
  'plan-night-shift': context =>
    seedPlanHistory(context, {
      pastDayCount: 7,
      profile: {
        symptoms: ['poorSleep'],
        wakeTime: '16:00',
        sleepTime: '09:00',
        diet: 'jain',
      },
    }),
  async 'plan-low-recovery'(context) {
    await seedPlanHistory(context, { pastDayCount: 16 });
    await pairFakeBand(context, context.bandLink, {
      historyDays: 10,
      pairingDay: { rhr: 66, hrv: 30, sleepMin: 330 },
    });
  },
  'plan-safety-notice': context =>
    seedSpotting(context, { lifeStage: 'menopause', ageYears: 54 }),
  'plan-urgent-notice': context =>
    seedSpotting(context, { lifeStage: 'pregnant' }),
  async 'plan-switch-suggested'(context) {
    await seedPlanHistory(context, { pastDayCount: 9 });
    await pairFakeBand(context, context.bandLink, {
      historyDays: 9,
      shapeDay: () => ({ sleepMin: 340, awakeMin: 110 }),
    });
  },
  async 'plan-clock-behind'(context) {
    await seedDayTwelve(context, 2);
    context.clock.advanceTime(-3 * DAY_MS);
  },
  async 'plan-completed'(context) {
    await seedPlanHistory(context, {
      pastDayCount: 42,
      profile: REVERSAL_PROFILE,
    });
    await pairFakeBand(context, context.bandLink, {
      historyDays: 42,
      shapeDay: date =>
        date < '2026-12-20'
          ? { rhr: 65, sleepMin: 365, awakeMin: 55 }
          : undefined,
    });
  },
  async 'plan-completed-after-alert'(context) {
    await seedPlanHistory(context, {
      pastDayCount: 21,
      profile: { lifeStage: 'menopause', ageYears: 54 },
    });
    await pairFakeBand(context, context.bandLink, {
      historyDays: 21,
      shapeDay: date =>
        date >= '2027-01-05' && date <= '2027-01-08'
          ? { rhr: 72, hrv: 28 }
          : undefined,
    });
  },
  'plan-completed-no-band': context =>
    seedPlanHistory(context, { pastDayCount: 21 }),
  async 'plan-completed-unused'(context) {
    context.clock.advanceTime(-30 * DAY_MS);
    await seedProfile(context);
    context.clock.advanceTime(30 * DAY_MS);
  },
};
