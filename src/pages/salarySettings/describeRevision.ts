import { preventWrapping } from '../../components/text/preventWrapping';
import { getRateField } from '../../domain/revisions/getRateField';
import type { RevisionSpan } from '../../domain/revisions/getRevisionSpan';
import type { Localization } from '../../i18n/createLocalization';
import type { SalaryRevision } from '../../models/SalaryRevision';

export function describeSpan(
  { firstMonth, lastMonth }: RevisionSpan,
  { t, formatMonth, formatMonthTitle }: Localization,
): string {
  if (lastMonth === null) return t('startMonth.from', { month: formatMonth(firstMonth) });
  if (lastMonth === firstMonth) return formatMonthTitle(firstMonth);
  return t('common.dateRange', {
    start: preventWrapping(formatMonthTitle(firstMonth)),
    end: preventWrapping(formatMonth(lastMonth)),
  });
}

/** The first revision also governs the months before its start. */
export function describeAffectedMonths(
  span: RevisionSpan,
  { t, formatMonth }: Localization,
): string {
  const firstMonth = formatMonth(span.firstMonth);
  if (span.lastMonth === null) {
    return span.previous
      ? t('payHistory.affected.from', { firstMonth })
      : t('payHistory.affected.all');
  }
  const lastMonth = formatMonth(span.lastMonth);
  if (!span.previous) return t('payHistory.affected.until', { lastMonth });
  return span.firstMonth === span.lastMonth
    ? t('payHistory.affected.single', { firstMonth })
    : t('payHistory.affected.range', { firstMonth, lastMonth });
}

export function describeRate(
  { profile }: SalaryRevision,
  { t, formatMoney }: Localization,
): string {
  const rateField = getRateField(profile.mode);
  const amount = formatMoney(profile[rateField], { decimals: 'auto' });
  return t(rateField === 'dailyRate' ? 'payHistory.dailyRate' : 'payHistory.monthlyRate', {
    amount,
  });
}
