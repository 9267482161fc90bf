import { createTestContext } from '../../../test/createTestContext';
import { createTestDatabaseFile } from '../../../test/createTestDatabase';
import { startServices } from '../lifecycle';
import {
  loadErrorLog,
  MAX_ERROR_LOG_LENGTH,
  recordError,
  waitForErrorLog,
} from './errorLog';

function buildErrorAt(column: number) {
  const error = new Error('Failed');
  error.stack = `Error: Failed\n    at run (bundle:1:${column})`;
  return error;
}

describe('the error log', () => {
  it('keeps only the newest entries of a burst', async () => {
    const context = await createTestContext();

    await Promise.all(
      Array.from({ length: 100 }, (_, index) =>
        recordError(context, buildErrorAt(index)),
      ),
    );

    const entries = await loadErrorLog(context);
    expect(entries).toHaveLength(MAX_ERROR_LOG_LENGTH);
    expect(entries[0]?.description.frames).toEqual(['run 1:99']);
  });

  it('counts a repeated error in one entry', async () => {
    const context = await createTestContext();

    for (const column of [1, 2, 1]) {
      await recordError(context, buildErrorAt(column));
    }

    expect(await loadErrorLog(context)).toMatchObject([
      { occurrenceCount: 2 },
      { occurrenceCount: 1 },
    ]);
  });

  it('records the failure of background work on a corrupt database', async () => {
    const context = await createTestContext({
      databaseFile: await createTestDatabaseFile(new Uint8Array(4096).fill(7)),
    });

    const stopServices = startServices(context);
    await new Promise(resolve => setImmediate(resolve));
    await waitForErrorLog(context);
    stopServices();

    expect((await loadErrorLog(context))[0]?.description).toMatchObject({
      area: 'database',
      code: 'SQLITE_NOTADB',
    });
  });

  it('does not reject when its own write fails', async () => {
    const context = await createTestContext();
    jest.spyOn(context.settingsStore, 'setItem').mockRejectedValue(new Error());

    await expect(recordError(context, new Error())).resolves.toBeUndefined();
  });
});
