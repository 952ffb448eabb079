import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { useAppSelector } from '../../redux/hooks';
import { selectFlags } from '../../redux/selectors/configurationSelectors';
import { selectEffectiveReminder } from '../../redux/selectors/reminderSelectors';
import { NextReminderCard } from './NextReminderCard';
import { PermissionCard } from './PermissionCard';
import { ReminderDaysSection } from './ReminderDaysSection';
import { ReminderRows } from './ReminderRows';
import { ReminderTipsSection } from './ReminderTipsSection';

export function RemindersScreen() {
  const { t } = useTranslation();
  const reminder = useAppSelector(selectEffectiveReminder);
  const { notificationsBlocked } = useAppSelector(selectFlags);

  return (
    <Screen title={t('settings.reminders')}>
      {notificationsBlocked ? <PermissionCard /> : <NextReminderCard reminder={reminder} />}
      <ReminderRows reminder={reminder} />
      <ReminderDaysSection weekdays={reminder.weekdays} />
      {reminder.enabled && <ReminderTipsSection />}
    </Screen>
  );
}
