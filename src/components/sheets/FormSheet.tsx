import { DiscardSheet } from './DiscardSheet';
import { Sheet, type SheetProps } from './Sheet';
import { useOpenSheet, useSheetControls } from './sheetContexts';

interface FormSheetProps extends Omit<SheetProps, 'onDismissRequest'> {
  isDirty: boolean;
}

/** A sheet that asks before it is dismissed with unsaved changes. */
export function FormSheet({ isDirty, ...sheetProps }: FormSheetProps) {
  const openSheet = useOpenSheet();
  const { closeSheet } = useSheetControls();
  const confirmDiscard = () => openSheet(<DiscardSheet onDiscard={closeSheet} />);
  return <Sheet {...sheetProps} onDismissRequest={isDirty ? confirmDiscard : undefined} />;
}
