import type { AppRecords } from '../../models/AppRecords';
import { MINOR_UNITS_PER_UNIT, type MinorUnits } from '../../models/fieldSchemas';
import type { PayComponent } from '../../models/PayComponent';
import type { Payslip } from '../../models/Payslip';
import type { SalaryProfile } from '../../models/SalaryProfile';
import { BACKUP_APP_KEY, BACKUP_SCHEMA_VERSION } from './backupFormat';

/** An amount has at most 10 digits, so the quotient prints as its exact decimal. */
function toDecimal(amount: MinorUnits | null): number | null {
  return amount === null ? null : amount / MINOR_UNITS_PER_UNIT;
}

function encodeAmountRecord(record: { amount: MinorUnits }) {
  return { ...record, amount: toDecimal(record.amount) };
}

function encodeProfile(profile: SalaryProfile) {
  return {
    ...profile,
    basicMonthly: toDecimal(profile.basicMonthly),
    dailyRate: toDecimal(profile.dailyRate),
    otRatePerHour: toDecimal(profile.otRatePerHour),
    pfWageCeiling: toDecimal(profile.pfWageCeiling),
    esicGrossLimit: toDecimal(profile.esicGrossLimit),
    offDayOtRatePerHour: toDecimal(profile.offDayOtRatePerHour),
  };
}

function encodeComponent(component: PayComponent) {
  if (component.calc === 'fixed') {
    const { amount, ...fields } = component;
    return { ...fields, value: toDecimal(amount) };
  }
  const { percent, ...fields } = component;
  return { ...fields, value: percent };
}

function encodePayslip(payslip: Payslip) {
  return {
    ...payslip,
    net: toDecimal(payslip.net),
    earnedBasic: toDecimal(payslip.earnedBasic),
    otPay: toDecimal(payslip.otPay),
    gross: toDecimal(payslip.gross),
    pf: toDecimal(payslip.pf),
    esic: toDecimal(payslip.esic),
  };
}

/** The JSON text of a backup file. `records.revisions` must be in chronological order. */
export function serializeBackup(records: AppRecords, exportedAt: Date): string {
  const { currency } = records.settings;
  const revisions = records.revisions.map(({ effectiveFrom, profile, components }, index) => ({
    profile: { id: index + 1, ...encodeProfile(profile), currency, effectiveFrom },
    components: components.map(encodeComponent),
  }));

  return JSON.stringify({
    app: BACKUP_APP_KEY,
    schemaVersion: BACKUP_SCHEMA_VERSION,
    exportedAt: exportedAt.toISOString(),
    ...(revisions.at(-1) ?? { profile: null, components: [] }),
    earlierRevisions: revisions.slice(0, -1),
    attendance: records.attendance,
    adjustments: records.adjustments.map(encodeAmountRecord),
    payslips: records.payslips.map(encodePayslip),
    expenses: records.expenses.map(encodeAmountRecord),
    categories: records.categories,
    income: records.income.map(encodeAmountRecord),
    reminder: records.reminder,
    settings: { ...records.settings, schemaVersion: BACKUP_SCHEMA_VERSION },
  });
}
