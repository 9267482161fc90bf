import { alertsScenarios } from './alerts';
import { askScenarios } from './ask';
import { bandScenarios } from './band';
import { cycleScenarios } from './cycle';
import { homeScenarios } from './home';
import { libraryScenarios } from './library';
import { planScenarios } from './plan';
import { settingsScenarios } from './settings';
import type { Scenarios } from './types';

export const SCENARIOS: Scenarios = {
  ...homeScenarios,
  ...bandScenarios,
  ...alertsScenarios,
  ...cycleScenarios,
  ...planScenarios,
  ...libraryScenarios,
  ...askScenarios,
  ...settingsScenarios,
};
