import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getYearOfMonth, listMonths } from '../../domain/dates/isoMonths';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { IsoMonth } from '../../models/fieldSchemas';
import { Button } from '../controls/Button';
import { Chip } from '../controls/Chip';
import { IconButton } from '../controls/IconButton';
import { BackChevron, ForwardChevron } from '../graphics/chevrons';
import { Sheet } from '../sheets/Sheet';
import { useSheetControls } from '../sheets/sheetContexts';
import { AppText } from '../text/AppText';

export interface MonthPickerProps {
  month: IsoMonth;
  /** The target of "This month". */
  currentMonth: IsoMonth;
  onChange: (month: IsoMonth) => void;
}

export function MonthPickerSheet({ month, currentMonth, onChange }: MonthPickerProps) {
  const { t, formatMonth, formatMonthTitle } = useLocalization();
  const { closeSheet } = useSheetControls();
  const [year, setYear] = useState(getYearOfMonth(month));

  function selectAndClose(pickedMonth: IsoMonth) {
    closeSheet();
    onChange(pickedMonth);
  }

  return (
    <Sheet
      title={t('monthPicker.title')}
      footer={
        <Button
          variant="secondary"
          label={t('monthPicker.thisMonth')}
          onPress={() => selectAndClose(currentMonth)}
        />
      }
    >
      <View style={styles.yearRow}>
        <IconButton
          label={t('monthPicker.previousYear')}
          icon={BackChevron}
          onPress={() => setYear(year - 1)}
        />
        <AppText variant="heading" aria-live="polite">
          {year}
        </AppText>
        <IconButton
          label={t('monthPicker.nextYear')}
          icon={ForwardChevron}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View style={styles.grid}>
        {listMonths(`${year}-01`, `${year}-12`).map((option) => (
          <View key={option} style={styles.cell}>
            <Chip
              role="radio"
              text={formatMonthTitle(option, 'month')}
              label={formatMonth(option)}
              isSelected={option === month}
              onPress={() => selectAndClose(option)}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  yearRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  cell: { width: '33.3%', flexDirection: 'row', padding: 4 },
});
