import fc from 'fast-check';
import type { FakeContext } from '../../../dev/fakes/createFakeContext';
import { completeTasks } from '../../../dev/scenarios/seedPlanHistory';
import { seedProfile } from '../../../dev/scenarios/seedProfile';
import { createTestContext } from '../../../test/createTestContext';
import { dumpDatabase } from '../../../test/dumpDatabase';
import { runWithEachFailure } from '../../../test/faults/runWithEachFailure';
import { addDays, DAY_MS } from '../../domain/dates';
import { TASK_CATEGORIES } from '../../domain/plan/types';
import { getToday } from '../context';
import { acceptPhoneDate, switchPlan } from './changePlan';
import { loadPlanDay } from './openPlanDay';
import { setTaskDone } from './setTaskDone';

const TICK = { date: '2027-01-11', category: 'yoga', isDone: true } as const;

async function openFirstDay(context: FakeContext) {
  await seedProfile(context);
  await loadPlanDay(context);
  return context;
}

async function createPlanContext() {
  return openFirstDay(await createTestContext());
}

async function loadWallet(context: FakeContext) {
  return (await loadPlanDay(context))!.wallet;
}

/** Ticks `doneCounts[index]` tasks on consecutive days, and stays on the last. */
async function followPlan(context: FakeContext, doneCounts: number[]) {
  for (const [index, doneCount] of doneCounts.entries()) {
    context.clock.advanceTime(index > 0 ? DAY_MS : 0);
    await completeTasks(context, doneCount);
  }
}

describe('coins and streak', () => {
  it.each([
    [[2, 1, 5], { coins: 80, streakDays: 3 }],
    [[1, 1, 0], { coins: 20, streakDays: 2 }],
    [[1, 1, 0, 0], { coins: 20, streakDays: 0 }],
    [[1, 1, 0, 1], { coins: 30, streakDays: 1 }],
  ])('after days with %j tasks are %j', async (doneCounts, expectedWallet) => {
    const context = await createPlanContext();

    await followPlan(context, doneCounts);

    expect(await loadWallet(context)).toEqual(expectedWallet);
  });

  it('are both restored by unticking the only task of the day', async () => {
    const context = await createPlanContext();
    await followPlan(context, [2, 1]);

    await setTaskDone(context, {
      date: '2027-01-12',
      category: 'yoga',
      isDone: false,
    });

    expect(await loadWallet(context)).toEqual({ coins: 20, streakDays: 1 });
  });

  it('carry across plans', async () => {
    const context = await createPlanContext();
    await completeTasks(context, 1);
    context.clock.advanceTime(DAY_MS);

    await switchPlan(context, 'reversal42');
    await completeTasks(context, 1);

    expect(await loadWallet(context)).toEqual({ coins: 20, streakDays: 2 });
  });

  it('match the completed tasks after any ticks, plan changes and clock changes', async () => {
    const actionArbitrary = fc.record({
      dayOffset: fc.constantFrom(0, 0, 0, 1, 1, 2, -1, -2),
      planChange: fc.constantFrom(null, null, 'switch', 'acceptDate'),
      category: fc.constantFrom(...TASK_CATEGORIES.slice(0, 2)),
      isDone: fc.constantFrom(true, true, false),
    });
    const property = fc.asyncProperty(
      fc.array(actionArbitrary, { minLength: 10, maxLength: 20 }),
      async actions => {
        const context = await createPlanContext();
        for (const { dayOffset, planChange, category, isDone } of actions) {
          context.clock.advanceTime(dayOffset * DAY_MS);
          if (planChange) {
            await (planChange === 'switch'
              ? switchPlan(context, 'reversal42')
              : acceptPhoneDate(context));
          }
          await loadPlanDay(context);
          await setTaskDone(context, {
            date: getToday(context),
            category,
            isDone,
          });
        }

        const { plan, wallet } = (await loadPlanDay(context))!;
        const doneDates = (await dumpDatabase(context.database))
          .tasks!.filter(row => row.done_at)
          .map(row => row.date);
        const lastDate = doneDates.includes(plan.currentDate)
          ? plan.currentDate
          : addDays(plan.currentDate, -1);
        let streakDays = 0;
        while (doneDates.includes(addDays(lastDate, -streakDays))) {
          streakDays += 1;
        }
        expect(wallet).toEqual({ coins: doneDates.length * 10, streakDays });
      },
    );

    await fc.assert(property, { numRuns: 25 });
  });
});

describe('a task pays once', () => {
  it('on a double tap', async () => {
    const context = await createPlanContext();

    await Promise.all([setTaskDone(context, TICK), setTaskDone(context, TICK)]);

    expect((await loadWallet(context)).coins).toBe(10);
    expect(context.haptics.signalCount).toBe(1);
  });

  it('when the plan is replaced on the same day', async () => {
    const context = await createPlanContext();
    await completeTasks(context, 5);

    await switchPlan(context, 'reversal42');
    await completeTasks(context, 5);

    expect((await loadWallet(context)).coins).toBe(50);
  });

  it('when she sets the clock back and confirms that date', async () => {
    const context = await createPlanContext();
    await followPlan(context, [5, 5]);
    context.clock.advanceTime(-DAY_MS);

    await acceptPhoneDate(context);
    await followPlan(context, [5, 5]);

    expect(await loadWallet(context)).toEqual({ coins: 100, streakDays: 2 });
  });

  it('when any SQL statement of the tick fails and she tries again', async () => {
    const { retriedStates, cleanState } = await runWithEachFailure({
      prepare: openFirstDay,
      operate: context => setTaskDone(context, TICK),
      async readState({ database }) {
        const { plans, tasks, task_totals } = await dumpDatabase(database);
        return { plans, tasks, task_totals };
      },
    });

    expect(cleanState).toMatchObject({
      task_totals: [{ total_done_count: 1 }],
    });
    expect(retriedStates.length).toBeGreaterThan(5);
    expect(retriedStates).toEqual(retriedStates.map(() => cleanState));
  });
});

describe('a task is locked', () => {
  it('after midnight in India, before the screen has reloaded', async () => {
    const context = await createPlanContext();
    context.clock.setTime(Date.parse('2027-01-12T00:00+05:30'));

    expect(await setTaskDone(context, TICK)).toBe('locked');
  });

  it('on a future date', async () => {
    const context = await createPlanContext();

    expect(await setTaskDone(context, { ...TICK, date: '2027-01-12' })).toBe(
      'locked',
    );
  });

  it('on a past date that the clock was set back to', async () => {
    const context = await createPlanContext();
    await followPlan(context, [0, 1]);
    context.clock.advanceTime(-DAY_MS);

    expect(await setTaskDone(context, TICK)).toBe('locked');
  });
});
