import { Section } from '../../components/layout/Section';
import { RowGroup } from '../../components/rows/RowGroup';
import type { SalaryEstimate } from '../../domain/salary/summarizePayMonth';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { AddAdjustmentButton } from './AddAdjustmentButton';
import { getLineKey, SalaryLineRow } from './SalaryLineRow';
import { TotalRow } from './TotalRow';

export function DeductionsSection({ estimate }: { estimate: SalaryEstimate }) {
  const { t, formatMoney } = useLocalization();
  const { input, breakdown } = estimate;
  return (
    <Section title={t('pay.deductions')}>
      <RowGroup>
        {breakdown.deductionLines.map((line) => (
          <SalaryLineRow key={getLineKey(line)} line={line} input={input} />
        ))}
        <AddAdjustmentButton month={input.month} kind="deduction" />
        <TotalRow title={t('pay.totalDeductions')} figure={formatMoney(breakdown.deductionTotal)} />
      </RowGroup>
    </Section>
  );
}
