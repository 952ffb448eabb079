import type { AttendanceDay } from '../../models/AttendanceDay';

type StatusChange = Pick<AttendanceDay, 'date' | 'status' | 'source' | 'updatedAt'>;

/** Overwrites a day's status, and keeps its overtime and note. */
export function applyStatus(
  existingDay: AttendanceDay | undefined,
  change: StatusChange,
): AttendanceDay {
  return {
    ...change,
    leaveType: change.status === 'leave' ? (existingDay?.leaveType ?? null) : null,
    otHours: existingDay?.otHours ?? 0,
    note: existingDay?.note ?? null,
  };
}
