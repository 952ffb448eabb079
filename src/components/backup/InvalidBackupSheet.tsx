import Warning2 from 'iconsax-react-nativejs/dist/esm/Warning2';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { BackupFailure } from '../../domain/backup/BackupFailure';
import { MAX_BACKUP_MEGABYTES } from '../../domain/backup/backupFormat';
import { Button } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';
import { Notice } from '../feedback/Notice';
import { CancelButton } from '../sheets/CancelButton';
import { Sheet } from '../sheets/Sheet';
import { useSheetControls } from '../sheets/sheetContexts';
import { AppText } from '../text/AppText';

interface InvalidBackupSheetProps {
  failure: BackupFailure;
  onPickAgain: () => void;
}

function describeFailure(failure: BackupFailure, t: TFunction): string {
  if (!('location' in failure)) {
    return t(`invalidBackup.causes.${failure.error}`, { limit: MAX_BACKUP_MEGABYTES });
  }
  const { section, index, field } = failure.location;
  const sectionName = t(`restore.sections.${section}`);
  const location =
    index === null
      ? sectionName
      : t('invalidBackup.record', { section: sectionName, position: index + 1 });
  return t(`invalidBackup.causes.${failure.error}`, { location, field });
}

export function InvalidBackupSheet({ failure, onPickAgain }: InvalidBackupSheetProps) {
  const { t } = useTranslation();
  const { closeSheet } = useSheetControls();

  function closeAndPickAgain() {
    closeSheet();
    onPickAgain();
  }

  return (
    <Sheet
      title={t('invalidBackup.title')}
      footer={
        <ButtonRow
          secondary={<CancelButton />}
          primary={<Button label={t('invalidBackup.pickAgain')} onPress={closeAndPickAgain} />}
        />
      }
    >
      <Notice tone="danger" icon={Warning2} message={describeFailure(failure, t)} />
      <AppText isSecondary>{t('invalidBackup.unchanged')}</AppText>
    </Sheet>
  );
}
