import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import type {
  DateTimePicker,
  DialogRequest,
  InlinePickerProps,
} from '../../services/DateTimePicker';

function openDialog({ mode, value, confirmLabel, cancelLabel, onPick, onError }: DialogRequest) {
  DateTimePickerAndroid.open({
    mode,
    value,
    positiveButton: { label: confirmLabel },
    negativeButton: { label: cancelLabel },
    onValueChange: (_event, pickedValue) => onPick(pickedValue),
    onError,
  });
}

function InlinePicker({ mode, value, label, locale, colorScheme, onPick }: InlinePickerProps) {
  return (
    <NativeDateTimePicker
      mode={mode}
      value={value}
      // The other iOS displays ignore `locale`.
      display="spinner"
      locale={locale}
      themeVariant={colorScheme}
      accessibilityLabel={label}
      onValueChange={(_event, pickedValue) => onPick(pickedValue)}
    />
  );
}

export const deviceDateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', openDialog }
    : { presentation: 'inline', InlinePicker };
