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
 * and then retrying. Returns the state after each retry and after a clean run.
 */
export async function runWithEachFailure({
  prepare,
  operate,
  readState = context => dumpDatabase(context.database),
}: FaultCase) {
  const retriedStates = [];
  for (let statementIndex = 0; ; statementIndex += 1) {
    const databaseFile = createFaultyFile(await createTestDatabaseFile());
    const context = await createTestContext({ databaseFile });
    await prepare(context);

    databaseFile.failAfter(statementIndex);
    await operate(context).catch(error => {
      if (!databaseFile.hasFailed) {
        throw error;
      }
    });
    databaseFile.failAfter(Infinity);
    if (!databaseFile.hasFailed) {
      return { retriedStates, cleanState: await readState(context) };
    }
    await operate(context);
    retriedStates.push(await readState(context));
  }
}
