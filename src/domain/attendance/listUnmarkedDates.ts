import type { IsoDate } from '../../models/fieldSchemas';
import type { ClassifiedDay } from './classifyDays';

export function listUnmarkedDates(days: readonly ClassifiedDay[]): IsoDate[] {
  return days.filter((day) => day.isUnmarked).map((day) => day.date);
}
