import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import Unlock from 'iconsax-react-nativejs/dist/esm/Unlock';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { FileActions } from '../../components/files/FileActions';
import { ListRow } from '../../components/rows/ListRow';
import { Sheet } from '../../components/sheets/Sheet';
import { useSheetControls } from '../../components/sheets/sheetContexts';
import { AppText } from '../../components/text/AppText';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useAppDispatch } from '../../redux/hooks';
import { recordBackupSaved, type CreatedBackup } from '../../redux/thunks/backupThunks';

export function BackupReadySheet({ file, recordCount }: CreatedBackup) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { closeSheet } = useSheetControls();
  const { startTask } = useExclusiveTask();

  function closeAndRecordSave() {
    closeSheet();
    startTask(() => dispatch(recordBackupSaved()), t('backup.ready.dateNotStored'));
  }

  return (
    <Sheet
      title={t('backup.ready.title')}
      subtitle={t('backup.ready.subtitle')}
      footer={<FileActions file={file} primaryAction="save" onSaved={closeAndRecordSave} />}
    >
      <ListRow
        icon={DocumentText}
        tone="success"
        title={t('backup.ready.recordCount', { count: recordCount })}
        subtitle={file.name}
      />
      <Notice tone="warning" icon={Unlock} message={t('backup.ready.unencrypted')} />
      <AppText variant="caption" isSecondary>
        {t('backup.ready.shareHint')}
      </AppText>
    </Sheet>
  );
}
