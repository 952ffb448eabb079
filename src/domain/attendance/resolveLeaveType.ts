import type { AttendanceDay } from '../../models/AttendanceDay';

export type LeaveType = NonNullable<AttendanceDay['leaveType']>;

/** A null `leaveType` follows the profile's `paidLeave`. */
export function resolveLeaveType(leaveType: LeaveType | null, paidLeave: boolean): LeaveType {
  return leaveType ?? (paidLeave ? 'paid' : 'unpaid');
}
