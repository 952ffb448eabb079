/**
 * A browser scrolls an `overflow: hidden` view to reveal a focused field, as when a sheet is still
 * sliding in. A phone never does.
 */
export function preventClippedViewScrolling(): void {
  document.addEventListener(
    'scroll',
    ({ target }) => {
      if (target instanceof HTMLDivElement && getComputedStyle(target).overflow === 'hidden') {
        target.scrollTop = 0;
        target.scrollLeft = 0;
      }
    },
    { capture: true },
  );
}
