import { MAX_BACKUP_BYTE_COUNT } from '../../domain/backup/backupFormat';
import { parseBackup, type BackupResult } from '../../domain/backup/parseBackup';
import { countRecords, type RecordCounts } from '../../domain/backup/recordCounts';
import type { AppRecords } from '../../models/AppRecords';
import type { RestoreSnapshot, Tables } from '../../services/Repository';
import type { AppThunk } from '../createStore';
import { readAllRecords } from '../queries/readAllRecords';
import { readRecordCounts } from '../queries/readRecordCounts';
import { replaceAllRecords, type ProgressListener } from '../queries/replaceAllRecords';
import { selectIsAnalyticsEnabled } from '../selectors/analyticsSelectors';
import { selectSettings } from '../selectors/configurationSelectors';
import { commitDataReset } from './commitDataReset';
import { loadRecords } from './loadRecords';

/** Null if the user cancels the picker. */
export function pickBackup(): AppThunk<BackupResult | null> {
  return async (_dispatch, _getState, { fileService }) => {
    const result = await fileService.pickFile(MAX_BACKUP_BYTE_COUNT);
    if (result.status === 'cancelled') return null;
    if (result.status === 'tooLarge') return { ok: false, error: 'tooLarge' };
    return parseBackup(result.bytes);
  };
}

export function countStoredRecords(): AppThunk<RecordCounts> {
  return (_dispatch, _getState, { repository }) => repository.read(readRecordCounts);
}

export function readRestoreSnapshot(): AppThunk<RestoreSnapshot> {
  return async (_dispatch, _getState, { repository }) => {
    const snapshot = await repository.read((tables) => tables.restoreSnapshot.get());
    if (!snapshot) throw new Error('The restoreSnapshot table is empty');
    return snapshot;
  };
}

/** Runs `writeRecords` with analytics off if either the phone or `records` has it off. */
function commitRestore(
  records: AppRecords,
  writeRecords: (tables: Tables, records: AppRecords) => Promise<void>,
): AppThunk {
  return async (dispatch, getState, { telemetry }) => {
    const analyticsEnabled =
      records.settings.analyticsEnabled && selectIsAnalyticsEnabled(getState());
    const settings = { ...records.settings, analyticsEnabled };
    await dispatch(
      commitDataReset(
        (tables) => writeRecords(tables, { ...records, settings }),
        (flags) => ({ ...flags, setupFinished: true, analyticsOptedOut: !analyticsEnabled }),
      ),
    );
    if (analyticsEnabled) telemetry.track('backup_restored');
    await dispatch(loadRecords());
  };
}

/** Replaces every record, and keeps the replaced records, if any, for `undoRestore`. */
export function restoreBackup(records: AppRecords, onProgress?: ProgressListener): AppThunk {
  return (dispatch, getState, { clock }) =>
    dispatch(
      commitRestore(records, async (tables, newRecords) => {
        const replacedRecords = await readAllRecords(tables, selectSettings(getState()));
        await replaceAllRecords(tables, newRecords, onProgress);
        if (countRecords(replacedRecords) === 0) return;
        const restoredAt = clock.getNow().toISOString();
        await tables.restoreSnapshot.set({ restoredAt, records: replacedRecords });
      }),
    );
}

/** Replaces every record with `snapshotRecords`, which also deletes the snapshot. */
export function undoRestore(snapshotRecords: AppRecords, onProgress?: ProgressListener): AppThunk {
  return commitRestore(snapshotRecords, (tables, newRecords) =>
    replaceAllRecords(tables, newRecords, onProgress),
  );
}
