import { NewerDatabaseError } from '../../services/NewerDatabaseError';
import { MIGRATIONS } from './migrations';
import type { SqlConnection } from './SqlConnection';

const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
`;

/** Configures `connection`, then applies all pending migrations in one transaction. */
export async function prepareDatabase(
  connection: SqlConnection,
  migrations = MIGRATIONS,
): Promise<void> {
  await connection.execAsync(CONNECTION_PRAGMAS);

  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(storedVersion, migrations.length);
  }
  if (storedVersion === migrations.length) return;

  await connection.withTransactionAsync(async () => {
    for (const migration of migrations.slice(storedVersion)) await connection.execAsync(migration);
    await connection.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}
