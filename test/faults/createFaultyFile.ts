import type { DatabaseFile } from '../../src/database/types';

export const DISK_FULL_ERROR = new Error('database or disk is full');

/** Wraps `file` so that it records its statements and can fail one of them. */
export function createFaultyFile(file: DatabaseFile) {
  let remainingCount = Infinity;
  const faultyFile = {
    statements: [] as string[],
    hasFailed: false,
    /** Fails once, after `statementCount` more statements have succeeded. */
    failAfter(statementCount: number) {
      remainingCount = statementCount;
    },
    remove: () => file.remove(),
    async open() {
      const connection = await file.open();
      const execute: typeof connection.execute = (statement, parameters) => {
        faultyFile.statements.push(statement);
        if (remainingCount-- === 0) {
          faultyFile.hasFailed = true;
          return Promise.reject(DISK_FULL_ERROR);
        }
        return connection.execute(statement, parameters);
      };
      return { execute, close: () => connection.close() };
    },
  };
  return faultyFile;
}
