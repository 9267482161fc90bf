import { LIBRARY_ITEMS } from '../../src/content/library';
import type { PracticeId } from '../../src/domain/practice/types';
import type { AppPage } from '../support/AppPage';
import type { ScreenState } from './types';

async function openLibraryTab(
  app: AppPage,
  tab: 'asanas' | 'pranayama' | 'principles',
) {
  await app.openTab('Library');
  await app.pressControl(app.t(`library.tabs.${tab}`), 'tab');
}

async function openSymptomFilter(app: AppPage) {
  await app.openTab('Library');
  await app.pressControl(app.t('library.forMySymptoms'), 'checkbox');
}

export async function openPractice(app: AppPage, practiceId: PracticeId) {
  const { kind, title, meaning } = LIBRARY_ITEMS[practiceId];
  const tabs = {
    asana: 'asanas',
    pranayama: 'pranayama',
    yama: 'principles',
    niyama: 'principles',
  } as const;
  await openLibraryTab(app, tabs[kind]);
  await app.pressControl(`${title[app.language]} ${meaning[app.language]}`);
}

export async function openBreathGuide(app: AppPage) {
  await openPractice(app, 'anulomVilom');
  await app.pressControl(app.t('library.breathing.title'));
}

export const libraryStates: ScreenState[] = [
  {
    name: 'library-asanas',
    scenario: 'library-pregnant',
    open: app => app.openTab('Library'),
  },
  {
    name: 'library-pranayama',
    scenario: 'library-symptoms',
    open: app => openLibraryTab(app, 'pranayama'),
  },
  {
    name: 'library-principles',
    scenario: 'library-no-symptoms',
    open: app => openLibraryTab(app, 'principles'),
  },
  {
    name: 'library-filtered',
    scenario: 'library-symptoms',
    open: openSymptomFilter,
  },
  {
    name: 'library-no-symptoms',
    scenario: 'library-no-symptoms',
    open: openSymptomFilter,
  },
  {
    name: 'library-no-matches',
    scenario: 'library-pregnant',
    open: openSymptomFilter,
  },
  {
    name: 'library-practice',
    scenario: 'library-symptoms',
    open: app => openPractice(app, 'anulomVilom'),
  },
  {
    name: 'library-practice-yama',
    scenario: 'library-symptoms',
    open: app => openPractice(app, 'ahimsa'),
  },
  {
    name: 'library-practice-excluded',
    scenario: 'library-pregnant',
    open: app => openPractice(app, 'bhujangasana'),
  },
  {
    name: 'library-practice-cautions-first',
    scenario: 'library-pregnant',
    open: app => openPractice(app, 'parvatasana'),
  },
  {
    name: 'library-practice-urgent-notice',
    scenario: 'plan-urgent-notice',
    open: app => openPractice(app, 'tadasana'),
  },
  {
    name: 'library-practice-playing',
    scenario: 'library-symptoms',
    async open(app) {
      await openPractice(app, 'bhujangasana');
      await app.page.getByRole('radio').nth(2).click();
    },
  },
  {
    name: 'library-practice-failed',
    scenario: 'library-symptoms',
    async open(app) {
      await app.page.route('**/*.m4a', route =>
        route.fulfill({ body: 'corrupt' }),
      );
      await openPractice(app, 'tadasana');
      await app.pressControl(app.t('library.player.play'));
      await app.getText(app.t('library.player.failed')).waitFor();
    },
  },
  {
    name: 'library-breathing',
    scenario: 'library-symptoms',
    open: openBreathGuide,
  },
  {
    name: 'library-breathing-running',
    scenario: 'library-symptoms',
    async open(app) {
      await openBreathGuide(app);
      await app.pressControl(app.t('library.breathing.start'));
    },
  },
];
