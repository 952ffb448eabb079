import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import { parseIsoDate, toIsoDate } from '../../domain/dates/isoDates';
import { useDateTimePicker } from '../../hooks/useDateTimePicker';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { IsoDate } from '../../models/fieldSchemas';
import { useAppSelector } from '../../redux/hooks';
import { selectToday } from '../../redux/selectors/payMonthSelectors';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface DateFieldProps extends FieldProps {
  date: IsoDate | null;
  onChange: (date: IsoDate) => void;
}

export function DateField({ date, onChange, ...fieldProps }: DateFieldProps) {
  const { t, formatDate } = useLocalization();
  const today = useAppSelector(selectToday);
  const openPicker = useDateTimePicker();

  function describeDate() {
    if (date === null) return t('common.notSet');
    if (date === today) return t('common.todayWithDate', { date: formatDate(date, 'dayMonth') });
    return formatDate(date, 'dayMonthYear');
  }

  function pickDate() {
    openPicker(fieldProps.label, {
      mode: 'date',
      value: parseIsoDate(date ?? today),
      onPick: (value) => onChange(toIsoDate(value)),
    });
  }

  return (
    <PickerField {...fieldProps} icon={Calendar} valueText={describeDate()} onPress={pickDate} />
  );
}
