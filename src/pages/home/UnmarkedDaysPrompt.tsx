import CalendarEdit from 'iconsax-react-nativejs/dist/esm/CalendarEdit';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Badge } from '../../components/graphics/Badge';
import { ListRow } from '../../components/rows/ListRow';
import { RowGroup } from '../../components/rows/RowGroup';
import { listUnmarkedDates } from '../../domain/attendance/listUnmarkedDates';
import type { PayMonth } from '../../domain/salary/summarizePayMonth';
import { useCurrentMonthLinks } from './useCurrentMonthLinks';

/** In points at normal text size. A narrower screen shows the row's chevron instead. */
const MIN_WIDTH_FOR_BADGE = 375;

/** Opens the calendar with the unmarked days selected, so that one more tap marks them all. */
export function UnmarkedDaysPrompt({
  payMonth: { days, counts, estimate },
}: {
  payMonth: PayMonth;
}) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { openCalendar } = useCurrentMonthLinks();
  if (counts.unmarkedDayCount === 0) return null;

  function describeEffectOnPay() {
    if (!estimate) return t('home.unmarkedWithoutPay');
    const isFixed = estimate.revision.profile.mode === 'fixed';
    return isFixed ? t('attendance.fixedPayUnchanged') : t('home.unmarkedIsAbsent');
  }

  const hasBadge = width / fontScale >= MIN_WIDTH_FOR_BADGE;
  return (
    <RowGroup>
      <ListRow
        icon={CalendarEdit}
        tone="warning"
        title={t('home.unmarked', { count: counts.unmarkedDayCount })}
        subtitle={describeEffectOnPay()}
        trailing={hasBadge ? <Badge tone="accent" text={t('home.review')} /> : undefined}
        onPress={() => openCalendar(listUnmarkedDates(days))}
      />
    </RowGroup>
  );
}
