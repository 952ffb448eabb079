import { getPayPeriod } from '../../domain/dates/payPeriods';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  selectCurrentMonth,
  selectPayCycleStartDay,
  selectSelectedMonth,
} from '../../redux/selectors/payMonthSelectors';
import { changeSelectedMonth } from '../../redux/thunks/viewThunks';
import { MonthSwitcher } from './MonthSwitcher';

/** Switches the pay month that the tabs share. A period that is no calendar month shows its dates. */
export function PayMonthSwitcher() {
  const { formatDateRange } = useLocalization();
  const dispatch = useAppDispatch();
  const month = useAppSelector(selectSelectedMonth);
  const currentMonth = useAppSelector(selectCurrentMonth);
  const payCycleStartDay = useAppSelector(selectPayCycleStartDay);
  const period = getPayPeriod(month, payCycleStartDay);

  return (
    <MonthSwitcher
      month={month}
      currentMonth={currentMonth}
      caption={payCycleStartDay > 1 ? formatDateRange(period, 'dayShortMonth') : undefined}
      onChange={(nextMonth) => void dispatch(changeSelectedMonth(nextMonth))}
    />
  );
}
