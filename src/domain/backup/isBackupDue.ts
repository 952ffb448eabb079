import type { IsoDate } from '../../models/fieldSchemas';
import type { Flags } from '../../models/Flags';
import { countDaysSince } from './countDaysSince';

export const BACKUP_INTERVAL_DAYS = 30;

/** A restore restarts the interval too, because its records came from a backup. */
export function isBackupDue(firstEntryTimestamps: string[], flags: Flags, today: IsoDate): boolean {
  const hasIntervalElapsed = (timestamp: string) =>
    countDaysSince(timestamp, today) >= BACKUP_INTERVAL_DAYS;
  const intervalStarts = [flags.backupSavedAt, flags.backupPromptDismissedAt, flags.dataResetAt];
  return (
    firstEntryTimestamps.some(hasIntervalElapsed) &&
    intervalStarts.filter((timestamp) => timestamp !== undefined).every(hasIntervalElapsed)
  );
}
