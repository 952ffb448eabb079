import * as z from 'zod';
import { amountSchema, monthSchema } from './fieldSchemas';

/** A fixed divisor plus off-day work can exceed the length of a month. */
export const MAX_PAYSLIP_DAY_COUNT = 62;

export const payslipSchema = z.object({
  month: monthSchema,
  net: amountSchema,
  payableDayCount: z.number().min(0).max(MAX_PAYSLIP_DAY_COUNT).nullable(),
  earnedBasic: amountSchema.nullable(),
  otPay: amountSchema.nullable(),
  gross: amountSchema.nullable(),
  pf: amountSchema.nullable(),
  esic: amountSchema.nullable(),
});

/** The figures that the user copied from the employer's payslip. */
export type Payslip = z.infer<typeof payslipSchema>;
