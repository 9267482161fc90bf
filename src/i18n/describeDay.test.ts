import {
  buildDailyReport,
  buildScoreInput,
  REPORT_DATE,
} from '../../test/builders/buildDailyReport';
import type { AlertRecord } from '../domain/alerts/types';
import { describeDay } from './describeDay';

const USUAL_SLEEP = { score: 100, inputs: [buildScoreInput('sleepMin', 0)] };
const PULSE_ALERT: AlertRecord = {
  id: 1,
  kind: 'vitals',
  raisedAt: 0,
  lastDate: REPORT_DATE,
  finding: {
    rule: 'rhrHigh',
    departure: { key: 'rhr', value: 67, usualValue: 60 },
    isLuteal: false,
  },
  isFollowUp: false,
  isDismissed: true,
};

it('calls a day usual when every score is', () => {
  const report = buildDailyReport({ scores: { sleep: USUAL_SLEEP } });

  expect(describeDay('en', report)).toBe(
    'Today’s scores are in your usual range.',
  );
});

it('calls a day mostly usual when a usual score holds a slight departure', () => {
  const respiratory = { score: 80, inputs: [buildScoreInput('spo2', -1.6)] };

  expect(
    describeDay('en', buildDailyReport({ scores: { respiratory } })),
  ).toMatch(/mostly/);
});

it('says nothing of a day whose only low score is from an earlier manual entry', () => {
  const input = {
    ...buildScoreInput('systolic', 3),
    source: 'manual' as const,
    date: '2027-01-08',
  };
  const report = buildDailyReport({
    scores: { sleep: USUAL_SLEEP, circulatory: { score: 25, inputs: [input] } },
  });

  expect(describeDay('en', report)).toBeNull();
});

it('leaves an input to the safety notice that replaces its card', () => {
  const report = buildDailyReport({
    scores: {
      circulatory: { score: 0, inputs: [buildScoreInput('systolic', 5, 130)] },
    },
    notices: [{ kind: 'bloodPressureHigh', date: REPORT_DATE }],
  });

  expect(describeDay('en', report)).toBeNull();
});

it('leaves an oxygen dip that stays at 95 or above to its card', () => {
  const respiratory = {
    score: 65,
    inputs: [buildScoreInput('spo2', -1.4, 100)],
  };

  expect(
    describeDay('en', buildDailyReport({ scores: { respiratory } })),
  ).toBeNull();
});

it('names an open alert instead of calling the day usual', () => {
  const report = buildDailyReport({
    scores: { sleep: USUAL_SLEEP },
    openAlerts: [PULSE_ALERT],
  });

  expect(describeDay('en', report)).toMatch(
    /^Your resting pulse has been above/,
  );
});

it('gives today’s figures for an open alert, ahead of a larger departure', () => {
  const report = buildDailyReport({
    scores: {
      sleep: { score: 0, inputs: [buildScoreInput('deepMin', -4)] },
      cardiac: { score: 50, inputs: [buildScoreInput('rhr', 2)] },
    },
    openAlerts: [PULSE_ALERT],
  });

  expect(describeDay('en', report)).toMatch(/^Your resting pulse is 66/);
});

it('suggests a doctor once the alert has had its follow-up', () => {
  const followUp = { ...PULSE_ALERT, id: 2, raisedAt: 1, isFollowUp: true };
  const report = buildDailyReport({ openAlerts: [PULSE_ALERT, followUp] });

  expect(describeDay('en', report)).toMatch(/talking to a doctor/);
});
