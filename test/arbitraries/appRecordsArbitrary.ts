import fc from 'fast-check';
import { APPEARANCES, DATE_FORMATS } from '../../src/models/AppSettings';
import { ATTENDANCE_STATUSES, LEAVE_TYPES } from '../../src/models/AttendanceDay';
import { CATEGORY_ICONS } from '../../src/models/Category';
import { LANGUAGES } from '../../src/models/Language';
import { createProfileArbitrary } from './createProfileArbitrary';
import { amount, payItemKind, percent, WEEKDAYS } from './fieldArbitraries';

const id = fc.nat();
const timestamp = fc
  .date({ min: new Date('1990-01-01'), max: new Date('2090-01-01'), noInvalidDate: true })
  .map((instant) => instant.toISOString());
const date = timestamp.map((text) => text.slice(0, 10));
const month = timestamp.map((text) => text.slice(0, 7));
const text = fc.oneof(
  fc.string({ unit: 'grapheme-composite', maxLength: 15 }),
  fc.string({ unit: fc.constantFrom('"', "'", '\\', '\n', '\t', ' ', ';', '?', '<', '😀') }),
);
const name = text.map((value) => value.trim()).filter((value) => value !== '');
const note = fc.option(text);

/** Unique in `key` and sorted by it, as the repository lists them. */
function createListArbitrary(item, key, minLength = 0) {
  return fc
    .uniqueArray(item, { selector: (record) => record[key], minLength })
    .map((records) => [...records].sort((first, second) => (first[key] < second[key] ? -1 : 1)));
}

const componentFields = {
  id,
  kind: payItemKind,
  name,
  active: fc.boolean(),
  prorated: fc.boolean(),
  includedInPfWage: fc.boolean(),
};
const component = fc.oneof(
  fc.record({ ...componentFields, calc: fc.constant('fixed'), amount }),
  fc.record({ ...componentFields, calc: fc.constant('percentBasic'), percent }),
);

const revision = fc.record({
  effectiveFrom: month.map((value) => `${value}-01`),
  components: fc
    .uniqueArray(component, { selector: (record) => record.id })
    .map((records) => records.map((record, sort) => ({ ...record, sort }))),
  profile: createProfileArbitrary(date),
});

const attendanceDay = fc.record({
  date,
  status: fc.constantFrom(...ATTENDANCE_STATUSES),
  leaveType: fc.option(fc.constantFrom(...LEAVE_TYPES)),
  otHours: fc.nat(48).map((halfHours) => halfHours / 2),
  note,
  source: fc.constantFrom('app', 'notification'),
  updatedAt: timestamp,
});

const payslip = fc.record({
  month,
  net: amount,
  payableDayCount: fc.option(fc.nat(62_00).map((hundredths) => hundredths / 100)),
  earnedBasic: fc.option(amount),
  otPay: fc.option(amount),
  gross: fc.option(amount),
  pf: fc.option(amount),
  esic: fc.option(amount),
});

const category = fc.record({
  id,
  name,
  color: fc.stringMatching(/^#[0-9a-fA-F]{6}$/),
  icon: fc.constantFrom(...CATEGORY_ICONS),
  archived: fc.boolean(),
});

const settings = fc.record({
  language: fc.constantFrom(...LANGUAGES),
  currency: fc.constantFrom('₹', 'R$', 'ر.س', 'CHF'),
  dateFormat: fc.constantFrom(...DATE_FORMATS),
  appearance: fc.constantFrom(...APPEARANCES),
  analyticsEnabled: fc.boolean(),
  payCycleStartDay: fc.integer({ min: 1, max: 28 }),
  employeeName: fc.option(name),
  employerName: fc.option(name),
});

const time = timestamp.map((value) => value.slice(11, 16));
const reminder = fc.record({ enabled: fc.boolean(), time, weekdays: fc.subarray(WEEKDAYS) });
const adjustment = fc.record({ id, month, kind: payItemKind, name, amount });
const incomeSource = fc.constantFrom('manual', 'salaryEstimate');
const incomeEntry = fc.record({ id, month, source: incomeSource, amount, note });
const expenseKind = fc.constantFrom('personal', 'work');
const expenseFields = { id, amount, date, kind: expenseKind, note, createdAt: timestamp };

/** Any data that the app can store. */
export const appRecordsArbitrary = createListArbitrary(category, 'id', 1).chain((categories) => {
  const categoryId = fc.constantFrom(...categories.map((record) => record.id));
  return fc.record({
    settings,
    reminder: fc.option(reminder),
    revisions: createListArbitrary(revision, 'effectiveFrom'),
    attendance: createListArbitrary(attendanceDay, 'date'),
    adjustments: createListArbitrary(adjustment, 'id'),
    payslips: createListArbitrary(payslip, 'month'),
    categories: fc.constant(categories),
    expenses: createListArbitrary(fc.record({ ...expenseFields, categoryId }), 'id'),
    income: createListArbitrary(incomeEntry, 'id'),
  });
});
