import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/rows/ListRow';
import { RowGroup } from '../../components/rows/RowGroup';
import type { SalaryEstimate } from '../../domain/salary/summarizePayMonth';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { AddAdjustmentButton } from './AddAdjustmentButton';
import { getLineKey, SalaryLineRow } from './SalaryLineRow';
import { TotalRow } from './TotalRow';

export function EarningsSection({ estimate: { input, breakdown } }: { estimate: SalaryEstimate }) {
  const { t, formatMoney } = useLocalization();
  return (
    <Section title={t('pay.earnings')}>
      <RowGroup>
        {breakdown.earningLines.map((line) => (
          <SalaryLineRow key={getLineKey(line)} line={line} input={input} />
        ))}
        {breakdown.otHours === 0 && (
          <ListRow
            title={t('pay.overtime')}
            subtitle={t('salary.noOvertimeHours')}
            figure={formatMoney(breakdown.otPay)}
          />
        )}
        <AddAdjustmentButton month={input.month} kind="allowance" />
        <TotalRow title={t('pay.gross')} figure={formatMoney(breakdown.gross)} />
      </RowGroup>
    </Section>
  );
}
