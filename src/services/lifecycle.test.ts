import { seedProfile } from '../../dev/scenarios/seedProfile';
import { pairFakeBand } from '../../dev/fakes/pairFakeBand';
import { createTestContext } from '../../test/createTestContext';
import { getInsightsProgress } from '../database/insightsRepository';
import { DAY_MS } from '../domain/dates';
import { getToday } from './context';
import { startServices } from './lifecycle';

it('evaluates the days since the last run at start-up, with the band out of range', async () => {
  const context = await createTestContext();
  await seedProfile(context);
  await pairFakeBand(context, context.bandLink, { historyDays: 1 });
  context.bandLink.setInRange(false);
  context.clock.advanceTime(DAY_MS);

  const stopServices = startServices(context);
  await new Promise(resolve => setImmediate(resolve));
  stopServices();

  expect(await context.database.read(getInsightsProgress)).toMatchObject({
    evaluatedDate: getToday(context),
  });
});
