import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { showToast } from '../components/feedback/showToast';
import { buildReminderContent } from '../i18n/buildReminderContent';
import { useLocalization } from '../i18n/LocalizationProvider';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { selectDeviceLocale, selectReminder } from '../redux/selectors/configurationSelectors';
import { syncReminder } from '../redux/thunks/reminderThunks';
import { useServices } from './useServices';

/**
 * Reschedules the reminder at launch and after a change of its setting, the language or the time
 * zone. It also does so on return to the foreground, when a permission may have changed.
 */
export function useReminderSync(): void {
  const { t, language } = useLocalization();
  const { telemetry } = useServices();
  const dispatch = useAppDispatch();
  const reminder = useAppSelector(selectReminder);
  const { timeZone } = useAppSelector(selectDeviceLocale);

  const syncSchedule = useEffectEvent(async (options: { canPrompt: boolean }) => {
    try {
      const result = await dispatch(syncReminder(buildReminderContent(t), options));
      if (result === 'permissionDenied') {
        showToast({ type: 'error', message: t('reminders.blocked.switchedOff') });
      }
    } catch (error) {
      telemetry.recordError(error);
      showToast({ type: 'error', message: t('reminders.scheduleFailed') });
    }
  });

  useEffect(() => {
    void syncSchedule({ canPrompt: true });
    const subscription = AppState.addEventListener('change', (status) => {
      // Closing the permission prompt is itself a return to the foreground.
      if (status === 'active') void syncSchedule({ canPrompt: false });
    });
    return () => subscription.remove();
  }, [reminder, language, timeZone]);
}
