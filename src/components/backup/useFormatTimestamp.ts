import { toIsoDate } from '../../domain/dates/isoDates';
import { getTimeOfDay } from '../../domain/reminders/reminderTimes';
import { useLocalization } from '../../i18n/LocalizationProvider';

/** Formats an ISO timestamp as its local date and time. */
export function useFormatTimestamp() {
  const { t, formatDate, formatTime } = useLocalization();

  return (timestamp: string) => {
    const instant = new Date(timestamp);
    return t('backup.dateAndTime', {
      date: formatDate(toIsoDate(instant), 'dayMonthYear'),
      time: formatTime(getTimeOfDay(instant)),
    });
  };
}
