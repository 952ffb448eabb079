import type { ComponentType } from 'react';

export interface DateTimeRequest {
  mode: 'date' | 'time';
  value: Date;
  onPick: (value: Date) => void;
}

export interface DialogRequest extends DateTimeRequest {
  confirmLabel: string;
  cancelLabel: string;
  onError: (error: Error) => void;
}

export interface InlinePickerProps extends DateTimeRequest {
  label: string;
  locale: string;
  colorScheme: 'light' | 'dark';
}

/** Android has a system dialog. On iOS the picker is a view that the app puts in a sheet. */
export type DateTimePicker =
  | { presentation: 'dialog'; openDialog(request: DialogRequest): void }
  | { presentation: 'inline'; InlinePicker: ComponentType<InlinePickerProps> };
