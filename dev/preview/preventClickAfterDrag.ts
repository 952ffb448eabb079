const MAX_TAP_DISTANCE = 20;

/** A mouse drag ends with a click on the control under it. On a phone, a swipe cancels the press. */
export function preventClickAfterDrag(): void {
  let startX = 0;
  document.addEventListener('pointerdown', (event) => (startX = event.clientX), { capture: true });
  document.addEventListener(
    'click',
    (event) => {
      const isDrag = event.detail > 0 && Math.abs(event.clientX - startX) > MAX_TAP_DISTANCE;
      if (isDrag) event.stopPropagation();
    },
    { capture: true },
  );
}
