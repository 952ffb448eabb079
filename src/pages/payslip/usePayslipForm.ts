import { AccessibilityInfo, Keyboard } from 'react-native';
import * as z from 'zod';
import { PAYSLIP_LINES, type PayslipLine } from '../../domain/payslip/compareLine';
import { allowEmptyText, useNumberSchemas } from '../../hooks/useNumberSchemas';
import { useSchemaForm, type SchemaForm } from '../../hooks/useSchemaForm';
import { useWrite } from '../../hooks/useWrite';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { IsoMonth } from '../../models/fieldSchemas';
import { MAX_PAYSLIP_DAY_COUNT, type Payslip } from '../../models/Payslip';
import { savePayslip } from '../../redux/thunks/payslipThunks';

export interface PayslipForm extends SchemaForm<Record<PayslipLine, string>> {
  /** Null while the field is empty, and undefined while it is invalid. */
  parseLine: (line: PayslipLine) => number | null | undefined;
}

export function usePayslipForm(month: IsoMonth, payslip: Payslip | null): PayslipForm {
  const { t, formatAmountInput, formatNumber } = useLocalization();
  const { amount, createDecimalSchema } = useNumberSchemas();
  const runWrite = useWrite();
  const getStoredValue = (line: PayslipLine) => payslip?.[line] ?? null;
  const storedDayCount = getStoredValue('payableDayCount');

  const schema = z.object({
    net: amount,
    payableDayCount: allowEmptyText(createDecimalSchema(MAX_PAYSLIP_DAY_COUNT)),
    earnedBasic: allowEmptyText(amount),
    otPay: allowEmptyText(amount),
    gross: allowEmptyText(amount),
    pf: allowEmptyText(amount),
    esic: allowEmptyText(amount),
  });

  const form = useSchemaForm({
    initialValues: {
      net: formatAmountInput(getStoredValue('net')),
      payableDayCount: storedDayCount === null ? '' : formatNumber(storedDayCount),
      earnedBasic: formatAmountInput(getStoredValue('earnedBasic')),
      otPay: formatAmountInput(getStoredValue('otPay')),
      gross: formatAmountInput(getStoredValue('gross')),
      pf: formatAmountInput(getStoredValue('pf')),
      esic: formatAmountInput(getStoredValue('esic')),
    },
    schema,
    async onSubmit(figures) {
      Keyboard.dismiss();
      const { ok } = await runWrite(savePayslip({ month, ...figures }));
      if (ok) AccessibilityInfo.announceForAccessibility(t('payslip.saved'));
      return ok;
    },
  });

  const parseLine = (line: PayslipLine) =>
    allowEmptyText(schema.shape[line]).safeParse(form.values[line]).data;
  // Compared as numbers: "34700" is no change from a stored figure that is shown as "34,700".
  const isDirty = PAYSLIP_LINES.some((line) => parseLine(line) !== getStoredValue(line));
  return { ...form, isDirty, parseLine };
}
