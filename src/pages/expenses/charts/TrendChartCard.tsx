import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { LegendItem } from '../../../components/graphics/LegendItem';
import { Card } from '../../../components/layout/Card';
import { Divider } from '../../../components/layout/Divider';
import { AppText } from '../../../components/text/AppText';
import { FittedTextGroup } from '../../../components/text/FittedTextGroup';
import type { MonthBalance } from '../../../domain/expenses/calculateMonthBalance';
import { useLocalization } from '../../../i18n/LocalizationProvider';
import type { IsoMonth } from '../../../models/fieldSchemas';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectMonthBalances } from '../../../redux/selectors/expenseSelectors';
import { changeExpenseMonth } from '../../../redux/thunks/expenseThunks';
import { SPACING } from '../../../theme/metrics';
import { BRAND_COLORS } from '../../../theme/palettes';
import { MonthSummary } from '../MonthSummary';
import { TrendColumn } from './TrendColumn';

interface TrendChartCardProps {
  /** Of the month whose expenses are listed, which is the chart's last month. */
  listedBalance: MonthBalance;
  selectedMonth: IsoMonth;
  onSelectMonth: (month: IsoMonth) => void;
}

/** Six months of income and expenses, and the figures of the month that was tapped. */
export function TrendChartCard({
  listedBalance,
  selectedMonth,
  onSelectMonth,
}: TrendChartCardProps) {
  const { t, formatMonth } = useLocalization();
  const dispatch = useAppDispatch();
  const balances = useAppSelector(selectMonthBalances);
  const selectedBalance = balances.find(({ month }) => month === selectedMonth) ?? listedBalance;
  const maxAmount = Math.max(
    ...balances.flatMap(({ incomeTotal, expenseTotal }) => [incomeTotal, expenseTotal]),
  );

  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          {t('expenseCharts.trendTitle')}
        </AppText>
        <View style={styles.legend}>
          <LegendItem color={BRAND_COLORS.incomeBar} name={t('monthBalance.income')} />
          <LegendItem color={BRAND_COLORS.accent} name={t('expenses.title')} />
        </View>
      </View>
      <View role="radiogroup" aria-label={t('expenseCharts.trendSummary')} style={styles.columns}>
        <FittedTextGroup>
          {balances.map((balance, index) => (
            <TrendColumn
              key={index}
              balance={balance}
              maxAmount={maxAmount}
              isSelected={balance.month === selectedMonth}
              onSelect={() => onSelectMonth(balance.month)}
            />
          ))}
        </FittedTextGroup>
      </View>
      <Divider />
      <MonthSummary balance={selectedBalance} />
      {selectedMonth !== listedBalance.month && (
        <Button
          variant="secondary"
          label={t('expenseCharts.openMonth', { month: formatMonth(selectedMonth) })}
          onPress={() => void dispatch(changeExpenseMonth(selectedMonth))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.gap },
  title: { flexGrow: 1, maxWidth: '100%' },
  legend: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.gap },
  // The negative margin keeps each column 44 points wide on a 320-point screen.
  columns: { flexDirection: 'row', marginHorizontal: -SPACING.tight },
});
