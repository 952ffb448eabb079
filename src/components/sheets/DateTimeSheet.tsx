import { useState, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { DateTimeRequest, InlinePickerProps } from '../../services/DateTimePicker';
import { useTheme } from '../../theme/ThemeProvider';
import { Button } from '../controls/Button';
import { Sheet } from './Sheet';
import { useSheetControls } from './sheetContexts';

interface DateTimeSheetProps extends DateTimeRequest {
  title: string;
  InlinePicker: ComponentType<InlinePickerProps>;
}

export function DateTimeSheet({ title, mode, value, onPick, InlinePicker }: DateTimeSheetProps) {
  const { t, locale } = useLocalization();
  const { colorScheme } = useTheme();
  const { closeSheet } = useSheetControls();
  const [draftValue, setDraftValue] = useState(value);

  function confirmValue() {
    closeSheet();
    onPick(draftValue);
  }

  return (
    <Sheet
      title={title}
      isContentDraggable={false}
      footer={<Button label={t('common.done')} onPress={confirmValue} />}
    >
      <View style={styles.picker}>
        <InlinePicker
          mode={mode}
          value={draftValue}
          label={title}
          locale={locale}
          colorScheme={colorScheme}
          onPick={setDraftValue}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
