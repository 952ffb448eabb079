import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from './SqlConnection';

export function openDeviceDatabase(): Promise<SqlConnection> {
  // Android otherwise shares one native handle between wrappers, and collecting one closes it.
  return openDatabaseAsync('dayworth.db', { useNewConnection: true });
}
