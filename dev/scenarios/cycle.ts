import type { Scenarios } from './types';

export const cycleScenarios: Scenarios = {};
