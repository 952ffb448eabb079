import type { TFunction } from 'i18next';
import * as z from 'zod';
import { allowEmptyText, type NumberSchemas } from '../../hooks/useNumberSchemas';
import { weekdaySchema } from '../../models/fieldSchemas';
import { MAX_WEEKLY_OFF_COUNT, type SalaryProfile } from '../../models/SalaryProfile';

export interface BasicPayValues extends Pick<SalaryProfile, 'mode' | 'weeklyOffs'> {
  basicMonthly: string;
  dailyRate: string;
  otRatePerHour: string;
}

/** The rate that `mode` hides is neither validated nor part of the output. */
export function createBasicPaySchema({ amount }: NumberSchemas, t: TFunction) {
  const commonFields = {
    otRatePerHour: allowEmptyText(amount).transform((rate) => rate ?? 0),
    weeklyOffs: z.array(weekdaySchema).max(MAX_WEEKLY_OFF_COUNT, t('payProfile.tooManyWeeklyOffs')),
  };
  return z.discriminatedUnion('mode', [
    z.object({ mode: z.enum(['monthly', 'fixed']), basicMonthly: amount, ...commonFields }),
    z.object({ mode: z.literal('daily'), dailyRate: amount, ...commonFields }),
  ]);
}
