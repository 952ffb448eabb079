import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordCounts } from '../../domain/backup/recordCounts';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import type { AppRecords } from '../../models/AppRecords';
import { useAppDispatch } from '../../redux/hooks';
import { restoreBackup, undoRestore } from '../../redux/thunks/restoreThunks';
import { Button } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';
import { CancelButton } from '../sheets/CancelButton';
import { Sheet } from '../sheets/Sheet';
import { useCloseWithToast } from '../sheets/useCloseWithToast';
import { AppText } from '../text/AppText';
import { RecordCountTable } from './RecordCountTable';
import { RestartNotice } from './RestartNotice';
import { RestoreProgress } from './RestoreProgress';
import { useFormatTimestamp } from './useFormatTimestamp';

const THUNKS_BY_SOURCE = { file: restoreBackup, snapshot: undoRestore };

interface RestoreSheetProps extends PropsWithChildren {
  source: keyof typeof THUNKS_BY_SOURCE;
  /** When the file or the snapshot was made. */
  createdAt: string;
  records: AppRecords;
  storedCounts: RecordCounts;
}

/** Confirms and runs the replacement of all records. `children` are further notices. */
export function RestoreSheet({
  source,
  createdAt,
  records,
  storedCounts,
  children,
}: RestoreSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatTimestamp = useFormatTimestamp();
  const closeWithToast = useCloseWithToast(t(`restore.${source}.succeeded`));
  const { startTask } = useExclusiveTask();
  const [progress, setProgress] = useState<number | null>(null);
  const hasStoredRecords = Object.values(storedCounts).some((count) => count > 0);

  async function replaceRecords() {
    setProgress(0);
    try {
      await dispatch(THUNKS_BY_SOURCE[source](records, setProgress));
    } catch (error) {
      setProgress(null);
      throw error;
    }
    closeWithToast();
  }

  const buttons = (
    <ButtonRow
      secondary={<CancelButton />}
      primary={
        <Button
          variant={hasStoredRecords ? 'danger' : 'primary'}
          label={t(hasStoredRecords ? `restore.${source}.confirm` : 'restore.confirmWhenEmpty')}
          onPress={() => startTask(replaceRecords, t('restore.failed'))}
        />
      }
    />
  );

  return (
    <Sheet
      title={t(`restore.${source}.title`)}
      subtitle={t(`restore.${source}.subtitle`, { dateAndTime: formatTimestamp(createdAt) })}
      // The transaction cannot be cancelled, so the sheet stays until it ends.
      onDismissRequest={progress === null ? undefined : () => undefined}
      footer={progress === null ? buttons : <RestoreProgress fraction={progress} />}
    >
      {hasStoredRecords && <AppText isSecondary>{t(`restore.${source}.message`)}</AppText>}
      <RestartNotice nextLanguage={records.settings.language} />
      {children}
      <RecordCountTable
        storedCounts={storedCounts}
        newRecords={records}
        newColumnTitle={t(`restore.${source}.column`)}
      />
    </Sheet>
  );
}
