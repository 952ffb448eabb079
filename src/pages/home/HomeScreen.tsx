import { RecordsPlaceholder } from '../../components/feedback/RecordsPlaceholder';
import { Screen } from '../../components/layout/Screen';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { useAppSelector } from '../../redux/hooks';
import { selectCurrentPayMonth, selectToday } from '../../redux/selectors/payMonthSelectors';
import { BackupPrompt } from './BackupPrompt';
import { EstimateCard } from './EstimateCard';
import { MonthFigures } from './MonthFigures';
import { PreviousMonthPrompt } from './PreviousMonthPrompt';
import { SetUpSalaryCard } from './SetUpSalaryCard';
import { TodayCard } from './TodayCard';
import { UnmarkedDaysPrompt } from './UnmarkedDaysPrompt';
import { useGreeting } from './useGreeting';

export function HomeScreen() {
  const { formatDayTitle } = useLocalization();
  const greeting = useGreeting();
  const today = useAppSelector(selectToday);
  const payMonth = useAppSelector(selectCurrentPayMonth);
  const expenseTotal = useAppSelector((state) => state.records.visibleRecords?.currentExpenseTotal);

  return (
    <Screen title={greeting} overline={formatDayTitle(today)}>
      {payMonth && expenseTotal !== undefined ? (
        <>
          {payMonth.estimate ? (
            <EstimateCard estimate={payMonth.estimate} />
          ) : (
            <SetUpSalaryCard month={payMonth.month} />
          )}
          <TodayCard today={today} payMonth={payMonth} />
          <MonthFigures payMonth={payMonth} expenseTotal={expenseTotal} />
          <UnmarkedDaysPrompt payMonth={payMonth} />
          <PreviousMonthPrompt />
          <BackupPrompt />
        </>
      ) : (
        <RecordsPlaceholder />
      )}
    </Screen>
  );
}
