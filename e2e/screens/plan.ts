import type { AppPage } from '../support/AppPage';
import type { ScreenState } from './types';

function buildPlanState(
  name: string,
  scenario = name,
  operate?: (app: AppPage) => Promise<unknown>,
): ScreenState {
  return {
    name,
    scenario,
    async open(app) {
      await app.openTab('Plan');
      await operate?.(app);
    },
  };
}

function selectDay(app: AppPage, day: number) {
  return app.pressControl(`${app.t('plan.day', { day })},`, 'radio');
}

export const planStates: ScreenState[] = [
  ...[
    'plan-first-day',
    'plan-underway',
    'plan-all-done',
    'plan-last-day',
    'plan-after-caesarean',
    'plan-night-shift',
    'plan-low-recovery',
    'plan-safety-notice',
    'plan-urgent-notice',
    'plan-switch-suggested',
    'plan-clock-behind',
    'plan-completed',
    'plan-completed-after-alert',
    'plan-completed-no-band',
    'plan-completed-unused',
  ].map(name => buildPlanState(name)),
  { name: 'plan-home-tasks', scenario: 'plan-underway' },
  { name: 'plan-home-completed', scenario: 'plan-completed-no-band' },
  buildPlanState('plan-past-day', 'plan-underway', app => selectDay(app, 9)),
  buildPlanState('plan-missed-day', 'plan-night-shift', app =>
    selectDay(app, 5),
  ),
  buildPlanState('plan-future-day', 'plan-underway', app => selectDay(app, 15)),
  buildPlanState('plan-task-details', 'plan-underway', app =>
    app.pressControl(app.t('plan.categories.nutrition')),
  ),
  buildPlanState('plan-breathing-task', 'plan-underway', app =>
    app.pressControl(new RegExp(`^${app.t('plan.categories.breathing')} `)),
  ),
  buildPlanState('plan-task-ticked', 'plan-first-day', async app => {
    await app.pressControl(/./, 'checkbox');
    await app.getControl(app.t('plan.task.openPractice')).waitFor();
  }),
];
