import type { FakeContext } from '../../dev/fakes/createFakeContext';
import { createTestContext } from '../createTestContext';
import { createTestDatabaseFile } from '../createTestDatabase';
import { dumpDatabase } from '../dumpDatabase';
import { createFaultyFile } from './createFaultyFile';

interface FaultCase {
  prepare(context: FakeContext): Promise<unknown>;
  operate(context: FakeContext): Promise<unknown>;
  /** Returns the state to compare; every table by default. */
  readState?(context: FakeContext): Promise<unknown>;
}

/**
 * Runs `operate` once per SQL statement that it issues, failing that statement
 * and then retrying. Returns the state after each retry and after a clean run,
 * and for each failure the tables before it, after it and after its retry.
 */
export async function runWithEachFailure({
  prepare,
  operate,
  readState = context => dumpDatabase(context.database),
}: FaultCase) {
  const retriedStates = [];
  const failures = [];
  for (let statementIndex = 0; ; statementIndex += 1) {
    const databaseFile = createFaultyFile(await createTestDatabaseFile());
    const context = await createTestContext({ databaseFile });
    await prepare(context);
    const initialTables = await dumpDatabase(context.database);

    databaseFile.failAfter(statementIndex);
    await operate(context).catch(error => {
      if (!databaseFile.hasFailed) {
        throw error;
      }
    });
    databaseFile.failAfter(Infinity);
    if (!databaseFile.hasFailed) {
      return { failures, retriedStates, cleanState: await readState(context) };
    }
    const failedTables = await dumpDatabase(context.database);
    await operate(context);
    const retriedTables = await dumpDatabase(context.database);
    failures.push({ initialTables, failedTables, retriedTables });
    retriedStates.push(await readState(context));
  }
}
