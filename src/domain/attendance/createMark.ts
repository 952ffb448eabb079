import type { AttendanceMark, AttendanceStatus } from '../../models/AttendanceDay';
import type { IsoDate } from '../../models/fieldSchemas';

/** A mark without a leave type or overtime. */
export function createMark(date: IsoDate, status: AttendanceStatus): AttendanceMark {
  return { date, status, leaveType: null, otHours: 0 };
}
