import type { MinorUnits } from '../../models/fieldSchemas';
import type { PayComponent } from '../../models/PayComponent';
import type { SalaryProfile } from '../../models/SalaryProfile';
import { calculatePercentage } from '../money/scaleAmount';
import { sumAmounts } from '../money/sumAmounts';
import { calculateBasicLine } from './calculateBasicLine';
import { calculateComponentLines } from './calculateComponentLines';
import type { SalaryLine } from './SalaryBreakdown';

/** Basic and recurring allowances at full attendance. */
function calculateFullMonthWage(
  profile: SalaryProfile,
  allowances: PayComponent[],
  workingDayCount: number,
): MinorUnits {
  const fullAttendance = { paidDayCount: workingDayCount, divisor: workingDayCount };
  const basic = calculateBasicLine(profile, fullAttendance).amount;
  return basic + sumAmounts(calculateComponentLines(allowances, basic, fullAttendance));
}

export function calculateEsicLine(
  profile: SalaryProfile,
  gross: MinorUnits,
  allowances: PayComponent[],
  workingDayCount: number,
): SalaryLine {
  const { esicGrossLimit: limit, esicEligibilityBasis: basis } = profile;
  const eligibilityWage =
    basis === 'earnedGross' ? gross : calculateFullMonthWage(profile, allowances, workingDayCount);
  if (limit !== null && eligibilityWage > limit) {
    return { type: 'esicAboveLimit', basis, limit, amount: 0 };
  }

  const { esicPercent: percent, contributionRoundingEnabled: isRounded } = profile;
  const amount = calculatePercentage(gross, percent, isRounded ? 'nextUnit' : 'nearestMinorUnit');
  return { type: 'esic', percent, gross, isRounded, amount };
}
