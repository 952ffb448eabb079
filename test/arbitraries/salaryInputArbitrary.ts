import fc from 'fast-check';
import { listDates, shiftMonth } from '../../src/domain/dates/isoMonths';
import { getPayPeriod } from '../../src/domain/dates/payPeriods';
import { ATTENDANCE_STATUSES, LEAVE_TYPES } from '../../src/models/AttendanceDay';
import { createProfileArbitrary } from './createProfileArbitrary';
import { amount, payItemKind, percent } from './fieldArbitraries';

const component = fc.record({
  kind: payItemKind,
  calc: fc.constantFrom('fixed', 'percentBasic'),
  amount,
  percent,
  sort: fc.nat(3),
  active: fc.boolean(),
  prorated: fc.boolean(),
  includedInPfWage: fc.boolean(),
});

function createMarkArbitrary(date) {
  return fc
    .record({
      status: fc.constantFrom(...ATTENDANCE_STATUSES),
      leaveType: fc.constantFrom(null, ...LEAVE_TYPES),
      halfHourCount: fc.nat(48),
    })
    .map(({ status, leaveType, halfHourCount }) => ({
      date,
      status,
      leaveType: status === 'leave' ? leaveType : null,
      otHours: halfHourCount / 2,
    }));
}

function assignIds(items) {
  return items.map((item, index) => ({ ...item, id: index + 1, name: `Item ${index + 1}` }));
}

/** Any valid `SalaryInput` from 2023 to 2032, with `today` inside its pay period. */
export const salaryInputArbitrary = fc
  .record({ monthOffset: fc.nat(119), payCycleStartDay: fc.integer({ min: 1, max: 28 }) })
  .chain(({ monthOffset, payCycleStartDay }) => {
    const month = shiftMonth('2023-01', monthOffset);
    const dates = listDates(getPayPeriod(month, payCycleStartDay));
    const date = fc.constantFrom(...dates);
    return fc.record({
      month: fc.constant(month),
      payCycleStartDay: fc.constant(payCycleStartDay),
      today: date,
      profile: createProfileArbitrary(date),
      components: fc.array(component, { maxLength: 6 }).map(assignIds),
      adjustments: fc
        .array(fc.record({ month: fc.constant(month), kind: payItemKind, amount }), {
          maxLength: 3,
        })
        .map(assignIds),
      attendance: fc
        .subarray(dates)
        .chain((markedDates) => fc.tuple(...markedDates.map(createMarkArbitrary))),
    });
  });
