import { useTranslation } from 'react-i18next';
import { useBackupAgeText } from '../../components/backup/useBackupAgeText';
import { useFormatTimestamp } from '../../components/backup/useFormatTimestamp';
import { HeroCaption } from '../../components/hero/HeroCaption';
import { HeroCard } from '../../components/hero/HeroCard';
import { FittedText } from '../../components/text/FittedText';
import { useAppSelector } from '../../redux/hooks';
import { selectFlags } from '../../redux/selectors/configurationSelectors';
import { BRAND_COLORS } from '../../theme/palettes';

export function LastBackupCard() {
  const { t } = useTranslation();
  const formatTimestamp = useFormatTimestamp();
  const ageText = useBackupAgeText();
  const { backupSavedAt } = useAppSelector(selectFlags);

  return (
    <HeroCard caption={t('backup.lastSaved')}>
      <FittedText variant="display" color={BRAND_COLORS.onDark}>
        {ageText}
      </FittedText>
      <HeroCaption>
        {backupSavedAt ? formatTimestamp(backupSavedAt) : t('backup.neverSavedHint')}
      </HeroCaption>
    </HeroCard>
  );
}
