import { createContext, use, type ReactElement } from 'react';

interface SheetControls {
  isClosing: boolean;
  closeSheet: () => void;
}

export const OpenSheetContext = createContext<((sheet: ReactElement) => void) | null>(null);
export const SheetContext = createContext<SheetControls | null>(null);

/**
 * Returns a function that shows a sheet above the whole app. The element keeps the props that it
 * was opened with, so a sheet holds its own state or reads the store.
 */
export function useOpenSheet() {
  const openSheet = use(OpenSheetContext);
  if (!openSheet) throw new Error('useOpenSheet requires a SheetHost');
  return openSheet;
}

export function useSheetControls(): SheetControls {
  const controls = use(SheetContext);
  if (!controls) throw new Error('useSheetControls requires a component shown by openSheet');
  return controls;
}
