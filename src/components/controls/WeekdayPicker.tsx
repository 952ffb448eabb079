import { StyleSheet, View } from 'react-native';
import { listWeekdays } from '../../domain/dates/isoDates';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { Chip } from './Chip';

interface WeekdayPickerProps {
  weekdays: number[];
  /** Receives the selected weekdays in ascending order. */
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps) {
  const { firstWeekday, formatWeekday } = useLocalization();

  function toggleWeekday(weekday: number) {
    if (weekdays.includes(weekday)) onChange(weekdays.filter((selected) => selected !== weekday));
    else onChange([...weekdays, weekday].sort((first, second) => first - second));
  }

  return (
    <View style={styles.row}>
      {listWeekdays(firstWeekday).map((weekday) => (
        <Chip
          key={weekday}
          role="checkbox"
          text={formatWeekday(weekday, 'short')}
          label={formatWeekday(weekday, 'long')}
          isSelected={weekdays.includes(weekday)}
          onPress={() => toggleWeekday(weekday)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 4 },
});
