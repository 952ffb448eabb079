import DocumentUpload from 'iconsax-react-nativejs/dist/esm/DocumentUpload';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useRestoreFromFile } from '../../components/backup/useRestoreFromFile';
import { ListRow } from '../../components/rows/ListRow';
import { RowGroup } from '../../components/rows/RowGroup';
import { useAppSelector } from '../../redux/hooks';
import { selectRestoredAt } from '../../redux/selectors/backupSelectors';
import { BRAND_COLORS } from '../../theme/palettes';
import { UndoRestoreRow } from './UndoRestoreRow';

export function RestoreSection() {
  const { t } = useTranslation();
  const { isReadingFile, startRestore } = useRestoreFromFile();
  const restoredAt = useAppSelector(selectRestoredAt);

  return (
    <RowGroup>
      <ListRow
        icon={DocumentUpload}
        tone="info"
        title={t('restore.action')}
        subtitle={t(isReadingFile ? 'restore.reading' : 'restore.hint')}
        trailing={isReadingFile ? <ActivityIndicator color={BRAND_COLORS.accent} /> : undefined}
        onPress={startRestore}
      />
      {restoredAt !== null && <UndoRestoreRow restoredAt={restoredAt} />}
    </RowGroup>
  );
}
