import {
  ATTENDANCE_STATUSES,
  type AttendanceMark,
  type AttendanceStatus,
} from '../../models/AttendanceDay';
import type { IsoDate } from '../../models/fieldSchemas';

export function listAllowedStatuses(isFuture: boolean): readonly AttendanceStatus[] {
  return isFuture ? ['leave'] : ATTENDANCE_STATUSES;
}

/** A date after `today` takes only leave, and no overtime. */
export function assertMarkAllowed({ date, status, otHours }: AttendanceMark, today: IsoDate): void {
  const isFuture = date > today;
  if (!listAllowedStatuses(isFuture).includes(status)) {
    throw new RangeError('status must be leave when date is after today');
  }
  if (isFuture && otHours > 0) throw new RangeError('otHours must be 0 when date is after today');
}
