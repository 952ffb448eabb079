import CalendarEdit from 'iconsax-react-nativejs/dist/esm/CalendarEdit';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/rows/RowGroup';
import { listUnmarkedDates } from '../../domain/attendance/listUnmarkedDates';
import type { PayMonth } from '../../domain/salary/summarizePayMonth';
import { PromptRow } from './PromptRow';
import { useCurrentMonthLinks } from './useCurrentMonthLinks';

/** Opens the calendar with the unmarked days selected, so that one more tap marks them all. */
export function UnmarkedDaysPrompt({
  payMonth: { days, counts, estimate },
}: {
  payMonth: PayMonth;
}) {
  const { t } = useTranslation();
  const { openCalendar } = useCurrentMonthLinks();
  if (counts.unmarkedDayCount === 0) return null;

  function describeEffectOnPay() {
    if (!estimate) return t('home.unmarkedWithoutPay');
    const isFixed = estimate.revision.profile.mode === 'fixed';
    return isFixed ? t('attendance.fixedPayUnchanged') : t('home.unmarkedIsAbsent');
  }

  return (
    <RowGroup>
      <PromptRow
        icon={CalendarEdit}
        tone="warning"
        title={t('home.unmarked', { count: counts.unmarkedDayCount })}
        subtitle={describeEffectOnPay()}
        actionLabel={t('home.review')}
        onPress={() => openCalendar(listUnmarkedDates(days))}
      />
    </RowGroup>
  );
}
