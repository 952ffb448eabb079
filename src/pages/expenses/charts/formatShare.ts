import type { TFunction } from 'i18next';
import type { MinorUnits } from '../../../models/fieldSchemas';

/** `amount` as a whole percentage of `total`. Only an amount of zero reads as 0%. */
export function formatShare(amount: MinorUnits, total: MinorUnits, t: TFunction): string {
  if (amount === 0) return t('common.percent', { percent: 0 });
  const percent = (amount / total) * 100;
  if (percent < 1) return t('expenseCharts.underOnePercent');
  return t('common.percent', { percent: Math.round(percent) });
}
