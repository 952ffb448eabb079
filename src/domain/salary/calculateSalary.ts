import type { PayItemKind } from '../../models/PayComponent';
import { classifyDays } from '../attendance/classifyDays';
import { countDays } from '../attendance/countDays';
import { getPayPeriod } from '../dates/payPeriods';
import { sumAmounts } from '../money/sumAmounts';
import { calculateBasicLine } from './calculateBasicLine';
import { calculateComponentLines } from './calculateComponentLines';
import { calculateEsicLine } from './calculateEsicLine';
import { calculateOvertimeLines } from './calculateOvertimeLines';
import { calculatePaidFraction } from './calculatePaidFraction';
import { calculatePfLine } from './calculatePfLine';
import type { SalaryBreakdown, SalaryLine } from './SalaryBreakdown';
import type { SalaryInput } from './SalaryInput';

function listAdjustmentLines(input: SalaryInput, kind: PayItemKind): SalaryLine[] {
  return input.adjustments
    .filter((adjustment) => adjustment.month === input.month && adjustment.kind === kind)
    .sort((first, second) => first.id - second.id)
    .map(({ id, name, amount }) => ({ type: 'adjustment', id, name, amount }));
}

/** Each line is rounded once, and every total is a sum of lines. See docs/pay-estimate.md. */
export function calculateSalary(input: SalaryInput): SalaryBreakdown {
  const { profile, components } = input;
  const allowances = components.filter((component) => component.kind === 'allowance');
  const deductions = components.filter((component) => component.kind === 'deduction');

  const period = getPayPeriod(input.month, input.payCycleStartDay);
  const days = classifyDays(period, input.attendance, profile, input.today);
  const counts = countDays(days);
  const paidFraction = calculatePaidFraction(profile, counts);

  const basicLine = calculateBasicLine(profile, paidFraction);
  const earnedBasic = basicLine.amount;
  const allowanceLines = [
    ...calculateComponentLines(allowances, earnedBasic, paidFraction),
    ...listAdjustmentLines(input, 'allowance'),
  ];
  const overtimeLines = calculateOvertimeLines(profile, days);
  const earningLines = [basicLine, ...allowanceLines, ...overtimeLines];
  const gross = sumAmounts(earningLines);

  const pfAllowances = allowances.filter((allowance) => allowance.includedInPfWage);
  const pfWage =
    earnedBasic + sumAmounts(calculateComponentLines(pfAllowances, earnedBasic, paidFraction));
  const pfLines = profile.pfEnabled ? [calculatePfLine(profile, pfWage)] : [];
  const esicLines = profile.esicEnabled
    ? [calculateEsicLine(profile, gross, allowances, counts.workingDayCount)]
    : [];
  const otherDeductionLines = [
    ...calculateComponentLines(deductions, earnedBasic, paidFraction),
    ...listAdjustmentLines(input, 'deduction'),
  ];
  const deductionLines = [...pfLines, ...esicLines, ...otherDeductionLines];
  const deductionTotal = sumAmounts(deductionLines);

  return {
    ...counts,
    periodStart: period.start,
    periodEnd: period.end,
    paidFraction,
    earningLines,
    deductionLines,
    earnedBasic,
    allowanceTotal: sumAmounts(allowanceLines),
    otPay: sumAmounts(overtimeLines),
    gross,
    pf: sumAmounts(pfLines),
    esic: sumAmounts(esicLines),
    otherDeductionTotal: sumAmounts(otherDeductionLines),
    deductionTotal,
    net: Math.max(gross - deductionTotal, 0),
    isNetFloored: deductionTotal > gross,
  };
}
