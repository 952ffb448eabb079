import { useEffect, useState } from 'react';
import type { IsoMonth } from '../../models/fieldSchemas';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  selectCurrentCalendarMonth,
  selectExpenseMonth,
} from '../../redux/selectors/expenseSelectors';
import { changeExpenseMonth } from '../../redux/thunks/expenseThunks';

/** Keeps one month of expenses loaded while the calling screen is mounted. */
export function useExpenseMonth() {
  const dispatch = useAppDispatch();
  const month = useAppSelector(selectExpenseMonth);
  const currentMonth = useAppSelector(selectCurrentCalendarMonth);
  // The month on screen must not change when a new month starts at midnight.
  const [initialMonth] = useState(currentMonth);

  useEffect(() => {
    void dispatch(changeExpenseMonth(initialMonth));
    return () => void dispatch(changeExpenseMonth(null));
  }, [dispatch, initialMonth]);

  const changeMonth = (nextMonth: IsoMonth) => void dispatch(changeExpenseMonth(nextMonth));
  return { month, currentMonth, changeMonth };
}
