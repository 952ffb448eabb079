import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { Divider } from '../../../components/layout/Divider';
import { FittedText } from '../../../components/text/FittedText';
import type { MonthBalance } from '../../../domain/expenses/calculateMonthBalance';
import { useLocalization } from '../../../i18n/LocalizationProvider';
import type { MinorUnits } from '../../../models/fieldSchemas';
import { BRAND_COLORS } from '../../../theme/palettes';
import { getBarHeight } from './chartGeometry';
import { TrendBar } from './TrendBar';

interface TrendColumnProps {
  balance: MonthBalance;
  /** The amount of the chart's tallest bar. */
  maxAmount: MinorUnits;
  isSelected: boolean;
  onSelect: () => void;
}

export function TrendColumn({ balance, maxAmount, isSelected, onSelect }: TrendColumnProps) {
  const { t, formatMoney, formatMonth } = useLocalization();
  const { month, estimatedSalary, incomeTotal, expenseTotal } = balance;
  const summary = t(
    estimatedSalary === null ? 'expenseCharts.monthSummary' : 'expenseCharts.estimatedMonthSummary',
    {
      month: formatMonth(month),
      income: formatMoney(incomeTotal),
      expenses: formatMoney(expenseTotal),
    },
  );

  return (
    <Touchable
      role="radio"
      label={summary}
      aria-checked={isSelected}
      onPress={onSelect}
      style={styles.column}
    >
      <View style={[styles.bars, !isSelected && styles.unselectedBars]}>
        <TrendBar height={getBarHeight(incomeTotal, maxAmount)} color={BRAND_COLORS.incomeBar} />
        <TrendBar height={getBarHeight(expenseTotal, maxAmount)} color={BRAND_COLORS.accent} />
      </View>
      <Divider />
      <FittedText
        variant={isSelected ? 'captionStrong' : 'caption'}
        isSecondary={!isSelected}
        isCentered
        style={styles.month}
      >
        {formatMonth(month, 'shortMonth')}
      </FittedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, paddingHorizontal: 3 },
  month: { marginTop: 4 },
  bars: { flexDirection: 'row', justifyContent: 'center', gap: 2, pointerEvents: 'none' },
  unselectedBars: { opacity: 0.55 },
});
