import * as z from 'zod';
import { useNumberSchemas } from '../../../hooks/useNumberSchemas';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useLocalization } from '../../../i18n/LocalizationProvider';
import {
  payComponentSchema,
  payItemNameSchema,
  type PayComponent,
} from '../../../models/PayComponent';

const flagsSchema = z.object({
  active: z.boolean(),
  prorated: z.boolean(),
  includedInPfWage: z.boolean(),
});

export function usePayComponentForm(
  component: PayComponent,
  isNew: boolean,
  onSubmit: (component: PayComponent) => boolean,
) {
  const { formatAmountInput, formatNumber } = useLocalization();
  const { amount, percent } = useNumberSchemas();
  const valueSchema = z.discriminatedUnion('calc', [
    z.object({ calc: z.literal('fixed'), amount }),
    z.object({ calc: z.literal('percentBasic'), percent }),
  ]);

  const form = useSchemaForm({
    initialValues: {
      ...flagsSchema.parse(component),
      name: component.name,
      calc: component.calc,
      amount: component.calc === 'fixed' && !isNew ? formatAmountInput(component.amount) : '',
      percent: component.calc === 'percentBasic' ? formatNumber(component.percent) : '',
    },
    schema: z
      .object({ name: payItemNameSchema })
      .and(valueSchema)
      .and(flagsSchema)
      .transform((fields) => payComponentSchema.parse({ ...component, ...fields })),
    onSubmit,
  });

  const value = valueSchema.safeParse(form.values).data;
  /** Undefined until the amount or the percentage is valid. */
  const draftComponent: PayComponent | undefined = value && { ...component, ...value };
  return { form, draftComponent };
}
