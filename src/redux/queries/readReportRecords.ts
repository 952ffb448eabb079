import { getPayMonthOfDate } from '../../domain/dates/payPeriods';
import { clipPayMonth } from '../../domain/reports/clipPayMonth';
import type { EstimatedPayMonth, ReportRecords } from '../../domain/reports/ReportRecords';
import {
  summarizePayMonth,
  type PayContext,
  type PayMonth,
} from '../../domain/salary/summarizePayMonth';
import type { DateRange } from '../../models/fieldSchemas';
import type { ReportSubject } from '../../models/ReportRequest';
import type { Tables } from '../../services/Repository';
import { readPayMonths } from './readPayMonths';

async function readTouchedPayMonths(tables: Tables, range: DateRange, context: PayContext) {
  const { payCycleStartDay } = context;
  const firstMonth = getPayMonthOfDate(range.start, payCycleStartDay);
  const lastMonth = getPayMonthOfDate(range.end, payCycleStartDay);
  const payMonths = await readPayMonths(tables, firstMonth, lastMonth, payCycleStartDay);
  return payMonths.map((records) => summarizePayMonth(records, context));
}

function hasEstimate(payMonth: PayMonth): payMonth is EstimatedPayMonth {
  return payMonth.estimate !== null;
}

/** The records of one report. They can span years, so they stay out of the store. */
export async function readReportRecords(
  tables: Tables,
  subject: ReportSubject,
  range: DateRange,
  context: PayContext,
): Promise<ReportRecords> {
  if (subject === 'expenses') {
    const expenses = await tables.expenses.listBetween(range.start, range.end);
    return { subject, range, expenses, categories: await tables.categories.listAll() };
  }
  const payMonths = await readTouchedPayMonths(tables, range, context);
  if (subject === 'salary') return { subject, payMonths: payMonths.filter(hasEstimate) };
  return {
    subject,
    payMonths: payMonths.map((payMonth) => clipPayMonth(payMonth, range, context.today)),
  };
}
