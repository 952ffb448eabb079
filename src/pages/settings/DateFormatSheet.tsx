import { OptionSheet } from '../../components/sheets/OptionSheet';
import { getMonthOfDate, getYearOfMonth } from '../../domain/dates/isoMonths';
import { useWrite } from '../../hooks/useWrite';
import { createDateFormatters } from '../../i18n/createDateFormatters';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { DATE_FORMATS } from '../../models/AppSettings';
import { useAppSelector } from '../../redux/hooks';
import { selectToday } from '../../redux/selectors/payMonthSelectors';
import { updateSettings } from '../../redux/thunks/settingsThunks';

export function DateFormatSheet() {
  const { t, language, dateFormat: currentFormat } = useLocalization();
  const runWrite = useWrite();
  const today = useAppSelector(selectToday);
  // Day 31 cannot be mistaken for a month.
  const sampleDate = `${getYearOfMonth(getMonthOfDate(today))}-12-31`;

  return (
    <OptionSheet
      title={t('settings.dateFormat')}
      options={DATE_FORMATS.map((dateFormat) => ({
        key: dateFormat,
        title: createDateFormatters(language, dateFormat, t).formatDate(sampleDate, 'numeric'),
      }))}
      selectedKey={currentFormat}
      onSelect={(dateFormat) => void runWrite(updateSettings({ dateFormat }))}
    />
  );
}
