import { DAYS_PER_WEEK } from '../dates/isoDates';
import type { ClassifiedDay } from './classifyDays';

/** Rows of seven that start on `firstWeekday`, padded with null. `days` must be consecutive. */
export function groupDaysIntoWeeks<Day extends Pick<ClassifiedDay, 'weekday'>>(
  days: readonly Day[],
  firstWeekday: number,
): (Day | null)[][] {
  const [firstDay] = days;
  if (!firstDay) return [];

  const leadingCellCount = (firstDay.weekday - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingCellCount + days.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_cell, columnIndex) =>
        days[weekIndex * DAYS_PER_WEEK + columnIndex - leadingCellCount] ?? null,
    ),
  );
}
