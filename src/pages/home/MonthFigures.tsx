import { useNavigation } from '@react-navigation/native';
import CalendarTick from 'iconsax-react-nativejs/dist/esm/CalendarTick';
import Receipt1 from 'iconsax-react-nativejs/dist/esm/Receipt1';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import { getMonthOfDate } from '../../domain/dates/isoMonths';
import type { PayMonth } from '../../domain/salary/summarizePayMonth';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { MinorUnits } from '../../models/fieldSchemas';
import { useAppSelector } from '../../redux/hooks';
import { selectPayCycleStartDay, selectToday } from '../../redux/selectors/payMonthSelectors';
import { FigureGroup } from './FigureGroup';
import { useCurrentMonthLinks } from './useCurrentMonthLinks';

interface MonthFiguresProps {
  payMonth: PayMonth;
  expenseTotal: MinorUnits;
}

export function MonthFigures({ payMonth: { counts, estimate }, expenseTotal }: MonthFiguresProps) {
  const { t, formatMoney, formatMonth, formatNumber } = useLocalization();
  const navigation = useNavigation();
  const { openCalendar, openSalary } = useCurrentMonthLinks();
  const calendarMonth = getMonthOfDate(useAppSelector(selectToday));
  const hasPayCycle = useAppSelector(selectPayCycleStartDay) > 1;

  const overtimeTexts = estimate
    ? {
        figure: formatMoney(estimate.breakdown.otPay, { decimals: 'never' }),
        caption: t('attendance.overtimeHours', { hours: counts.otHours }),
      }
    : { figure: t('common.shortHours', { hours: counts.otHours }), caption: t('pay.overtime') };
  // Expenses stay on calendar months, so beside a pay cycle the tile names its month.
  const expenseCaption = hasPayCycle
    ? t('home.monthExpenses', { month: formatMonth(calendarMonth, 'shortMonth') })
    : t('home.expenses');

  return (
    <FigureGroup
      items={[
        {
          icon: CalendarTick,
          tone: 'success',
          figure: formatNumber(counts.presentDayCount),
          caption: t('home.daysPresent'),
          onPress: openCalendar,
        },
        { icon: Timer1, tone: 'accent', ...overtimeTexts, onPress: openSalary },
        {
          icon: Receipt1,
          tone: 'info',
          figure: formatMoney(expenseTotal, { decimals: 'never' }),
          caption: expenseCaption,
          onPress: () => navigation.navigate('Expenses'),
        },
      ]}
    />
  );
}
