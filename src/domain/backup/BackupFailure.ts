import type { BackupFile } from './backupFileSchema';

export interface RecordLocation {
  section: keyof BackupFile;
  /** The record's index, if `section` is a list. */
  index: number | null;
  /** The key of the offending value, as the file spells it. */
  field: string;
}

export type BackupFailure =
  | { error: 'tooLarge' | 'notJson' | 'otherApp' | 'newerVersion' | 'unknownVersion' }
  | { error: 'invalidValue' | 'duplicateKey' | 'unknownCategory'; location: RecordLocation };
