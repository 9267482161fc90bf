import fc from 'fast-check';
import { getAdvice } from '.';
import {
  buildDailyReport,
  buildScoreInput,
  REPORT_DATE,
  type ReportOptions,
} from '../../../test/builders/buildDailyReport';
import { practitionerStateArbitrary } from '../../../test/builders/buildPractitionerState';
import { buildProfile } from '../../../test/builders/buildProfile';
import type { AdviceTopic } from '../../domain/advice/findings';
import { addDays, listDates } from '../../domain/dates';
import { DOSHAS, LIFE_STAGES, type Profile } from '../../domain/profile/types';
import { TOPIC_ADVICE } from './topicAdvice';

const SUBJECTS = [
  null,
  ...(Object.keys(TOPIC_ADVICE) as AdviceTopic[]).map(topic => ({ topic })),
];
const STRENUOUS_WORDS = /brisk|take the stairs once|exercise in|dance/i;

/** Returns the English actions of 60 consecutive days. */
function listActions(
  subject: { topic: AdviceTopic } | null,
  fields: Partial<Profile>,
  options: ReportOptions = {},
  firstDate = REPORT_DATE,
) {
  const user = buildProfile(fields);
  return listDates(firstDate, addDays(firstDate, 59)).map(
    date =>
      getAdvice(buildDailyReport({ ...options, user, date }), subject).action
        .en,
  );
}

function listAllActions(fields: Partial<Profile>, options?: ReportOptions) {
  const actions = DOSHAS.flatMap(dosha =>
    SUBJECTS.flatMap(subject =>
      listActions(subject, { dosha, ...fields }, options),
    ),
  );
  return [...new Set(actions)].join('\n');
}

it('has an action in both languages for every user and subject', () => {
  fc.assert(
    fc.property(
      practitionerStateArbitrary,
      fc.constantFrom(...SUBJECTS),
      fc.nat(365),
      (
        { isMenstruating, lifeStage, dosha, ageYears, conditions },
        subject,
        dayOffset,
      ) => {
        const report = buildDailyReport({
          date: addDays(REPORT_DATE, dayOffset),
          user: buildProfile({
            lifeStage,
            dosha,
            ageYears,
            conditions: [...conditions],
          }),
          cycle: { isMenstruating },
        });

        expect(getAdvice(report, subject).action).toMatchObject({
          en: expect.stringMatching(/\.$/),
          hi: expect.stringMatching(/।$/),
        });
      },
    ),
    { numRuns: 2000 },
  );
});

describe('exercise', () => {
  it('can be strenuous for a user with no limit', () => {
    expect(listAllActions({})).toMatch(STRENUOUS_WORDS);
  });

  it.each<[string, Partial<Profile>, ReportOptions]>([
    ['high blood pressure', { conditions: ['highBloodPressure'] }, {}],
    ['pregnancy', { lifeStage: 'pregnant' }, {}],
    ['a recent birth', { lifeStage: 'postpartum' }, {}],
    ['an age of 60', { ageYears: 60, lifeStage: 'menopause' }, {}],
    ['her period', {}, { cycle: { isMenstruating: true } }],
    [
      'a safety notice',
      {},
      { notices: [{ kind: 'glucoseHigh', date: REPORT_DATE }] },
    ],
    [
      'low recovery',
      {},
      {
        scores: {
          recovery: { score: 50, inputs: [buildScoreInput('hrv', -2)] },
        },
      },
    ],
  ])('is never strenuous with %s', (_label, fields, options) => {
    expect(listAllActions(fields, options)).not.toMatch(STRENUOUS_WORDS);
  });

  it.each([
    'heartCondition',
    'recentSurgery',
    'backInjury',
    'kneeInjury',
  ] as const)('includes no walk in any life stage with %s', condition => {
    const actions = LIFE_STAGES.map(lifeStage =>
      listAllActions({ lifeStage, conditions: [condition] }),
    );

    expect(actions.join()).not.toMatch(/walk|stroll|slow steps|brisk|dance/i);
  });
});

describe('a usual day', () => {
  it.each(
    LIFE_STAGES.flatMap(lifeStage =>
      DOSHAS.map(dosha => ({ lifeStage, dosha })),
    ),
  )('repeats no action within two weeks for %j', fields => {
    const actions = listActions(null, fields, {}, '2027-03-01');

    expect(
      actions.filter((action, index) =>
        actions.slice(index + 1, index + 14).includes(action),
      ),
    ).toEqual([]);
  });

  it('speaks of her period while she has it', () => {
    expect(
      listActions(null, {}, { cycle: { isMenstruating: true } }).join(),
    ).toMatch(/period/);
  });

  it('answers a symptom that she logged today', () => {
    const [action] = listActions(
      null,
      {},
      { cycle: { symptoms: ['bloating'] } },
    );

    expect(action).toMatch(/^For bloating/);
  });

  it('offers no home remedy for a symptom in pregnancy', () => {
    const actions = listActions(
      null,
      { lifeStage: 'pregnant' },
      { cycle: { symptoms: ['cramps'] } },
    );

    expect(actions.join()).not.toMatch(/warm bottle/);
  });

  it('speaks of blood pressure when she has that condition', () => {
    expect(
      listActions(null, { conditions: ['highBloodPressure'] }).join(),
    ).toMatch(/blood pressure/);
  });

  it('suggests no cooling food in winter', () => {
    expect(
      listActions(null, { dosha: 'pitta' }, {}, '2026-12-01').join(),
    ).not.toMatch(/cucumber/);
  });
});

it('reads cool skin as a sign of a period that is due', () => {
  const [action] = listActions(
    { topic: 'coolSkin' },
    {},
    { cycle: { isPeriodDue: true } },
  );

  expect(action).toMatch(/as a period starts/);
});

describe('short sleep', () => {
  const subject = { topic: 'shortSleep' } as const;

  it.each([
    ['kapha', /Keep any nap/],
    ['vata', /foot rub/],
  ] as const)('gets the action for %s', (dosha, expected) => {
    expect(listActions(subject, { dosha }).join()).toMatch(expected);
  });

  it('gets a different action on consecutive days', () => {
    const [first, second] = listActions(subject, {});

    expect(first).not.toBe(second);
  });

  it('always gets the postpartum action after a birth', () => {
    expect([
      ...new Set(listActions(subject, { lifeStage: 'postpartum' })),
    ]).toEqual([expect.stringContaining('baby’s naps')]);
  });
});
