import { seedProfile } from './seedProfile';
import type { Scenarios } from './types';

export const libraryScenarios: Scenarios = {
  'library-symptoms': context =>
    seedProfile(context, { symptoms: ['poorSleep', 'backPain'] }),
  'library-no-symptoms': context => seedProfile(context, { symptoms: [] }),
  'library-pregnant': context =>
    seedProfile(context, {
      lifeStage: 'pregnant',
      cycleLengthDays: null,
      symptoms: ['hotFlashes'],
      conditions: ['kneeInjury'],
    }),
};
