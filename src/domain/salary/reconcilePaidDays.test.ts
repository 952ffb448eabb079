import { buildAttendance, buildSalaryInput, buildSalaryProfile } from '../../../test/builders';
import { calculateSalary } from './calculateSalary';
import { reconcilePaidDays } from './reconcilePaidDays';

/** October 2026 has 31 days, 27 of them working days. */
function reconcileOctober(profileFields, presentDayCount) {
  const profile = buildSalaryProfile(profileFields);
  const attendance = buildAttendance({ present: presentDayCount }, '2026-10');
  const input = buildSalaryInput({ month: '2026-10', today: '2026-11-05', profile, attendance });
  return reconcilePaidDays(profile, calculateSalary(input));
}

test.each([
  ['calendarDays', 25, 4, 0],
  ['fixed30', 25, 4, -1],
  ['fixed30', 2, 2, 0],
  ['fixed26', 25, 0, -1],
])(
  '%s with %i present days adds %i off days and a correction of %i',
  (dayRateBasis, presentDayCount, paidOffDayCount, lengthCorrection) => {
    expect(reconcileOctober({ dayRateBasis }, presentDayCount)).toEqual({
      paidOffDayCount,
      lengthCorrection,
    });
  },
);

test.each([{ dayRateBasis: 'workingDays' }, { mode: 'daily', dayRateBasis: 'fixed30' }])(
  'gives null for %j',
  (profileFields) => {
    expect(reconcileOctober(profileFields, 25)).toBeNull();
  },
);
