import type { PayMonth } from '../../domain/salary/summarizePayMonth';

export function PayslipResultRow({ payMonth }: { payMonth: PayMonth }) {
  return payMonth.payslip && null;
}
