import type { IsoDate } from '../../src/domain/dates';
import type { ProfileFields } from '../../src/domain/profile/assessment';
import type { ServiceContext } from '../../src/services/context';
import { saveProfile } from '../../src/services/profile/saveProfile';
import { buildProfile } from '../../test/builders/buildProfile';

export interface ProfileSeed extends Partial<ProfileFields> {
  lastPeriodStart?: IsoDate;
}

/** Finishes the assessment at the current time, which also starts the plan. */
export function seedProfile(
  context: ServiceContext,
  { lastPeriodStart, ...fields }: ProfileSeed = {},
): Promise<void> {
  return saveProfile(context, {
    fields: buildProfile(fields),
    lastPeriodStart: lastPeriodStart ?? null,
    shouldReplacePlan: false,
  });
}
