import BackSquare from 'iconsax-react-nativejs/dist/esm/BackSquare';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { RestoreSheet } from '../../components/backup/RestoreSheet';
import { useFormatTimestamp } from '../../components/backup/useFormatTimestamp';
import { ListRow } from '../../components/rows/ListRow';
import { useOpenSheet } from '../../components/sheets/sheetContexts';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useAppDispatch } from '../../redux/hooks';
import { countStoredRecords, readRestoreSnapshot } from '../../redux/thunks/restoreThunks';
import { BRAND_COLORS } from '../../theme/palettes';

export function UndoRestoreRow({ restoredAt }: { restoredAt: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openSheet = useOpenSheet();
  const formatTimestamp = useFormatTimestamp();
  const { isRunning, startTask } = useExclusiveTask();

  async function confirmUndo() {
    const { records } = await dispatch(readRestoreSnapshot());
    const storedCounts = await dispatch(countStoredRecords());
    openSheet(
      <RestoreSheet
        source="snapshot"
        createdAt={restoredAt}
        records={records}
        storedCounts={storedCounts}
      />,
    );
  }

  return (
    <ListRow
      icon={BackSquare}
      tone="violet"
      title={t('restore.undoAction')}
      subtitle={t('restore.snapshot.subtitle', { dateAndTime: formatTimestamp(restoredAt) })}
      trailing={isRunning ? <ActivityIndicator color={BRAND_COLORS.accent} /> : undefined}
      onPress={() => startTask(confirmUndo, t('feedback.loadFailedTitle'))}
    />
  );
}
