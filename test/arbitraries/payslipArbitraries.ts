import fc from 'fast-check';
import { shiftDate } from '../../src/domain/dates/isoDates';
import { getPayPeriod } from '../../src/domain/dates/payPeriods';
import {
  DAY_RATE_BASES,
  ESIC_ELIGIBILITY_BASES,
  OFF_DAY_WORK_POLICIES,
} from '../../src/models/SalaryProfile';
import {
  buildAdjustment,
  buildPayComponent,
  buildSalaryInput,
  buildSalaryProfile,
} from '../builders';
import { listDays } from '../calculateWithCause';
import { payItemKind } from './fieldArbitraries';

const generateAmount = (min, max, step) =>
  fc.integer({ min: min / step, max: max / step }).map((count) => count * step * 100);
const generateHalves = (min, max) =>
  fc.integer({ min: min * 2, max: max * 2 }).map((count) => count / 2);
const generateWeighted = (...entries) =>
  fc.oneof(...entries.map(([weight, arbitrary]) => ({ weight, arbitrary })));

const profileArbitrary = fc
  .record({
    mode: fc.constantFrom('monthly', 'monthly', 'daily', 'fixed'),
    basicMonthly: generateAmount(9_000, 45_000, 500),
    dailyRate: generateAmount(300, 1_500, 50),
    otRatePerHour: generateAmount(0, 300, 10),
    offDayOtRatePerHour: fc.option(generateAmount(100, 500, 10), { freq: 2 }),
    weeklyOffs: fc.constantFrom([0], [0, 6], [5], []),
    paidLeave: fc.boolean(),
    dayRateBasis: fc.constantFrom(...DAY_RATE_BASES),
    offDayWorkPolicy: fc.constantFrom(...OFF_DAY_WORK_POLICIES),
    pfEnabled: fc.boolean(),
    pfWageCeiling: fc.constantFrom(null, 15_000_00),
    esicEnabled: fc.boolean(),
    esicGrossLimit: fc.constantFrom(null, 21_000_00, 21_000_00),
    esicEligibilityBasis: fc.constantFrom(...ESIC_ELIGIBILITY_BASES),
    contributionRoundingEnabled: fc.boolean(),
  })
  .map(buildSalaryProfile);

const componentFields = {
  kind: payItemKind,
  active: fc.constantFrom(true, true, true, false),
  prorated: fc.boolean(),
  includedInPfWage: fc.boolean(),
};
const componentArbitrary = fc.oneof(
  fc.record({ ...componentFields, amount: generateAmount(100, 3_000, 100) }),
  fc.record({ ...componentFields, percent: fc.integer({ min: 1, max: 20 }) }),
);

const otHours = generateWeighted([4, fc.constant(0)], [1, generateHalves(0.5, 4)]);
const generateMark = (status, leaveTypes = [null]) =>
  fc.record({ status: fc.constant(status), leaveType: fc.constantFrom(...leaveTypes), otHours });
const dayArbitrary = fc.record({
  workingDayMark: generateWeighted(
    [18, generateMark('present')],
    [2, generateMark('half')],
    [1, generateMark('absent')],
    [3, generateMark('leave', [null, null, 'paid', 'unpaid', 'holiday'])],
    [2, fc.constant(null)],
  ),
  offDayMark: generateWeighted([1, generateMark('present')], [5, fc.constant(null)]),
});

function buildMonth({ days, daysSinceEnd, components, adjustments, ...fields }) {
  const today = shiftDate(getPayPeriod(fields.month, fields.payCycleStartDay).end, daysSinceEnd);
  const input = buildSalaryInput({
    ...fields,
    today,
    components: components.map((component, id) => buildPayComponent({ ...component, id })),
    adjustments: adjustments.map((adjustment, id) =>
      buildAdjustment({ ...adjustment, id, month: fields.month }),
    ),
  });
  const attendance = listDays(input).flatMap(({ date, isOffDay, isFuture }, index) => {
    const mark = isOffDay ? days[index].offDayMark : days[index].workingDayMark;
    return mark && !isFuture ? { ...mark, date } : [];
  });
  return { ...input, attendance };
}

/** A `SalaryInput` with round amounts, which make coincidences between causes likely. */
export const monthArbitrary = fc
  .record({
    month: fc.constantFrom('2026-08', '2026-09', '2026-10', '2027-02', '2028-02'),
    payCycleStartDay: fc.constantFrom(1, 1, 26),
    daysSinceEnd: fc.integer({ min: -3, max: 10 }),
    profile: profileArbitrary,
    components: fc.array(componentArbitrary, { maxLength: 4 }),
    adjustments: fc.array(
      fc.record({ kind: payItemKind, amount: generateAmount(100, 5_000, 100) }),
      {
        maxLength: 2,
      },
    ),
    days: fc.array(dayArbitrary, { minLength: 31, maxLength: 31 }),
  })
  .map(buildMonth);

const isEnabled = fc.boolean();

/** The parameters that identify a cause of each type. */
export const CAUSE_PARAMETERS = {
  days: { dayCount: generateHalves(-6, 4) },
  unmarkedDays: {},
  projection: {},
  overtime: { hours: generateHalves(-8, 20) },
  offDayOvertime: { hours: generateHalves(-1, 10) },
  paidLeaveRule: {},
  unpaidLeave: {},
  adjustment: { id: fc.nat(1) },
  component: {
    id: fc.nat(1),
    flag: fc.constantFrom('active', 'prorated', 'includedInPfWage'),
    isEnabled,
  },
  pf: { isEnabled },
  esic: { isEnabled },
  dayRateBasis: { basis: fc.constantFrom(...DAY_RATE_BASES) },
  esicBasis: { basis: fc.constantFrom(...ESIC_ELIGIBILITY_BASES) },
  rounding: {},
  contributionRounding: { isEnabled },
};

/** These seldom move the net by more than one unit, so they are drawn more often. */
const CAUSE_WEIGHTS = { contributionRounding: 12, rounding: 4, esicBasis: 6 };

export const causeArbitrary = generateWeighted(
  ...Object.entries(CAUSE_PARAMETERS).map(([type, parameters]) => [
    CAUSE_WEIGHTS[type] ?? 1,
    fc.record({ type: fc.constant(type), ...parameters }),
  ]),
);
