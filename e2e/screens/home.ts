import type { ManualKind } from '../../src/domain/manual/types';
import type { ScoreProfile } from '../../src/domain/scores/types';
import type { AppPage } from '../support/AppPage';
import type { ScreenState } from './types';

const HOME_SCENARIOS = [
  'ready',
  'steady-luteal',
  'learning',
  'learning-short-wear',
  'partial-data',
  'night-not-worn',
  'no-band',
  'manual-readings',
  'safety-notice',
  'lasting-notice',
  'overdue-recheck',
  'period-day',
  'after-midnight',
  'alerts-follow-up',
  'alerts-oxygen',
];

const DETAIL_STATES: [ScoreProfile, string][] = [
  ['sleep', 'ready'],
  ['cardiac', 'ready'],
  ['circulatory', 'ready'],
  ['temperature', 'steady-luteal'],
  ['recovery', 'learning'],
  ['respiratory', 'partial-data'],
  ['circulatory', 'manual-readings'],
  ['circulatory', 'safety-notice'],
];

function openReadings(app: AppPage) {
  return app.pressControl(app.t('home.addReading.subtitle'));
}

async function enterReading(app: AppPage, kind: ManualKind, texts: string[]) {
  await openReadings(app);
  await app.pressControl(app.t(`manual.kinds.${kind}`));
  for (const [index, text] of texts.entries()) {
    await app.getControl('', 'textbox').nth(index).fill(text);
  }
  await app.pressControl(app.t('common.save'));
}

export const homeStates: ScreenState[] = [
  ...HOME_SCENARIOS.map(scenario => ({ name: `home-${scenario}`, scenario })),
  ...DETAIL_STATES.map<ScreenState>(([profile, scenario]) => ({
    name: `detail-${profile}-${scenario}`,
    scenario,
    open: app =>
      app.pressControl(
        new RegExp(`^${app.t(`common.scoreProfiles.${profile}`)},`),
      ),
  })),
  {
    name: 'home-doctor-seen',
    scenario: 'safety-notice',
    open: app => app.pressControl(app.t('home.doctorSeen')),
  },
  { name: 'manual-empty', scenario: 'no-band', open: openReadings },
  { name: 'manual-history', scenario: 'manual-readings', open: openReadings },
  {
    name: 'manual-error',
    scenario: 'no-band',
    open: app => enterReading(app, 'bloodPressure', ['80', '120']),
  },
  {
    name: 'manual-notice',
    scenario: 'no-band',
    open: app => enterReading(app, 'glucoseFasting', ['५०']),
  },
  {
    name: 'manual-delete',
    scenario: 'manual-readings',
    async open(app) {
      await openReadings(app);
      await app.pressControl('126/80');
    },
  },
];
