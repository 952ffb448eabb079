import { fireEvent, screen } from '@testing-library/react-native';
import { FOOD, openExpenses, TRAVEL } from '../actions/expenseActions';
import { fillField, flushAsyncWork, pressButton, pressControl } from '../actions/userActions';
import { buildExpense } from '../builders';
import { listStoredRecords } from '../queries/listStoredRecords';

const lunch = buildExpense({ amount: 1_340_50, note: 'Lunch' });

async function openNewExpense(records) {
  const services = await openExpenses(records);
  await pressButton('Add expense');
  return services;
}

async function openLunchExpense(records) {
  const services = await openExpenses({ expenses: [lunch], ...records });
  await pressButton(/^Food, Lunch/);
  return services;
}

async function doubleTapButton(name) {
  const button = screen.getByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await flushAsyncWork();
}

describe('adding', () => {
  test('focuses the amount', async () => {
    await openNewExpense();

    expect(screen.getByLabelText('Amount')).toHaveProp('autoFocus', true);
  });

  test('saves an amount alone with the date of today and the last category', async () => {
    const services = await openNewExpense({
      expenses: [buildExpense({ date: '2026-07-01', categoryId: 2 })],
    });

    await fillField('Amount', '340');
    await pressButton('Save expense');

    const [, expense] = await listStoredRecords(services, 'expenses');
    expect(expense).toMatchObject({
      amount: 340_00,
      categoryId: 2,
      date: '2026-09-30',
      kind: 'personal',
      note: null,
    });
  });

  test('lists an expense with its category, kind and note', async () => {
    await openNewExpense();

    await fillField('Amount', '₹ 1,250.5');
    await pressControl('radio', 'Travel');
    await pressControl('radio', 'Work');
    await fillField('Note', ' Train ');
    await pressButton('Save expense');

    expect(
      screen.getByRole('button', { name: 'Travel, Work · Train, ₹1,250.50' }),
    ).toBeOnTheScreen();
  });

  test('adds one row on a double tap', async () => {
    const services = await openNewExpense();
    await fillField('Amount', '340');

    await doubleTapButton('Save expense');

    expect(await listStoredRecords(services, 'expenses')).toHaveLength(1);
  });

  test('follows an expense that is dated in another month', async () => {
    const { dateTimePicker } = await openNewExpense();
    dateTimePicker.nextValue = new Date('2026-08-31T23:30:00');
    await fillField('Amount', '340');
    await pressButton(/^Date/);

    await pressButton('Save expense');

    expect(screen.getByText('Expense saved. Now showing August 2026.')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Monday, 31 August, ₹340.00' })).toBeOnTheScreen();
  });

  test.each([
    ['', 'Enter a number'],
    ['0', 'Enter an amount above 0'],
    ['-5', 'This can’t be negative'],
    ['100000000', 'The most you can enter is 9,99,99,999'],
  ])('refuses the amount "%s"', async (text, expectedError) => {
    await openNewExpense();

    await fillField('Amount', text);
    await pressButton('Save expense');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  });

  test('refuses a note of 201 characters', async () => {
    await openNewExpense();
    await fillField('Amount', '340');

    await fillField('Note', 'x'.repeat(201));
    await pressButton('Save expense');

    expect(screen.getByRole('alert')).toHaveTextContent('Too long. The character limit is 200');
  });

  test('keeps the input when the write fails', async () => {
    const { database } = await openNewExpense();
    await fillField('Amount', '340');
    database.failStatement(2);

    await pressButton('Save expense');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('340');
  });

  test('asks before it discards an amount', async () => {
    await openNewExpense();
    await fillField('Amount', '340');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  test('replaces the expense', async () => {
    const services = await openLunchExpense();

    await fillField('Amount', '90');
    await pressButton('Save expense');

    expect(await listStoredRecords(services, 'expenses')).toEqual([{ ...lunch, amount: 90_00 }]);
  });

  test('deletes the expense', async () => {
    const services = await openLunchExpense();

    await pressButton('Delete expense');

    expect(await listStoredRecords(services, 'expenses')).toEqual([]);
  });

  test('goes back one screen on a double tap on Delete', async () => {
    await openLunchExpense();

    await doubleTapButton('Delete expense');

    expect(screen.getByText('No expenses this month')).toBeOnTheScreen();
  });

  test('restores a deleted expense on Undo', async () => {
    const services = await openLunchExpense();
    await pressButton('Delete expense');

    await pressButton('Undo');

    expect(await listStoredRecords(services, 'expenses')).toEqual([lunch]);
  });
});

describe('categories', () => {
  const archivedFood = { ...FOOD, archived: true };

  test('keeps the archived category of an edited expense', async () => {
    await openLunchExpense({ categories: [archivedFood, TRAVEL] });

    await fillField('Note', 'Dinner');
    await pressButton('Save expense');

    expect(screen.getByRole('button', { name: 'Food, Dinner, ₹1,340.50' })).toBeOnTheScreen();
  });

  test('selects an active category when the last one used is archived', async () => {
    await openNewExpense({ categories: [archivedFood, TRAVEL], expenses: [lunch] });

    expect(screen.getByRole('radio', { name: 'Travel' })).toBeChecked();
    expect(screen.queryByRole('radio', { name: 'Food' })).not.toBeOnTheScreen();
  });

  test('asks for a category when there is none', async () => {
    await openNewExpense({ categories: [] });
    await fillField('Amount', '340');

    await pressButton('Save expense');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose or add a category');
  });

  test('uses a category that was created from the form', async () => {
    await openNewExpense({ categories: [] });
    await fillField('Amount', '340');

    await pressButton('New category');
    await fillField('Name', 'Pets');
    await pressButton('Save');
    await pressButton('Save expense');

    expect(screen.getByRole('button', { name: 'Pets, ₹340.00' })).toBeOnTheScreen();
  });

  test('leads to the archived categories when none is active', async () => {
    await openNewExpense({ categories: [archivedFood] });

    await pressButton('Restore a category');
    await pressButton('Restore Food');
    await pressButton('Back');

    expect(screen.getByRole('radio', { name: 'Food' })).toBeOnTheScreen();
  });
});
