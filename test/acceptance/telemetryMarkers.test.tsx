import { handleReminderResponse } from '../../src/infrastructure/notifications/handleReminderResponse';
import { deleteAdjustment, saveAdjustment } from '../../src/redux/thunks/adjustmentThunks';
import { clearDays, markDays, saveDay } from '../../src/redux/thunks/attendanceThunks';
import { createBackup } from '../../src/redux/thunks/backupThunks';
import { removeCategory, saveCategory } from '../../src/redux/thunks/categoryThunks';
import { deleteExpense, saveExpense } from '../../src/redux/thunks/expenseThunks';
import { deleteIncomeEntry, saveIncomeEntry } from '../../src/redux/thunks/incomeThunks';
import { deletePayslip, savePayslip } from '../../src/redux/thunks/payslipThunks';
import { updateReminder } from '../../src/redux/thunks/reminderThunks';
import { restoreBackup } from '../../src/redux/thunks/restoreThunks';
import { addRevision, deleteRevision } from '../../src/redux/thunks/revisionThunks';
import { updateSettings } from '../../src/redux/thunks/settingsThunks';
import { finishSetup } from '../../src/redux/thunks/setupThunks';
import { TELEMETRY_ACTIONS } from '../../src/services/Telemetry';
import { openTab, pressButton, pressControl } from '../actions/userActions';
import * as builders from '../builders';
import { createTestStore } from '../createTestStore';
import { createTestTelemetry } from '../createTestTelemetry';
import { launchApp, renderApp } from '../renderApp';

/** Matches each value below, also when it is formatted or is a timestamp. */
const MARKER_PATTERN = /MARKER|ZQX|76,?54,?321|2026-|September|\b17\d{8}|\b06:47/;
const amount = 7_654_321_00;
const date = '2026-09-17';
const name = 'MARKER name';
const note = 'MARKER note\n    at MARKER (index.android.bundle:1:7654321)';

const settings = { currency: 'ZQX', employeeName: name, employerName: name };
const components = [builders.buildPayComponent({ name, amount })];
const revision = builders.buildRevision({ basicMonthly: amount, components });
const day = builders.buildAttendanceDay({ date, note });
const adjustment = builders.buildAdjustment({ name, amount });
const payslip = builders.buildPayslip({ net: amount });
const category = builders.buildCategory({ name });
const expense = builders.buildExpense({ amount, date, note });
const incomeEntry = builders.buildIncomeEntry({ amount, note });
const records = builders.buildAppRecords({
  settings,
  revisions: [revision],
  attendance: [day],
  adjustments: [adjustment],
  payslips: [payslip],
  categories: [category],
  expenses: [expense],
  income: [incomeEntry],
});

const FEATURE_THUNKS = [
  finishSetup(null, []),
  finishSetup(revision.profile, []),
  updateSettings(settings),
  updateReminder({ time: '06:47' }),
  addRevision(revision),
  saveDay(day),
  markDays([date, '2026-09-18'], 'half'),
  saveAdjustment(adjustment),
  savePayslip(payslip),
  saveCategory(category),
  saveExpense(expense),
  saveIncomeEntry(incomeEntry),
  createBackup(),
  clearDays([date]),
  deleteAdjustment(adjustment.id),
  deletePayslip(payslip.month),
  deleteExpense(expense.id),
  deleteIncomeEntry(incomeEntry.id),
  removeCategory(category),
  deleteRevision(revision),
  restoreBackup(records),
];

const REPORT_NAMES = [
  /^Salary slip/,
  /^Attendance report/,
  /^Expense report/,
  'Salary CSV',
  'Attendance CSV',
  'Expenses CSV',
];

function answerReminder(services) {
  const request = { identifier: 'attendance-reminder-4' };
  const notification = { date: new Date(`${date}T06:47`).getTime(), request };
  return handleReminderResponse(services, { actionIdentifier: 'half', notification });
}

async function exportEveryReport() {
  await openTab('Reports');
  for (const reportName of REPORT_NAMES) {
    await pressButton(reportName);
    await pressButton('Save');
    await pressButton('Share');
    await pressButton('Back');
  }
}

test('queues no marker after every feature is used with marker values', async () => {
  const telemetry = createTestTelemetry();
  const { store, services } = await createTestStore({ telemetry });
  jest.useFakeTimers();
  telemetry.setEnabled(true);

  await answerReminder(services);
  for (const thunk of FEATURE_THUNKS) await store.dispatch(thunk);
  await launchApp(services);
  for (const tabName of ['Calendar', 'Salary', 'Settings']) await openTab(tabName);
  await exportEveryReport();

  const events = await telemetry.listQueuedEvents();
  expect(events.map((event) => event.name)).toEqual(expect.arrayContaining(TELEMETRY_ACTIONS));
  expect(JSON.stringify(events)).not.toMatch(MARKER_PATTERN);
});

test.each([
  ['an error', new Error(`Cannot store ${amount} on ${date}: ${note}`)],
  ['an error with a custom name', Object.assign(new Error('Failed', { cause: day }), { name })],
  ['a string', note],
  ['a record', { ...expense, name, message: note, stack: note }],
])('queues no marker when a write throws %s that contains them', async (_description, thrown) => {
  const telemetry = createTestTelemetry();
  const { database } = await renderApp({ records, telemetry });
  jest.spyOn(database, 'runAsync').mockRejectedValueOnce(thrown);

  await pressControl('radio', 'Present');

  const events = await telemetry.listQueuedEvents();
  expect(events.at(-1).name).toBe('error_thrown');
  expect(JSON.stringify(events)).not.toMatch(MARKER_PATTERN);
});
