import { useMemo } from 'react';
import * as z from 'zod';
import { parseAmount } from '../domain/money/parseAmount';
import { parseHundredths, type NumberResult } from '../domain/money/parseHundredths';
import { parsePercent } from '../domain/money/parsePercent';
import type { Localization } from '../i18n/createLocalization';
import { useLocalization } from '../i18n/LocalizationProvider';
import { MAX_AMOUNT, MAX_PERCENT } from '../models/fieldSchemas';

/** An empty field gives null. */
export function allowEmptyText<Output>(schema: z.ZodType<Output, string>) {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());
}

function createNumberSchemas({
  t,
  locale,
  currency,
  formatAmountInput,
  formatNumber,
}: Localization) {
  function createTextSchema(
    parseText: (text: string) => NumberResult,
    example: string,
    limit: string,
  ) {
    return z.string().transform((text, context) => {
      const result = parseText(text);
      if (result.ok) return result.value;
      context.addIssue(t(`validation.number.${result.error}`, { example, limit }));
      // The issue fails the parse, so zod discards this value.
      return NaN;
    });
  }

  const amount = createTextSchema(
    (text) => parseAmount(text, locale, currency),
    formatAmountInput(1_234_50),
    formatAmountInput(MAX_AMOUNT),
  );

  return {
    /** Gives minor units. */
    amount,
    positiveAmount: amount.pipe(z.number().positive(t('validation.zero'))),
    percent: createTextSchema(
      (text) => parsePercent(text, locale),
      formatNumber(12.5),
      formatNumber(MAX_PERCENT),
    ),
    /** For a plain number from 0 to `maxValue`, with at most two decimals. */
    createDecimalSchema: (maxValue: number) =>
      createTextSchema(
        (text) => parseHundredths(text, locale, { maxHundredths: maxValue * 100 }),
        formatNumber(12.5),
        formatNumber(maxValue),
      ).transform((hundredths) => hundredths / 100),
  };
}

export type NumberSchemas = ReturnType<typeof createNumberSchemas>;

/** Schemas that convert the text of a number field, with errors in the user's language. */
export function useNumberSchemas(): NumberSchemas {
  const localization = useLocalization();
  return useMemo(() => createNumberSchemas(localization), [localization]);
}
