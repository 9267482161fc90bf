import fc from 'fast-check';
import type { FakeContext } from '../../../dev/fakes/createFakeContext';
import {
  listStarts,
  seedPeriods,
  shapeOvulatoryNights,
} from '../../../dev/scenarios/cycleHistory';
import { seedProfile } from '../../../dev/scenarios/seedProfile';
import { buildCycleLog } from '../../../test/builders/buildCycleHistory';
import { createTestContext } from '../../../test/createTestContext';
import { createTestDatabaseFile } from '../../../test/createTestDatabase';
import { createFaultyFile } from '../../../test/faults/createFaultyFile';
import { loadPhaseDays } from '../../../test/loadPhaseDays';
import { upsertDailyVitals } from '../../database/dailyVitalsRepository';
import { FLOWS } from '../../domain/cycle/types';
import { addDays, listDates } from '../../domain/dates';
import { getToday } from '../context';
import { loadCycleMonth } from './loadCycleMonth';
import { loadCycleOverview } from './loadCycleOverview';
import { loadCycleSummary } from './loadCycleSummary';
import { loadPastCycles } from './loadPastCycles';
import { findEarliestAffectedDate } from './findEarliestAffectedDate';
import { saveCycleLog } from './saveCycleLog';

const TODAY = '2027-01-11';
const LAST_START = '2026-12-21';

async function createContext(
  options?: Parameters<typeof createTestContext>[0],
) {
  const context = await createTestContext(options);
  await seedProfile(context);
  return context;
}

function readSummary(context: FakeContext) {
  return context.database.read(sql => loadCycleSummary(sql, getToday(context)));
}

function readPhaseDays(context: FakeContext, firstDate: string) {
  return context.database.read(sql => loadPhaseDays(sql, firstDate, TODAY));
}

/** Stores `cycleCount` cycles of varying length with their nights, and returns their starts. */
async function seedHistory(context: FakeContext, cycleCount: number) {
  const starts = listStarts(
    Array.from(
      { length: cycleCount },
      (_, index) => 26 + (((cycleCount - index) * 5) % 7),
    ),
    LAST_START,
  );
  const shapeDay = shapeOvulatoryNights([...starts, '2027-01-18']);
  const days = listDates(starts[0]!, TODAY).map(date => ({
    date,
    wearMinutes: 1440,
    ...shapeDay(date),
  }));
  await context.database.write(sql => upsertDailyVitals(sql, days));
  await seedPeriods(context, starts);
  return starts;
}

describe('with two years of history', () => {
  let context: FakeContext;
  let starts: string[];

  beforeAll(async () => {
    context = await createContext();
    starts = await seedHistory(context, 25);
  });

  it('gives a date the same phase in every window', async () => {
    const allDays = await readPhaseDays(context, starts[0]!);

    await fc.assert(
      fc.asyncProperty(fc.nat(allDays.length - 1), async index => {
        expect(await readPhaseDays(context, allDays[index]!.date)).toEqual(
          allDays.slice(index),
        );
      }),
      { numRuns: 15 },
    );
  });

  it('shows an old month with the same phases', async () => {
    const phaseDays = (await readPhaseDays(context, '2026-03-01')).slice(0, 31);

    expect(
      (await loadCycleMonth(context, '2026-03-01')).map(day => day.phase),
    ).toEqual(phaseDays.map(day => day.phase));
  });

  it('pages through every completed cycle once, newest first', async () => {
    const pagedStarts = [];
    for (let lastDate: string | null = TODAY; lastDate;) {
      const page = await loadPastCycles(context, lastDate);
      pagedStarts.push(...page.cycles.map(cycle => cycle.startDate));
      lastDate = page.nextLastDate;
    }

    expect(pagedStarts).toEqual(starts.slice(0, -1).reverse());
  });
});

describe('findEarliestAffectedDate', () => {
  it('precedes every phase that a new log changes', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.nat(100),
        fc.constantFrom(...FLOWS),
        async (age, flow) => {
          const context = await createContext();
          const [firstDate] = await seedHistory(context, 4);
          const date = addDays(TODAY, -age);
          const daysBefore = await readPhaseDays(context, firstDate!);

          await saveCycleLog(context, buildCycleLog(date, flow));

          const affectedDate = await context.database.read(sql =>
            findEarliestAffectedDate(sql, date),
          );
          const isUnaffected = (day: { date: string }) =>
            day.date < affectedDate;
          expect(
            (await readPhaseDays(context, firstDate!)).filter(isUnaffected),
          ).toEqual(daysBefore.filter(isUnaffected));
        },
      ),
      { numRuns: 10 },
    );
  });

  it('does not reach back to a period of a year ago', async () => {
    const context = await createContext();
    await saveCycleLog(context, buildCycleLog('2026-01-05'));

    expect(
      await context.database.read(sql => findEarliestAffectedDate(sql, TODAY)),
    ).toBe(TODAY);
  });
});

it('runs as many statements with five years of logs as with two cycles', async () => {
  async function countStatements(cycleCount: number) {
    const databaseFile = createFaultyFile(await createTestDatabaseFile());
    const context = await createContext({ databaseFile });
    await seedHistory(context, cycleCount);
    databaseFile.statements.length = 0;

    await saveCycleLog(context, buildCycleLog(TODAY, 'none', ['bloating']));
    await readSummary(context);
    await loadCycleOverview(context);
    await loadCycleMonth(context, '2027-01-01');
    return databaseFile.statements.length;
  }

  expect(await countStatements(63)).toBe(await countStatements(2));
});
