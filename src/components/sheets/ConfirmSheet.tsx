import type { PropsWithChildren } from 'react';
import { Button } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';
import { AppText } from '../text/AppText';
import { CancelButton } from './CancelButton';
import { Sheet } from './Sheet';
import { useSheetControls } from './sheetContexts';

interface ConfirmSheetProps extends PropsWithChildren {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  children,
}: ConfirmSheetProps) {
  const { closeSheet } = useSheetControls();

  function confirmAndClose() {
    closeSheet();
    onConfirm();
  }

  return (
    <Sheet
      title={title}
      footer={
        <ButtonRow
          secondary={<CancelButton label={cancelLabel} />}
          primary={
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={confirmAndClose}
            />
          }
        />
      }
    >
      <AppText isSecondary>{message}</AppText>
      {children}
    </Sheet>
  );
}
