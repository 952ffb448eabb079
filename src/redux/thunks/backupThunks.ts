import { countRecords } from '../../domain/backup/recordCounts';
import { serializeBackup } from '../../domain/backup/serializeBackup';
import { toIsoDate } from '../../domain/dates/isoDates';
import type { CachedFile } from '../../services/FileService';
import type { AppThunk } from '../createStore';
import { readAllRecords } from '../queries/readAllRecords';
import { selectSettings } from '../selectors/configurationSelectors';
import { updateFlags } from './settingsThunks';

export interface CreatedBackup {
  file: CachedFile;
  recordCount: number;
}

/** Writes every record to a file in the cache. */
export function createBackup(): AppThunk<CreatedBackup> {
  return async (_dispatch, getState, { repository, fileService, clock, telemetry }) => {
    const now = clock.getNow();
    const settings = selectSettings(getState());
    const records = await repository.read((tables) => readAllRecords(tables, settings));
    const file = await fileService.writeCacheFile(
      `dayworth-backup-${toIsoDate(now)}.json`,
      'application/json',
      serializeBackup(records, now),
    );
    telemetry.track('backup_created');
    return { file, recordCount: countRecords(records) };
  };
}

export function recordBackupSaved(): AppThunk {
  return (dispatch, _getState, { clock }) =>
    dispatch(updateFlags({ backupSavedAt: clock.getNow().toISOString() }));
}

export function dismissBackupPrompt(): AppThunk {
  return (dispatch, _getState, { clock }) =>
    dispatch(updateFlags({ backupPromptDismissedAt: clock.getNow().toISOString() }));
}
