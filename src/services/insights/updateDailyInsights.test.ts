import fc from 'fast-check';
import type { FakeContext } from '../../../dev/fakes/createFakeContext';
import { seedProfile } from '../../../dev/scenarios/seedProfile';
import {
  buildSleepSession,
  parseIndiaTime,
} from '../../../test/builders/buildReadingBatch';
import { createTestContext } from '../../../test/createTestContext';
import { createTestDatabaseFile } from '../../../test/createTestDatabase';
import { dumpDatabase } from '../../../test/dumpDatabase';
import { createFaultyFile } from '../../../test/faults/createFaultyFile';
import { runWithEachFailure } from '../../../test/faults/runWithEachFailure';
import {
  buildDayBatch,
  buildDaysBatch,
  createProfileContext,
  loadSnapshot,
  storeBandDays,
  storeBatch,
  type BandDay,
} from '../../../test/storeBandDays';
import { upsertDailyVitals } from '../../database/dailyVitalsRepository';
import {
  addDays,
  DAY_MS,
  getDayStart,
  HOUR_MS,
  listDates,
  toIsoDate,
} from '../../domain/dates';
import { loadAlertPage } from '../alerts/alertList';
import { getToday } from '../context';
import { removeCycleLog, saveCycleLog } from '../cycle/saveCycleLog';
import { updateDailyInsights } from './updateDailyInsights';

const USUAL: BandDay = { sleepMin: 420 };
const RAISED: BandDay = { sleepMin: 420, rhr: 70 };
const USUAL_DAYS: BandDay[] = Array(10).fill(USUAL);

async function listAlertDates(context: FakeContext) {
  const alerts = await loadAlertPage(context, 0);
  return alerts.map(alert => toIsoDate(alert.raisedAt));
}

/** Returns the opening alerts that follow another of their kind too soon to be a new episode. */
async function listRepeatedAlerts(context: FakeContext) {
  const alerts = (await loadAlertPage(context, 0)).filter(
    alert => !alert.isFollowUp,
  );
  return alerts.filter(alert =>
    alerts.some(
      other =>
        other.id < alert.id &&
        other.kind === alert.kind &&
        Math.abs(other.raisedAt - alert.raisedAt) < 2 * DAY_MS,
    ),
  );
}

function logFlow(context: FakeContext, date: string) {
  return saveCycleLog(context, {
    date,
    flow: 'medium',
    symptoms: [],
    hasHeavyFlowWarning: false,
  });
}

describe('a night in progress', () => {
  async function storeOneShortNight(time: string) {
    const context = await createProfileContext(time);
    const days = [...USUAL_DAYS, { sleepMin: 300 }];
    await storeBatch(context, buildDaysBatch('2027-03-14', days));
    return context;
  }
  const FIRST_SESSION = buildSleepSession('03-14 23:00', '03-15 02:00');

  it('raises nothing while she is still awake at 00:05', async () => {
    const context = await storeOneShortNight('03-15 00:05');

    await storeBandDays(context, [{ wearHours: 1 }]);

    expect(await listAlertDates(context)).toEqual([]);
  });

  it('raises nothing between two sessions', async () => {
    const context = await storeOneShortNight('03-15 02:10');
    await storeBatch(context, { sleepSessions: [FIRST_SESSION] });

    context.clock.setTime(parseIndiaTime('03-15 08:00'));
    await storeBatch(context, {
      sleepSessions: [buildSleepSession('03-15 02:20', '03-15 06:20')],
    });

    expect(await listAlertDates(context)).toEqual([]);
  });

  it('judges the night an hour after it ends, without new data', async () => {
    const context = await storeOneShortNight('03-15 02:10');
    await storeBatch(context, { sleepSessions: [FIRST_SESSION] });

    context.clock.setTime(parseIndiaTime('03-15 03:00'));
    await updateDailyInsights(context);

    expect(context.notifier.notifications).toHaveLength(1);
  });
});

describe('recomputation', () => {
  it('lists a back-filled alert under its date without notifying', async () => {
    const context = await createProfileContext();

    await storeBandDays(context, [
      ...USUAL_DAYS,
      RAISED,
      RAISED,
      RAISED,
      USUAL,
      USUAL,
    ]);

    expect(await listAlertDates(context)).toEqual(['2027-03-13']);
    expect(context.notifier.notifications).toEqual([]);
  });

  it('notifies once, and follows up once, over daily syncs of a long episode', async () => {
    const context = await createProfileContext();
    await storeBandDays(context, [...USUAL_DAYS, ...USUAL_DAYS]);

    for (let index = 0; index < 13; index++) {
      context.clock.advanceTime(DAY_MS);
      await storeBandDays(context, [RAISED]);
    }

    expect(context.notifier.notifications.map(({ title }) => title)).toEqual([
      'Your resting pulse is up',
      'A change has lasted a week',
    ]);
  });

  it('does not repeat an alert when a back-fill moves its start earlier', async () => {
    const context = await createProfileContext();
    await storeBandDays(context, [
      ...USUAL_DAYS,
      { wearHours: 0 },
      RAISED,
      RAISED,
      RAISED,
    ]);

    await storeBatch(context, buildDayBatch('2027-03-12', RAISED));

    expect(await listAlertDates(context)).toEqual(['2027-03-15']);
    expect(context.notifier.notifications).toHaveLength(1);
  });

  it('does not repeat an alert when corrected data moves its start later', async () => {
    const context = await createProfileContext();
    await storeBandDays(context, [...USUAL_DAYS, ...Array(6).fill(RAISED)]);

    await storeBatch(
      context,
      buildDaysBatch('2027-03-12', [USUAL, USUAL, USUAL]),
    );

    expect(await listAlertDates(context)).toEqual(['2027-03-12']);
  });

  it('writes nothing before there is a profile or band data', async () => {
    const context = await createTestContext();

    await updateDailyInsights(context);

    expect(Object.values(await dumpDatabase(context.database)).flat()).toEqual(
      [],
    );
  });

  it('emits no change when nothing changed', async () => {
    const context = await createProfileContext();
    await storeBandDays(context, USUAL_DAYS);
    const onChange = jest.fn();
    context.events.on('change', onChange);

    await updateDailyInsights(context);

    expect(onChange).not.toHaveBeenCalled();
  });

  it('completes a run that failed at any statement, with one notification', async () => {
    const { retriedStates, cleanState } = await runWithEachFailure({
      prepare: context => seedProfile(context, { lifeStage: 'menopause' }),
      operate: context =>
        storeBandDays(context, [...USUAL_DAYS, RAISED, RAISED, RAISED]),
      async readState(context) {
        const tables = await dumpDatabase(context.database);
        return {
          episodes: tables.daily_episodes,
          alerts: tables.alerts,
          snapshot: await loadSnapshot(context),
          notificationCount: context.notifier.notifications.length,
        };
      },
    });

    expect(cleanState).toMatchObject({ notificationCount: 1 });
    expect(retriedStates).toEqual(retriedStates.map(() => cleanState));
  });

  it('runs the same statements with five years of history as with 60 days', async () => {
    async function listSyncStatements(historyDays: number) {
      const databaseFile = createFaultyFile(await createTestDatabaseFile());
      const context = await createTestContext({ databaseFile });
      const today = getToday(context);
      await seedProfile(context, { lastPeriodStart: addDays(today, -10) });
      const days = listDates(
        addDays(today, -historyDays),
        addDays(today, -1),
      ).map(date => ({ date, wearMinutes: 1440, rhr: 60 }));
      await context.database.write(sql => upsertDailyVitals(sql, days));
      databaseFile.statements.length = 0;
      await storeBandDays(context, [USUAL]);
      await loadSnapshot(context);
      return databaseFile.statements;
    }

    expect(await listSyncStatements(1826)).toEqual(
      await listSyncStatements(60),
    );
  });

  it('ends like one clean computation after any order of syncs, logs and clock changes', async () => {
    const dates = listDates('2027-02-01', '2027-03-15');
    const dayArbitrary = fc.record({
      rhr: fc.constantFrom(60, 60, 61, 70),
      skinTemp: fc.constantFrom(34, 34.05, 34.4),
      sleepMin: fc.constantFrom(420, 430, 440, 280),
    });
    const stepArbitrary = fc.record({
      kind: fc.constantFrom('sync', 'sync', 'log', 'removeLog'),
      index: fc.nat(dates.length - 1),
      delayDays: fc.nat(3),
    });
    const readResult = async (context: FakeContext) => ({
      snapshot: await loadSnapshot(context),
      episodes: (await dumpDatabase(context.database)).daily_episodes,
    });

    await fc.assert(
      fc.asyncProperty(
        fc.array(dayArbitrary, { minLength: 15, maxLength: 15 }),
        fc.array(stepArbitrary, { minLength: 6, maxLength: 14 }),
        async (spells, steps) => {
          const days = dates.map((_, index) =>
            index < 8 ? USUAL : spells[Math.floor(index / 3)]!,
          );
          const context = await createProfileContext();
          const loggedDates = new Set<string>();
          for (const { kind, index, delayDays } of steps) {
            const date = dates[index]!;
            context.clock.setTime(
              getDayStart(addDays(date, delayDays)) + 14 * HOUR_MS,
            );
            if (kind === 'sync') {
              const week = days.slice(Math.max(0, index - 9), index + 1);
              await storeBatch(context, buildDaysBatch(date, week));
            } else if (kind === 'log') {
              loggedDates.add(date);
              await logFlow(context, date);
            } else {
              const [loggedDate = date] = loggedDates;
              loggedDates.delete(loggedDate);
              await removeCycleLog(context, loggedDate);
            }
          }
          const cleanContext = await createProfileContext();
          context.clock.setTime(cleanContext.clock.getTime());
          await storeBandDays(context, days);

          for (const date of loggedDates) {
            await logFlow(cleanContext, date);
          }
          await storeBandDays(cleanContext, days);
          expect(await readResult(context)).toEqual(
            await readResult(cleanContext),
          );
          expect(await listRepeatedAlerts(context)).toEqual([]);
        },
      ),
      { numRuns: 40 },
    );
  });
});
