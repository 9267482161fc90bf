import { alertsStates } from './alerts';
import { askStates } from './ask';
import { bandStates } from './band';
import { cycleStates } from './cycle';
import { homeStates } from './home';
import { libraryStates } from './library';
import { onboardingStates } from './onboarding';
import { planStates } from './plan';
import { settingsStates } from './settings';

export const SCREEN_STATES = [
  ...onboardingStates,
  ...bandStates,
  ...homeStates,
  ...alertsStates,
  ...cycleStates,
  ...planStates,
  ...libraryStates,
  ...askStates,
  ...settingsStates,
];
