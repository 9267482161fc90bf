import { pairFakeBand } from '../../../dev/fakes/pairFakeBand';
import { seedProfile } from '../../../dev/scenarios/seedProfile';
import { createTestContext } from '../../../test/createTestContext';
import { loadDailyReport } from './loadDailyReport';

/** The band's last sync is on the morning of 11 January, and she wakes at 06:30. */
async function loadSleepScore(time: string) {
  const context = await createTestContext();
  await seedProfile(context);
  await pairFakeBand(context, context.bandLink, {
    historyDays: 8,
    isNoiseless: true,
  });
  const { snapshot } = await context.database.read(sql =>
    loadDailyReport(sql, Date.parse(`${time}+05:30`)),
  );
  return snapshot.scores.sleep.score;
}

it('keeps the last sleep’s scores after midnight', async () => {
  expect(await loadSleepScore('2027-01-12T02:00')).toBe(100);
});

it('drops the last sleep’s scores at her usual wake time', async () => {
  expect(await loadSleepScore('2027-01-12T06:30')).toBeNull();
});

it('carries no score over a second midnight', async () => {
  expect(await loadSleepScore('2027-01-13T02:00')).toBeNull();
});
