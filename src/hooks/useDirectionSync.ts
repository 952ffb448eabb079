import { useEffect, useEffectEvent } from 'react';
import { showToast } from '../components/feedback/showToast';
import { useLocalization } from '../i18n/LocalizationProvider';
import { useAppDispatch } from '../redux/hooks';
import { applyLayoutDirection } from '../redux/thunks/applyLayoutDirection';
import { useServices } from './useServices';

/** Keeps the native layout direction equal to the language's, whatever changed the language. */
export function useDirectionSync(): void {
  const { t, direction } = useLocalization();
  const { telemetry } = useServices();
  const dispatch = useAppDispatch();

  const reportFailure = useEffectEvent((error: unknown) => {
    telemetry.recordError(error);
    showToast({ type: 'error', message: t('languageRestart.failed') });
  });

  useEffect(() => {
    dispatch(applyLayoutDirection(direction)).catch((error: unknown) => reportFailure(error));
  }, [dispatch, direction]);
}
