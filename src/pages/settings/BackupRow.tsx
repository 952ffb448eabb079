import { useNavigation } from '@react-navigation/native';
import DocumentDownload from 'iconsax-react-nativejs/dist/esm/DocumentDownload';
import { useTranslation } from 'react-i18next';
import { useBackupAgeText } from '../../components/backup/useBackupAgeText';
import { ListRow } from '../../components/rows/ListRow';

export function BackupRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ageText = useBackupAgeText();

  return (
    <ListRow
      icon={DocumentDownload}
      tone="success"
      title={t('backup.title')}
      value={ageText}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
