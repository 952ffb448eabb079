import type { AttendanceMark } from '../../models/AttendanceDay';
import type { MinorUnits } from '../../models/fieldSchemas';
import { calculateSalary } from './calculateSalary';
import type { SalaryInput } from './SalaryInput';

export interface DayEarnings {
  earnedBasic: MinorUnits;
  otPay: MinorUnits;
}

/** The period's pay with `mark` minus its pay with no record on that date. */
export function calculateDayEarnings(input: SalaryInput, mark: AttendanceMark): DayEarnings {
  const otherMarks = input.attendance.filter(({ date }) => date !== mark.date);
  const withoutDay = calculateSalary({ ...input, attendance: otherMarks });
  const withDay = calculateSalary({ ...input, attendance: [...otherMarks, mark] });
  return {
    earnedBasic: withDay.earnedBasic - withoutDay.earnedBasic,
    otPay: withDay.otPay - withoutDay.otPay,
  };
}
