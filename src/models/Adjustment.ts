import * as z from 'zod';
import { amountSchema, idSchema, monthSchema } from './fieldSchemas';
import { payItemKindSchema, payItemNameSchema } from './PayComponent';

export const adjustmentSchema = z.object({
  id: idSchema,
  month: monthSchema,
  kind: payItemKindSchema,
  name: payItemNameSchema,
  amount: amountSchema,
});

/** A one-off allowance or deduction of one pay month. */
export type Adjustment = z.infer<typeof adjustmentSchema>;
