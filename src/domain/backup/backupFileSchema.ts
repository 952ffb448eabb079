import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod';
import { adjustmentSchema } from '../../models/Adjustment';
import { appSettingsSchema, DATE_FORMATS, DEFAULT_APP_SETTINGS } from '../../models/AppSettings';
import { attendanceDaySchema } from '../../models/AttendanceDay';
import { CATEGORY_ICONS, categorySchema } from '../../models/Category';
import { expenseSchema } from '../../models/Expense';
import {
  amountSchema,
  dateSchema,
  noteSchema,
  percentSchema,
  timestampSchema,
} from '../../models/fieldSchemas';
import { incomeEntrySchema } from '../../models/IncomeEntry';
import { payComponentSchema } from '../../models/PayComponent';
import { payslipSchema } from '../../models/Payslip';
import { reminderSettingSchema } from '../../models/ReminderSetting';
import { salaryProfileSchema } from '../../models/SalaryProfile';
import { getDateInMonth, getMonthOfDate } from '../dates/isoMonths';

// Each schema extends a model's schema. A default on each field that version 2 added is the whole
// migration from version 1. `catch` replaces an unknown value of a field that only affects display.

const FALLBACK_CATEGORY_COLOR = '#78716C';

/** Shifts the decimal point in the text, because `19.99 * 100` is not an integer. */
function toMinorUnits(decimal: number): number {
  return Number(`${decimal}e2`);
}

const amount = z.number().overwrite(toMinorUnits).pipe(amountSchema);
const optionalAmount = amount.nullable().default(null);
const note = noteSchema.nullable().default(null);
/** Converts other ISO 8601 forms, such as SQLite's, which has a space in place of the `T`. */
const timestamp = timestampSchema.or(
  z
    .string()
    .overwrite((text) => parseISO(text).toJSON())
    .pipe(timestampSchema),
);
const currency = appSettingsSchema.shape.currency.nullable().catch(null);

const profileFields = salaryProfileSchema.shape;
const profile = salaryProfileSchema.extend({
  currency,
  effectiveFrom: dateSchema.transform((date) => getDateInMonth(getMonthOfDate(date), 1)),
  basicMonthly: amount,
  dailyRate: amount,
  otRatePerHour: amount,
  pfWageCeiling: optionalAmount,
  esicGrossLimit: optionalAmount,
  offDayOtRatePerHour: optionalAmount,
  dayRateBasis: profileFields.dayRateBasis.default('workingDays'),
  alternateOffDayRule: profileFields.alternateOffDayRule.default(null),
  joinDate: profileFields.joinDate.default(null),
  offDayWorkPolicy: profileFields.offDayWorkPolicy.default('extraDay'),
  esicEligibilityBasis: profileFields.esicEligibilityBasis.default('earnedGross'),
  contributionRoundingEnabled: profileFields.contributionRoundingEnabled.default(false),
});

const [fixedComponentSchema, percentComponentSchema] = payComponentSchema.options;
const componentOptions = {
  prorated: z.boolean().default(false),
  includedInPfWage: z.boolean().default(false),
};
const component = z
  .discriminatedUnion('calc', [
    fixedComponentSchema.omit({ amount: true }).extend({ ...componentOptions, value: amount }),
    percentComponentSchema
      .omit({ percent: true })
      .extend({ ...componentOptions, value: percentSchema }),
  ])
  .transform(({ calc, value, ...fields }) =>
    calc === 'fixed' ? { ...fields, calc, amount: value } : { ...fields, calc, percent: value },
  );

const attendanceDay = attendanceDaySchema.extend({
  leaveType: attendanceDaySchema.shape.leaveType.default(null),
  note,
  updatedAt: timestamp,
});

const payslip = payslipSchema.extend({
  net: amount,
  payableDayCount: payslipSchema.shape.payableDayCount.default(null),
  earnedBasic: optionalAmount,
  otPay: optionalAmount,
  gross: optionalAmount,
  pf: optionalAmount,
  esic: optionalAmount,
});

const category = categorySchema
  .extend({
    color: categorySchema.shape.color.catch(FALLBACK_CATEGORY_COLOR),
    icon: categorySchema.shape.icon.nullable().catch(null),
  })
  .transform(({ icon, ...fields }) => ({
    ...fields,
    icon: icon ?? CATEGORY_ICONS.find((name) => name === fields.name.toLowerCase()) ?? 'other',
  }));

/** Other date libraries write the same patterns in upper case. */
function findDateFormat(pattern: string) {
  const format = DATE_FORMATS.find(
    (candidate) => candidate.toLowerCase() === pattern.toLowerCase(),
  );
  return format ?? DEFAULT_APP_SETTINGS.dateFormat;
}

const settingsFields = appSettingsSchema.shape;
const settings = appSettingsSchema.extend({
  currency,
  dateFormat: z.string().transform(findDateFormat).catch(DEFAULT_APP_SETTINGS.dateFormat),
  appearance: settingsFields.appearance.catch('system'),
  payCycleStartDay: settingsFields.payCycleStartDay.default(1),
  employeeName: settingsFields.employeeName.default(null),
  employerName: settingsFields.employerName.default(null),
});

export const backupFileSchema = z.object({
  exportedAt: timestamp,
  profile: profile.nullable().default(null),
  components: z.array(component),
  earlierRevisions: z.array(z.object({ profile, components: z.array(component) })).default([]),
  attendance: z.array(attendanceDay),
  adjustments: z.array(adjustmentSchema.extend({ amount })).default([]),
  payslips: z.array(payslip).default([]),
  expenses: z.array(expenseSchema.extend({ amount, note, createdAt: timestamp })),
  categories: z.array(category),
  income: z.array(incomeEntrySchema.extend({ amount, note })),
  reminder: reminderSettingSchema.nullable().default(null),
  settings,
});

/** A backup file whose values are valid, with amounts in minor units. */
export type BackupFile = z.output<typeof backupFileSchema>;
