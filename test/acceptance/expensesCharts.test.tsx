import { screen } from '@testing-library/react-native';
import { openExpenses } from '../actions/expenseActions';
import { pressButton, pressControl } from '../actions/userActions';
import {
  buildAttendance,
  buildCategory,
  buildExpense,
  buildIncomeEntry,
  buildRevision,
} from '../builders';

function listLabels(role, name) {
  return screen.getAllByRole(role, { name }).map((control) => control.props.accessibilityLabel);
}

describe('pie', () => {
  const twentyIds = Array.from({ length: 20 }, (_, index) => index + 1);
  const twentyCategoryRecords = {
    categories: twentyIds.map((id) => buildCategory({ id, name: `Category ${id}` })),
    expenses: twentyIds.map((id) => buildExpense({ id, categoryId: id, amount: 99_999_999_00 })),
  };

  test('names the amount and share of each category, largest first', async () => {
    await openExpenses({
      expenses: [
        buildExpense({ amount: 250_50 }),
        buildExpense({ id: 2, categoryId: 2, amount: 749_50 }),
      ],
    });

    expect(listLabels('checkbox')).toEqual(['Travel, ₹749.50, 75%', 'Food, ₹250.50, 25%']);
  });

  test('shows a share that rounds to 0% as <1%', async () => {
    await openExpenses({
      expenses: [
        buildExpense({ amount: 1_00 }),
        buildExpense({ id: 2, categoryId: 2, amount: 9_000_00 }),
      ],
    });

    expect(screen.getByRole('checkbox', { name: 'Food, ₹1, <1%' })).toBeOnTheScreen();
  });

  test('summarizes one category', async () => {
    await openExpenses({ expenses: [buildExpense({ amount: 100_00 })] });

    expect(
      screen.getByRole('img', { name: 'Pie chart: ₹100.00 spent in 1 category' }),
    ).toBeOnTheScreen();
  });

  test('sums the smallest of twenty categories in one legend row', async () => {
    await openExpenses(twentyCategoryRecords);

    expect(screen.getByRole('button', { name: '17 more, ₹1,69,99,99,983, 85%' })).toBeOnTheScreen();
  });

  test('lists all twenty categories on request', async () => {
    await openExpenses(twentyCategoryRecords);

    await pressButton(/^17 more/);

    expect(screen.getAllByRole('checkbox')).toHaveLength(20);
  });
});

describe('bars', () => {
  const records = {
    revisions: [buildRevision()],
    attendance: buildAttendance({ present: 20 }),
    income: [buildIncomeEntry({ month: '2026-08', amount: 2_500_00 })],
    expenses: [
      buildExpense({ id: 1, date: '2026-03-31', amount: 9_00 }),
      buildExpense({ id: 2, date: '2026-04-01', amount: 50_00 }),
      buildExpense({ id: 3, date: '2026-08-15', amount: 3_000_00 }),
      buildExpense({ id: 4, date: '2026-09-10', amount: 4_000_00 }),
    ],
  };

  test('summarizes each of the last six months', async () => {
    await openExpenses(records);

    expect(listLabels('radio', /2026:/)).toEqual([
      'April 2026: income ₹0.00, expenses ₹50.00',
      'May 2026: income ₹0.00, expenses ₹0.00',
      'June 2026: income ₹0.00, expenses ₹0.00',
      'July 2026: income ₹0.00, expenses ₹0.00',
      'August 2026: income ₹2,500.00, expenses ₹3,000.00',
      'September 2026: estimated income ₹20,000.00, expenses ₹4,000.00',
    ]);
  });

  test('shows what is left of the estimated salary', async () => {
    await openExpenses(records);

    expect(screen.getByLabelText('Estimated salary, ₹20,000.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Expenses, ₹4,000.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Left, ₹16,000.00')).toBeOnTheScreen();
  });

  test('shows the figures of a tapped month', async () => {
    await openExpenses(records);

    await pressControl('radio', /^August 2026/);

    expect(screen.getByLabelText('Estimated salary, No estimate')).toBeOnTheScreen();
    expect(screen.getByLabelText('Other income, ₹2,500.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Expenses, ₹3,000.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Overspent, ₹500.00')).toBeOnTheScreen();
  });

  test('opens the list of a tapped month', async () => {
    await openExpenses(records);
    await pressControl('radio', /^August 2026/);

    await pressButton('Open August 2026');

    expect(screen.getByRole('button', { name: 'Food, ₹3,000.00' })).toBeOnTheScreen();
  });

  test('shows the largest expense as overspent when there is no income', async () => {
    await openExpenses({ expenses: [buildExpense({ amount: 99_999_999_00 })] });

    expect(screen.getByLabelText('Overspent, ₹9,99,99,999.00')).toBeOnTheScreen();
  });
});
