import { act, fireEvent, screen } from '@testing-library/react-native';

/** The fakes settle in microtasks, so one turn of the event loop ends every write and reload. */
export function flushAsyncWork() {
  return act(() => new Promise((resolve) => setTimeout(resolve)));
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
