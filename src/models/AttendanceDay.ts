import * as z from 'zod';
import { dateSchema, noteSchema, timestampSchema } from './fieldSchemas';

export const ATTENDANCE_STATUSES = ['present', 'absent', 'half', 'leave'] as const;
export const LEAVE_TYPES = ['paid', 'unpaid', 'holiday'] as const;
export const MAX_OT_HOURS = 24;
export const OT_HOUR_STEP = 0.5;

export const attendanceDaySchema = z.object({
  date: dateSchema,
  status: z.enum(ATTENDANCE_STATUSES),
  /** Null for every status but leave. On a leave day, null follows the profile's `paidLeave`. */
  leaveType: z.enum(LEAVE_TYPES).nullable(),
  otHours: z.number().min(0).max(MAX_OT_HOURS).multipleOf(OT_HOUR_STEP),
  note: noteSchema.nullable(),
  source: z.enum(['app', 'notification']),
  updatedAt: timestampSchema,
});

export type AttendanceDay = z.infer<typeof attendanceDaySchema>;
export type AttendanceStatus = AttendanceDay['status'];

/** The fields of a day that affect pay. */
export type AttendanceMark = Pick<AttendanceDay, 'date' | 'status' | 'leaveType' | 'otHours'>;
