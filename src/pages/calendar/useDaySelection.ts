import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useBackButton } from '../../hooks/useBackButton';
import type { IsoDate } from '../../models/fieldSchemas';

/** The functions are stable between renders. */
export interface DaySelection {
  /** Null outside selection mode. */
  dates: IsoDate[] | null;
  selectDates: (dates: IsoDate[]) => void;
  /** Also enters selection mode. */
  toggleDate: (date: IsoDate) => void;
  endSelection: () => void;
}

/**
 * Selection mode. Each new `requestedDates` array starts it with those dates. Android's back button
 * and leaving the screen end it.
 */
export function useDaySelection(requestedDates: IsoDate[] | undefined): DaySelection {
  const [dates, setDates] = useState(requestedDates ?? null);
  const [appliedRequest, setAppliedRequest] = useState(requestedDates);
  if (requestedDates && requestedDates !== appliedRequest) {
    setAppliedRequest(requestedDates);
    setDates(requestedDates);
  }

  const endSelection = useCallback(() => setDates(null), []);
  const toggleDate = useCallback((date: IsoDate) => {
    setDates((current) =>
      current?.includes(date)
        ? current.filter((selectedDate) => selectedDate !== date)
        : [...(current ?? []), date],
    );
  }, []);

  useBackButton(dates !== null, endSelection);
  useFocusEffect(useCallback(() => endSelection, [endSelection]));

  return { dates, selectDates: setDates, toggleDate, endSelection };
}
