import Warning2 from 'iconsax-react-nativejs/dist/esm/Warning2';
import { useTranslation } from 'react-i18next';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useAppDispatch } from '../../redux/hooks';
import { countStoredRecords, pickBackup } from '../../redux/thunks/restoreThunks';
import { Notice } from '../feedback/Notice';
import { useOpenSheet } from '../sheets/sheetContexts';
import { InvalidBackupSheet } from './InvalidBackupSheet';
import { RestoreSheet } from './RestoreSheet';

/** `startRestore` opens the file picker, then a sheet that confirms or rejects the file. */
export function useRestoreFromFile() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openSheet = useOpenSheet();
  const { isRunning, startTask } = useExclusiveTask();

  async function pickAndConfirm() {
    const result = await dispatch(pickBackup());
    if (!result) return;
    if (!result.ok) {
      openSheet(<InvalidBackupSheet failure={result} onPickAgain={startRestore} />);
      return;
    }

    const { exportedAt, records, hasSkippedComponents } = result.value;
    const storedCounts = await dispatch(countStoredRecords());
    openSheet(
      <RestoreSheet
        source="file"
        createdAt={exportedAt}
        records={records}
        storedCounts={storedCounts}
      >
        {hasSkippedComponents && (
          <Notice tone="warning" icon={Warning2} message={t('restore.skippedComponents')} />
        )}
      </RestoreSheet>,
    );
  }

  function startRestore() {
    startTask(pickAndConfirm, t('restore.readFailed'));
  }

  return { isReadingFile: isRunning, startRestore };
}
