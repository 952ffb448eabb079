import type { IsoMonth } from '../../models/fieldSchemas';
import { payslipSchema, type Payslip } from '../../models/Payslip';
import type { AppThunk } from '../createStore';
import { commitMonthWrite } from './commitWrite';

export function savePayslip(payslip: Payslip): AppThunk {
  return commitMonthWrite('payslip_checked', (tables) =>
    tables.payslips.upsert([payslipSchema.parse(payslip)]),
  );
}

export function deletePayslip(month: IsoMonth): AppThunk {
  return commitMonthWrite('payslip_deleted', (tables) => tables.payslips.delete([month]));
}
