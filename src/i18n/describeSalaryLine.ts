import type { PaidFraction, SalaryLine } from '../domain/salary/SalaryBreakdown';
import type { MinorUnits } from '../models/fieldSchemas';
import type { Localization } from './createLocalization';

const TITLE_KEYS = {
  monthlyBasic: 'pay.earnedBasic',
  dailyBasic: 'pay.earnedBasic',
  fixedBasic: 'pay.earnedBasic',
  overtime: 'pay.overtime',
  offDayOvertime: 'pay.offDayOvertime',
  pf: 'pay.pf',
  esic: 'pay.esic',
  esicAboveLimit: 'pay.esic',
} as const;

function describeFormula(line: SalaryLine, { t, formatMoney }: Localization): string {
  const formatOperand = (amount: MinorUnits) => formatMoney(amount, { decimals: 'auto' });
  const describeProration = (amount: MinorUnits, { divisor, paidDayCount }: PaidFraction) =>
    t('formulas.prorated', { amount: formatOperand(amount), divisor, count: paidDayCount });

  switch (line.type) {
    case 'monthlyBasic':
      return describeProration(line.basicMonthly, line);
    case 'proratedComponent':
      return describeProration(line.fullAmount, line);
    case 'dailyBasic':
      return t('formulas.daily', {
        rate: formatOperand(line.dailyRate),
        count: line.payableDayCount,
      });
    case 'fixedBasic':
      return t('formulas.fixedBasic');
    case 'overtime':
    case 'offDayOvertime':
      return t('formulas.overtime', { hours: line.hours, rate: formatOperand(line.ratePerHour) });
    case 'fixedComponent':
      return t('formulas.fixed');
    case 'adjustment':
      return t('formulas.adjustment');
    case 'percentComponent':
      return t('formulas.percentOfBasic', { percent: line.percent });
    case 'pf': {
      const operands = { percent: line.percent, amount: formatOperand(line.wage) };
      return t(line.isCapped ? 'formulas.pfCapped' : 'formulas.percentOf', operands);
    }
    case 'esic':
      return t('formulas.percentOf', { percent: line.percent, amount: formatOperand(line.gross) });
    case 'esicAboveLimit':
      return t(`formulas.esicAboveLimit.${line.basis}`, { limit: formatOperand(line.limit) });
  }
}

/** The wording of a breakdown line, on the Salary screen and on a slip. */
export function describeSalaryLine(line: SalaryLine, localization: Localization) {
  const { t } = localization;
  const formula = describeFormula(line, localization);
  const isRounded = 'isRounded' in line && line.isRounded;
  return {
    title: 'name' in line ? line.name : t(TITLE_KEYS[line.type]),
    formula: isRounded ? t('formulas.rounded', { formula }) : formula,
  };
}
