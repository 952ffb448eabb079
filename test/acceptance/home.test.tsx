import { screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { fillField, openTab, pressButton, pressControl } from '../actions/userActions';
import {
  buildAdjustment,
  buildAttendance,
  buildAttendanceDay,
  buildExpense,
  buildRevision,
} from '../builders';
import { listStoredRecords } from '../queries/listStoredRecords';
import { renderApp } from '../renderApp';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => {}) }));

beforeEach(() => selectionAsync.mockClear());

/** Monday, 21 September 2026: 17 working days have passed, and 9 remain with today. */
function renderHome({ profile, ...records } = {}) {
  const revisions = [buildRevision({ otRatePerHour: 150_00, ...profile })];
  return renderApp({ today: '2026-09-21', records: { revisions, ...records } });
}

describe('today', () => {
  test('is marked with one tap', async () => {
    await renderHome();

    await pressControl('radio', 'Half Day');

    expect(screen.getByRole('radio', { name: 'Half Day' })).toBeChecked();
  });

  test('shows what it earns once it is marked', async () => {
    await renderHome();

    await pressControl('radio', 'Half Day');

    expect(screen.getByText('+₹500 basic')).toBeVisible();
  });

  test('gives a haptic tick when it is marked', async () => {
    await renderHome();

    await pressControl('radio', 'Present');

    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });

  test('keeps its overtime and note when its status changes', async () => {
    const day = buildAttendanceDay({ date: '2026-09-21', otHours: 2, note: 'Audit' });
    await renderHome({ attendance: [day] });

    await pressControl('radio', 'Half Day');

    expect(screen.getByRole('button', { name: '2 h overtime, Audit, +₹300' })).toBeVisible();
  });

  test('takes overtime in the Day sheet', async () => {
    await renderHome();

    await pressButton('Add overtime or a note');
    await fillField('Overtime hours', '1.5');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: '1.5 h overtime, ₹225' })).toBeVisible();
  });

  test('stays unmarked when the write fails', async () => {
    const { database } = await renderHome();
    database.failStatement(3);

    await pressControl('radio', 'Present');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Present' })).not.toBeChecked();
    expect(selectionAsync).not.toHaveBeenCalled();
  });
});

describe('the estimate', () => {
  test('shows the net so far and the projection', async () => {
    await renderHome({ attendance: buildAttendance({ present: 14, half: 1 }) });

    expect(screen.getByText('₹14,500.00')).toBeVisible();
    expect(screen.getByText('14.5 of 26 days payable')).toBeVisible();
    expect(screen.getByText('On track for ₹23,500')).toBeVisible();
  });

  test('is labelled as an estimate', async () => {
    await renderHome();

    expect(screen.getByText('Estimate')).toBeVisible();
  });

  test('mentions future paid leave', async () => {
    await renderHome({ attendance: [buildAttendanceDay({ date: '2026-09-25', status: 'leave' })] });

    expect(screen.getByText('Includes 1 day of paid leave still to come.')).toBeVisible();
  });

  test('explains a net that is floored at zero', async () => {
    await renderHome({
      attendance: buildAttendance({ present: 2 }),
      adjustments: [buildAdjustment({ kind: 'deduction', amount: 5_000_00 })],
    });

    expect(screen.getByText(/^Deductions are ₹3,000.00 more than earnings/)).toBeVisible();
  });

  test('does not depend on unmarked days in fixed mode', async () => {
    await renderHome({ profile: { mode: 'fixed' } });

    expect(screen.getByText('₹26,000.00')).toBeVisible();
    expect(screen.queryByText(/as absent|payable/)).toBeNull();
  });

  test('stays on the current period while the calendar shows another', async () => {
    await renderHome();
    await openTab('Calendar');
    await pressButton('Previous month');

    await openTab('Home');

    expect(screen.getByText('September take-home so far')).toBeVisible();
  });
});

describe('links', () => {
  test.each([
    ['Days present, 3', 'Calendar'],
    ['0 h overtime, ₹0', 'Salary'],
    [/^September take-home/, 'Salary'],
  ])('%s opens %s on the current month', async (buttonName, expectedTab) => {
    await renderHome({ attendance: buildAttendance({ present: 3 }) });
    await openTab('Calendar');
    await pressButton('Previous month');
    await openTab('Home');

    await pressButton(buttonName);

    expect(screen.getByRole('tab', { name: expectedTab })).toBeSelected();
    expect(screen.getByRole('button', { name: 'September 2026, choose a month' })).toBeVisible();
  });

  test('the expense total opens Expenses', async () => {
    await renderHome({ expenses: [buildExpense({ amount: 1_250_00 })] });

    await pressButton('Expenses, ₹1,250');

    expect(screen.getByRole('heading', { name: 'Expenses' })).toBeVisible();
  });
});

test('shows no prompt when every past working day is marked', async () => {
  await renderHome({ attendance: buildAttendance({ present: 17 }) });

  expect(screen.queryByText(/n’t marked/)).toBeNull();
});

describe('without a profile', () => {
  test('marks today', async () => {
    const services = await renderHome({ revisions: [] });

    await pressControl('radio', 'Present');

    expect(await listStoredRecords(services, 'attendance')).toMatchObject([
      { date: '2026-09-21', status: 'present' },
    ]);
  });

  test('replaces pay with an invitation to set it up', async () => {
    await renderHome({ revisions: [] });

    expect(screen.getByRole('button', { name: 'Set up salary' })).toBeVisible();
    expect(screen.queryByText(/so far|payable|as absent/)).toBeNull();
  });
});
