import { open, type DB } from '@op-engineering/op-sqlite';
import RNFS from 'react-native-fs';
import { createSerialDatabase } from '../serialDatabase';
import type { SqlDriver, SqlValue } from '../types';

function openConnection(name: string): DB {
  // Excluded from backups on iOS by AppDelegate, and outside the file provider's roots on Android.
  return open({ name, location: `${RNFS.DocumentDirectoryPath}/databases` });
}

export const sqlDriver: SqlDriver = {
  async openDatabase(name) {
    const connection = openConnection(name);
    return createSerialDatabase({
      async execute<Row>(sql: string, parameters?: SqlValue[]) {
        const { rows } = await connection.execute(sql, parameters);
        return rows as Row[];
      },
      close: async () => connection.close(),
    });
  },
  // Only an open connection can delete its files. Opening creates a missing database.
  deleteDatabase: async name => openConnection(name).delete(),
};
