import { useRef, useState } from 'react';
import { showToast } from '../components/feedback/showToast';
import { useServices } from './useServices';

/**
 * Runs one task at a time, and ignores a task that is started meanwhile. If a task rejects, the
 * user sees its `failureMessage` in a toast.
 */
export function useExclusiveTask() {
  const { telemetry } = useServices();
  const [isRunning, setIsRunning] = useState(false);
  // The second tap of a double tap can arrive before the state has rendered.
  const isRunningRef = useRef(false);

  function startTask(task: () => Promise<void>, failureMessage: string): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    void task()
      .catch((error: unknown) => {
        telemetry.recordError(error);
        showToast({ type: 'error', message: failureMessage });
      })
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { isRunning, startTask };
}
