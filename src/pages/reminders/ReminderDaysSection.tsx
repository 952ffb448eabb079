import Warning2 from 'iconsax-react-nativejs/dist/esm/Warning2';
import { useTranslation } from 'react-i18next';
import { toggleNumber } from '../../components/controls/toggleNumber';
import { WeekdayPicker } from '../../components/controls/WeekdayPicker';
import { Notice } from '../../components/feedback/Notice';
import { Card } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import { useWrite } from '../../hooks/useWrite';
import { updateReminder } from '../../redux/thunks/reminderThunks';

export function ReminderDaysSection({ weekdays }: { weekdays: number[] }) {
  const { t } = useTranslation();
  const runWrite = useWrite();

  function toggleWeekday(weekday: number) {
    void runWrite(updateReminder({ weekdays: toggleNumber(weekdays, weekday) }));
  }

  return (
    <Section title={t('reminders.days')}>
      <Card>
        <WeekdayPicker role="checkbox" selectedWeekdays={weekdays} onSelect={toggleWeekday} />
        {weekdays.length === 0 && (
          <Notice tone="warning" icon={Warning2} message={t('reminders.noDays')} />
        )}
      </Card>
    </Section>
  );
}
