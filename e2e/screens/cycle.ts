import type { AppPage } from '../support/AppPage';
import type { ScreenState } from './types';

const TAB_SCENARIOS = [
  'cycle-luteal',
  'cycle-follicular',
  'cycle-period',
  'cycle-no-band',
  'cycle-no-period',
  'cycle-unknown-length',
  'cycle-late',
  'cycle-very-late',
  'cycle-absent',
  'cycle-missed-log',
  'cycle-long',
  'cycle-irregular',
  'cycle-contraception',
  'cycle-perimenopause',
  'cycle-pregnant',
  'cycle-postpartum',
  'cycle-menopause',
];

async function openLogSheet(app: AppPage): Promise<void> {
  await app.openTab('Cycle');
  await app.pressControl(app.t('cycle.logToday'));
}

export const cycleStates: ScreenState[] = [
  ...TAB_SCENARIOS.map(scenario => ({
    name: scenario,
    scenario,
    open: (app: AppPage) => app.openTab('Cycle'),
  })),
  {
    name: 'cycle-past-cycles',
    scenario: 'cycle-missed-log',
    async open(app) {
      await app.openTab('Cycle');
      await app.pressControl(app.t('cycle.history.show'));
      await app.getText(app.t('cycle.history.double')).waitFor();
    },
  },
  { name: 'cycle-log-new', scenario: 'cycle-no-band', open: openLogSheet },
  { name: 'cycle-log-heavy', scenario: 'cycle-period', open: openLogSheet },
  {
    name: 'cycle-log-date',
    scenario: 'cycle-no-period',
    async open(app) {
      await app.openTab('Cycle');
      await app.pressControl(app.t('cycle.logPeriod'));
    },
  },
  {
    name: 'cycle-log-delete',
    scenario: 'cycle-period',
    async open(app) {
      await openLogSheet(app);
      await app.pressControl(app.t('cycle.log.delete'));
    },
  },
  {
    name: 'cycle-log-notice',
    scenario: 'cycle-pregnant',
    async open(app) {
      await openLogSheet(app);
      await app.pressControl(app.t('cycle.flows.spotting'), 'radio');
      await app.pressControl(app.t('common.save'));
      await app.getControl(app.t('common.done')).waitFor();
    },
  },
];
