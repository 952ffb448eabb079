import { useEffect, useEffectEvent, useRef } from 'react';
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
  const wasEnabledRef = useRef(reminder?.enabled);

  const syncSchedule = useEffectEvent(async () => {
    // A restored backup can switch the reminder on, on a phone that has never been asked.
    const canPrompt = !wasEnabledRef.current;
    wasEnabledRef.current = reminder?.enabled;
    try {
      const result = await dispatch(syncReminder(buildReminderContent(t), { canPrompt }));
      if (result === 'permissionDenied') {
        showToast({ type: 'error', message: t('reminders.blocked.switchedOff') });
      }
    } catch (error) {
      telemetry.recordError(error);
      showToast({ type: 'error', message: t('reminders.scheduleFailed') });
    }
  });

  useEffect(() => {
    void syncSchedule();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void syncSchedule();
    });
    return () => subscription.remove();
  }, [reminder, language, timeZone]);
}
