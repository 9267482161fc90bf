import fc from 'fast-check';
import {
  buildDailyReport,
  buildScoreInput,
  REPORT_DATE,
  type ReportOptions,
} from '../../test/builders/buildDailyReport';
import { LANGUAGES } from '../domain/language';
import { PROFILE_INPUTS } from '../domain/scores/scoreDay';
import {
  SCORE_PROFILES,
  type ScoreInput,
  type ScoreProfile,
} from '../domain/scores/types';
import { describeScore } from './describeScore';

function buildReport(
  profile: ScoreProfile,
  score: number | null,
  inputs: ScoreInput[],
  options: ReportOptions = {},
) {
  return buildDailyReport({
    scores: { [profile]: { score, inputs } },
    ...options,
  });
}

it('names the input that moved most, with her figures', () => {
  const report = buildReport('cardiac', 55, [
    buildScoreInput('hrv', -1.5),
    buildScoreInput('rhr', 2),
  ]);

  expect(describeScore('en', report, 'cardiac').explanation).toBe(
    'Your resting pulse is 66 beats a minute, and it is usually 60.',
  );
});

it('does not call a score usual while one input is quite off', () => {
  const report = buildReport('cardiac', 75, [
    buildScoreInput('rhr', 3),
    buildScoreInput('hrv', 0),
    buildScoreInput('sleepingHr', 0),
  ]);

  expect(describeScore('en', report, 'cardiac')).toMatchObject({
    status: 'Mostly usual',
    summary: 'Your resting pulse is faster than usual.',
  });
});

it('calls four hours of sleep short even when that is usual for her', () => {
  const report = buildReport('sleep', 100, [
    buildScoreInput('sleepMin', 0, 240),
  ]);

  expect(describeScore('en', report, 'sleep').summary).toMatch(/but short/);
});

it('replaces a score of 100 with its safety notice', () => {
  const report = buildReport(
    'circulatory',
    100,
    [buildScoreInput('systolic', 0)],
    {
      notices: [{ kind: 'bloodPressureSevere', date: REPORT_DATE }],
    },
  );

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
          buildScoreInput(keys[inputIndex % keys.length]!, zScore),
        ]);

        expect(
          Object.values(describeScore(language, report, profile)).join(),
        ).not.toMatch(/advice\.|{{|NaN|undefined/);
      },
    ),
    { numRuns: 600 },
  );
});

it.each([
  [145, 'Down from your earlier, higher readings.'],
  [110, 'Your blood pressure is below your usual.'],
])('words a fall of 12 from a usual systolic of %i', (mean, expected) => {
  const report = buildReport('circulatory', 0, [
    buildScoreInput('systolic', -4, mean),
  ]);

  expect(describeScore('en', report, 'circulatory').summary).toBe(expected);
});
