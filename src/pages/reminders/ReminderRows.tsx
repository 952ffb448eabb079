import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import { ListRow } from '../../components/rows/ListRow';
import { RowGroup } from '../../components/rows/RowGroup';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { getTimeOfDay, setTimeOfDay } from '../../domain/reminders/reminderTimes';
import { useDateTimePicker } from '../../hooks/useDateTimePicker';
import { useServices } from '../../hooks/useServices';
import { useWrite } from '../../hooks/useWrite';
import { buildReminderContent } from '../../i18n/buildReminderContent';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { ReminderSetting } from '../../models/ReminderSetting';
import { enableReminder, updateReminder } from '../../redux/thunks/reminderThunks';

export function ReminderRows({ reminder }: { reminder: ReminderSetting }) {
  const { t, formatTime } = useLocalization();
  const { clock } = useServices();
  const runWrite = useWrite();
  const openPicker = useDateTimePicker();

  function switchReminder(isOn: boolean) {
    void runWrite(
      isOn ? enableReminder(buildReminderContent(t)) : updateReminder({ enabled: false }),
    );
  }

  function pickTime() {
    openPicker(t('reminders.timePicker'), {
      mode: 'time',
      value: setTimeOfDay(clock.getNow(), reminder.time),
      onPick: (value) => void runWrite(updateReminder({ time: getTimeOfDay(value) })),
    });
  }

  return (
    <RowGroup>
      <SwitchRow
        icon={Notification}
        tone="warning"
        title={t('reminders.switch')}
        isOn={reminder.enabled}
        onChange={switchReminder}
      />
      <ListRow
        icon={Clock}
        title={t('reminders.time')}
        value={formatTime(reminder.time)}
        onPress={pickTime}
      />
    </RowGroup>
  );
}
