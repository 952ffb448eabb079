import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { FOOD, openExpenses, TRAVEL } from '../actions/expenseActions';
import { fillField, flushAsyncWork, pressButton, pressControl } from '../actions/userActions';
import { buildExpense } from '../builders';
import { renderApp } from '../renderApp';

const expenses = [
  buildExpense({ id: 1, date: '2026-08-31', amount: 999_00 }),
  buildExpense({ id: 2, date: '2026-09-01', amount: 800_00 }),
  buildExpense({
    id: 3,
    date: '2026-09-30',
    amount: 120_00,
    categoryId: 2,
    kind: 'work',
    note: 'Auto',
  }),
  buildExpense({ id: 4, date: '2026-09-30', amount: 340_00, note: 'Lunch' }),
  buildExpense({ id: 5, date: '2026-10-01', amount: 777_00 }),
];

function listRowLabels() {
  const rows = screen.queryAllByRole('button', { name: /^(Food|Travel), / });
  return rows.map((row) => row.props.accessibilityLabel);
}

test('acceptance check 12: a fresh install shows the empty state and hides the charts', async () => {
  await renderApp();
  await pressButton('Continue');
  await pressButton('Skip');

  await pressButton(/^Expenses/);

  expect(screen.getByText('No expenses this month')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add expense' })).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^(Pie|Bar) chart/)).not.toBeOnTheScreen();
});

describe('list', () => {
  test('shows the expenses of the month, newest first', async () => {
    await openExpenses({ expenses });

    expect(listRowLabels()).toEqual([
      'Food, Lunch, ₹340.00',
      'Travel, Work · Auto, ₹120.00',
      'Food, ₹800.00',
    ]);
  });

  test('shows the total of each day', async () => {
    await openExpenses({ expenses });

    expect(screen.getByRole('heading', { name: 'Today, ₹460.00' })).toBeOnTheScreen();
    expect(
      screen.getByRole('heading', { name: 'Tuesday, 1 September, ₹800.00' }),
    ).toBeOnTheScreen();
  });

  test('agrees with the pie, the bars and Home on the total of the month', async () => {
    await renderApp({ records: { expenses, categories: [FOOD, TRAVEL] } });

    await pressButton('Expenses, ₹1,260');

    expect(screen.getByRole('heading', { name: '3 expenses, ₹1,260.00' })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /^Pie chart: ₹1,260.00 spent/ })).toBeOnTheScreen();
    expect(
      screen.getByRole('radio', { name: /^September 2026.*expenses ₹1,260.00/ }),
    ).toBeChecked();
  });

  test('keeps to the calendar month when the pay cycle starts on another day', async () => {
    await openExpenses({ expenses, settings: { payCycleStartDay: 26 } });

    expect(screen.getByRole('heading', { name: '3 expenses, ₹1,260.00' })).toBeOnTheScreen();
  });

  test('shows the previous month', async () => {
    await openExpenses({ expenses });

    await pressButton('Previous month');

    expect(listRowLabels()).toEqual(['Food, ₹999.00']);
  });

  test('opens on the current month again after it was closed', async () => {
    await openExpenses({ expenses });
    await pressButton('Previous month');
    await pressButton('Back');

    await pressButton(/^Expenses/);

    expect(
      screen.getByRole('button', { name: 'September 2026, choose a month' }),
    ).toBeOnTheScreen();
  });

  test('shows a failed load instead of an empty month', async () => {
    const { database } = await openExpenses({ expenses });
    database.failStatement(1);

    await pressButton('Previous month');

    expect(screen.getByText('Couldn’t load your records')).toBeOnTheScreen();
    expect(screen.queryByText('No expenses this month')).not.toBeOnTheScreen();
  });
});

describe('filters', () => {
  test('shows only work expenses and their total', async () => {
    await openExpenses({ expenses });

    await pressControl('radio', 'Work');

    expect(listRowLabels()).toEqual(['Travel, Work · Auto, ₹120.00']);
    expect(screen.getByRole('heading', { name: '1 expense, ₹120.00' })).toBeOnTheScreen();
  });

  test('shows only the category whose legend row was tapped', async () => {
    await openExpenses({ expenses });

    await pressControl('checkbox', /^Food/);

    expect(listRowLabels()).toEqual(['Food, Lunch, ₹340.00', 'Food, ₹800.00']);
  });

  test('shows only the category whose slice was tapped', async () => {
    await openExpenses({ expenses });

    // The smallest slice ends at the top of the donut, which is 140 points wide.
    act(() => fireGestureHandler(getByGestureTestId('sliceTap'), [{ x: 60, y: 10 }]));
    await flushAsyncWork();

    expect(listRowLabels()).toEqual(['Travel, Work · Auto, ₹120.00']);
  });

  test('clears the category filter', async () => {
    await openExpenses({ expenses });
    await pressControl('checkbox', /^Food/);

    await pressButton('Clear filter: Food');

    expect(listRowLabels()).toHaveLength(3);
  });

  test('offers to show all expenses when none matches', async () => {
    await openExpenses({ expenses });
    await pressControl('checkbox', /^Food/);
    await pressControl('radio', 'Work');

    await pressButton('Show all expenses');

    expect(listRowLabels()).toHaveLength(3);
  });

  test('ends a category filter when its last expense is deleted', async () => {
    await openExpenses({ expenses });
    await pressControl('checkbox', /^Travel/);
    await pressButton(/^Travel, Work/);

    await pressButton('Delete expense');

    expect(listRowLabels()).toEqual(['Food, Lunch, ₹340.00', 'Food, ₹800.00']);
  });

  test('never hides an expense that was just added', async () => {
    await openExpenses({ expenses });
    await pressControl('radio', 'Work');
    await pressButton('Add expense');
    await fillField('Amount', '55');

    await pressButton('Save expense');

    expect(listRowLabels()).toContain('Food, ₹55.00');
  });
});

describe('a month of 2,000 expenses', () => {
  const manyExpenses = Array.from({ length: 2000 }, (_, index) =>
    buildExpense({ id: index + 1, note: `Item ${index + 1}` }),
  );

  test('mounts only the rows near the top', async () => {
    await openExpenses({ expenses: manyExpenses });

    expect(screen.getByText('Item 2000')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Item /).length).toBeLessThan(40);
  });

  test('mounts only the rows near the viewport after a scroll', async () => {
    await openExpenses({ expenses: manyExpenses });

    // Each row is 60 points high in tests.
    fireEvent.scroll(screen.getByTestId('expenseList'), {
      nativeEvent: { contentOffset: { x: 0, y: 60_000 } },
    });
    await flushAsyncWork();

    expect(screen.getByText('Item 1000')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Item /).length).toBeLessThan(40);
  });
});
