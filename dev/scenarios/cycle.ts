import { addDays, DAY_MS, type IsoDate } from '../../src/domain/dates';
import { buildCycleLog } from '../../test/builders/buildCycleHistory';
import { pairFakeBand } from '../fakes/pairFakeBand';
import {
  listStarts,
  seedCycleLogs,
  seedPeriods,
  shapeOvulatoryNights,
} from './cycleHistory';
import { seedProfile, type ProfileSeed } from './seedProfile';
import type { Scenario, Scenarios } from './types';

const REGULAR_LENGTHS = [29, 28, 30, 27, 29, 28, 31, 29];
const BAND_HISTORY_DAYS = 55;

interface CycleSeed {
  lastStart: IsoDate;
  lengths?: readonly number[];
  profile?: ProfileSeed;
  /** With it she wears a band, and her temperature rises 13 days before this date. */
  nextStart?: IsoDate;
}

function createCycleScenario({
  lastStart,
  lengths = REGULAR_LENGTHS,
  profile,
  nextStart,
}: CycleSeed): Scenario {
  return async context => {
    const starts = listStarts(lengths, lastStart);
    await seedProfile(context, profile);
    await seedPeriods(context, starts);
    if (nextStart) {
      await pairFakeBand(context, context.bandLink, {
        historyDays: BAND_HISTORY_DAYS,
        shapeDay: shapeOvulatoryNights([...starts, nextStart]),
      });
    }
  };
}

export const cycleScenarios: Scenarios = {
  'cycle-luteal': createCycleScenario({
    lastStart: '2026-12-21',
    nextStart: '2027-01-18',
  }),
  'cycle-follicular': createCycleScenario({
    lastStart: '2027-01-01',
    nextStart: '2027-01-30',
    profile: { dosha: 'kapha' },
  }),
  'cycle-period': createCycleScenario({
    lastStart: '2027-01-10',
    nextStart: '2027-02-08',
    profile: { dosha: 'vata' },
  }),
  'cycle-no-band': context =>
    seedProfile(context, { lastPeriodStart: '2026-12-29' }),
  'cycle-no-period': context => seedProfile(context),
  'cycle-unknown-length': context =>
    seedProfile(context, {
      lastPeriodStart: '2026-12-24',
      cycleLengthDays: null,
    }),
  'cycle-late': createCycleScenario({ lastStart: '2026-12-08' }),
  'cycle-very-late': createCycleScenario({ lastStart: '2026-11-30' }),
  'cycle-absent': createCycleScenario({ lastStart: '2026-08-14' }),
  'cycle-missed-log': createCycleScenario({
    lastStart: '2027-01-03',
    lengths: [28, 29, 28, 57],
  }),
  'cycle-long': createCycleScenario({
    lastStart: '2026-12-02',
    lengths: [58, 62, 60],
    profile: { cycleLengthDays: null },
  }),
  'cycle-irregular': createCycleScenario({
    lastStart: '2026-12-18',
    lengths: [26, 41, 33, 24, 44, 35],
    profile: { isIrregular: true },
  }),
  'cycle-contraception': createCycleScenario({
    lastStart: '2026-12-30',
    lengths: [28, 28, 28],
    profile: { conditions: ['hormonalContraception'] },
  }),
  'cycle-perimenopause': createCycleScenario({
    lastStart: '2026-12-20',
    lengths: [25, 24, 36, 27],
    profile: { lifeStage: 'perimenopause', ageYears: 47 },
  }),

  async 'cycle-pregnant'(context) {
    const pregnancyMs = 70 * DAY_MS;
    context.clock.advanceTime(-pregnancyMs);
    await createCycleScenario({ lastStart: '2026-09-20', lengths: [29, 29] })(
      context,
    );
    context.clock.advanceTime(DAY_MS);
    await seedProfile(context, {
      lifeStage: 'pregnant',
      cycleLengthDays: null,
    });
    context.clock.advanceTime(pregnancyMs - DAY_MS);
    await seedCycleLogs(context, [
      buildCycleLog('2027-01-04', 'none', ['nausea', 'lowEnergy']),
      buildCycleLog('2027-01-07', 'none', ['nausea']),
      buildCycleLog('2027-01-10', 'none', ['backPain', 'poorSleep']),
    ]);
  },
  async 'cycle-postpartum'(context) {
    await seedProfile(context, {
      lifeStage: 'postpartum',
      cycleLengthDays: null,
    });
    const flows = [
      'medium',
      'medium',
      'light',
      'light',
      'light',
      'spotting',
      'spotting',
    ] as const;
    await seedCycleLogs(
      context,
      flows.map((flow, index) =>
        buildCycleLog(
          addDays('2027-01-01', index),
          flow,
          index % 2 ? [] : ['poorSleep'],
        ),
      ),
    );
  },
  async 'cycle-menopause'(context) {
    await seedProfile(context, {
      lifeStage: 'menopause',
      ageYears: 54,
      cycleLengthDays: null,
    });
    await seedCycleLogs(context, [
      buildCycleLog('2027-01-03', 'none', ['hotFlashes', 'poorSleep']),
      buildCycleLog('2027-01-08', 'none', ['hotFlashes']),
    ]);
  },
};
