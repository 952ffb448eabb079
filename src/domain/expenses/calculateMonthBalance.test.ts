import {
  buildAdjustment,
  buildAttendance,
  buildIncomeEntry,
  buildPayComponent,
  buildRevision,
} from '../../../test/builders';
import { summarizePayMonth } from '../salary/summarizePayMonth';
import { calculateMonthBalance } from './calculateMonthBalance';

function buildPayMonth({ today = '2026-10-15', revisions = [buildRevision()], ...records } = {}) {
  return summarizePayMonth(
    { month: '2026-09', attendance: [], adjustments: [], payslip: null, ...records },
    { today, payCycleStartDay: 1, revisions },
  );
}

test('subtracts expenses from the net estimate plus manual income', () => {
  const payMonth = buildPayMonth({ attendance: buildAttendance({ present: 20 }) });

  const balance = calculateMonthBalance(
    payMonth,
    [buildIncomeEntry({ amount: 2_500_00 })],
    4_000_00,
  );

  expect(balance).toMatchObject({
    estimatedSalary: 20_000_00,
    otherIncome: 2_500_00,
    incomeTotal: 22_500_00,
    remainder: 18_500_00,
  });
});

test('gives a negative remainder when expenses exceed income', () => {
  const balance = calculateMonthBalance(buildPayMonth({ revisions: [] }), [], 300_00);

  expect(balance.remainder).toBe(-300_00);
});

test('uses the estimate so far, not the projection, while the period runs', () => {
  const payMonth = buildPayMonth({
    today: '2026-09-05',
    attendance: buildAttendance({ present: 5 }),
  });

  expect(calculateMonthBalance(payMonth, [], 0).estimatedSalary).toBe(5_000_00);
});

test('counts no salary for a month without records, despite a fixed allowance', () => {
  const payMonth = buildPayMonth({
    revisions: [buildRevision({ components: [buildPayComponent()] })],
  });

  expect(calculateMonthBalance(payMonth, [], 0).estimatedSalary).toBeNull();
});

test('counts the salary of a month that has only an adjustment', () => {
  const payMonth = buildPayMonth({ adjustments: [buildAdjustment({ amount: 5_000_00 })] });

  expect(calculateMonthBalance(payMonth, [], 0).estimatedSalary).toBe(5_000_00);
});

test('counts a fixed salary without any records', () => {
  const payMonth = buildPayMonth({ revisions: [buildRevision({ mode: 'fixed' })] });

  expect(calculateMonthBalance(payMonth, [], 0).estimatedSalary).toBe(26_000_00);
});

test('counts no salary for a period that has not started', () => {
  const payMonth = buildPayMonth({
    today: '2026-08-31',
    revisions: [buildRevision({ mode: 'fixed' })],
  });

  expect(calculateMonthBalance(payMonth, [], 0).estimatedSalary).toBeNull();
});

test('never adds a stored salaryEstimate entry', () => {
  const entries = [buildIncomeEntry({ source: 'salaryEstimate' })];

  expect(calculateMonthBalance(buildPayMonth(), entries, 0).incomeTotal).toBe(0);
});

test('ignores the income entries of other months', () => {
  const entries = [buildIncomeEntry({ month: '2026-08' })];

  expect(calculateMonthBalance(buildPayMonth(), entries, 0).incomeTotal).toBe(0);
});
