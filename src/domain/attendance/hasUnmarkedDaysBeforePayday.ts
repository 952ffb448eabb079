import type { IsoDate } from '../../models/fieldSchemas';
import { shiftDate } from '../dates/isoDates';
import type { PayMonth } from '../salary/summarizePayMonth';

/** A payslip usually arrives within this many days of its period's end. */
const PAYDAY_WINDOW_DAYS = 10;

/** False for a period without any attendance, in which the app was not in use. */
export function hasUnmarkedDaysBeforePayday(
  { period, attendance, counts }: PayMonth,
  today: IsoDate,
): boolean {
  const isRecent = today <= shiftDate(period.end, PAYDAY_WINDOW_DAYS);
  return isRecent && attendance.length > 0 && counts.unmarkedDayCount > 0;
}
