import {
  answerAssessment,
  type AssessmentStep,
} from '../support/answerAssessment';
import type { ScreenState } from './types';

const QUESTION_STEPS: AssessmentStep[] = [
  'lifeStage',
  'dosha',
  'quiz',
  'sleepTime',
  'lastPeriod',
  'cycleLength',
  'conditions',
  'symptoms',
];

export const onboardingStates: ScreenState[] = [
  { name: 'onboarding-welcome', scenario: 'new-user' },
  {
    name: 'onboarding-age-error',
    scenario: 'new-user',
    async open(app) {
      await answerAssessment(app, 'age');
      await app.typeInto(app.t('onboarding.ageLabel'), '9');
      await app.pressControl(app.t('common.continue'));
    },
  },
  ...QUESTION_STEPS.map<ScreenState>(step => ({
    name: `onboarding-question-${step}`,
    scenario: 'new-user',
    open: app => answerAssessment(app, step),
  })),
  {
    name: 'onboarding-result',
    scenario: 'new-user',
    open: app => answerAssessment(app),
  },
  { name: 'startup-newer-database', scenario: 'newer-database' },
];
