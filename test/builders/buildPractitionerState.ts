import fc from 'fast-check';
import type { PractitionerState } from '../../src/domain/practice/types';
import {
  DOSHAS,
  HEALTH_CONDITIONS,
  LIFE_STAGES,
  SYMPTOMS,
} from '../../src/domain/profile/types';

export function buildPractitionerState(
  overrides: Partial<PractitionerState> = {},
): PractitionerState {
  return {
    ageYears: 29,
    lifeStage: 'menstruating',
    dosha: 'pitta',
    conditions: [],
    symptoms: [],
    isMenstruating: false,
    cycleStatus: null,
    isPremenstrual: false,
    hasSafetyNotice: false,
    needsMedicalCare: false,
    ...overrides,
  };
}

/** Any state in which she may exercise. */
export const practitionerStateArbitrary: fc.Arbitrary<PractitionerState> =
  fc.record({
    ageYears: fc.integer({ min: 13, max: 80 }),
    lifeStage: fc.constantFrom(...LIFE_STAGES),
    dosha: fc.constantFrom(...DOSHAS),
    conditions: fc.subarray([...HEALTH_CONDITIONS]),
    symptoms: fc.subarray([...SYMPTOMS]),
    isMenstruating: fc.boolean(),
    cycleStatus: fc.constantFrom(null, 'luteal', 'late'),
    isPremenstrual: fc.boolean(),
    hasSafetyNotice: fc.boolean(),
    needsMedicalCare: fc.constant(false),
  });
