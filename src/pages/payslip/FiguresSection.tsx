import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/layout/Section';
import { AddRow } from '../../components/rows/AddRow';
import { RowGroup } from '../../components/rows/RowGroup';
import { PAYSLIP_LINES, type PayslipLine } from '../../domain/payslip/compareLine';
import type { SalaryBreakdown } from '../../domain/salary/SalaryBreakdown';
import { FigureRow } from './FigureRow';
import type { PayslipForm } from './usePayslipForm';

interface FiguresSectionProps {
  form: PayslipForm;
  breakdown: SalaryBreakdown;
}

export function FiguresSection({ form, breakdown }: FiguresSectionProps) {
  const { t } = useTranslation();
  const [visibleLines, setVisibleLines] = useState<readonly PayslipLine[]>(() =>
    PAYSLIP_LINES.filter((line) => line === 'net' || form.values[line] !== ''),
  );

  return (
    <Section title={t('payslip.figures.title')} footnote={t('payslip.figures.footnote')}>
      <RowGroup>
        {visibleLines.map((line) => (
          <FigureRow key={line} line={line} form={form} breakdown={breakdown} />
        ))}
        {visibleLines.length < PAYSLIP_LINES.length && (
          <AddRow
            label={t('payslip.figures.showMore')}
            onPress={() => setVisibleLines(PAYSLIP_LINES)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
