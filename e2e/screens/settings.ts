import { SCENARIO_PIN } from '../../dev/scenarios/settings';
import type { AppPage } from '../support/AppPage';
import { enterPin, leaveAndReturn } from '../support/pin';
import { openPractice } from './library';
import type { ScreenState } from './types';

type Step = (app: AppPage) => Promise<unknown>;

export async function openSettings(app: AppPage) {
  await app.pressControl(new RegExp(`^${app.t('home.settings')}$`));
}

export async function confirmDeletion(app: AppPage, text: string) {
  await app.typeInto(app.t('settings.deletion.prompt'), text);
  await app.pressControl(app.t('settings.deletion.confirm'));
}

const unlockApp: Step = app => enterPin(app, SCENARIO_PIN);
const pressContinue: Step = app => app.pressControl(app.t('common.continue'));
const pressBack: Step = app => app.pressControl(app.t('common.back'));
const openLanguage: Step = app => app.pressControl(app.t('settings.language'));
const openAbout: Step = app => app.pressControl(app.t('settings.about.title'));
const openLicences: Step = app =>
  app.pressControl(app.t('settings.licences.title'));
const openDeletion: Step = app =>
  app.pressControl(app.t('settings.deletion.title'));
const openErrorLog: Step = app =>
  app.pressControl(app.t('settings.errorLog.title'));
const openYourData: Step = app =>
  app.pressControl(app.t('settings.data.title'));
const openProfile: Step = app =>
  app.pressControl(app.t('settings.editProfile'));
const togglePin: Step = app =>
  app.pressControl(app.t('settings.pin.title'), 'switch');
const acceptPinWarning: Step = app =>
  app.pressControl(app.t('settings.pin.intro.action'));

const changeAge: Step = async app => {
  await app.typeInto(app.t('onboarding.ageLabel'), '41');
  await pressContinue(app);
};

/** Her new sleep quality selects the other plan. */
const answerPoorSleep: Step = async app => {
  await app.pressControl(app.t('common.lifeStages.pregnant'), 'radio');
  await app.pressControl(app.t('common.doshas.pitta'), 'radio');
  await pressContinue(app);
  await pressContinue(app);
  await app.pressControl(app.t('common.diets.vegetarian'), 'radio');
  await app.getControl('', 'radio').nth(1).click();
  await pressContinue(app);
  await app.pressControl(app.t('onboarding.saveChanges'));
};

const failRendering: Step = async app => {
  await openPractice(app, 'tadasana');
  await app.pressControl(app.t('library.player.play'));
  await app.getText(app.t('settings.recovery.title')).waitFor();
  // React reports the scenario's own error to the console.
  app.problems.length = 0;
};

function buildState(
  name: string,
  scenario: string,
  ...steps: Step[]
): ScreenState {
  return {
    name: `settings-${name}`,
    scenario,
    async open(app) {
      for (const runStep of steps) {
        await runStep(app);
      }
    },
  };
}

function buildSettingsState(name: string, ...steps: Step[]): ScreenState {
  return buildState(name, 'no-band', openSettings, ...steps);
}

export const settingsStates: ScreenState[] = [
  buildState('paired', 'settings-paired', openSettings),
  buildState('disconnected', 'settings-disconnected', openSettings),
  buildSettingsState('no-band'),
  buildState('unpair', 'settings-paired', openSettings, app =>
    app.pressControl(app.t('settings.band.unpair')),
  ),
  buildState('blocked', 'settings-disconnected', openSettings, app =>
    app.pressControl(app.t('settings.notifications.title'), 'switch'),
  ),
  buildSettingsState('language', openLanguage),

  buildSettingsState('profile', openProfile),
  buildSettingsState(
    'profile-discard',
    openProfile,
    changeAge,
    pressBack,
    pressBack,
  ),
  buildSettingsState('profile-plan', openProfile, changeAge, answerPoorSleep),

  buildState('data', 'settings-paired', openSettings, openYourData),
  buildSettingsState('data-empty', openYourData),
  buildState('errors', 'settings-errors', openSettings, openErrorLog),
  buildSettingsState('errors-empty', openErrorLog),
  buildSettingsState('about', openAbout),
  buildSettingsState('licences', openAbout, openLicences),
  buildSettingsState('licence-text', openAbout, openLicences, app =>
    app.pressControl('@noble/hashes'),
  ),

  buildSettingsState('delete', openDeletion),
  buildSettingsState('delete-refused', openDeletion, app =>
    confirmDeletion(app, 'DEL'),
  ),
  buildState(
    'delete-failed',
    'settings-deletion-fails-once',
    openSettings,
    openDeletion,
    app => confirmDeletion(app, 'DELETE'),
  ),
  buildState('recovery', 'settings-broken-player', failRendering),

  buildSettingsState('pin-warning', togglePin),
  buildSettingsState('pin-choose', togglePin, acceptPinWarning, app =>
    enterPin(app, '25'),
  ),
  buildSettingsState(
    'pin-mismatch',
    togglePin,
    acceptPinWarning,
    app => enterPin(app, '2580'),
    app => enterPin(app, '2581'),
  ),
  buildState('pin-on', 'settings-locked', unlockApp, openSettings),
  buildState(
    'pin-remove',
    'settings-locked',
    unlockApp,
    openSettings,
    togglePin,
  ),
  buildState('lock', 'settings-locked'),
  buildState('lock-wrong', 'settings-locked', app => enterPin(app, '1111')),
  buildState('lock-delay', 'settings-locked-delay'),
  buildState('lock-forgotten', 'settings-locked', app =>
    app.pressControl(app.t('settings.pin.forgotten')),
  ),
  buildState(
    'lock-over-sheet',
    'settings-locked',
    unlockApp,
    openSettings,
    openLanguage,
    leaveAndReturn,
  ),
];
