import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { BackupFacts } from './BackupFacts';
import { CreateBackupButton } from './CreateBackupButton';
import { LastBackupCard } from './LastBackupCard';
import { RestoreSection } from './RestoreSection';

export function BackupScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('backup.title')} footer={<CreateBackupButton />}>
      <LastBackupCard />
      <RestoreSection />
      <BackupFacts />
    </Screen>
  );
}
