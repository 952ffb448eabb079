/** `tableName` is a key of `Tables`, such as `attendance`. */
export function listStoredRecords({ repository }, tableName) {
  return repository.read((tables) => tables[tableName].listAll());
}
