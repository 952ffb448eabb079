import { useNavigation } from '@react-navigation/native';
import Category from 'iconsax-react-nativejs/dist/esm/Category';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/controls/IconButton';
import { RecordsPlaceholder } from '../../components/feedback/RecordsPlaceholder';
import { Screen } from '../../components/layout/Screen';
import { MonthSwipeArea } from '../../components/months/MonthSwipeArea';
import { MonthSwitcher } from '../../components/months/MonthSwitcher';
import { useAppSelector } from '../../redux/hooks';
import { selectMonthBalance, selectMonthExpenses } from '../../redux/selectors/expenseSelectors';
import { EmptyMonth } from './EmptyMonth';
import { MonthExpenses } from './MonthExpenses';
import { useExpenseMonth } from './useExpenseMonth';

export function ExpensesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { month, currentMonth, changeMonth } = useExpenseMonth();
  const expenses = useAppSelector(selectMonthExpenses);
  const balance = useAppSelector((state) => selectMonthBalance(state, month));
  const isLoaded = expenses !== null && balance !== null;
  const hasExpenses = isLoaded && expenses.length > 0;

  return (
    <Screen
      title={t('expenses.title')}
      action={
        <IconButton
          label={t('categories.title')}
          icon={Category}
          onPress={() => navigation.navigate('Categories')}
        />
      }
      pinnedContent={
        <MonthSwitcher month={month} currentMonth={currentMonth} onChange={changeMonth} />
      }
      hasCustomBody={hasExpenses}
    >
      <MonthSwipeArea month={month} onChange={changeMonth}>
        {!isLoaded && <RecordsPlaceholder />}
        {isLoaded && !hasExpenses && <EmptyMonth balance={balance} />}
        {hasExpenses && <MonthExpenses expenses={expenses} balance={balance} />}
      </MonthSwipeArea>
    </Screen>
  );
}
