import type { Profile } from '../../src/domain/profile/types';

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: 'profile-1',
    ageYears: 29,
    lifeStage: 'menstruating',
    dosha: 'pitta',
    wakeTime: '06:30',
    sleepTime: '23:00',
    diet: 'vegetarian',
    sleepQuality: 4,
    symptoms: [],
    conditions: [],
    cycleLengthDays: 28,
    isIrregular: false,
    createdAt: Date.parse('2026-12-01T09:00+05:30'),
    ...overrides,
  };
}
