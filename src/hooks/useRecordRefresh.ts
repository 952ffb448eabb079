import { endOfDay } from 'date-fns/endOfDay';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAppDispatch } from '../redux/hooks';
import { refreshToday } from '../redux/thunks/viewThunks';
import { useServices } from './useServices';

/** Loads today's date and the records at launch, on return to the foreground and at midnight. */
export function useRecordRefresh(): void {
  const dispatch = useAppDispatch();
  const { clock } = useServices();

  useEffect(() => {
    let midnightTimer: ReturnType<typeof setTimeout> | undefined;

    function refreshRecords() {
      void dispatch(refreshToday());
      const now = clock.getNow();
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(refreshRecords, endOfDay(now).getTime() + 1 - now.getTime());
    }

    refreshRecords();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') refreshRecords();
    });
    return () => {
      subscription.remove();
      clearTimeout(midnightTimer);
    };
  }, [dispatch, clock]);
}
