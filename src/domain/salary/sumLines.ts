import type { MinorUnits } from '../../models/fieldSchemas';
import { sumBy } from '../collections/sumBy';
import type { SalaryLine } from './SalaryBreakdown';

export function sumLines(lines: SalaryLine[]): MinorUnits {
  return sumBy(lines, (line) => line.amount);
}
