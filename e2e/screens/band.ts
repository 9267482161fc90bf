import { answerAssessment } from '../support/answerAssessment';
import type { AppPage } from '../support/AppPage';
import type { ScreenState } from './types';

const SCAN_TIMEOUT_MS = 15_000;
const WORN_BAND_NAME = 'R09_4F2A';

export async function startScan(app: AppPage) {
  await app.pressControl(app.t('home.noBand.pair'));
  await app.pressControl(app.t('band.intro.action'));
}

async function finishScan(app: AppPage) {
  await app.page.clock.install();
  await startScan(app);
  await app.page.clock.runFor(1000);
  await app.page.clock.fastForward(SCAN_TIMEOUT_MS);
  await app.getControl(app.t('band.searchAgain')).waitFor();
}

async function selectWornBand(app: AppPage) {
  await startScan(app);
  await app.pressControl(WORN_BAND_NAME);
}

export const bandStates: ScreenState[] = [
  {
    name: 'band-intro',
    scenario: 'new-user',
    async open(app) {
      await answerAssessment(app);
      await app.getText(app.t('onboarding.result.yourPlan')).waitFor();
      await app.pressControl(app.t('common.continue'));
      await app.getControl(app.t('band.skip')).waitFor();
    },
  },
  {
    name: 'band-scanning',
    scenario: 'band-unsupported-device',
    async open(app) {
      await startScan(app);
      await app.getControl(app.t('band.otherDevices', { count: 1 })).waitFor();
    },
  },
  { name: 'band-found', scenario: 'no-band', open: finishScan },
  { name: 'band-not-found', scenario: 'band-none-nearby', open: finishScan },
  ...[
    'band-permission-denied',
    'band-bluetooth-off',
    'band-location-off',
    'band-no-bluetooth',
  ].map(scenario => ({ name: scenario, scenario, open: startScan })),
  {
    name: 'band-connecting',
    scenario: 'no-band',
    async open(app) {
      await startScan(app);
      await app.getControl(WORN_BAND_NAME).waitFor();
      await app.scriptFakes(({ bandLink }) => (bandLink.latencyMs = 600_000));
      await app.pressControl(WORN_BAND_NAME);
    },
  },
  {
    name: 'band-reading',
    scenario: 'no-band',
    async open(app) {
      await app.scriptFakes(({ bandLink }) => {
        bandLink.readHistory = (_, onProgress) =>
          new Promise(() => onProgress(0.5));
      });
      await selectWornBand(app);
      await app.getText(app.t('band.reading.title')).waitFor();
    },
  },
  {
    name: 'band-connection-failed',
    scenario: 'band-connection-fails',
    async open(app) {
      await selectWornBand(app);
      await app.getControl(app.t('common.retry')).waitFor();
    },
  },
  {
    name: 'band-unsupported-device',
    scenario: 'band-unsupported-device',
    async open(app) {
      await startScan(app);
      await app.pressControl(app.t('band.otherDevices', { count: 1 }));
      await app.pressControl('Earphones');
      await app.getControl(app.t('band.searchAgain')).waitFor();
    },
  },
  {
    name: 'band-history-question',
    scenario: 'no-band',
    async open(app) {
      await selectWornBand(app);
      await app.getControl(app.t('band.history.yes')).waitFor();
    },
  },
  {
    name: 'band-paired',
    scenario: 'no-band',
    async open(app) {
      await selectWornBand(app);
      await app.pressControl(app.t('band.history.yes'));
      await app.getText(app.t('band.paired.measures')).waitFor();
    },
  },
  ...['band-out-of-range', 'band-memory-filling', 'band-not-recording'].map(
    scenario => ({ name: scenario, scenario }),
  ),
];
