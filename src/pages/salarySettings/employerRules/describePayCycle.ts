import { preventWrapping } from '../../../components/text/preventWrapping';
import { getPayPeriod } from '../../../domain/dates/payPeriods';
import type { Localization } from '../../../i18n/createLocalization';
import type { IsoMonth } from '../../../models/fieldSchemas';

export function describePayCycle(
  month: IsoMonth,
  payCycleStartDay: number,
  { t, formatMonth, formatDateRange }: Localization,
): string {
  return t('payCycle.example', {
    month: formatMonth(month, 'month'),
    period: preventWrapping(
      formatDateRange(getPayPeriod(month, payCycleStartDay), 'dayShortMonth'),
    ),
  });
}
