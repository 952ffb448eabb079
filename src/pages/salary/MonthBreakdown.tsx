import { NoEstimateState } from '../../components/payslip/NoEstimateState';
import type { PayMonth } from '../../domain/salary/summarizePayMonth';
import { DaysSection } from './DaysSection';
import { DeductionsSection } from './DeductionsSection';
import { EarningsSection } from './EarningsSection';
import { EstimateNotices } from './EstimateNotices';
import { NetPayCard } from './NetPayCard';
import { NetPayHero } from './NetPayHero';
import { PayslipResultRow } from './PayslipResultRow';

export function MonthBreakdown({ payMonth }: { payMonth: PayMonth }) {
  const { month, phase, days, estimate, payslip } = payMonth;
  if (!estimate) return <NoEstimateState />;

  return (
    <>
      <NetPayHero estimate={estimate} />
      {(payslip !== null || phase === 'past') && (
        <PayslipResultRow input={estimate.input} payslip={payslip} />
      )}
      <EstimateNotices estimate={estimate} phase={phase} days={days} />
      <EarningsSection estimate={estimate} />
      <DeductionsSection estimate={estimate} />
      <NetPayCard month={month} net={estimate.breakdown.net} />
      <DaysSection days={days} estimate={estimate} />
    </>
  );
}
