import { findRangeError, getReportRange } from './reportRanges';

describe('getReportRange with a pay cycle that starts on day 26', () => {
  const period = { month: '2026-09' };

  test.each(['salarySlip', 'attendanceReport'])('gives %s the pay period', (type) => {
    expect(getReportRange({ type, period }, 26)).toEqual({
      start: '2026-08-26',
      end: '2026-09-25',
    });
  });

  test('gives expenses the calendar month', () => {
    const range = getReportRange({ type: 'expenseReport', period }, 26);

    expect(range).toEqual({ start: '2026-09-01', end: '2026-09-30' });
  });
});

test.each([
  ['pdf', '2026-09-10', '2026-09-10', null],
  ['pdf', '2026-09-10', '2026-09-09', 'reversedRange'],
  ['pdf', '2026-04-15', '2027-04-14', null],
  ['pdf', '2026-04-15', '2027-04-15', 'pdfRangeTooLong'],
  ['pdf', '2024-02-29', '2025-02-28', null],
  ['pdf', '2024-02-29', '2025-03-01', 'pdfRangeTooLong'],
  ['csv', '2017-01-01', '2026-12-31', null],
  ['csv', '2017-01-01', '2027-01-01', 'csvRangeTooLong'],
  ['csv', '0001-01-01', '9999-12-31', 'csvRangeTooLong'],
])('findRangeError for %s from %s to %s is %s', (format, start, end, expectedError) => {
  expect(findRangeError({ start, end }, format)).toBe(expectedError);
});
