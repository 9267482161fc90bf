import { seedProfile } from '../../../dev/scenarios/seedProfile';
import { createTestContext } from '../../../test/createTestContext';
import { DAY_MS } from '../../domain/dates';
import { getToday } from '../context';
import { saveCycleLog } from '../cycle/saveCycleLog';
import { loadAssessmentStart } from './loadAssessmentStart';

it('offers a period that she logged after a birth', async () => {
  const context = await createTestContext();
  await seedProfile(context, { lifeStage: 'postpartum' });
  context.clock.advanceTime(60 * DAY_MS);
  const date = getToday(context);
  await saveCycleLog(context, {
    date,
    flow: 'medium',
    symptoms: [],
    hasHeavyFlowWarning: false,
  });

  const { draft } = await loadAssessmentStart(context);

  expect(draft.answers.lastPeriodStart).toBe(date);
});

it('offers no period from before a pregnancy', async () => {
  const context = await createTestContext();
  await seedProfile(context, { lastPeriodStart: '2027-01-02' });
  context.clock.advanceTime(60 * DAY_MS);
  await seedProfile(context, { lifeStage: 'pregnant' });

  const { draft } = await loadAssessmentStart(context);

  expect(draft.answers.lastPeriodStart).toBeUndefined();
});
