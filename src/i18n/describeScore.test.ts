import fc from 'fast-check';
import { getAdvice } from '../content/advice';
import { findLeadingFinding } from '../domain/advice/findings';
import {
  findDailyFinding,
  type DailyReport,
} from '../domain/advice/scoreState';
import { BAND_SERIES } from '../domain/band/types';
import { LANGUAGES } from '../domain/language';
import { compareInput } from '../domain/scores/compareInput';
import { mapProfiles, PROFILE_INPUTS } from '../domain/scores/scoreDay';
import {
  SCORE_PROFILES,
  type InputKey,
  type ScoreInput,
  type ScoreProfile,
} from '../domain/scores/types';
import { describeScore } from './describeScore';

const TODAY = '2027-01-11';

function buildInput(
  key: InputKey,
  zScore: number,
  overrides: Partial<ScoreInput> = {},
): ScoreInput {
  const value = 60 + 3 * zScore;
  const comparison = compareInput(key, value, {
    mean: 60,
    sd: 3,
    isLuteal: false,
  });
  return { key, value, source: 'band', date: TODAY, comparison, ...overrides };
}

function buildReport(
  profile: ScoreProfile,
  score: number | null,
  inputs: ScoreInput[],
  overrides: Partial<DailyReport> = {},
): DailyReport {
  return {
    snapshot: {
      date: TODAY,
      hasBandData: true,
      baseline: {
        isReady: true,
        qualifyingDayCount: 14,
        todayWearMinutes: 600,
        uncountedDay: null,
      },
      scores: mapProfiles(candidate =>
        candidate === profile ? { score, inputs } : { score: null, inputs: [] },
      ),
      recentScores: [],
      isSleepPending: false,
      steps: null,
      usualSteps: null,
    },
    notices: [],
    user: { dosha: 'pitta', lifeStage: 'menstruating' },
    bandMetrics: [...BAND_SERIES],
    ...overrides,
  };
}

it('names the input that moved most, with her figures', () => {
  const report = buildReport('cardiac', 55, [
    buildInput('hrv', -1.5),
    buildInput('rhr', 2),
  ]);

  expect(describeScore('en', report, 'cardiac').explanation).toBe(
    'Your resting pulse is 66 beats a minute, and it is usually 60.',
  );
});

it('does not call a score usual while one input is quite off', () => {
  const report = buildReport('cardiac', 75, [
    buildInput('rhr', 3),
    buildInput('hrv', 0),
    buildInput('sleepingHr', 0),
  ]);

  expect(describeScore('en', report, 'cardiac')).toMatchObject({
    status: 'Mostly usual',
    summary: 'Your resting pulse is faster than usual.',
  });
});

it('replaces a score of 100 with its safety notice', () => {
  const report = buildReport('circulatory', 100, [buildInput('systolic', 0)], {
    notices: [{ kind: 'bloodPressureSevere', date: TODAY }],
  });

  expect(describeScore('en', report, 'circulatory').summary).toBe(
    'Your blood pressure is very high',
  );
});

it('explains a score that her band cannot give', () => {
  const report = buildReport('temperature', null, [], {
    bandMetrics: ['hr', 'sleep'],
  });

  expect(describeScore('en', report, 'temperature').summary).toBe(
    'Your band does not measure this.',
  );
});

it('has a complete explanation for every input, direction and language', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...SCORE_PROFILES),
      fc.nat(),
      fc.integer({ min: -5, max: 5 }),
      fc.constantFrom(...LANGUAGES),
      (profile, inputIndex, zScore, language) => {
        const keys = PROFILE_INPUTS[profile];
        const report = buildReport(profile, 60, [
          buildInput(keys[inputIndex % keys.length]!, zScore),
        ]);

        expect(
          Object.values(describeScore(language, report, profile)).join(),
        ).not.toMatch(/advice\.|{{|NaN|undefined/);
      },
    ),
    { numRuns: 600 },
  );
});

it('keeps a manual entry of an earlier day out of the daily advice', () => {
  const input = buildInput('systolic', 3, {
    source: 'manual',
    date: '2027-01-08',
  });

  expect(findDailyFinding(buildReport('circulatory', 25, [input]))).toBeNull();
});

it.each([
  [{ dosha: 'kapha', lifeStage: 'menstruating' }, /Keep any nap/],
  [{ dosha: 'vata', lifeStage: 'menstruating' }, /foot rub/],
  [{ dosha: 'kapha', lifeStage: 'postpartum' }, /baby’s naps/],
] as const)('suits the short-sleep action to %j', (user, expected) => {
  const inputs = [buildInput('sleepMin', -3)];

  expect(
    getAdvice(
      buildReport('sleep', 25, inputs, { user }),
      findLeadingFinding(inputs),
    ).action.en,
  ).toMatch(expected);
});
