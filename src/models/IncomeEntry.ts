import * as z from 'zod';
import { amountSchema, idSchema, monthSchema, noteSchema } from './fieldSchemas';

export const incomeEntrySchema = z.object({
  id: idSchema,
  month: monthSchema,
  /** `salaryEstimate` rows come from backups. They are kept, but never added to income. */
  source: z.enum(['salaryEstimate', 'manual']),
  amount: amountSchema,
  note: noteSchema.nullable(),
});

export type IncomeEntry = z.infer<typeof incomeEntrySchema>;
