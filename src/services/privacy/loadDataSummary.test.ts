import { pairFakeBand } from '../../../dev/fakes/pairFakeBand';
import { seedProfile } from '../../../dev/scenarios/seedProfile';
import { createTestContext } from '../../../test/createTestContext';
import { createTestDatabaseFile } from '../../../test/createTestDatabase';
import { createFaultyFile } from '../../../test/faults/createFaultyFile';
import { loadDataSummary } from './loadDataSummary';

describe('loadDataSummary', () => {
  it('reports what is stored, and the size of the file', async () => {
    const databaseFile = await createTestDatabaseFile();
    const context = await createTestContext({ databaseFile });
    await seedProfile(context, { lastPeriodStart: '2027-01-02' });
    await pairFakeBand(context, context.bandLink, { historyDays: 2 });

    expect(await loadDataSummary(context)).toEqual({
      byteCount: databaseFile.exportBytes()?.length,
      firstBandDate: '2027-01-09',
      bandDays: 3,
      manualReadings: 0,
      cycleDays: 1,
      completedTasks: 0,
      alerts: 0,
      questions: 0,
    });
  });

  it('does not read the readings table', async () => {
    const databaseFile = createFaultyFile(await createTestDatabaseFile());
    const context = await createTestContext({ databaseFile });
    await seedProfile(context);
    databaseFile.statements.length = 0;

    await loadDataSummary(context);

    expect(databaseFile.statements).toEqual([
      expect.not.stringMatching(/\breadings\b/),
    ]);
  });
});
