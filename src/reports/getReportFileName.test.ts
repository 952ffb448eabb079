import { getReportFileName } from './getReportFileName';

test.each([
  ['salarySlip', 'dayworth-salary-slip-2027-01.pdf'],
  ['attendanceReport', 'dayworth-attendance-2027-01.pdf'],
  ['expenseReport', 'dayworth-expenses-2027-01.pdf'],
  ['salaryCsv', 'dayworth-salary-estimate-2027-01.csv'],
  ['attendanceCsv', 'dayworth-attendance-2027-01.csv'],
  ['expenseCsv', 'dayworth-expenses-2027-01.csv'],
])('names the %s of a month %s', (type, expectedName) => {
  expect(getReportFileName({ type, period: { month: '2027-01' } })).toBe(expectedName);
});

test('names a range by both of its dates', () => {
  const period = { start: '2026-04-01', end: '2027-03-31' };

  const name = getReportFileName({ type: 'expenseCsv', period });

  expect(name).toBe('dayworth-expenses-2026-04-01-to-2027-03-31.csv');
});
