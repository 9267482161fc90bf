import type { AppPage } from './AppPage';

type Step = (app: AppPage) => Promise<unknown>;

const pressContinue: Step = app => app.pressControl(app.t('common.continue'));

const STEPS = {
  async welcome(app) {
    await app.pressControl(app.t('onboarding.welcome.consent'), 'checkbox');
    await app.pressControl(app.t('onboarding.welcome.start'));
  },
  async age(app) {
    await app.typeInto(app.t('onboarding.ageLabel'), '२९');
    await pressContinue(app);
  },
  lifeStage: app =>
    app.pressControl(app.t('common.lifeStages.menstruating'), 'radio'),
  dosha: app => app.pressControl(app.t('onboarding.findDosha'), 'radio'),
  async quiz(app) {
    for (const index of [1, 1, 0, 1, 1, 0, 1, 2, 1, 0]) {
      await app.getControl('', 'radio').nth(index).click();
    }
  },
  wakeTime: pressContinue,
  sleepTime: pressContinue,
  diet: app => app.pressControl(app.t('common.diets.vegetarian'), 'radio'),
  sleepQuality: app =>
    app.pressControl(app.t('onboarding.sleepQualities.fair'), 'radio'),
  lastPeriod: app => app.pressControl(/^2 /, 'radio'),
  async cycleLength(app) {
    await app.typeInto(app.t('onboarding.cycleLengthLabel'), '29');
    await pressContinue(app);
  },
  regularity: app => app.pressControl(app.t('onboarding.regular'), 'radio'),
  conditions: pressContinue,
  async symptoms(app) {
    await app.pressControl(app.t('common.symptoms.lowEnergy'), 'checkbox');
    await app.pressControl(app.t('onboarding.finish'));
    await app.getText(app.t('onboarding.result.yourPlan')).waitFor();
  },
} satisfies Record<string, Step>;

export type AssessmentStep = keyof typeof STEPS;

/** Answers from Welcome to the result screen, or stops before `lastStep`. */
export async function answerAssessment(
  app: AppPage,
  lastStep?: AssessmentStep,
) {
  for (const [name, runStep] of Object.entries(STEPS)) {
    if (name === lastStep) {
      return;
    }
    await runStep(app);
  }
}
