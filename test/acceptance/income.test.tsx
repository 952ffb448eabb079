import { screen } from '@testing-library/react-native';
import { openExpenses } from '../actions/expenseActions';
import { fillField, pressButton } from '../actions/userActions';
import { buildExpense, buildIncomeEntry, buildRevision } from '../builders';
import { listStoredRecords } from '../queries/listStoredRecords';

const logoDesign = buildIncomeEntry({ amount: 2_500_00, note: 'Logo design' });

async function openLogoDesignEntry() {
  const services = await openExpenses({ income: [logoDesign] });
  await pressButton(/^Other income/);
  await pressButton(/Logo design$/);
  return services;
}

async function saveAmount(text) {
  await fillField('Amount', text);
  await pressButton('Save');
}

test('adds income to a month with no expenses and no salary profile', async () => {
  await openExpenses();

  await pressButton('Add other income');
  await saveAmount('2,500');

  expect(screen.getByRole('button', { name: 'Other income, ₹2,500.00' })).toBeOnTheScreen();
});

test('adds income to the month on screen', async () => {
  const services = await openExpenses();
  await pressButton('Previous month');

  await pressButton('Add other income');
  await saveAmount('900');

  expect(await listStoredRecords(services, 'income')).toEqual([
    { id: 1, month: '2026-08', source: 'manual', amount: 900_00, note: null },
  ]);
});

test('adds other income to what is left of the estimated salary', async () => {
  await openExpenses({
    revisions: [buildRevision({ mode: 'fixed', basicMonthly: 20_000_00 })],
    expenses: [buildExpense({ amount: 4_000_00 })],
  });

  await pressButton('Other income, Add');
  await saveAmount('500');

  expect(screen.getByLabelText('Left, ₹16,500.00')).toBeOnTheScreen();
});

test('edits an entry', async () => {
  const services = await openLogoDesignEntry();

  await saveAmount('3000');

  expect(await listStoredRecords(services, 'income')).toEqual([
    { ...logoDesign, amount: 3_000_00 },
  ]);
});

test('deletes an entry', async () => {
  await openLogoDesignEntry();

  await pressButton('Delete');

  expect(screen.getByText('No other income this month.')).toBeOnTheScreen();
});

test('restores a deleted entry on Undo', async () => {
  await openLogoDesignEntry();
  await pressButton('Delete');

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: '₹2,500.00, Logo design' })).toBeOnTheScreen();
});

test('refuses an amount of 0', async () => {
  await openLogoDesignEntry();

  await saveAmount('0');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter an amount above 0');
});

test('keeps the input when the write fails', async () => {
  const { database } = await openLogoDesignEntry();
  database.failStatement(2);

  await saveAmount('3000');

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('3000');
});

test('does not list a salaryEstimate entry from a backup', async () => {
  const storedEstimate = buildIncomeEntry({
    id: 2,
    source: 'salaryEstimate',
    note: 'Old estimate',
  });
  await openExpenses({ income: [logoDesign, storedEstimate] });

  await pressButton('Other income, ₹2,500.00');

  expect(screen.getByText('Logo design')).toBeOnTheScreen();
  expect(screen.queryByText('Old estimate')).not.toBeOnTheScreen();
});
