import { useTranslation } from 'react-i18next';
import { useRestoreFromFile } from '../../components/backup/useRestoreFromFile';
import { LinkButton } from '../../components/controls/LinkButton';

export function RestoreBackupLink() {
  const { t } = useTranslation();
  const { isReadingFile, startRestore } = useRestoreFromFile();
  return (
    <LinkButton
      isCentered
      label={t(isReadingFile ? 'restore.reading' : 'restore.action')}
      onPress={startRestore}
    />
  );
}
