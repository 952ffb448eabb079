import * as z from 'zod';
import { amountSchema, createNameSchema, idSchema, percentSchema } from './fieldSchemas';

export const MAX_PAY_ITEM_NAME_LENGTH = 40;

export const payItemKindSchema = z.enum(['allowance', 'deduction']);
export const payItemNameSchema = createNameSchema(MAX_PAY_ITEM_NAME_LENGTH);

const commonFields = {
  /** Unique within one revision. */
  id: idSchema,
  sort: z.int(),
  kind: payItemKindSchema,
  name: payItemNameSchema,
  active: z.boolean(),
  /** Applies to fixed allowances only. */
  prorated: z.boolean(),
  /** Applies to allowances only. */
  includedInPfWage: z.boolean(),
};

export const payComponentSchema = z.discriminatedUnion('calc', [
  z.object({ ...commonFields, calc: z.literal('fixed'), amount: amountSchema }),
  z.object({ ...commonFields, calc: z.literal('percentBasic'), percent: percentSchema }),
]);

/** A recurring allowance or deduction. */
export type PayComponent = z.infer<typeof payComponentSchema>;
export type PayItemKind = z.infer<typeof payItemKindSchema>;
