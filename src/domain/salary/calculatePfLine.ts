import type { MinorUnits } from '../../models/fieldSchemas';
import type { SalaryProfile } from '../../models/SalaryProfile';
import { calculatePercentage } from '../money/scaleAmount';
import type { SalaryLine } from './SalaryBreakdown';

export function calculatePfLine(profile: SalaryProfile, uncappedWage: MinorUnits): SalaryLine {
  const { pfPercent: percent, pfWageCeiling, contributionRoundingEnabled: isRounded } = profile;
  const wage = Math.min(uncappedWage, pfWageCeiling ?? uncappedWage);
  const amount = calculatePercentage(wage, percent, isRounded ? 'nearestUnit' : 'nearestMinorUnit');
  return { type: 'pf', percent, wage, isCapped: wage < uncappedWage, isRounded, amount };
}
