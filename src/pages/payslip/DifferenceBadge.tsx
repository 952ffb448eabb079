import { Badge } from '../../components/graphics/Badge';
import type { LineComparison } from '../../domain/payslip/compareLine';
import { useLocalization } from '../../i18n/LocalizationProvider';

interface DifferenceBadgeProps {
  comparison: LineComparison;
  isDayCount: boolean;
}

export function DifferenceBadge({ comparison, isDayCount }: DifferenceBadgeProps) {
  const { t, formatMoney, formatSignedNumber } = useLocalization();
  const { difference, isMatch } = comparison;
  if (difference === 0) return <Badge tone="success" text={t('payslip.figures.same')} />;

  const text = isDayCount
    ? formatSignedNumber(difference)
    : formatMoney(difference, { decimals: 'auto', isSigned: true });
  const directionTone = difference < 0 ? 'danger' : 'info';
  return <Badge tone={isMatch ? 'success' : directionTone} text={text} />;
}
