import { DAY_MS } from '../../src/domain/dates';
import { TASK_CATEGORIES } from '../../src/domain/plan/types';
import { getToday } from '../../src/services/context';
import { loadPlanDay } from '../../src/services/plan/openPlanDay';
import { setTaskDone } from '../../src/services/plan/setTaskDone';
import type { FakeContext } from '../fakes/createFakeContext';
import { seedProfile, type ProfileSeed } from './seedProfile';

/** Tasks done on each day, repeating; at 0 she did not open the app. */
const DONE_COUNTS = [3, 5, 2, 4, 0, 1, 5, 4, 3, 5, 5];

interface PlanHistorySeed {
  pastDayCount: number;
  profile?: ProfileSeed;
}

/** Opens today's plan and ticks its first `taskCount` tasks. */
export async function completeTasks(
  context: FakeContext,
  taskCount: number,
): Promise<void> {
  await loadPlanDay(context);
  for (const category of TASK_CATEGORIES.slice(0, taskCount)) {
    await setTaskDone(context, {
      date: getToday(context),
      category,
      isDone: true,
    });
  }
}

/** Starts a plan `pastDayCount` days ago and follows it until yesterday. */
export async function seedPlanHistory(
  context: FakeContext,
  { pastDayCount, profile }: PlanHistorySeed,
): Promise<void> {
  context.clock.advanceTime(-pastDayCount * DAY_MS);
  await seedProfile(context, profile);
  for (let dayIndex = 0; dayIndex < pastDayCount; dayIndex += 1) {
    const doneCount = DONE_COUNTS[dayIndex % DONE_COUNTS.length];
    if (doneCount) {
      await completeTasks(context, doneCount);
    }
    context.clock.advanceTime(DAY_MS);
  }
}
