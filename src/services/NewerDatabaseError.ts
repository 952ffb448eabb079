/** The database was written by a later release, and is left untouched. */
export class NewerDatabaseError extends Error {
  override name = 'NewerDatabaseError';

  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database user_version ${storedVersion} exceeds supported version ${supportedVersion}`);
  }
}
