import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useServices } from '../../hooks/useServices';

function getDayPeriod(hour: number) {
  if (hour < 4 || hour >= 17) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

function subscribeToAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** The greeting for the local hour, read again when the app returns to the foreground. */
export function useGreeting(): string {
  const { t } = useTranslation();
  const { clock } = useServices();
  const dayPeriod = useSyncExternalStore(subscribeToAppState, () =>
    getDayPeriod(clock.getNow().getHours()),
  );
  return t(`home.greeting.${dayPeriod}`);
}
