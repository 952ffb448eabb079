import fc from 'fast-check';
import { salaryInputArbitrary } from '../../../test/arbitraries/salaryInputArbitrary';
import { buildAttendanceDay } from '../../../test/builders';
import { classifyDays } from '../attendance/classifyDays';
import { getPayPeriod } from '../dates/payPeriods';
import { calculateSalary } from './calculateSalary';
import { projectSalary } from './projectSalary';

function assertForEachInput(assertion) {
  fc.assert(fc.property(salaryInputArbitrary, assertion), { seed: 20270109, numRuns: 500 });
}

function sumAmounts(lines) {
  return lines.reduce((total, line) => total + line.amount, 0);
}

test('earning lines sum to the earning totals', () => {
  assertForEachInput((input) => {
    const { earningLines, earnedBasic, allowanceTotal, otPay, gross } = calculateSalary(input);

    expect(sumAmounts(earningLines)).toBe(gross);
    expect(earnedBasic + allowanceTotal + otPay).toBe(gross);
  });
});

test('deduction lines sum to the deduction totals', () => {
  assertForEachInput((input) => {
    const { deductionLines, pf, esic, otherDeductionTotal, deductionTotal } =
      calculateSalary(input);

    expect(sumAmounts(deductionLines)).toBe(deductionTotal);
    expect(pf + esic + otherDeductionTotal).toBe(deductionTotal);
  });
});

test('every line is a whole number of minor units', () => {
  assertForEachInput((input) => {
    const { earningLines, deductionLines } = calculateSalary(input);

    expect(
      [...earningLines, ...deductionLines].filter((line) => !Number.isSafeInteger(line.amount)),
    ).toEqual([]);
  });
});

test('net is never negative', () => {
  assertForEachInput((input) => {
    expect(calculateSalary(input).net).toBeGreaterThanOrEqual(0);
  });
});

test('one more present day never lowers earned basic', () => {
  assertForEachInput((input) => {
    const attendance = input.attendance.filter(({ date }) => date !== input.today);

    const before = calculateSalary({ ...input, attendance });
    const after = calculateSalary({
      ...input,
      attendance: [...attendance, buildAttendanceDay({ date: input.today })],
    });

    expect(after.earnedBasic).toBeGreaterThanOrEqual(before.earnedBasic);
  });
});

test('full attendance pays exactly the monthly basic', () => {
  assertForEachInput((input) => {
    const profile = { ...input.profile, mode: 'monthly', joinDate: null };
    const period = getPayPeriod(input.month, input.payCycleStartDay);
    const attendance = classifyDays(period, [], profile, period.end)
      .filter((day) => !day.isOffDay)
      .map(({ date }) => buildAttendanceDay({ date }));

    const { earnedBasic } = calculateSalary({ ...input, profile, attendance, today: period.end });

    expect(earnedBasic).toBe(profile.basicMonthly);
  });
});

test('the order of records is irrelevant', () => {
  assertForEachInput((input) => {
    const reversedInput = {
      ...input,
      attendance: input.attendance.toReversed(),
      components: input.components.toReversed(),
      adjustments: input.adjustments.toReversed(),
    };

    expect(calculateSalary(reversedInput)).toEqual(calculateSalary(input));
  });
});

test('the projected gross is never below the gross so far', () => {
  assertForEachInput((input) => {
    expect(projectSalary(input).gross).toBeGreaterThanOrEqual(calculateSalary(input).gross);
  });
});
