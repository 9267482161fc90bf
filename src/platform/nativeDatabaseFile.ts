import {
  ANDROID_DATABASE_PATH,
  IOS_LIBRARY_PATH,
  open,
  type DB,
} from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';
import type { DatabaseFile, SqlValue } from '../database/types';

function openDatabase(): DB {
  return open({
    name: 'ritulaya.sqlite',
    // AppDelegate.swift excludes Application Support from iCloud backup.
    location:
      Platform.OS === 'ios'
        ? `${IOS_LIBRARY_PATH}/Application Support`
        : ANDROID_DATABASE_PATH,
  });
}

export const nativeDatabaseFile: DatabaseFile = {
  async open() {
    const database = openDatabase();
    // The bundled SQLite may find no temporary directory on Android, which
    // fails a large upsert or sort with a disk I/O error.
    await database.execute('PRAGMA temp_store = MEMORY');
    return {
      async execute<Row>(statement: string, parameters?: readonly SqlValue[]) {
        const { rows } = await database.execute(
          statement,
          parameters as SqlValue[] | undefined,
        );
        return rows as Row[];
      },
      close: () => database.closeAsync(),
    };
  },

  // op-sqlite deletes only through a connection, and removes the journal too.
  // Opening reads no page, so this also removes a corrupt file.
  remove: async () => openDatabase().delete(),
};
