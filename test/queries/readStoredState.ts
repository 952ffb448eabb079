/** Everything that a restore or a deletion may change. */
export async function readStoredState({ database, flagStore }) {
  return { tables: database.dumpTables(), flags: await flagStore.read() };
}
