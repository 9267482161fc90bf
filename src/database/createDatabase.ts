import { Mutex } from 'async-mutex';
import { migrateDatabase } from './migrateDatabase';
import { runInTransaction } from './runInTransaction';
import type { Database, DatabaseFile, SqlConnection } from './types';

/** Opens and migrates `file` on first access, and again after a failed open. */
export function createDatabase(file: DatabaseFile): Database {
  const mutex = new Mutex();
  let connection: SqlConnection | null = null;

  async function openConnection(): Promise<SqlConnection> {
    const opened = await file.open();
    try {
      // Deleted rows must not stay readable in free pages.
      await opened.execute('PRAGMA secure_delete = ON');
      await migrateDatabase(opened);
      return opened;
    } catch (error) {
      await opened.close();
      throw error;
    }
  }

  async function getConnection(): Promise<SqlConnection> {
    connection ??= await openConnection();
    return connection;
  }

  async function closeConnection(): Promise<void> {
    await connection?.close();
    connection = null;
  }

  return {
    read: work => mutex.runExclusive(async () => work(await getConnection())),
    write: work =>
      mutex.runExclusive(async () =>
        runInTransaction(await getConnection(), work),
      ),
    close: () => mutex.runExclusive(closeConnection),
    erase: () =>
      mutex.runExclusive(async () => {
        await closeConnection();
        await file.remove();
      }),
  };
}
