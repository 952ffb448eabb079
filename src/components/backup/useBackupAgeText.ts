import { useTranslation } from 'react-i18next';
import { countDaysSince } from '../../domain/backup/countDaysSince';
import { useAppSelector } from '../../redux/hooks';
import { selectFlags } from '../../redux/selectors/configurationSelectors';
import { selectToday } from '../../redux/selectors/payMonthSelectors';

/** When a backup was last saved, such as "3 days ago". */
export function useBackupAgeText(): string {
  const { t } = useTranslation();
  const { backupSavedAt } = useAppSelector(selectFlags);
  const today = useAppSelector(selectToday);

  if (backupSavedAt === undefined) return t('backup.age.never');
  const dayCount = countDaysSince(backupSavedAt, today);
  return dayCount === 0 ? t('common.today') : t('backup.age.daysAgo', { count: dayCount });
}
