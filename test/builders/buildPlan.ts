import type { UserConditions } from '../../src/domain/plan/dayConditions';
import type { Plan } from '../../src/domain/plan/types';
import { buildPractitionerState } from './buildPractitionerState';

export function buildPlan(overrides: Partial<Plan> = {}): Plan {
  return {
    id: 1,
    type: 'reversal42',
    startDate: '2027-01-11',
    status: 'active',
    currentDate: '2027-01-11',
    switchDeclinedDate: null,
    ...overrides,
  };
}

export function buildUserConditions(
  overrides: Partial<UserConditions> = {},
): UserConditions {
  return {
    practitioner: buildPractitionerState(),
    routine: { wakeTime: '06:30', sleepTime: '23:00' },
    diet: 'vegetarian',
    phase: null,
    gentleReason: null,
    ...overrides,
  };
}
