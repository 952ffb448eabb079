import { format } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { hi } from 'date-fns/locale/hi';
import { id } from 'date-fns/locale/id';
import { ja } from 'date-fns/locale/ja';
import { ptBR } from 'date-fns/locale/pt-BR';
import { ru } from 'date-fns/locale/ru';
import { tr } from 'date-fns/locale/tr';
import { zhCN } from 'date-fns/locale/zh-CN';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import { parseIsoDate, shiftDate } from '../domain/dates/isoDates';
import { getDateInMonth } from '../domain/dates/isoMonths';
import type { AppSettings } from '../models/AppSettings';
import type { DateRange, IsoDate, IsoMonth } from '../models/fieldSchemas';
import type { Language } from '../models/Language';

// Names are bundled, because the calendar and digits of Intl.DateTimeFormat vary between phones.
const DATE_LOCALES = { en: enUS, hi, es, fr, de, ar, pt: ptBR, ru, ja, zh: zhCN, id, tr };
const REFERENCE_SUNDAY = '2023-01-01';

/** In English: 21/01/2027, 21 Jan, 21 January, Thursday, 21 January, and 21 January 2027. */
type DateStyle = 'numeric' | 'dayShortMonth' | 'dayMonth' | 'weekdayDayMonth' | 'dayMonthYear';
/** In English: January 2027, January, and Jan. */
type MonthStyle = 'monthYear' | 'month' | 'shortMonth';

export interface DateFormatters {
  formatDate: (date: IsoDate, style: DateStyle) => string;
  formatDateRange: (range: DateRange, style: DateStyle) => string;
  formatMonth: (month: IsoMonth, style?: MonthStyle) => string;
  /** For a month or a day that stands alone: some languages capitalize it only there. */
  formatMonthTitle: (month: IsoMonth, style?: MonthStyle) => string;
  formatDayTitle: (date: IsoDate) => string;
  formatWeekday: (weekday: number, style: 'long' | 'short') => string;
  /** `time` is `HH:mm`. */
  formatTime: (time: string) => string;
}

export function createDateFormatters(
  language: Language,
  dateFormat: AppSettings['dateFormat'],
  t: TFunction,
): DateFormatters {
  const options = { locale: DATE_LOCALES[language] };
  const patterns = { ...t('datePatterns', { returnObjects: true }), numeric: dateFormat };

  function formatDate(date: IsoDate, style: keyof typeof patterns): string {
    return format(parseIsoDate(date), patterns[style], options);
  }

  function formatMonth(month: IsoMonth, style: MonthStyle = 'monthYear'): string {
    return formatDate(getDateInMonth(month, 1), style);
  }

  function capitalizeFirstLetter(text: string): string {
    return text.charAt(0).toLocaleUpperCase(language) + text.slice(1);
  }

  return {
    formatDate,
    formatDateRange: ({ start, end }, style) =>
      t('common.dateRange', { start: formatDate(start, style), end: formatDate(end, style) }),
    formatMonth,
    formatMonthTitle: (month, style) => capitalizeFirstLetter(formatMonth(month, style)),
    formatDayTitle: (date) => capitalizeFirstLetter(formatDate(date, 'weekdayDayMonth')),
    formatWeekday: (weekday, style) =>
      formatDate(
        shiftDate(REFERENCE_SUNDAY, weekday),
        style === 'long' ? 'weekday' : 'shortWeekday',
      ),
    formatTime: (time) => format(parseISO(`${REFERENCE_SUNDAY}T${time}`), patterns.time, options),
  };
}
