import {
  buildAdjustment,
  buildAttendance,
  buildAttendanceDay,
  buildPayComponent,
  buildPayslip,
  buildSalaryInput,
  buildSalaryProfile,
} from '../../../test/builders';
import * as salaryEngine from '../salary/calculateSalary';
import { explainPayslipDifference } from './explainPayslipDifference';

/** By default 26 present days at 1,000 a day. */
function buildInput({ profile, attendance = buildAttendance({ present: 26 }), ...overrides } = {}) {
  return buildSalaryInput({ profile: buildSalaryProfile(profile), attendance, ...overrides });
}

function listCauseGroups(input, figures) {
  return explainPayslipDifference(input, buildPayslip(figures)).causeGroups;
}

function buildOvertimeAttendance(otHours) {
  const [firstDay, ...otherDays] = buildAttendance({ present: 26 });
  return [{ ...firstDay, otHours }, ...otherDays];
}

afterEach(() => jest.restoreAllMocks());

describe('outcome', () => {
  test.each([
    [26_000_00, 'match', 0],
    [26_001_00, 'match', 1_00],
    [26_001_01, 'higher', 1_01],
    [25_998_99, 'lower', -1_01],
  ])('a net of %i is %s', (net, outcome, netDifference) => {
    expect(explainPayslipDifference(buildInput(), buildPayslip({ net }))).toMatchObject({
      outcome,
      netDifference,
    });
  });

  test('reports a differing line beside a matching net', () => {
    const payslip = buildPayslip({ net: 26_000_00, earnedBasic: 13_000_00 });

    expect(explainPayslipDifference(buildInput(), payslip).outcome).toBe('linesDiffer');
  });

  test('gives no cause for an equal payslip', () => {
    expect(listCauseGroups(buildInput(), { net: 26_000_00 })).toEqual([]);
  });

  test('gives no cause when none fits', () => {
    expect(listCauseGroups(buildInput(), { net: 25_123_00 })).toEqual([]);
  });
});

describe('days', () => {
  test.each([
    [24_000_00, -2],
    [25_500_00, -0.5],
    [27_500_00, 1.5],
  ])('a net of %i equals %d days', (net, dayCount) => {
    expect(listCauseGroups(buildInput(), { net })).toEqual([
      [{ type: 'days', dayCount, recordedDayCount: 26 }],
    ]);
  });

  test('includes the effect of a day on percent allowances and PF', () => {
    const input = buildInput({
      profile: { pfEnabled: true },
      components: [buildPayComponent({ percent: 20 })],
    });

    expect(listCauseGroups(input, { net: 27_000_00 })).toMatchObject([
      [{ type: 'days', dayCount: -1 }],
    ]);
  });

  test('finds days that take gross below the ESIC limit', () => {
    const input = buildInput({ profile: { esicEnabled: true, esicGrossLimit: 21_000_00 } });

    expect(listCauseGroups(input, { net: 19_850_00 })).toMatchObject([
      [{ type: 'days', dayCount: -6 }],
    ]);
  });

  test('gives no days in fixed mode', () => {
    expect(listCauseGroups(buildInput({ profile: { mode: 'fixed' } }), { net: 25_000_00 })).toEqual(
      [],
    );
  });

  test('groups the unmarked days with the same number of days', () => {
    const input = buildInput({ attendance: buildAttendance({ present: 24 }) });

    expect(listCauseGroups(input, { net: 26_000_00 })).toMatchObject([
      [
        { type: 'unmarkedDays', dayCount: 2 },
        { type: 'days', dayCount: 2 },
      ],
    ]);
  });

  test('finds the remaining days of a running period', () => {
    const input = buildInput({ today: '2026-09-28', attendance: buildAttendance({ present: 23 }) });

    expect(listCauseGroups(input, { net: 26_000_00 })[0][0]).toEqual({ type: 'projection' });
  });

  test.each([
    [true, 24_000_00, -2],
    [false, 26_000_00, 2],
  ])('finds the opposite leave rule when paidLeave is %s', (paidLeave, net, dayCount) => {
    const input = buildInput({
      profile: { paidLeave },
      attendance: buildAttendance({ present: 24, leave: 2 }),
    });

    expect(listCauseGroups(input, { net })[0][0]).toEqual({ type: 'paidLeaveRule', dayCount });
  });

  test('treats leave marked as paid as unpaid, but not a holiday', () => {
    const attendance = [
      ...buildAttendance({ present: 24 }),
      buildAttendanceDay({ date: '2026-09-29', status: 'leave', leaveType: 'paid' }),
      buildAttendanceDay({ date: '2026-09-30', status: 'leave', leaveType: 'holiday' }),
    ];

    expect(listCauseGroups(buildInput({ attendance }), { net: 25_000_00 })[0][0]).toEqual({
      type: 'unpaidLeave',
      dayCount: -1,
    });
  });
});

describe('overtime', () => {
  test.each([
    [26_900_00, -4],
    [27_875_00, 2.5],
  ])('a net of %i equals %d hours', (net, hours) => {
    const input = buildInput({
      profile: { otRatePerHour: 150_00 },
      attendance: buildOvertimeAttendance(10),
    });

    expect(listCauseGroups(input, { net })).toEqual([
      [{ type: 'overtime', hours, recordedHours: 10, ratePerHour: 150_00 }],
    ]);
  });

  test('finds hours at the off-day rate', () => {
    const input = buildInput({ profile: { otRatePerHour: 150_00, offDayOtRatePerHour: 280_00 } });

    expect(listCauseGroups(input, { net: 26_560_00 })).toMatchObject([
      [{ type: 'offDayOvertime', hours: 2 }],
    ]);
  });

  test('picks the closest hours when several are within one unit', () => {
    const input = buildInput({ profile: { otRatePerHour: 1_00 } });

    expect(listCauseGroups(input, { net: 26_005_10 })).toMatchObject([
      [{ type: 'overtime', hours: 5 }],
    ]);
  });
});

describe('items', () => {
  test.each([
    ['an allowance that the payslip omits', { kind: 'allowance' }, 26_000_00, false],
    ['a deduction that the payslip omits', { kind: 'deduction' }, 26_000_00, false],
    ['an inactive allowance that the payslip pays', { active: false }, 26_730_00, true],
  ])('finds %s', (_description, fields, net, isEnabled) => {
    const input = buildInput({ components: [buildPayComponent({ amount: 730_00, ...fields })] });

    expect(listCauseGroups(input, { net })).toEqual([
      [{ type: 'component', id: 1, name: 'Travel', flag: 'active', isEnabled }],
    ]);
  });

  test('finds an adjustment that the payslip omits', () => {
    const input = buildInput({ adjustments: [buildAdjustment({ amount: 730_00 })] });

    expect(listCauseGroups(input, { net: 26_000_00 })).toEqual([
      [{ type: 'adjustment', id: 1, name: 'Bonus' }],
    ]);
  });

  test.each([
    ['pf', 22_880_00],
    ['esic', 25_805_00],
  ])('finds %s that the profile has switched off', (type, net) => {
    expect(listCauseGroups(buildInput(), { net })).toEqual([[{ type, isEnabled: true }]]);
  });
});

describe('rules', () => {
  const attendance = buildAttendance({ present: 19, absent: 7 });

  test('groups the day-rate bases that agree in a 30-day month', () => {
    expect(listCauseGroups(buildInput({ attendance }), { net: 19_933_00 })).toEqual([
      [
        { type: 'dayRateBasis', basis: 'calendarDays' },
        { type: 'dayRateBasis', basis: 'fixed30' },
      ],
    ]);
  });

  test('accepts payable days that include the off days of another basis', () => {
    const causeGroups = listCauseGroups(buildInput({ attendance }), {
      net: 19_933_00,
      payableDayCount: 23,
    });

    expect(causeGroups[0][0]).toEqual({ type: 'dayRateBasis', basis: 'calendarDays' });
  });

  test('finds another ESIC basis', () => {
    const input = buildInput({
      profile: { esicEnabled: true, esicGrossLimit: 21_000_00 },
      attendance,
    });

    expect(listCauseGroups(input, { net: 19_000_00 })[0]).toContainEqual({
      type: 'esicBasis',
      basis: 'fullMonthWage',
    });
  });

  test('finds a prorated allowance', () => {
    const input = buildInput({ components: [buildPayComponent({ amount: 2_600_00 })], attendance });

    expect(listCauseGroups(input, { net: 20_900_00 })).toMatchObject([
      [{ flag: 'prorated', isEnabled: true }],
    ]);
  });

  test('finds an allowance in the PF wage', () => {
    const input = buildInput({ profile: { pfEnabled: true }, components: [buildPayComponent()] });

    expect(listCauseGroups(input, { net: 23_760_00 })).toMatchObject([
      [{ flag: 'includedInPfWage', isEnabled: true }],
    ]);
  });
});

describe('rounding', () => {
  test('is the only cause of a difference within one unit', () => {
    expect(listCauseGroups(buildInput(), { net: 26_000_40 })).toEqual([[{ type: 'rounding' }]]);
  });

  test('names contribution rounding when it gives the exact net', () => {
    const input = buildInput({ profile: { basicMonthly: 20_020_00, esicEnabled: true } });

    expect(listCauseGroups(input, { net: 19_869_00 })).toEqual([
      [{ type: 'contributionRounding', isEnabled: true }],
    ]);
  });

  test('explains more than one unit when several lines are rounded', () => {
    const components = [1, 2, 3].map((id) => buildPayComponent({ id, amount: 100_50 }));

    expect(listCauseGroups(buildInput({ components }), { net: 26_303_00 })).toEqual([
      [{ type: 'rounding' }],
    ]);
  });
});

describe('several causes', () => {
  const input = buildInput({
    profile: { otRatePerHour: 100_00 },
    components: [buildPayComponent()],
    attendance: buildOvertimeAttendance(10),
  });
  const listTypes = (causeGroups) => causeGroups.flat().map(({ type }) => type);

  test('lists a named item before days, and days before hours', () => {
    expect(listTypes(listCauseGroups(input, { net: 27_000_00 }))).toEqual([
      'component',
      'days',
      'overtime',
    ]);
  });

  test.each([
    [{ payableDayCount: 25 }, ['days']],
    [{ earnedBasic: 26_000_00 }, ['component', 'overtime']],
    [{ otPay: 0 }, ['overtime']],
    [{ gross: 28_000_00 }, []],
    [{ pf: 500_00 }, []],
    [{ esic: 200_00 }, []],
  ])('the optional line %j leaves %j', (line, expectedTypes) => {
    expect(listTypes(listCauseGroups(input, { net: 27_000_00, ...line }))).toEqual(expectedTypes);
  });

  test('shows at most three groups', () => {
    const deduction = buildPayComponent({ id: 2, kind: 'deduction', active: false });

    const causeGroups = listCauseGroups(
      { ...input, components: [...input.components, deduction] },
      { net: 27_000_00 },
    );

    expect(listTypes(causeGroups)).toEqual(['component', 'component', 'days']);
  });

  test('leaves its input unchanged', () => {
    const serializedInput = JSON.stringify(input);

    listCauseGroups(input, { net: 27_000_00 });

    expect(JSON.stringify(input)).toBe(serializedInput);
  });

  test('searches all days and hours in at most 30 engine runs', () => {
    const calculateSalary = jest.spyOn(salaryEngine, 'calculateSalary');

    listCauseGroups(input, { net: 27_000_00 });

    expect(calculateSalary).toHaveBeenCalled();
    expect(calculateSalary.mock.calls.length).toBeLessThanOrEqual(30);
  });
});
