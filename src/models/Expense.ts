import * as z from 'zod';
import { amountSchema, dateSchema, idSchema, noteSchema, timestampSchema } from './fieldSchemas';

export const EXPENSE_KINDS = ['personal', 'work'] as const;

export const expenseSchema = z.object({
  id: idSchema,
  amount: amountSchema,
  categoryId: idSchema,
  date: dateSchema,
  kind: z.enum(EXPENSE_KINDS),
  note: noteSchema.nullable(),
  createdAt: timestampSchema,
});

export type Expense = z.infer<typeof expenseSchema>;
