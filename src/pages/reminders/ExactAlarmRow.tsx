import Timer from 'iconsax-react-nativejs/dist/esm/Timer1';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/rows/ListRow';
import { RowGroup } from '../../components/rows/RowGroup';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useServices } from '../../hooks/useServices';

/** expo-notifications cannot tell whether exact alarms are allowed, so the link always shows. */
export function ExactAlarmRow() {
  const { t } = useTranslation();
  const { openExactAlarmSettings } = useServices().reminderScheduler;
  const { startTask } = useExclusiveTask();
  if (!openExactAlarmSettings) return null;

  return (
    <RowGroup>
      <ListRow
        icon={Timer}
        tone="info"
        title={t('reminders.late.title')}
        subtitle={t('reminders.late.message')}
        onPress={() => startTask(openExactAlarmSettings, t('reminders.settingsFailed'))}
      />
    </RowGroup>
  );
}
