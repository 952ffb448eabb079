import { useTranslation } from 'react-i18next';
import { showToast } from '../components/feedback/showToast';
import { DateTimeSheet } from '../components/sheets/DateTimeSheet';
import { useOpenSheet } from '../components/sheets/sheetContexts';
import type { DateTimeRequest } from '../services/DateTimePicker';
import { useServices } from './useServices';

/** Opens the platform's picker. `onPick` runs only if the user confirms. */
export function useDateTimePicker() {
  const { t } = useTranslation();
  const { dateTimePicker, telemetry } = useServices();
  const openSheet = useOpenSheet();

  return (title: string, request: DateTimeRequest) => {
    if (dateTimePicker.presentation === 'inline') {
      openSheet(
        <DateTimeSheet {...request} title={title} InlinePicker={dateTimePicker.InlinePicker} />,
      );
      return;
    }
    dateTimePicker.openDialog({
      ...request,
      confirmLabel: t('common.done'),
      cancelLabel: t('common.cancel'),
      onError(error) {
        telemetry.recordError(error);
        showToast({ type: 'error', message: t('feedback.pickerFailed') });
      },
    });
  };
}
