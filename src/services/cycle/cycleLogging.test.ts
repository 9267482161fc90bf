import fc from 'fast-check';
import type { FakeContext } from '../../../dev/fakes/createFakeContext';
import { seedProfile } from '../../../dev/scenarios/seedProfile';
import { buildCycleLog } from '../../../test/builders/buildCycleHistory';
import { createTestContext } from '../../../test/createTestContext';
import { dumpDatabase } from '../../../test/dumpDatabase';
import { runWithEachFailure } from '../../../test/faults/runWithEachFailure';
import { listPeriodsAround } from '../../database/periodRepository';
import { derivePeriods } from '../../domain/cycle/periods';
import { FLOWS, type CycleLog } from '../../domain/cycle/types';
import { addDays } from '../../domain/dates';
import { getToday } from '../context';
import { loadCycleOverview } from './loadCycleOverview';
import { loadCycleSummary } from './loadCycleSummary';
import { recordPeriodStart } from './recordPeriodStart';
import { removeCycleLog, saveCycleLog } from './saveCycleLog';

const TODAY = '2027-01-11';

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

describe('saveCycleLog', () => {
  it('dates a log at 01:30 India time on the Indian day', async () => {
    const context = await createContext({
      time: Date.parse('2027-03-05T01:30+05:30'),
    });

    await saveCycleLog(context, buildCycleLog(getToday(context)));

    expect((await readSummary(context)).lastPeriodStart).toBe('2027-03-05');
  });

  it('refuses a future date', async () => {
    await expect(
      saveCycleLog(await createContext(), buildCycleLog('2027-01-12')),
    ).rejects.toThrow(RangeError);
  });

  it('keeps one log per date', async () => {
    const context = await createContext();

    await saveCycleLog(context, buildCycleLog(TODAY, 'heavy', ['cramps']));
    await saveCycleLog(context, buildCycleLog(TODAY, 'none', ['headache']));

    expect(await readSummary(context)).toMatchObject({
      isMenstruating: false,
      recentSymptoms: ['headache'],
    });
  });

  it('returns the notice that the log raises', async () => {
    const log = { ...buildCycleLog(TODAY, 'heavy'), hasHeavyFlowWarning: true };

    expect(await saveCycleLog(await createContext(), log)).toEqual([
      { kind: 'heavyFlow', date: TODAY },
    ]);
  });

  it('reaches the same state when it is retried after any failed statement', async () => {
    const { retriedStates, cleanState } = await runWithEachFailure({
      prepare: context =>
        seedProfile(context, { lastPeriodStart: '2026-12-14' }),
      operate: context => saveCycleLog(context, buildCycleLog(TODAY)),
      // The profile's id is random.
      readState: async context => ({
        ...(await dumpDatabase(context.database)),
        profile: [],
      }),
    });

    expect(retriedStates).toEqual(retriedStates.map(() => cleanState));
  });

  it('stores the periods of the final logs after any sequence of edits', async () => {
    const editArbitrary = fc.tuple(
      fc.nat(45),
      fc.option(fc.constantFrom(...FLOWS)),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.array(editArbitrary, { minLength: 8, maxLength: 25 }),
        async edits => {
          const context = await createContext();
          const logsByDate = new Map<string, CycleLog>();
          for (const [age, flow] of edits) {
            const date = addDays(TODAY, -age);
            if (flow) {
              logsByDate.set(date, buildCycleLog(date, flow));
              await saveCycleLog(context, buildCycleLog(date, flow));
            } else {
              logsByDate.delete(date);
              await removeCycleLog(context, date);
            }
          }
          const logs = [...logsByDate.values()].sort((first, second) =>
            first.date.localeCompare(second.date),
          );

          expect(
            await context.database.read(sql =>
              listPeriodsAround(sql, '2026-01-01', TODAY, 0),
            ),
          ).toEqual(derivePeriods(logs));
        },
      ),
      { numRuns: 20 },
    );
  });
});

describe('removeCycleLog', () => {
  it('leaves no cycle once every log is deleted', async () => {
    const context = await createContext();
    await saveCycleLog(context, buildCycleLog('2027-01-02'));

    await removeCycleLog(context, '2027-01-02');

    expect(await loadCycleOverview(context)).toMatchObject({
      cycle: null,
      nextPeriod: null,
      hasPastCycles: false,
    });
  });
});

describe('recordPeriodStart', () => {
  const recordStart = (context: FakeContext, date: string) =>
    context.database.write(sql => recordPeriodStart(sql, date));

  it.each(['2026-12-15', '2027-01-05'])(
    'replaces an answer of 2 January with the correction %s',
    async date => {
      const context = await createContext();
      await recordStart(context, '2027-01-02');

      await recordStart(context, date);

      expect((await readSummary(context)).lastPeriodStart).toBe(date);
    },
  );

  it('keeps an earlier answer as the previous period', async () => {
    const context = await createContext();
    await recordStart(context, '2026-12-02');

    await recordStart(context, '2027-01-02');

    expect((await readSummary(context)).usualLengthDays).toBe(31);
  });

  it('keeps the flow that she logged herself', async () => {
    const context = await createContext();
    await saveCycleLog(
      context,
      buildCycleLog('2027-01-02', 'heavy', ['cramps']),
    );
    const { cycle_logs: expected } = await dumpDatabase(context.database);

    await recordStart(context, '2027-01-02');

    expect((await dumpDatabase(context.database)).cycle_logs).toEqual(expected);
  });
});
