import DocumentDownload from 'iconsax-react-nativejs/dist/esm/DocumentDownload';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { useOpenSheet } from '../../components/sheets/sheetContexts';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useAppDispatch } from '../../redux/hooks';
import { createBackup } from '../../redux/thunks/backupThunks';
import { BackupReadySheet } from './BackupReadySheet';

export function CreateBackupButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openSheet = useOpenSheet();
  const { isRunning, startTask } = useExclusiveTask();

  async function createAndOfferBackup() {
    const backup = await dispatch(createBackup());
    openSheet(<BackupReadySheet {...backup} />);
  }

  return (
    <Button
      icon={DocumentDownload}
      label={t('backup.create')}
      isBusy={isRunning}
      onPress={() => startTask(createAndOfferBackup, t('backup.createFailed'))}
    />
  );
}
