import { useEffect } from 'react';
import { useAppSelector } from '../redux/hooks';
import { selectIsAnalyticsEnabled } from '../redux/selectors/analyticsSelectors';
import { useServices } from './useServices';

/** Applies the stored analytics choice, whether the switch or a restored backup changed it. */
export function useAnalyticsSync(): void {
  const { telemetry } = useServices();
  const isEnabled = useAppSelector(selectIsAnalyticsEnabled);

  useEffect(() => {
    telemetry.setEnabled(isEnabled);
  }, [telemetry, isEnabled]);
}
