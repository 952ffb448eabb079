import type { IsoMonth } from '../../models/fieldSchemas';
import { payslipSchema, type Payslip } from '../../models/Payslip';
import type { AppThunk } from '../createStore';
import { commitWrite } from './commitWrite';

export function savePayslip(payslip: Payslip): AppThunk {
  return commitWrite('payslip_checked', (tables) =>
    tables.payslips.upsert([payslipSchema.parse(payslip)]),
  );
}

export function deletePayslip(month: IsoMonth): AppThunk {
  return commitWrite('payslip_deleted', (tables) => tables.payslips.delete([month]));
}
