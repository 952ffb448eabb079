import CalendarTick from 'iconsax-react-nativejs/dist/esm/CalendarTick';
import Eye from 'iconsax-react-nativejs/dist/esm/Eye';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/rows/ListRow';
import { RowGroup } from '../../components/rows/RowGroup';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useServices } from '../../hooks/useServices';

/** expo-notifications cannot tell whether exact alarms are allowed, so that link always shows. */
export function ReminderTipsSection() {
  const { t } = useTranslation();
  const { openExactAlarmSettings } = useServices().reminderScheduler;
  const { startTask } = useExclusiveTask();

  return (
    <Section title={t('reminders.tips.title')}>
      <RowGroup>
        <ListRow
          icon={CalendarTick}
          tone="info"
          title={t('reminders.tips.answerLater')}
          subtitle={t('reminders.tips.answerLaterHint')}
        />
        <ListRow
          icon={Eye}
          tone="info"
          title={t('reminders.tips.hiddenButtons')}
          subtitle={t('reminders.tips.hiddenButtonsHint')}
        />
        {openExactAlarmSettings && (
          <ListRow
            icon={Timer1}
            tone="info"
            title={t('reminders.tips.late')}
            subtitle={t('reminders.tips.lateHint')}
            onPress={() => startTask(openExactAlarmSettings, t('reminders.settingsFailed'))}
          />
        )}
      </RowGroup>
    </Section>
  );
}
