import { screen } from '@testing-library/react-native';
import { fillField, openTab, pressButton, pressControl } from '../actions/userActions';
import { buildAdjustment, buildRevision } from '../builders';
import { listStoredRecords } from '../queries/listStoredRecords';
import { renderApp } from '../renderApp';

/** The net is 26,000 before `adjustments`. */
async function openSalary(adjustments = []) {
  const services = await renderApp({
    records: { revisions: [buildRevision({ mode: 'fixed' })], adjustments },
  });
  await openTab('Salary');
  return services;
}

async function saveItem(name, amount) {
  await fillField('Name', name);
  await fillField('Amount', amount);
  await pressButton('Save');
}

test('a bonus raises the net', async () => {
  await openSalary();

  await pressButton('Add a bonus or arrears');
  await saveItem('Festival bonus', '5,000');

  expect(screen.getByLabelText('Estimated net pay, ₹31,000.00')).toBeVisible();
});

test('an advance lowers the net', async () => {
  await openSalary();

  await pressButton('Add an advance or fine');
  await saveItem('Advance', '2000');

  expect(screen.getByLabelText('Estimated net pay, ₹24,000.00')).toBeVisible();
});

test('a suggestion fills in the name', async () => {
  await openSalary();
  await pressButton('Add an advance or fine');

  await pressButton('Fine');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Fine');
});

test('stores an item in the selected month', async () => {
  const services = await openSalary();
  await pressButton('Next month');

  await pressButton('Add a bonus or arrears');
  await saveItem(' Arrears ', '750.50');

  expect(await listStoredRecords(services, 'adjustments')).toEqual([
    { id: 1, month: '2026-10', kind: 'allowance', name: 'Arrears', amount: 750_50 },
  ]);
});

test('an edit replaces the item', async () => {
  await openSalary([buildAdjustment()]);

  await pressButton(/^Bonus, /);
  await pressControl('radio', 'Comes off pay');
  await saveItem('Fine', '300');

  expect(screen.getByLabelText('Estimated net pay, ₹25,700.00')).toBeVisible();
});

test('deletes an item', async () => {
  await openSalary([buildAdjustment()]);

  await pressButton(/^Bonus, /);
  await pressButton('Delete');

  expect(screen.getByLabelText('Estimated net pay, ₹26,000.00')).toBeVisible();
});

test('Undo restores a deleted item', async () => {
  await openSalary([buildAdjustment()]);
  await pressButton(/^Bonus, /);
  await pressButton('Delete');

  await pressButton('Undo');

  expect(screen.getByLabelText('Estimated net pay, ₹31,000.00')).toBeVisible();
});

test.each([
  ['a blank name', ' ', '100', 'Fill in this field'],
  ['a name of 41 characters', 'x'.repeat(41), '100', 'Too long. The character limit is 40'],
  ['a zero amount', 'Bonus', '0', 'Enter an amount above 0'],
])('refuses %s', async (_description, name, amount, expectedError) => {
  await openSalary();
  await pressButton('Add a bonus or arrears');

  await saveItem(name, amount);

  expect(screen.getByRole('alert', { name: expectedError })).toBeOnTheScreen();
});

test('keeps the input when the write fails', async () => {
  const { repository } = await openSalary();
  jest.spyOn(repository, 'write').mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await pressButton('Add a bonus or arrears');

  await saveItem('Bonus', '500');

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('500');
});
