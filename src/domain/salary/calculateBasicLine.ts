import type { SalaryProfile } from '../../models/SalaryProfile';
import { scaleAmount } from '../money/scaleAmount';
import type { PaidFraction, SalaryLine } from './SalaryBreakdown';

export function calculateBasicLine(
  { mode, basicMonthly, dailyRate }: SalaryProfile,
  { paidDayCount, divisor }: PaidFraction,
): SalaryLine {
  switch (mode) {
    case 'monthly': {
      const amount = scaleAmount(basicMonthly, paidDayCount, divisor);
      return { type: 'monthlyBasic', basicMonthly, paidDayCount, divisor, amount };
    }
    case 'daily': {
      const amount = scaleAmount(dailyRate, paidDayCount);
      return { type: 'dailyBasic', dailyRate, payableDayCount: paidDayCount, amount };
    }
    case 'fixed':
      return { type: 'fixedBasic', amount: basicMonthly };
  }
}
