import type { AttendanceMark } from '../../models/AttendanceDay';
import type { ClassifiedDay } from '../attendance/classifyDays';
import { createMark } from '../attendance/createMark';
import { listUnmarkedDates } from '../attendance/listUnmarkedDates';
import { calculateSalary } from '../salary/calculateSalary';
import { projectSalary } from '../salary/projectSalary';
import type { SalaryInput } from '../salary/SalaryInput';
import type { Candidate } from './PayslipCause';
import { recalculateWithProfile } from './recalculateWithProfile';

/** A payslip that is issued before the period ends pays the remaining days in advance. */
function assumeProjection(input: SalaryInput, days: ClassifiedDay[]): Candidate | null {
  if (days.every((day) => day.date < input.today)) return null;
  return { cause: { type: 'projection' }, breakdown: projectSalary(input) };
}

function assumeUnmarkedDaysWorked(input: SalaryInput, days: ClassifiedDay[]): Candidate | null {
  const marks = listUnmarkedDates(days).map((date) => createMark(date, 'present'));
  if (marks.length === 0) return null;
  return {
    cause: { type: 'unmarkedDays', dayCount: marks.length },
    breakdown: calculateSalary({ ...input, attendance: [...input.attendance, ...marks] }),
  };
}

function assumeOppositeLeaveRule(input: SalaryInput, leaveDays: ClassifiedDay[]): Candidate | null {
  const dayCount = leaveDays.filter((day) => day.record?.leaveType === null).length;
  if (dayCount === 0) return null;
  const paidLeave = !input.profile.paidLeave;
  return {
    cause: { type: 'paidLeaveRule', dayCount: paidLeave ? dayCount : -dayCount },
    breakdown: recalculateWithProfile(input, { paidLeave }),
  };
}

/** Includes leave that was marked as paid, which the profile's rule does not affect. */
function assumeAllLeaveUnpaid(input: SalaryInput, leaveDays: ClassifiedDay[]): Candidate | null {
  if (!leaveDays.some((day) => day.record?.leaveType === 'paid')) return null;
  const paidDates = leaveDays
    .filter((day) => day.payableFraction > 0 && day.record?.leaveType !== 'holiday')
    .map((day) => day.date);
  const attendance = input.attendance.map((mark): AttendanceMark =>
    paidDates.includes(mark.date) ? { ...mark, leaveType: 'unpaid' } : mark,
  );
  return {
    cause: { type: 'unpaidLeave', dayCount: -paidDates.length },
    breakdown: calculateSalary({ ...input, attendance }),
  };
}

/** Causes that count one kind of day differently. */
export function listAttendanceCandidates(input: SalaryInput, days: ClassifiedDay[]): Candidate[] {
  const leaveDays = days.filter((day) => day.record?.status === 'leave' && !day.isOffDay);
  return [
    assumeProjection(input, days),
    assumeUnmarkedDaysWorked(input, days),
    assumeOppositeLeaveRule(input, leaveDays),
    assumeAllLeaveUnpaid(input, leaveDays),
  ].filter((candidate) => candidate !== null);
}
