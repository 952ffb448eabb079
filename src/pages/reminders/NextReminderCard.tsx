import { HeroCard } from '../../components/hero/HeroCard';
import { FittedText } from '../../components/text/FittedText';
import { shiftDate } from '../../domain/dates/isoDates';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { ReminderSetting } from '../../models/ReminderSetting';
import { useAppSelector } from '../../redux/hooks';
import { selectToday } from '../../redux/selectors/payMonthSelectors';
import { BRAND_COLORS } from '../../theme/palettes';
import { NotificationPreview } from './NotificationPreview';
import { useNextReminderDate } from './useNextReminderDate';

export function NextReminderCard({ reminder }: { reminder: ReminderSetting }) {
  const { t, formatDate, formatTime } = useLocalization();
  const today = useAppSelector(selectToday);
  const nextDate = useNextReminderDate(reminder);

  function getCaption(): string {
    if (!reminder.enabled) return t('reminders.next.off');
    if (!nextDate) return t('reminders.next.none');
    if (nextDate === today) return t('reminders.next.today');
    if (nextDate === shiftDate(today, 1)) return t('reminders.next.tomorrow');
    return t('reminders.next.later', { date: formatDate(nextDate, 'weekdayDayMonth') });
  }

  return (
    <HeroCard caption={getCaption()}>
      <FittedText
        variant="amount"
        color={BRAND_COLORS.onDark}
        style={!nextDate && { opacity: 0.6 }}
      >
        {formatTime(reminder.time)}
      </FittedText>
      <NotificationPreview />
    </HeroCard>
  );
}
