import type { IsoMonth } from '../../models/fieldSchemas';
import { shiftMonth } from './isoMonths';

interface MonthRange {
  firstMonth: IsoMonth;
  lastMonth: IsoMonth;
}

/** The fewest ranges that cover exactly `months`, which may repeat and be in any order. */
export function mergeConsecutiveMonths(months: IsoMonth[]): MonthRange[] {
  const ranges: MonthRange[] = [];
  for (const month of [...months].sort()) {
    const range = ranges.at(-1);
    if (range && month <= shiftMonth(range.lastMonth, 1)) range.lastMonth = month;
    else ranges.push({ firstMonth: month, lastMonth: month });
  }
  return ranges;
}
