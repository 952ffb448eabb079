import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { flushAsyncWork } from './userActions';

/** Calls each listener of the mocked `AppState` that has not been removed. */
export async function returnToForeground() {
  const { calls, results } = AppState.addEventListener.mock;
  const activeCalls = calls.filter(
    (_, index) => results[index].value.remove.mock.calls.length === 0,
  );
  act(() => {
    for (const [, listener] of activeCalls) listener('active');
  });
  await flushAsyncWork();
}
