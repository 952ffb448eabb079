import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/feedback/showToast';
import type { AppThunk } from '../redux/createStore';
import { useAppDispatch } from '../redux/hooks';
import { useServices } from './useServices';

type WriteResult<Value> = { ok: true; value: Value } | { ok: false };

/** Dispatches a thunk that writes. If it fails, the user sees a toast and `ok` is false. */
export function useWrite() {
  const dispatch = useAppDispatch();
  const { telemetry } = useServices();
  const { t } = useTranslation();

  return useCallback(
    async <Value>(thunk: AppThunk<Value>): Promise<WriteResult<Value>> => {
      try {
        return { ok: true, value: await dispatch(thunk) };
      } catch (error) {
        telemetry.recordError(error);
        showToast({ type: 'error', message: t('feedback.writeFailed') });
        return { ok: false };
      }
    },
    [dispatch, telemetry, t],
  );
}
