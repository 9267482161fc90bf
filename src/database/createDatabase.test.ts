import {
  createTestDatabase,
  createTestDatabaseFile,
} from '../../test/createTestDatabase';
import {
  DISK_FULL_ERROR,
  createFaultyFile,
} from '../../test/faults/createFaultyFile';
import { createDatabase } from './createDatabase';
import {
  insertManualReading,
  listManualReadings,
} from './manualReadingRepository';
import { NewerDatabaseError } from './migrateDatabase';
import type { Database, SqlExecutor } from './types';

const insertReading = (sql: SqlExecutor) =>
  insertManualReading(sql, { kind: 'rhr', value: 70, diastolic: null }, 1);
const listReadings = (database: Database) =>
  database.read(sql => listManualReadings(sql, 0));

it('rolls back a write that rejects', async () => {
  const database = await createTestDatabase();

  const write = database.write(async sql => {
    await insertReading(sql);
    throw DISK_FULL_ERROR;
  });

  await expect(write).rejects.toBe(DISK_FULL_ERROR);
  expect(await listReadings(database)).toEqual([]);
});

it('runs overlapping writes one after the other', async () => {
  const database = await createTestDatabase();

  await Promise.all([
    database.write(insertReading),
    database.write(insertReading),
  ]);

  expect(await listReadings(database)).toHaveLength(2);
});

it('refuses a newer schema and leaves the file unchanged', async () => {
  const file = await createTestDatabaseFile();
  await createDatabase(file).read(sql =>
    sql.execute('PRAGMA user_version = 999'),
  );
  const bytes = file.exportBytes();

  await expect(listReadings(createDatabase(file))).rejects.toBeInstanceOf(
    NewerDatabaseError,
  );
  expect(file.exportBytes()).toEqual(bytes);
});

it('refuses a corrupt file and does not remove it', async () => {
  const file = await createTestDatabaseFile(new Uint8Array(4096).fill(7));
  const removeFile = jest.spyOn(file, 'remove');

  await expect(listReadings(createDatabase(file))).rejects.toThrow(
    'not a database',
  );
  expect(removeFile).not.toHaveBeenCalled();
});

it('completes an interrupted migration on the next access', async () => {
  const file = createFaultyFile(await createTestDatabaseFile());
  const database = createDatabase(file);
  file.failAfter(6);

  await expect(listReadings(database)).rejects.toBe(DISK_FULL_ERROR);
  expect(await listReadings(database)).toEqual([]);
});
