import { StyleSheet, View } from 'react-native';
import { listWeekdays } from '../../domain/dates/isoDates';
import { useHasMinWidth } from '../../hooks/useHasMinWidth';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { FittedTextGroup } from '../text/FittedTextGroup';
import { Chip } from './Chip';

interface WeekdayPickerProps {
  role: 'checkbox' | 'radio';
  selectedWeekdays: number[];
  disabledWeekdays?: number[];
  onSelect: (weekday: number) => void;
}

export function WeekdayPicker({
  role,
  selectedWeekdays,
  disabledWeekdays,
  onSelect,
}: WeekdayPickerProps) {
  const { firstWeekday, formatWeekday } = useLocalization();
  const isCompact = !useHasMinWidth('regular');

  return (
    <View style={styles.row}>
      <FittedTextGroup>
        {listWeekdays(firstWeekday).map((weekday) => (
          <Chip
            key={weekday}
            role={role}
            text={formatWeekday(weekday, 'short')}
            label={formatWeekday(weekday, 'long')}
            isSelected={selectedWeekdays.includes(weekday)}
            isDisabled={disabledWeekdays?.includes(weekday)}
            isCompact={isCompact}
            onPress={() => onSelect(weekday)}
          />
        ))}
      </FittedTextGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 4 },
});
