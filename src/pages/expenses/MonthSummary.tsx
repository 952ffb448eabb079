import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useOpenSheet } from '../../components/sheets/sheetContexts';
import type { MonthBalance } from '../../domain/expenses/calculateMonthBalance';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { useAppSelector } from '../../redux/hooks';
import { selectHasProfile } from '../../redux/selectors/configurationSelectors';
import { SPACING } from '../../theme/metrics';
import { IncomeEntrySheet } from './income/IncomeEntrySheet';
import { OtherIncomeSheet } from './income/OtherIncomeSheet';
import { SummaryFigure } from './SummaryFigure';

interface MonthSummaryProps {
  balance: MonthBalance;
}

export function MonthSummary({ balance }: MonthSummaryProps) {
  const { t, formatMoney } = useLocalization();
  const isOverspent = balance.remainder < 0;
  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <SalaryFigure balance={balance} />
        <OtherIncomeFigure balance={balance} />
      </View>
      <View style={styles.row}>
        <SummaryFigure title={t('expenses.title')} value={formatMoney(balance.expenseTotal)} />
        <SummaryFigure
          title={t(isOverspent ? 'monthBalance.overspent' : 'monthBalance.left')}
          value={formatMoney(Math.abs(balance.remainder))}
          tone={isOverspent ? 'danger' : 'success'}
        />
      </View>
    </View>
  );
}

function SalaryFigure({ balance: { estimatedSalary } }: MonthSummaryProps) {
  const { t, formatMoney } = useLocalization();
  const navigation = useNavigation();
  const isSalarySetUp = useAppSelector(selectHasProfile);

  if (!isSalarySetUp) {
    return (
      <SummaryFigure
        title={t('monthBalance.estimatedSalary')}
        value={t('pay.setUpSalary')}
        isPhrase
        tone="accent"
        onPress={() => navigation.navigate('SalarySettings')}
      />
    );
  }
  return (
    <SummaryFigure
      title={t('monthBalance.estimatedSalary')}
      value={estimatedSalary === null ? t('monthBalance.noEstimate') : formatMoney(estimatedSalary)}
      isPhrase={estimatedSalary === null}
    />
  );
}

function OtherIncomeFigure({ balance }: MonthSummaryProps) {
  const { t, formatMoney } = useLocalization();
  const openSheet = useOpenSheet();

  if (balance.otherIncomeEntries.length === 0) {
    return (
      <SummaryFigure
        title={t('income.title')}
        value={t('income.addShort')}
        tone="accent"
        onPress={() => openSheet(<IncomeEntrySheet month={balance.month} />)}
      />
    );
  }
  return (
    <SummaryFigure
      title={t('income.title')}
      value={formatMoney(balance.otherIncome)}
      onPress={() => openSheet(<OtherIncomeSheet month={balance.month} />)}
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.tight, marginVertical: -2 },
  row: { flexDirection: 'row', gap: SPACING.card },
});
