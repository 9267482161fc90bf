import type { FakeContext } from '../../../dev/fakes/createFakeContext';
import { pairFakeBand } from '../../../dev/fakes/pairFakeBand';
import { seedProfile } from '../../../dev/scenarios/seedProfile';
import {
  buildSleepSession,
  parseIndiaTime,
} from '../../../test/builders/buildReadingBatch';
import { createTestContext } from '../../../test/createTestContext';
import { createTestDatabaseFile } from '../../../test/createTestDatabase';
import { dumpDatabase } from '../../../test/dumpDatabase';
import { createFaultyFile } from '../../../test/faults/createFaultyFile';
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
import { addDays, DAY_MS, listDates, toIsoDate } from '../../domain/dates';
import {
  countUnreadAlerts,
  loadAlertPage,
  markAlertsSeen,
} from '../alerts/alertList';
import { syncBand } from '../band/syncBand';
import { getToday } from '../context';
import { updateDailyInsights } from './updateDailyInsights';

const USUAL: BandDay = { sleepMin: 420 };
const RAISED: BandDay = { sleepMin: 420, rhr: 70 };
const USUAL_DAYS: BandDay[] = Array(10).fill(USUAL);

async function listAlertDates(context: FakeContext) {
  const alerts = await loadAlertPage(context, 0);
  return alerts.map(alert => toIsoDate(alert.raisedAt));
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

  it('raises nothing for a night that was last synced while she slept', async () => {
    const context = await createProfileContext('03-14 12:00');
    await pairFakeBand(context, context.bandLink, {
      historyDays: 10,
      isNoiseless: true,
      pairingDay: { sleepMin: 300 },
    });
    context.clock.setTime(parseIndiaTime('03-15 02:00'));
    await syncBand(context);
    await storeBatch(context, { sleepSessions: [FIRST_SESSION] });

    context.clock.setTime(parseIndiaTime('03-15 09:00'));
    await updateDailyInsights(context);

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

  it('scores the day of an alert without the raised days before it', async () => {
    const context = await createProfileContext();

    await storeBandDays(context, [...USUAL_DAYS, RAISED, RAISED, RAISED]);

    const [rhr] = (await loadSnapshot(context)).scores.cardiac.inputs;
    expect(rhr?.comparison?.usualValue).toBe(60);
  });

  it('counts an alert as unread until she has seen the list', async () => {
    const context = await createProfileContext();
    await storeBandDays(context, [...USUAL_DAYS, RAISED, RAISED, RAISED]);
    const unreadCount = await countUnreadAlerts(context);

    await markAlertsSeen(context);

    expect([unreadCount, await countUnreadAlerts(context)]).toEqual([1, 0]);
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
});
