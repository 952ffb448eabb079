import { buildSalaryInput } from '../../../test/builders';
import { calculateSalary } from '../salary/calculateSalary';
import { getWeekday, shiftDate, toIsoDate } from './isoDates';

test.each([
  ['Asia/Kolkata', '2027-01-31T18:45:00Z', '2027-02-01'],
  ['America/Sao_Paulo', '2027-02-01T02:30:00Z', '2027-01-31'],
  ['Pacific/Kiritimati', '2026-12-31T10:00:00Z', '2027-01-01'],
  ['Europe/Berlin', '2026-10-25T22:30:00Z', '2026-10-25'],
])('in %s the instant %s falls on %s', (timeZone, instant, expected) => {
  setTimeZone(timeZone);

  expect(toIsoDate(new Date(instant))).toBe(expected);
});

describe.each(['Asia/Kolkata', 'America/Sao_Paulo', 'Pacific/Kiritimati', 'Europe/Berlin'])(
  'in %s',
  (timeZone) => {
    beforeEach(() => setTimeZone(timeZone));

    test('1 September 2026 is a Tuesday', () => {
      expect(getWeekday('2026-09-01')).toBe(2);
    });

    // Berlin changes its clocks on the 2026 dates. São Paulo skipped midnight on 4 November 2018.
    test.each([
      ['2026-03-29', '2026-03-30'],
      ['2026-10-25', '2026-10-26'],
      ['2018-11-03', '2018-11-04'],
      ['2028-02-28', '2028-02-29'],
    ])('the day after %s is %s', (date, expected) => {
      expect(shiftDate(date, 1)).toBe(expected);
    });

    test.each([
      ['2026-03', '2026-03-31', 26],
      ['2026-10', '2026-10-31', 27],
      ['2018-11', '2018-11-30', 26],
      ['2028-02', '2028-02-29', 25],
    ])('%s ends on %s and has %i working days', (month, periodEnd, workingDayCount) => {
      expect(calculateSalary(buildSalaryInput({ month }))).toMatchObject({
        periodEnd,
        workingDayCount,
      });
    });
  },
);
