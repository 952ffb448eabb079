import { AccessibilityInfo, BackHandler, TextInput } from 'react-native';

/** Supplies the React Native functions that the app or its libraries call and a browser lacks. */
export function defineMissingNativeApis(): void {
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => document.querySelector('input:focus, textarea:focus'),
  });
  Object.assign(AccessibilityInfo, { sendAccessibilityEvent: () => undefined });

  // In place of `findNodeHandle`, bottom-sheet's web build asks each text input for its node.
  for (const { prototype } of [HTMLInputElement, HTMLTextAreaElement]) {
    Object.assign(prototype, {
      getScrollableNode(this: HTMLElement) {
        return this;
      },
    });
  }

  // Escape stands in for Android's back button.
  const backHandlers: (() => unknown)[] = [];
  Object.assign(BackHandler, {
    addEventListener(_eventName: string, handler: () => unknown) {
      backHandlers.push(handler);
      return { remove: () => backHandlers.splice(backHandlers.indexOf(handler), 1) };
    },
  });
  document.addEventListener('keyup', (event) => {
    if (event.key === 'Escape') backHandlers.findLast((handler) => handler());
  });
}
