import type { SalaryProfile } from '../../models/SalaryProfile';
import { listWeekdays } from '../dates/isoDates';

const SUNDAY = 0;
const SATURDAY = 6;

export function isAlternateOffOnWeeklyOff({
  weeklyOffs,
  alternateOffDayRule,
}: Pick<SalaryProfile, 'weeklyOffs' | 'alternateOffDayRule'>): boolean {
  return alternateOffDayRule !== null && weeklyOffs.includes(alternateOffDayRule.weekday);
}

/** The 2nd and 4th Saturday, or the last weekday before it that is not in `weeklyOffs`. */
export function suggestAlternateOffDayRule(weeklyOffs: number[]) {
  const weekday = listWeekdays(SUNDAY).findLast((option) => !weeklyOffs.includes(option));
  return { weekday: weekday ?? SATURDAY, occurrences: [2, 4] };
}
