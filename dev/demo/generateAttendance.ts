import { getWeekday } from '../../src/domain/dates/isoDates';
import type { AttendanceDay } from '../../src/models/AttendanceDay';
import type { IsoDate } from '../../src/models/fieldSchemas';
import type { Random } from './createRandom';

const HOLIDAYS: Record<string, string> = {
  '01-26': 'Republic Day',
  '08-15': 'Independence Day',
  '10-02': 'Gandhi Jayanti',
  '12-25': 'Christmas',
};
const OVERTIME_NOTES = [
  null,
  'Month-end dispatch',
  'Stock count',
  'Covered the late shift',
] as const;

function generateDayDetails(date: IsoDate, random: Random): Partial<AttendanceDay> {
  const holiday = HOLIDAYS[date.slice(5)];
  if (holiday) return { status: 'leave', leaveType: 'holiday', note: holiday };
  if (getWeekday(date) === 0) return { status: 'leave' };

  const percentile = random.getInteger(1, 100);
  if (percentile <= 4) return { status: 'absent' };
  if (percentile <= 9) return { status: 'half' };
  if (percentile <= 13) return { status: 'leave', leaveType: 'paid' };
  if (percentile <= 30)
    return { otHours: random.getInteger(2, 7) / 2, note: random.pickItem(OVERTIME_NOTES) };
  return {};
}

export function generateAttendance(dates: IsoDate[], random: Random): AttendanceDay[] {
  return dates.map((date) => ({
    date,
    status: 'present',
    leaveType: null,
    otHours: 0,
    note: null,
    source: 'app',
    updatedAt: `${date}T13:30:00.000Z`,
    ...generateDayDetails(date, random),
  }));
}
