import { buildProfile } from '../../../test/builders/buildProfile';
import {
  applyAnswer,
  buildProfileFields,
  getSleepWindowMinutes,
  listQuestions,
} from './assessment';
import { QUIZ_TOPICS } from './doshaQuiz';

function buildQuizAnswers(pittaCount: number) {
  const quizAnswers = QUIZ_TOPICS.map((topic, index) => [
    topic,
    index < pittaCount ? 'pitta' : 'kapha',
  ]);
  return {
    ...buildProfile(),
    dosha: 'quiz',
    ...Object.fromEntries(quizAnswers),
  };
}

it.each(['pregnant', 'postpartum', 'menopause'] as const)(
  'skips the period questions while %s',
  lifeStage => {
    expect(listQuestions({ lifeStage })).not.toContain('lastPeriodStart');
  },
);

it('adds ten questions for the dosha quiz', () => {
  expect(listQuestions({ dosha: 'quiz' })).toHaveLength(
    listQuestions({ dosha: 'vata' }).length + 10,
  );
});

it('takes the dosha with most quiz answers', () => {
  expect(buildProfileFields(buildQuizAnswers(4)).dosha).toBe('kapha');
});

it('asks her to choose on a tie', () => {
  expect(listQuestions(buildQuizAnswers(5))).toContain('tiedDosha');
});

it('takes her choice on a tie', () => {
  expect(
    buildProfileFields({ ...buildQuizAnswers(5), tiedDosha: 'kapha' }).dosha,
  ).toBe('kapha');
});

it('preselects the irregularity symptom for irregular periods', () => {
  expect(applyAnswer({}, { isIrregular: true }).symptoms).toEqual([
    'irregularPeriods',
  ]);
});

it('leaves the symptoms unanswered for regular periods', () => {
  expect(applyAnswer({}, { isIrregular: false }).symptoms).toBeUndefined();
});

it('drops the cycle answers when she goes back and chooses pregnancy', () => {
  const answers = buildProfile({
    lifeStage: 'pregnant',
    isIrregular: true,
    symptoms: ['irregularPeriods', 'stress'],
    conditions: ['hormonalContraception'],
  });

  expect(buildProfileFields(answers)).toMatchObject({
    cycleLengthDays: null,
    isIrregular: false,
    symptoms: ['stress'],
    conditions: [],
  });
});

it.each([
  ['22:30', '06:30', 480],
  ['08:30', '15:30', 420],
])(
  'measures sleep from %s to %s as %d minutes',
  (sleepTime, wakeTime, expected) => {
    expect(getSleepWindowMinutes(sleepTime, wakeTime)).toBe(expected);
  },
);
