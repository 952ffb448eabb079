import { Mutex } from 'async-mutex';
import type { Repository, Tables } from '../../services/Repository';
import { createTables } from './createTables';
import { prepareDatabase } from './prepareDatabase';
import type { SqlConnection } from './SqlConnection';

/**
 * All access goes through one mutex, because expo-sqlite includes every concurrent query in the
 * open transaction. If opening or migrating fails, the next operation tries again.
 */
export function createSqliteRepository(openConnection: () => Promise<SqlConnection>): Repository {
  const mutex = new Mutex();
  let openedConnection: SqlConnection | undefined;
  let preparedTables: Tables | undefined;

  function runExclusive<Result>(
    task: (tables: Tables, connection: SqlConnection) => Promise<Result>,
  ): Promise<Result> {
    return mutex.runExclusive(async () => {
      openedConnection ??= await openConnection();
      if (!preparedTables) {
        await prepareDatabase(openedConnection);
        preparedTables = createTables(openedConnection);
      }
      return task(preparedTables, openedConnection);
    });
  }

  return {
    read: (operation) => runExclusive((tables) => operation(tables)),
    write: <Result>(operation: (tables: Tables) => Promise<Result>) =>
      runExclusive(async (tables, connection) => {
        // withTransactionAsync discards its task's result.
        let result!: Result;
        await connection.withTransactionAsync(async () => {
          result = await operation(tables);
        });
        return result;
      }),
    compact: () =>
      runExclusive(async (_tables, connection) => {
        await connection.execAsync('VACUUM');
        // Deleted content stays in the write-ahead log until the log is truncated.
        await connection.execAsync('PRAGMA wal_checkpoint(TRUNCATE)');
      }),
  };
}
