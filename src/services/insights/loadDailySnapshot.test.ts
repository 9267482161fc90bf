import {
  buildReadings,
  parseIndiaTime,
} from '../../../test/builders/buildReadingBatch';
import {
  buildDaysBatch,
  createProfileContext,
  loadSnapshot,
  storeBandDays,
  storeBatch,
} from '../../../test/storeBandDays';
import { insertManualReading } from '../../database/manualReadingRepository';
import { DAY_MS } from '../../domain/dates';

const USUAL_WEEK = Array(7).fill({ sleepMin: 420 });

describe('loadDailySnapshot', () => {
  it('has no progress and no score without band data', async () => {
    const snapshot = await loadSnapshot(await createProfileContext());

    expect(snapshot).toMatchObject({
      baseline: { isReady: false, qualifyingDayCount: 0, uncountedDay: null },
      scores: { cardiac: { score: null } },
      steps: null,
    });
  });

  it('counts only the qualifying days before today', async () => {
    const context = await createProfileContext();

    await storeBandDays(context, [{}, { wearHours: 0 }, {}, {}]);

    expect((await loadSnapshot(context)).baseline).toEqual({
      isReady: false,
      qualifyingDayCount: 2,
      todayWearMinutes: 780,
      uncountedDay: null,
    });
  });

  it('says that yesterday did not count, and why', async () => {
    const context = await createProfileContext();

    await storeBandDays(context, [{}, { wearHours: 5 }, {}]);

    expect((await loadSnapshot(context)).baseline.uncountedDay).toEqual({
      date: '2027-03-14',
      wearMinutes: 300,
    });
  });

  it('gives the scores of the last seven days, oldest first', async () => {
    const context = await createProfileContext();

    await storeBandDays(context, [
      ...USUAL_WEEK,
      { sleepMin: 420 },
      { sleepMin: 360 },
    ]);

    const { recentScores } = await loadSnapshot(context);
    expect(recentScores.map(day => day.scores.sleep)).toEqual([
      ...Array(5).fill(null),
      100,
      88,
    ]);
  });

  it('returns to learning after a month without the band', async () => {
    const context = await createProfileContext();
    await storeBandDays(context, [...USUAL_WEEK, {}]);

    context.clock.advanceTime(30 * DAY_MS);

    expect(await loadSnapshot(context)).toMatchObject({
      baseline: { isReady: false, qualifyingDayCount: 0 },
    });
  });

  it.each([
    ['07:29', true, null],
    ['07:30', false, 100],
  ])(
    'at %s, holds back a sleep that ended at 06:30: %s',
    async (time, isPending, score) => {
      const context = await createProfileContext(`03-15 ${time}`);

      await storeBandDays(context, [...USUAL_WEEK, { sleepMin: 420 }]);

      expect(await loadSnapshot(context)).toMatchObject({
        isSleepPending: isPending,
        scores: { sleep: { score }, cardiac: { score: 100 } },
      });
    },
  );

  it('does not score her waking pulse while she is still up after midnight', async () => {
    const context = await createProfileContext('03-15 00:05');
    await storeBatch(context, buildDaysBatch('2027-03-14', USUAL_WEEK));

    await storeBatch(context, {
      readings: buildReadings('hr', '03-14 23:00', Array(13).fill(85)),
    });

    expect((await loadSnapshot(context)).scores.cardiac.inputs).toEqual([]);
  });

  it("gives today's steps beside her median", async () => {
    const context = await createProfileContext();
    await storeBandDays(context, [...USUAL_WEEK, {}]);
    const counts = [5000, 6000, 7000, 30_000, 1200];

    await storeBatch(context, {
      readings: buildReadings('steps', '03-11 10:00', counts, 1440),
    });

    expect(await loadSnapshot(context)).toMatchObject({
      steps: 1200,
      usualSteps: 6500,
    });
  });

  it('scores manual entries without a band or an update', async () => {
    const context = await createProfileContext();

    await context.database.write(async sql => {
      for (const [index, value] of [90, 90, 90, 100].entries()) {
        await insertManualReading(
          sql,
          { kind: 'glucoseFasting', value, diastolic: null },
          parseIndiaTime(`03-1${index} 08:00`),
        );
      }
    });

    expect((await loadSnapshot(context)).scores.circulatory.score).toBe(75);
  });
});
