import type { FakeContext } from '../../dev/fakes/createFakeContext';
import { pairFakeBand } from '../../dev/fakes/pairFakeBand';
import { seedProfile } from '../../dev/scenarios/seedProfile';
import { DAY_MS } from '../../src/domain/dates';
import { syncBand } from '../../src/services/band/syncBand';
import { getToday } from '../../src/services/context';
import { saveCycleLog } from '../../src/services/cycle/saveCycleLog';
import { loadPlanDay } from '../../src/services/plan/openPlanDay';
import { setTaskDone } from '../../src/services/plan/setTaskDone';
import { saveProfile } from '../../src/services/profile/saveProfile';
import { buildProfile } from '../builders/buildProfile';
import { dumpDatabase } from '../dumpDatabase';
import { runWithEachFailure } from './runWithEachFailure';

type Failure = Awaited<ReturnType<typeof runWithEachFailure>>['failures'][0];

/** The tables of the transaction that follows every change of an input. */
const INSIGHT_TABLES = ['daily_episodes', 'alerts', 'insights_progress'];

/** Names the committed state that a failure left; any other is `inconsistent`. */
function classifyTables({
  initialTables,
  failedTables,
  retriedTables,
}: Failure) {
  const matchesTables = (expected: typeof failedTables, names: string[]) =>
    names.every(
      name =>
        JSON.stringify(failedTables[name]) === JSON.stringify(expected[name]),
    );
  const allTables = Object.keys(failedTables);
  const inputTables = allTables.filter(name => !INSIGHT_TABLES.includes(name));

  if (matchesTables(initialTables, allTables)) {
    return 'unchanged';
  }
  const isStoredAndStale =
    matchesTables(retriedTables, inputTables) &&
    matchesTables(initialTables, ['daily_episodes', 'alerts']) &&
    typeof failedTables.insights_progress?.[0]?.stale_date === 'string';
  return isStoredAndStale ? 'storedAndStale' : 'inconsistent';
}

function listOutcomes(failures: Failure[]) {
  return [...new Set(failures.map(classifyTables))];
}

/** The band then records three days of a raised pulse, which the next sync alerts on. */
async function prepareBand(context: FakeContext) {
  await seedProfile(context, { lastPeriodStart: '2027-01-06' });
  await pairFakeBand(context, context.bandLink, {
    historyDays: 7,
    isNoiseless: true,
    supportedMetrics: ['hr', 'sleep'],
    shapeDay: date => (date > '2027-01-11' ? { rhr: 72 } : undefined),
  });
  context.clock.advanceTime(3 * DAY_MS);
}

describe('a failure at any statement of a sync', () => {
  let result: Awaited<ReturnType<typeof runWithEachFailure>>;

  beforeAll(async () => {
    result = await runWithEachFailure({
      prepare: prepareBand,
      operate: syncBand,
      readState: async ({ database, notifier }) => ({
        ...(await dumpDatabase(database)),
        // The profile's id is random.
        profile: [],
        notificationCount: notifier.notifications.length,
      }),
    });
  });

  it('stores nothing, or the readings with their sync positions and a stale mark', () => {
    expect(listOutcomes(result.failures)).toEqual([
      'unchanged',
      'storedAndStale',
    ]);
  });

  it('gives the result of a clean run on the retry, with one notification', () => {
    const { retriedStates, cleanState } = result;

    expect(cleanState).toMatchObject({ notificationCount: 1 });
    expect(retriedStates).toEqual(retriedStates.map(() => cleanState));
  });
});

describe('a failure at any statement', () => {
  async function prepareDay(context: FakeContext) {
    await seedProfile(context, { lastPeriodStart: '2026-12-14' });
    await pairFakeBand(context, context.bandLink, { historyDays: 1 });
    await loadPlanDay(context);
  }

  it('of a tick changes neither the task nor the coins', async () => {
    const { failures } = await runWithEachFailure({
      prepare: prepareDay,
      operate: context =>
        setTaskDone(context, {
          date: getToday(context),
          category: 'sleep',
          isDone: true,
        }),
    });

    expect(listOutcomes(failures)).toEqual(['unchanged']);
  });

  it('of a profile edit stores nothing, or the whole edit and a stale mark', async () => {
    const { failures } = await runWithEachFailure({
      prepare: prepareDay,
      operate: context =>
        saveProfile(context, {
          fields: buildProfile({ symptoms: ['lowEnergy'] }),
          lastPeriodStart: '2027-01-09',
          shouldReplacePlan: true,
        }),
    });

    expect(listOutcomes(failures)).toEqual(['unchanged', 'storedAndStale']);
  });

  it('of a cycle log stores nothing, or the log with its period and a stale mark', async () => {
    const { failures } = await runWithEachFailure({
      prepare: prepareDay,
      operate: context =>
        saveCycleLog(context, {
          date: getToday(context),
          flow: 'medium',
          symptoms: [],
          hasHeavyFlowWarning: false,
        }),
    });

    expect(listOutcomes(failures)).toEqual(['unchanged', 'storedAndStale']);
  });
});
