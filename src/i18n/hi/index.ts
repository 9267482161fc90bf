import { advice } from './advice';
import { alerts } from './alerts';
import { ask } from './ask';
import { band } from './band';
import { common } from './common';
import { cycle } from './cycle';
import { home } from './home';
import { library } from './library';
import { manual } from './manual';
import { onboarding } from './onboarding';
import { plan } from './plan';
import { safety } from './safety';
import { settings } from './settings';

export const hi = {
  advice,
  alerts,
  ask,
  band,
  common,
  cycle,
  home,
  library,
  manual,
  onboarding,
  plan,
  safety,
  settings,
};
