import {
  MINUTES_PER_DAY,
  parseClockTime,
  toClockTime,
  type ClockTime,
  type IsoDate,
} from '../dates';
import { listLeadingDoshas, QUIZ_TOPICS, type QuizAnswers } from './doshaQuiz';
import {
  hasMenstrualCycles,
  HEALTH_CONDITIONS,
  SYMPTOMS,
  type Dosha,
  type HealthCondition,
  type LifeStage,
  type Profile,
  type Symptom,
} from './types';

export const AGE_RANGE = { minimum: 13, maximum: 80 };
export const CYCLE_LENGTH_RANGE = { minimum: 21, maximum: 45 };
const SLEEP_WINDOW_HOURS = { minimum: 3, maximum: 14 };
const SUGGESTED_SLEEP_MINUTES = 8 * 60;

export type ProfileFields = Omit<Profile, 'id' | 'createdAt'>;

interface Answers extends Omit<ProfileFields, 'dosha'>, QuizAnswers {
  dosha: Dosha | 'quiz';
  tiedDosha: Dosha;
  /** Null when she does not remember. */
  lastPeriodStart: IsoDate | null;
}

export type QuestionId = keyof Answers;
export type AssessmentAnswers = Partial<Answers>;

export interface AssessmentDraft {
  answers: AssessmentAnswers;
  questionIndex: number;
}

function listQuizQuestions(answers: AssessmentAnswers): QuestionId[] {
  const isTied =
    QUIZ_TOPICS.every(topic => answers[topic]) &&
    listLeadingDoshas(answers).length > 1;
  return isTied ? [...QUIZ_TOPICS, 'tiedDosha'] : [...QUIZ_TOPICS];
}

/** Returns the questions in order; later ones depend on earlier answers. */
export function listQuestions(answers: AssessmentAnswers): QuestionId[] {
  const periodQuestions: QuestionId[] = [
    'lastPeriodStart',
    'cycleLengthDays',
    'isIrregular',
  ];
  return [
    'ageYears',
    'lifeStage',
    'dosha',
    ...(answers.dosha === 'quiz' ? listQuizQuestions(answers) : []),
    'wakeTime',
    'sleepTime',
    'diet',
    'sleepQuality',
    ...(hasMenstrualCycles(answers.lifeStage ?? 'menstruating')
      ? periodQuestions
      : []),
    'conditions',
    'symptoms',
  ];
}

export function listSymptomOptions(lifeStage: LifeStage): Symptom[] {
  const periodSymptoms: Symptom[] = ['irregularPeriods', 'cramps'];
  return SYMPTOMS.filter(
    symptom =>
      hasMenstrualCycles(lifeStage) || !periodSymptoms.includes(symptom),
  );
}

export function listConditionOptions(lifeStage: LifeStage): HealthCondition[] {
  const canUseContraception =
    lifeStage !== 'pregnant' && lifeStage !== 'menopause';
  return HEALTH_CONDITIONS.filter(
    condition => canUseContraception || condition !== 'hormonalContraception',
  );
}

/** Records `answer`; a changed regularity answer also sets the matching symptom. */
export function applyAnswer(
  answers: AssessmentAnswers,
  answer: AssessmentAnswers,
): AssessmentAnswers {
  if (
    answer.isIrregular === undefined ||
    answer.isIrregular === answers.isIrregular
  ) {
    return { ...answers, ...answer };
  }
  const otherSymptoms = (answers.symptoms ?? []).filter(
    symptom => symptom !== 'irregularPeriods',
  );
  const symptoms: Symptom[] = answer.isIrregular
    ? ['irregularPeriods', ...otherSymptoms]
    : otherSymptoms;
  // An empty list would preselect "None of these".
  return {
    ...answers,
    ...answer,
    symptoms: symptoms.length > 0 ? symptoms : undefined,
  };
}

export function getSuggestedBedtime(wakeTime: ClockTime): ClockTime {
  return toClockTime(parseClockTime(wakeTime) - SUGGESTED_SLEEP_MINUTES);
}

export function getSleepWindowMinutes(
  sleepTime: ClockTime,
  wakeTime: ClockTime,
): number {
  return (
    (parseClockTime(wakeTime) - parseClockTime(sleepTime) + MINUTES_PER_DAY) %
    MINUTES_PER_DAY
  );
}

export function isPlausibleSleepWindow(windowMinutes: number): boolean {
  const hourCount = windowMinutes / 60;
  return (
    hourCount >= SLEEP_WINDOW_HOURS.minimum &&
    hourCount <= SLEEP_WINDOW_HOURS.maximum
  );
}

/** True when `answers` can be saved without the remaining questions. */
export function isAssessmentComplete(answers: AssessmentAnswers): boolean {
  return (
    listQuestions(answers).every(id => answers[id] !== undefined) &&
    isPlausibleSleepWindow(
      getSleepWindowMinutes(
        getAnswer(answers, 'sleepTime'),
        getAnswer(answers, 'wakeTime'),
      ),
    )
  );
}

function getAnswer<Id extends QuestionId>(
  answers: AssessmentAnswers,
  id: Id,
): Answers[Id] {
  const answer = answers[id];
  if (answer === undefined) {
    throw new Error(`Assessment question ${id} has no answer`);
  }
  return answer as Answers[Id];
}

function selectDosha(answers: AssessmentAnswers): Dosha {
  const choice = getAnswer(answers, 'dosha');
  if (choice !== 'quiz') {
    return choice;
  }
  const [leader, runnerUp] = listLeadingDoshas(answers);
  return leader && !runnerUp ? leader : getAnswer(answers, 'tiedDosha');
}

/** Drops the answers that her final life stage makes irrelevant. */
export function buildProfileFields(answers: AssessmentAnswers): ProfileFields {
  const lifeStage = getAnswer(answers, 'lifeStage');
  const hasCycles = hasMenstrualCycles(lifeStage);
  return {
    ageYears: getAnswer(answers, 'ageYears'),
    lifeStage,
    dosha: selectDosha(answers),
    wakeTime: getAnswer(answers, 'wakeTime'),
    sleepTime: getAnswer(answers, 'sleepTime'),
    diet: getAnswer(answers, 'diet'),
    sleepQuality: getAnswer(answers, 'sleepQuality'),
    symptoms: listSymptomOptions(lifeStage).filter(symptom =>
      answers.symptoms?.includes(symptom),
    ),
    conditions: listConditionOptions(lifeStage).filter(condition =>
      answers.conditions?.includes(condition),
    ),
    cycleLengthDays: hasCycles ? getAnswer(answers, 'cycleLengthDays') : null,
    isIrregular: hasCycles && getAnswer(answers, 'isIrregular'),
  };
}
