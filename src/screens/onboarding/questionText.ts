import type { TFunction } from 'i18next';
import type {
  AssessmentAnswers,
  QuestionId,
} from '../../domain/profile/assessment';
import { isQuizTopic, listLeadingDoshas } from '../../domain/profile/doshaQuiz';
import {
  DIETS,
  DOSHAS,
  LIFE_STAGES,
  type Dosha,
} from '../../domain/profile/types';
import type { Formats } from '../../i18n/formats';

const SLEEP_QUALITIES = [
  'veryPoor',
  'poor',
  'fair',
  'good',
  'veryGood',
] as const;
const HINTED_QUESTIONS = [
  'dosha',
  'wakeTime',
  'cycleLengthDays',
  'conditions',
  'symptoms',
] as const;

export interface Choice {
  value: string | number | boolean;
  label: string;
  hint?: string;
}

export function getQuestionText(id: QuestionId, t: TFunction): string {
  return isQuizTopic(id)
    ? t(`onboarding.quiz.${id}.question`)
    : t(`onboarding.questions.${id}`);
}

export function getQuestionHint(
  id: QuestionId,
  t: TFunction,
): string | undefined {
  const hintedId = HINTED_QUESTIONS.find(candidate => candidate === id);
  return hintedId && t(`onboarding.hints.${hintedId}`);
}

/** Returns the options of a single-choice question, and none for other questions. */
export function listChoices(
  id: QuestionId,
  answers: AssessmentAnswers,
  t: TFunction,
): Choice[] {
  const toDoshaChoice = (value: Dosha): Choice => ({
    value,
    label: t(`common.doshas.${value}`),
    hint: t(`onboarding.doshaHints.${value}`),
  });
  if (isQuizTopic(id)) {
    return DOSHAS.map(value => ({
      value,
      label: t(`onboarding.quiz.${id}.${value}`),
    }));
  }
  switch (id) {
    case 'lifeStage':
      return LIFE_STAGES.map(value => ({
        value,
        label: t(`common.lifeStages.${value}`),
        hint: t(`onboarding.lifeStageHints.${value}`),
      }));
    case 'dosha':
      return [
        {
          value: 'quiz',
          label: t('onboarding.findDosha'),
          hint: t('onboarding.findDoshaHint'),
        },
        ...DOSHAS.map(toDoshaChoice),
      ];
    case 'tiedDosha':
      return listLeadingDoshas(answers).map(toDoshaChoice);
    case 'diet':
      return DIETS.map(value => ({ value, label: t(`common.diets.${value}`) }));
    case 'sleepQuality':
      return SLEEP_QUALITIES.map((quality, index) => ({
        value: index + 1,
        label: t(`onboarding.sleepQualities.${quality}`),
      }));
    case 'isIrregular':
      return [
        { value: false, label: t('onboarding.regular') },
        { value: true, label: t('onboarding.irregular') },
      ];
    default:
      return [];
  }
}

/** Returns her answer as her chat bubble shows it. */
export function getAnswerText(
  id: QuestionId,
  answers: AssessmentAnswers,
  t: TFunction,
  formats: Formats,
): string {
  switch (id) {
    case 'ageYears':
      return t('onboarding.years', { count: answers.ageYears ?? 0 });
    case 'wakeTime':
    case 'sleepTime':
      return formats.formatTime(answers[id] ?? '');
    case 'lastPeriodStart':
      return answers.lastPeriodStart
        ? formats.formatDate(answers.lastPeriodStart)
        : t('onboarding.periodDateUnknown');
    case 'cycleLengthDays':
      return answers.cycleLengthDays
        ? t('common.days', { count: answers.cycleLengthDays })
        : t('onboarding.cycleLengthUnknown');
    case 'conditions':
      return (
        answers.conditions
          ?.map(condition => t(`common.conditions.${condition}`))
          .join(', ') || t('onboarding.none')
      );
    default:
      return (
        listChoices(id, answers, t).find(({ value }) => value === answers[id])
          ?.label ?? ''
      );
  }
}
