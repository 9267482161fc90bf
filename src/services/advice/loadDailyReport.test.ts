import { pairFakeBand } from '../../../dev/fakes/pairFakeBand';
import { seedProfile } from '../../../dev/scenarios/seedProfile';
import { createTestContext } from '../../../test/createTestContext';
import { syncBand } from '../band/syncBand';
import { loadDailyReport } from './loadDailyReport';

/** The band is paired on the morning of 11 January, and she wakes at 06:30. */
async function loadScores(time: string, { shouldSync = false } = {}) {
  const context = await createTestContext();
  await seedProfile(context);
  await pairFakeBand(context, context.bandLink, {
    historyDays: 8,
    isNoiseless: true,
  });
  const now = Date.parse(`${time}+05:30`);
  context.clock.setTime(now);
  if (shouldSync) {
    await syncBand(context);
  }
  const report = await context.database.read(sql => loadDailyReport(sql, now));
  return report.snapshot.scores;
}

it('keeps the last sleep’s scores after midnight', async () => {
  expect((await loadScores('2027-01-12T02:00')).sleep.score).toBe(100);
});

it('does not score the pulse of a sleep in progress', async () => {
  const { cardiac } = await loadScores('2027-01-12T00:30', {
    shouldSync: true,
  });

  expect(cardiac.inputs[0]).toHaveProperty('date', '2027-01-11');
});

it('drops the last sleep’s scores at her usual wake time', async () => {
  expect((await loadScores('2027-01-12T06:30')).sleep.score).toBeNull();
});

it('carries no score over a second midnight', async () => {
  expect((await loadScores('2027-01-13T02:00')).sleep.score).toBeNull();
});
