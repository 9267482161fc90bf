import type { FakeContext } from '../../dev/fakes/createFakeContext';
import { pairFakeBand } from '../../dev/fakes/pairFakeBand';
import { seedProfile } from '../../dev/scenarios/seedProfile';
import { addDays, DAY_MS } from '../../src/domain/dates';
import { loadDailyReport } from '../../src/services/advice/loadDailyReport';
import { askQuestion } from '../../src/services/ask/askQuestion';
import { syncBand } from '../../src/services/band/syncBand';
import { classifyFailure } from '../../src/services/classifyFailure';
import { getToday } from '../../src/services/context';
import { saveCycleLog } from '../../src/services/cycle/saveCycleLog';
import { addManualReading } from '../../src/services/manual/manualReadings';
import { loadPlanDay } from '../../src/services/plan/openPlanDay';
import { loadNoticeKinds } from '../band/loadStoredData';
import { createTestContext } from '../createTestContext';
import { dumpDatabase } from '../dumpDatabase';

const UNLIMITED_PAGE_COUNT = 1_000_000;
const MAX_SAVE_COUNT = 500;

function setPageLimit({ database }: FakeContext, pageCount: number) {
  return database.read(sql =>
    sql.execute(`PRAGMA max_page_count = ${pageCount}`),
  );
}

async function createPairedContext() {
  const context = await createTestContext();
  await seedProfile(context);
  await pairFakeBand(context, context.bandLink, { historyDays: 8 });
  return context;
}

/** SQLite raises a lower limit to the file's size, and then reports SQLITE_FULL itself. */
async function createFullContext() {
  const context = await createPairedContext();
  await setPageLimit(context, 1);
  return context;
}

/** The profile's id is random. */
async function dumpWithoutProfile({ database }: FakeContext) {
  return { ...(await dumpDatabase(database)), profile: [] };
}

function syncThreeDays(context: FakeContext) {
  context.clock.advanceTime(3 * DAY_MS);
  return syncBand(context);
}

describe('a sync into a full file', () => {
  it('says that the storage is full', async () => {
    const context = await createFullContext();

    await syncThreeDays(context);

    expect(await loadNoticeKinds(context)).toContain('storageFull');
  });

  it('changes nothing that is stored', async () => {
    const context = await createFullContext();
    const tables = await dumpDatabase(context.database);

    await syncThreeDays(context);

    expect(await dumpDatabase(context.database)).toEqual(tables);
  });

  it('leaves the earlier scores readable', async () => {
    const context = await createFullContext();
    const now = context.clock.getTime();
    const loadReport = () =>
      context.database.read(sql => loadDailyReport(sql, now));
    const report = await loadReport();

    await syncThreeDays(context);

    expect(report.snapshot.scores.sleep.score).not.toBeNull();
    expect(await loadReport()).toEqual(report);
  });

  it('is completed by the next sync once there is space', async () => {
    const context = await createFullContext();
    const cleanContext = await createPairedContext();
    await syncThreeDays(context);
    await syncThreeDays(cleanContext);

    await setPageLimit(context, UNLIMITED_PAGE_COUNT);
    await syncBand(context);

    expect(await loadNoticeKinds(context)).toEqual([]);
    expect(await dumpWithoutProfile(context)).toEqual(
      await dumpWithoutProfile(cleanContext),
    );
  });
});

type Save = (context: FakeContext, index: number) => Promise<unknown>;

const SAVES: Record<string, Save> = {
  'a manual reading': context =>
    addManualReading(context, { kind: 'rhr', value: 70, diastolic: null }),
  'a cycle log': (context, index) =>
    saveCycleLog(context, {
      date: addDays(getToday(context), -index),
      flow: 'none',
      symptoms: ['lowEnergy'],
      hasHeavyFlowWarning: false,
    }),
  'a question': context =>
    askQuestion(context, { text: 'what is pitta', lifeStage: 'menstruating' }),
  "a new day's tasks": context => {
    context.clock.advanceTime(DAY_MS);
    return loadPlanDay(context);
  },
};

describe.each(Object.entries(SAVES))('%s in a full file', (_name, save) => {
  /** A page with free space still takes rows, so this saves until none is left. */
  async function saveUntilRefused(context: FakeContext) {
    for (let index = 0; index < MAX_SAVE_COUNT; index += 1) {
      const tables = await dumpDatabase(context.database);
      try {
        await save(context, index);
      } catch (error) {
        return { error, tables };
      }
    }
    throw new Error(`The file took ${MAX_SAVE_COUNT} saves`);
  }

  it('fails as a full disk and changes nothing that is stored', async () => {
    const context = await createTestContext();
    await seedProfile(context);
    await setPageLimit(context, 1);

    const { error, tables } = await saveUntilRefused(context);

    expect(classifyFailure(error)).toBe('diskFull');
    expect(await dumpDatabase(context.database)).toEqual(tables);
  });
});
