import { useNavigation } from '@react-navigation/native';
import DocumentDownload from 'iconsax-react-nativejs/dist/esm/DocumentDownload';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../components/controls/LinkButton';
import { RowGroup } from '../../components/rows/RowGroup';
import { BACKUP_INTERVAL_DAYS } from '../../domain/backup/isBackupDue';
import { useWrite } from '../../hooks/useWrite';
import { useAppSelector } from '../../redux/hooks';
import { selectIsBackupDue } from '../../redux/selectors/backupSelectors';
import { dismissBackupPrompt } from '../../redux/thunks/backupThunks';
import { PromptRow } from './PromptRow';

export function BackupPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runWrite = useWrite();
  const isBackupDue = useAppSelector(selectIsBackupDue);

  if (!isBackupDue) return null;
  return (
    <RowGroup>
      <PromptRow
        icon={DocumentDownload}
        tone="success"
        title={t('backup.prompt.title')}
        subtitle={t('backup.prompt.message')}
        actionLabel={t('backup.prompt.action')}
        onPress={() => navigation.navigate('Backup')}
      />
      <LinkButton
        tone="neutral"
        isCentered
        label={t('backup.prompt.dismiss', { count: BACKUP_INTERVAL_DAYS })}
        onPress={() => void runWrite(dismissBackupPrompt())}
      />
    </RowGroup>
  );
}
