import { hasUnmarkedDaysBeforePayday } from '../../domain/attendance/hasUnmarkedDaysBeforePayday';
import { shiftMonth } from '../../domain/dates/isoMonths';
import { useAppSelector } from '../../redux/hooks';
import {
  selectCurrentMonth,
  selectPayMonth,
  selectToday,
} from '../../redux/selectors/payMonthSelectors';
import { UnmarkedDaysPrompt } from './UnmarkedDaysPrompt';

export function PreviousMonthPrompt() {
  const today = useAppSelector(selectToday);
  const payMonth = useAppSelector((state) =>
    selectPayMonth(state, shiftMonth(selectCurrentMonth(state), -1)),
  );
  if (!payMonth || !hasUnmarkedDaysBeforePayday(payMonth, today)) return null;
  return <UnmarkedDaysPrompt payMonth={payMonth} />;
}
