import { getPayMonthOfDate, getPayPeriod, getPeriodPhase } from './payPeriods';

test.each([
  ['2027-01', 1, '2027-01-01', '2027-01-31'],
  ['2027-01', 26, '2026-12-26', '2027-01-25'],
  ['2027-03', 28, '2027-02-28', '2027-03-27'],
  ['2027-03', 2, '2027-02-02', '2027-03-01'],
])('%s with start day %i runs from %s to %s', (month, startDay, start, end) => {
  expect(getPayPeriod(month, startDay)).toEqual({ start, end });
});

test.each([
  ['2027-01-31', 1, '2027-01'],
  ['2027-01-25', 26, '2027-01'],
  ['2027-01-26', 26, '2027-02'],
  ['2026-12-31', 26, '2027-01'],
])('%s with start day %i belongs to %s', (date, startDay, expected) => {
  expect(getPayMonthOfDate(date, startDay)).toBe(expected);
});

test.each([
  ['2026-12-31', 'future'],
  ['2027-01-01', 'running'],
  ['2027-01-31', 'running'],
  ['2027-02-01', 'past'],
])('on %s, January 2027 is %s', (today, expected) => {
  expect(getPeriodPhase({ start: '2027-01-01', end: '2027-01-31' }, today)).toBe(expected);
});
