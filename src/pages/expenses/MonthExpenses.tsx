import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { MonthBalance } from '../../domain/expenses/calculateMonthBalance';
import { filterExpenses, type ExpenseFilter } from '../../domain/expenses/filterExpenses';
import { sumByCategory } from '../../domain/expenses/sumByCategory';
import type { Expense } from '../../models/Expense';
import type { IsoMonth } from '../../models/fieldSchemas';
import { useAppSelector } from '../../redux/hooks';
import { selectCategories } from '../../redux/selectors/configurationSelectors';
import { CategoryChartCard } from './charts/CategoryChartCard';
import { TrendChartCard } from './charts/TrendChartCard';
import { ExpenseFilterBar } from './list/ExpenseFilterBar';
import { ExpenseList } from './list/ExpenseList';
import { FloatingAddButton } from './list/FloatingAddButton';

interface MonthExpensesProps {
  expenses: Expense[];
  balance: MonthBalance;
}

/** The charts, which always cover the whole month, above the list, which can be filtered. */
export function MonthExpenses({ expenses, balance }: MonthExpensesProps) {
  const navigation = useNavigation();
  const categories = useAppSelector(selectCategories);
  const [kind, setKind] = useState<ExpenseFilter['kind']>('all');
  const [tappedCategoryId, setTappedCategoryId] = useState<number | null>(null);
  const [tappedMonth, setTappedMonth] = useState<IsoMonth | null>(null);

  const categoryTotals = useMemo(() => sumByCategory(expenses, categories), [expenses, categories]);
  // The filter ends when its category loses its last expense.
  const selection = categoryTotals.find(({ category }) => category.id === tappedCategoryId);
  const categoryId = selection ? tappedCategoryId : null;
  const filteredExpenses = useMemo(
    () => filterExpenses(expenses, { kind, categoryId }),
    [expenses, kind, categoryId],
  );

  function clearFilters() {
    setKind('all');
    setTappedCategoryId(null);
  }

  // A new month clears the selections. A `key` would too, but would also discard the list's views.
  const [filteredMonth, setFilteredMonth] = useState(balance.month);
  if (filteredMonth !== balance.month) {
    setFilteredMonth(balance.month);
    setTappedMonth(null);
    clearFilters();
  }

  function addExpense() {
    // A filter could hide the new expense.
    clearFilters();
    navigation.navigate('ExpenseForm');
  }

  return (
    <>
      <ExpenseList month={balance.month} expenses={filteredExpenses} onClearFilters={clearFilters}>
        <CategoryChartCard
          categoryTotals={categoryTotals}
          selection={selection}
          onToggle={(id) => setTappedCategoryId(id === categoryId ? null : id)}
        />
        {/* Without the bars, a category's expenses come into view right below its slice. */}
        {!selection && (
          <TrendChartCard
            listedBalance={balance}
            selectedMonth={tappedMonth ?? balance.month}
            onSelectMonth={setTappedMonth}
          />
        )}
        <ExpenseFilterBar
          filteredExpenses={filteredExpenses}
          kind={kind}
          category={selection?.category}
          onKindChange={setKind}
          onClearCategory={() => setTappedCategoryId(null)}
        />
      </ExpenseList>
      <FloatingAddButton onPress={addExpense} />
    </>
  );
}
