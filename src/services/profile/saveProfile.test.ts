import { seedProfile } from '../../../dev/scenarios/seedProfile';
import { buildProfile } from '../../../test/builders/buildProfile';
import { createTestContext } from '../../../test/createTestContext';
import { dumpDatabase } from '../../../test/dumpDatabase';
import { runWithEachFailure } from '../../../test/faults/runWithEachFailure';
import { findActivePlan } from '../../database/planRepository';
import { listLifeStageChanges } from '../../database/profileRepository';
import { DAY_MS } from '../../domain/dates';
import { loadProfile } from './loadProfile';
import { saveProfile } from './saveProfile';

const TIRED_UPDATE = {
  fields: buildProfile({ symptoms: ['lowEnergy'] }),
  lastPeriodStart: null,
};

async function createOnboardedContext(seed = {}) {
  const context = await createTestContext();
  await seedProfile(context, seed);
  return context;
}

it.each([
  [true, 'reversal42'],
  [false, 'enhancement21'],
])(
  'with shouldReplacePlan %s leaves the plan %s active',
  async (shouldReplacePlan, expected) => {
    const context = await createOnboardedContext();

    await saveProfile(context, { ...TIRED_UPDATE, shouldReplacePlan });

    expect(await context.database.read(findActivePlan)).toHaveProperty(
      'type',
      expected,
    );
  },
);

it('keeps the id and creation time of an edited profile', async () => {
  const context = await createOnboardedContext();
  const { id, createdAt } = (await loadProfile(context))!;
  context.clock.advanceTime(DAY_MS);

  await seedProfile(context, { ageYears: 30 });

  expect(await loadProfile(context)).toMatchObject({
    id,
    createdAt,
    ageYears: 30,
  });
});

it('records no life-stage change for an edit that keeps the stage', async () => {
  const context = await createOnboardedContext();
  context.clock.advanceTime(DAY_MS);

  await seedProfile(context, { diet: 'vegan' });

  expect(await context.database.read(listLifeStageChanges)).toHaveLength(1);
});

it('dates the return of cycles at the period that she reports', async () => {
  const context = await createOnboardedContext({ lifeStage: 'postpartum' });
  context.clock.advanceTime(60 * DAY_MS);

  await seedProfile(context, { lastPeriodStart: '2027-03-01' });

  expect(await context.database.read(listLifeStageChanges)).toMatchObject([
    { date: '2027-01-11', lifeStage: 'postpartum' },
    { date: '2027-03-01', lifeStage: 'menstruating' },
  ]);
});

it('gives the result of a clean run after a failure at any statement', async () => {
  const { retriedStates, cleanState } = await runWithEachFailure({
    prepare: context => seedProfile(context, { lastPeriodStart: '2027-01-02' }),
    operate: context =>
      saveProfile(context, {
        ...TIRED_UPDATE,
        lastPeriodStart: '2027-01-04',
        shouldReplacePlan: true,
      }),
    async readState({ database }) {
      const { profile, ...otherTables } = await dumpDatabase(database);
      return { ...otherTables, profile: { ...profile![0], id: 'random' } };
    },
  });

  expect(retriedStates.length).toBeGreaterThan(10);
  expect(retriedStates).toEqual(retriedStates.map(() => cleanState));
});
