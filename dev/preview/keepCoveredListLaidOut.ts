/**
 * In a browser the stack gives a covered screen `display: none`. FlashList then measures each row
 * as 0 high and mounts them all. On a phone a covered screen keeps its layout.
 */
export function keepCoveredListLaidOut(): void {
  const style = document.createElement('style');
  style.textContent = `
    [style*='display: none']:has([data-testid='expenseList']) {
      display: flex !important;
      visibility: hidden;
    }`;
  document.head.append(style);
}
