import { selectionAsync } from 'expo-haptics';
import { useServices } from '../../hooks/useServices';
import { useWrite } from '../../hooks/useWrite';
import type { AppThunk } from '../../redux/createStore';

/** `useWrite`, with a haptic tick once the write has succeeded. */
export function useAttendanceWrite() {
  const runWrite = useWrite();
  const { telemetry } = useServices();

  return async <Value>(thunk: AppThunk<Value>) => {
    const result = await runWrite(thunk);
    if (result.ok) selectionAsync().catch((error: unknown) => telemetry.recordError(error));
    return result;
  };
}
