import type { Tables } from '../../services/Repository';

export interface BackupStatus {
  /** When the earliest attendance day and the earliest expense, if any, were entered. */
  firstEntryTimestamps: string[];
  /** The time of the restore that can be undone. */
  restoredAt: string | null;
}

/** Reads at most three rows, however long the history is. */
export async function readBackupStatus(tables: Tables): Promise<BackupStatus> {
  const earliestDay = await tables.attendance.findEarliest();
  const earliestExpense = await tables.expenses.findEarliest();
  return {
    firstEntryTimestamps: [earliestDay?.updatedAt, earliestExpense?.createdAt].filter(
      (timestamp) => timestamp !== undefined,
    ),
    restoredAt: await tables.restoreSnapshot.getRestoredAt(),
  };
}
