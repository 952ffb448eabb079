import { StyleSheet, View } from 'react-native';
import type { DayItem } from '../../../domain/expenses/buildExpenseListItems';
import { useLocalization } from '../../../i18n/LocalizationProvider';
import { useAppSelector } from '../../../redux/hooks';
import { selectToday } from '../../../redux/selectors/payMonthSelectors';
import { TotalLine } from './TotalLine';

export function DayHeading({ date, total }: DayItem) {
  const { t, formatDayTitle } = useLocalization();
  const today = useAppSelector(selectToday);
  const title = date === today ? t('common.today') : formatDayTitle(date);
  return (
    <View style={styles.heading}>
      <TotalLine variant="captionStrong" isSecondary title={title} total={total} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 14, paddingBottom: 6 },
});
