import { useEffect, useEffectEvent, useState } from 'react';
import { showToast, type ToastContent } from '../feedback/showToast';
import { useSheetControls } from './sheetContexts';

/**
 * Returns a function that closes the sheet and shows `message`. It waits for the next render, so
 * that `message` is in the new language if the sheet's action changed it.
 */
export function useCloseWithToast(
  message: string,
  options?: Pick<ToastContent, 'isRaised'>,
): () => void {
  const { closeSheet } = useSheetControls();
  const [isRequested, setIsRequested] = useState(false);

  const closeWithToast = useEffectEvent(() => {
    closeSheet();
    showToast({ type: 'success', message, ...options });
  });

  useEffect(() => {
    if (isRequested) closeWithToast();
  }, [isRequested]);

  return () => setIsRequested(true);
}
