import type { FakeContext } from '../../../dev/fakes/createFakeContext';
import { pairFakeBand } from '../../../dev/fakes/pairFakeBand';
import { planScenarios } from '../../../dev/scenarios/plan';
import {
  completeTasks,
  seedPlanHistory,
} from '../../../dev/scenarios/seedPlanHistory';
import { seedProfile } from '../../../dev/scenarios/seedProfile';
import { createTestContext } from '../../../test/createTestContext';
import { createTestDatabaseFile } from '../../../test/createTestDatabase';
import { dumpDatabase } from '../../../test/dumpDatabase';
import { createFaultyFile } from '../../../test/faults/createFaultyFile';
import { DAY_MS } from '../../domain/dates';
import { addManualReading } from '../manual/manualReadings';
import { acceptPhoneDate, declinePlanSwitch, switchPlan } from './changePlan';
import { loadPlanSummary } from './loadPlanSummary';
import { loadPlanDay } from './openPlanDay';

async function getPlanDay(context: FakeContext) {
  return (await loadPlanDay(context))!;
}

async function loadScenario(name: string) {
  const context = await createTestContext();
  await planScenarios[name]!(context);
  return context;
}

describe('the tasks of a day', () => {
  async function raiseSafetyNotice(context: FakeContext) {
    await addManualReading(context, {
      kind: 'bloodPressure',
      value: 150,
      diastolic: 95,
    });
  }

  it('stay the same when she opens the plan again', async () => {
    const context = await loadScenario('plan-underway');

    expect((await getPlanDay(context)).tasks).toEqual(
      (await getPlanDay(context)).tasks,
    );
  });

  it('turn gentle after a safety notice, except for the ticked one', async () => {
    const context = await createTestContext();
    await seedPlanHistory(context, { pastDayCount: 14 });
    await completeTasks(context, 1);
    const [tickedTask, openTask] = (await getPlanDay(context)).tasks;

    await raiseSafetyNotice(context);

    const { tasks } = await getPlanDay(context);
    expect(openTask!.level).toBe(3);
    expect(tasks.slice(0, 2)).toMatchObject([
      tickedTask,
      { level: 1, reason: 'safetyNotice' },
    ]);
  });

  it('are gentle on a day of low recovery', async () => {
    const { tasks } = await getPlanDay(await loadScenario('plan-low-recovery'));

    expect(tasks[0]).toMatchObject({ level: 1, reason: 'lowRecovery' });
  });

  it('are kept as they were last shown once the day is over', async () => {
    const context = await createTestContext();
    await seedProfile(context);
    await loadPlanDay(context);
    await raiseSafetyNotice(context);
    const { tasks } = await getPlanDay(context);
    context.clock.advanceTime(DAY_MS);

    await seedProfile(context, { dosha: 'kapha', wakeTime: '09:00' });

    expect(new Set((await getPlanDay(context)).earlierTasks)).toEqual(
      new Set(tasks),
    );
  });
});

describe('the plan status', () => {
  it.each([
    [20, 'active'],
    [21, 'completed'],
  ])(
    '%i days after the start of a 21-day plan is %s',
    async (dayCount, status) => {
      const context = await createTestContext();
      await seedProfile(context);
      context.clock.advanceTime(dayCount * DAY_MS);

      expect((await getPlanDay(context)).plan.status).toBe(status);
    },
  );

  it('becomes abandoned when the plan is replaced', async () => {
    const context = await loadScenario('plan-first-day');

    await switchPlan(context, 'enhancement21');

    expect((await dumpDatabase(context.database)).plans).toMatchObject([
      { status: 'abandoned' },
      { status: 'active' },
    ]);
  });

  it('recovers after the plan was opened under a wrong year', async () => {
    const context = await loadScenario('plan-first-day');
    context.clock.advanceTime(730 * DAY_MS);
    await loadPlanDay(context);
    context.clock.advanceTime(-730 * DAY_MS);

    await acceptPhoneDate(context);

    expect((await getPlanDay(context)).plan).toMatchObject({
      status: 'active',
      startDate: '2027-01-11',
      currentDate: '2027-01-11',
    });
  });
});

describe('the suggestion to switch plans', () => {
  it.each([
    ['2027-01-08', 9, true],
    ['2027-01-09', 9, false],
    ['2027-01-08', 5, false],
  ])(
    'with restless nights from %s and %i days of band data is shown: %s',
    async (firstDate, historyDays, expected) => {
      const context = await createTestContext();
      await seedProfile(context);

      await pairFakeBand(context, context.bandLink, {
        historyDays,
        isNoiseless: true,
        shapeDay: date =>
          date >= firstDate ? { sleepMin: 340, awakeMin: 110 } : undefined,
      });

      expect((await getPlanDay(context)).isSwitchSuggested).toBe(expected);
    },
  );

  it('ends when she declines it', async () => {
    const context = await loadScenario('plan-switch-suggested');

    await declinePlanSwitch(context);

    expect((await getPlanDay(context)).isSwitchSuggested).toBe(false);
  });
});

describe('the summary', () => {
  async function summarizeScenario(name: string) {
    const context = await loadScenario(name);
    return loadPlanSummary(context, (await getPlanDay(context)).plan);
  }

  it('compares the last week with her first baseline', async () => {
    const { vitalChanges } = await summarizeScenario('plan-completed');

    expect(vitalChanges).toContainEqual({
      key: 'rhr',
      baselineValue: expect.closeTo(65, -0.5),
      finalValue: expect.closeTo(60, -0.5),
      trend: 'better',
    });
  });

  it('describes her habits without a band', async () => {
    expect(await summarizeScenario('plan-completed-no-band')).toMatchObject({
      activeDayCount: 19,
      longestStreakDays: 10,
      coins: 690,
      vitalChanges: [],
    });
  });
});

it('scans neither tasks nor their totals to open the plan and tick a task', async () => {
  const databaseFile = createFaultyFile(await createTestDatabaseFile());
  const context = await createTestContext({ databaseFile });
  await seedProfile(context);
  databaseFile.statements.length = 0;
  await completeTasks(context, 1);
  // Reading the last row by key is reported as a scan, but stops at that row.
  const statements = databaseFile.statements.filter(
    statement =>
      /\btask(s|_totals)\b/.test(statement) && !statement.endsWith('LIMIT 1'),
  );

  const steps = await context.database.read(sql =>
    Promise.all(
      statements.map(statement =>
        sql.execute<{ detail: string }>(`EXPLAIN QUERY PLAN ${statement}`),
      ),
    ),
  );

  const details = steps.flat().map(step => step.detail);
  expect(details).toContainEqual(expect.stringMatching(/^SEARCH tasks/));
  expect(details).not.toContainEqual(expect.stringMatching(/^SCAN task/));
});
