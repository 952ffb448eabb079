import { getWeekday } from '../src/domain/dates/isoDates';
import { getMonthRange, listDates } from '../src/domain/dates/isoMonths';
import { DEFAULT_APP_SETTINGS } from '../src/models/AppSettings';
import { DEFAULT_SALARY_PROFILE } from '../src/models/SalaryProfile';

// The defaults describe September 2026: 30 days from a Tuesday, 26 of them working days.

export function buildSalaryProfile(overrides) {
  return { ...DEFAULT_SALARY_PROFILE, basicMonthly: 26_000_00, ...overrides };
}

export function buildPayComponent(overrides) {
  const value =
    overrides?.percent === undefined
      ? { calc: 'fixed', amount: 1_000_00 }
      : { calc: 'percentBasic' };
  const flags = { active: true, prorated: false, includedInPfWage: false };
  return { id: 1, sort: 0, kind: 'allowance', name: 'Travel', ...flags, ...value, ...overrides };
}

/** Takes profile fields beside `effectiveFrom` and `components`. */
export function buildRevision({ effectiveFrom = '2026-09-01', components = [], ...profile } = {}) {
  return { effectiveFrom, profile: buildSalaryProfile(profile), components };
}

export function buildAdjustment(overrides) {
  return {
    id: 1,
    month: '2026-09',
    kind: 'allowance',
    name: 'Bonus',
    amount: 5_000_00,
    ...overrides,
  };
}

export function buildAttendanceDay(overrides) {
  return {
    date: '2026-09-01',
    status: 'present',
    leaveType: null,
    otHours: 0,
    note: null,
    source: 'app',
    updatedAt: '2026-09-01T10:00:00.000Z',
    ...overrides,
  };
}

/** Marks the first Mondays to Saturdays of `month`, as in `{ present: 20, half: 2 }`. */
export function buildAttendance(dayCountsByStatus, month = '2026-09') {
  const workingDates = listDates(getMonthRange(month)).filter((date) => getWeekday(date) !== 0);
  return Object.entries(dayCountsByStatus)
    .flatMap(([status, dayCount]) => Array(dayCount).fill(status))
    .map((status, index) => buildAttendanceDay({ date: workingDates[index], status }));
}

export function buildSalaryInput(overrides) {
  return {
    month: '2026-09',
    today: '2026-10-15',
    payCycleStartDay: 1,
    profile: buildSalaryProfile(),
    components: [],
    adjustments: [],
    attendance: [],
    ...overrides,
  };
}

export function buildPayslip(overrides) {
  return {
    month: '2026-09',
    net: 26_000_00,
    payableDayCount: null,
    earnedBasic: null,
    otPay: null,
    gross: null,
    pf: null,
    esic: null,
    ...overrides,
  };
}

export function buildCategory(overrides) {
  return { id: 1, name: 'Food', color: '#16A34A', icon: 'food', archived: false, ...overrides };
}

export function buildExpense(overrides) {
  return {
    id: 1,
    amount: 100_00,
    categoryId: 1,
    date: '2026-09-10',
    kind: 'personal',
    note: null,
    createdAt: '2026-09-10T10:00:00.000Z',
    ...overrides,
  };
}

export function buildIncomeEntry(overrides) {
  return { id: 1, month: '2026-09', source: 'manual', amount: 2_500_00, note: null, ...overrides };
}

export function buildAppRecords({ settings, ...overrides } = {}) {
  return {
    settings: { ...DEFAULT_APP_SETTINGS, ...settings },
    reminder: null,
    revisions: [],
    attendance: [],
    adjustments: [],
    payslips: [],
    categories: [buildCategory()],
    expenses: [],
    income: [],
    ...overrides,
  };
}
