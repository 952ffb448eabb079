import { screen } from '@testing-library/react-native';
import { fillField, openTab, pressButton } from '../actions/userActions';
import { buildAttendance, buildPayslip, buildRevision } from '../builders';
import { listStoredRecords } from '../queries/listStoredRecords';
import { renderApp } from '../renderApp';

/** September's estimate is 25,400: 24 days at 1,000, and 10 hours at 140. */
async function openSeptemberSalary(storedFigures) {
  const [firstDay, ...otherDays] = buildAttendance({ present: 24, absent: 2 });
  const records = {
    revisions: [buildRevision({ otRatePerHour: 140_00 })],
    attendance: [{ ...firstDay, otHours: 10 }, ...otherDays],
    payslips: storedFigures ? [buildPayslip(storedFigures)] : [],
  };
  const services = await renderApp({ today: '2026-10-05', records });
  await openTab('Salary');
  await pressButton('Previous month');
  return services;
}

async function openPayslipCheck(storedFigures) {
  const services = await openSeptemberSalary(storedFigures);
  await pressButton('Check payslip');
  return services;
}

async function saveFigure(label, text) {
  await fillField(label, text);
  await pressButton('Save and compare');
}

describe('result', () => {
  test('explains a lower payslip from its net alone', async () => {
    await openPayslipCheck();

    await saveFigure('Net pay', '24,840');

    expect(screen.getByText('Payslip is lower by')).toBeVisible();
    expect(screen.getByText('₹560.00')).toBeVisible();
    expect(screen.getByRole('heading', { name: 'This equals 4 hours of overtime' })).toBeVisible();
  });

  test.each([
    [25_900_00, 'This equals half a day’s pay'],
    [22_520_00, 'This equals one item: PF'],
    [25_400_50, 'This matches rounding'],
    [25_400_00, 'No difference found'],
    [25_277_00, 'No single cause fits'],
  ])('a net of %i shows "%s"', async (net, expectedTitle) => {
    await openPayslipCheck({ net });

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeVisible();
  });

  test('shows each cause that fits', async () => {
    await openPayslipCheck({ net: 28_900_00 });

    expect(screen.getByText('This equals 3.5 days’ pay')).toBeVisible();
    expect(screen.getByText('This equals 25 hours of overtime')).toBeVisible();
  });

  test('an optional line rules out a cause that contradicts it', async () => {
    await openPayslipCheck({ net: 28_900_00 });

    await pressButton('Add more lines');
    await saveFigure('Payable days', '24');

    expect(screen.queryByText('This equals 3.5 days’ pay')).toBeNull();
    expect(screen.getByText('This equals 25 hours of overtime')).toBeVisible();
  });

  test('links a day-rate basis to the employer’s rules', async () => {
    await openPayslipCheck({ net: 25_667_00 });

    await pressButton('Open employer’s rules');

    expect(screen.getByRole('heading', { name: 'Employer’s rules' })).toBeVisible();
  });

  test('links overtime to the calendar', async () => {
    await openPayslipCheck({ net: 24_840_00 });

    await pressButton('See your overtime days');

    expect(screen.getByRole('tab', { name: 'Calendar' })).toBeSelected();
  });

  test('appears on the Salary screen', async () => {
    await openSeptemberSalary({ net: 24_840_00 });

    expect(
      screen.getByRole('button', {
        name: 'Payslip is ₹560 lower, This equals 4 hours of overtime',
      }),
    ).toBeVisible();
  });

  test('leaves the estimate unchanged', async () => {
    await openPayslipCheck();

    await saveFigure('Net pay', '24,840');
    await pressButton('Done');

    expect(screen.getByLabelText('Estimated net pay, ₹25,400.00')).toBeVisible();
  });
});

describe('figures', () => {
  test('shows the difference of each entered line', async () => {
    await openPayslipCheck({ net: 24_400_00, payableDayCount: 23, otPay: 1_400_00 });

    expect(screen.getByText('−₹1,000')).toBeVisible();
    expect(screen.getByText('−1')).toBeVisible();
    expect(screen.getByText('Same')).toBeVisible();
  });

  test('stores the entered lines, and null for the others', async () => {
    const services = await openPayslipCheck();
    await pressButton('Add more lines');
    await fillField('Payable days', '23,5');
    await fillField('PF', '0');

    await saveFigure('Net pay', '₹ 24,900.50');

    expect(await listStoredRecords(services, 'payslips')).toEqual([
      buildPayslip({ net: 24_900_50, payableDayCount: 23.5, pf: 0 }),
    ]);
  });

  test.each([
    ['Net pay', '', 'Enter a number'],
    ['Gross', '-5', 'This can’t be negative'],
    ['Payable days', '63', 'The most you can enter is 62'],
  ])('refuses %s of "%s"', async (label, text, expectedError) => {
    await openPayslipCheck({ net: 25_400_00 });
    await pressButton('Add more lines');

    await saveFigure(label, text);

    expect(screen.getByRole('alert', { name: expectedError })).toBeVisible();
  });

  test('keeps the input when the write fails', async () => {
    const { repository } = await openPayslipCheck();
    jest.spyOn(repository, 'write').mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await saveFigure('Net pay', '24840');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Net pay')).toHaveDisplayValue('24840');
  });

  test('asks before discarding a changed figure', async () => {
    await openPayslipCheck();
    await fillField('Net pay', '24840');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });

  test('treats the same amount in another format as unchanged', async () => {
    await openPayslipCheck({ net: 24_840_00 });

    await fillField('Net pay', '24840');

    expect(screen.getByRole('button', { name: 'Done' })).toBeVisible();
  });

  test('removes a stored payslip', async () => {
    const services = await openPayslipCheck({ net: 24_840_00 });

    await pressButton('Remove this payslip');

    expect(await listStoredRecords(services, 'payslips')).toEqual([]);
  });

  test('asks for a payslip again after its removal', async () => {
    await openPayslipCheck({ net: 24_840_00 });

    await pressButton('Remove this payslip');

    expect(screen.getByText('Got your payslip?')).toBeVisible();
  });

  test('Undo restores a removed payslip', async () => {
    await openPayslipCheck({ net: 24_840_00 });
    await pressButton('Remove this payslip');

    await pressButton('Undo');

    expect(screen.getByText('Payslip is ₹560 lower')).toBeVisible();
  });
});

test('leaves an untouched payslip form without a question', async () => {
  await openPayslipCheck();

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Salary' })).toBeVisible();
});
