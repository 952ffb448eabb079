import { groupBy } from '../../domain/collections/groupBy';
import { listMonths } from '../../domain/dates/isoMonths';
import { getPayMonthOfDate, getPayPeriod } from '../../domain/dates/payPeriods';
import type { PayMonthRecords } from '../../domain/salary/summarizePayMonth';
import type { IsoMonth } from '../../models/fieldSchemas';
import type { Tables } from '../../services/Repository';

/** The records of each pay month from `firstMonth` through `lastMonth`, in three queries. */
export async function readPayMonths(
  tables: Tables,
  firstMonth: IsoMonth,
  lastMonth: IsoMonth,
  payCycleStartDay: number,
): Promise<PayMonthRecords[]> {
  const { start } = getPayPeriod(firstMonth, payCycleStartDay);
  const { end } = getPayPeriod(lastMonth, payCycleStartDay);
  const attendance = await tables.attendance.listBetween(start, end);
  const adjustments = await tables.adjustments.listBetween(firstMonth, lastMonth);
  const payslips = await tables.payslips.listBetween(firstMonth, lastMonth);

  const attendanceByMonth = groupBy(attendance, (day) =>
    getPayMonthOfDate(day.date, payCycleStartDay),
  );
  const adjustmentsByMonth = groupBy(adjustments, (adjustment) => adjustment.month);
  return listMonths(firstMonth, lastMonth).map((month) => ({
    month,
    attendance: attendanceByMonth.get(month) ?? [],
    adjustments: adjustmentsByMonth.get(month) ?? [],
    payslip: payslips.find((payslip) => payslip.month === month) ?? null,
  }));
}
