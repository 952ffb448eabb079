import { act, fireEvent, screen } from '@testing-library/react-native';
import { ANIMATION_DURATION_MS } from '../../src/theme/metrics';

/** Ends pending writes, reloads and transitions. `launchApp` has installed fake timers. */
export function flushAsyncWork() {
  return act(() => jest.advanceTimersByTimeAsync(ANIMATION_DURATION_MS));
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushAsyncWork();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(name) {
  return pressControl('tab', name);
}

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushAsyncWork();
}
