import { useNavigation } from '@react-navigation/native';
import CalendarEdit from 'iconsax-react-nativejs/dist/esm/CalendarEdit';
import { RowGroup } from '../../components/rows/RowGroup';
import { listUnmarkedDates } from '../../domain/attendance/listUnmarkedDates';
import type { PayMonth } from '../../domain/salary/summarizePayMonth';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { useAppDispatch } from '../../redux/hooks';
import { changeSelectedMonth } from '../../redux/thunks/viewThunks';
import { PromptRow } from './PromptRow';

/** Opens the calendar with the unmarked days selected, so that one more tap marks them all. */
export function UnmarkedDaysPrompt({ payMonth }: { payMonth: PayMonth }) {
  const { t, formatMonthTitle } = useLocalization();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { month, phase, days, estimate } = payMonth;
  const unmarkedDates = listUnmarkedDates(days);
  if (unmarkedDates.length === 0) return null;

  function getSubtitle() {
    if (phase === 'past') return formatMonthTitle(month);
    if (!estimate) return t('home.unmarkedWithoutPay');
    const isFixed = estimate.revision.profile.mode === 'fixed';
    return isFixed ? t('attendance.fixedPayUnchanged') : t('home.unmarkedIsAbsent');
  }

  function reviewDays() {
    void dispatch(changeSelectedMonth(month));
    navigation.navigate('Tabs', { screen: 'Calendar', params: { selectedDates: unmarkedDates } });
  }

  return (
    <RowGroup>
      <PromptRow
        icon={CalendarEdit}
        tone="warning"
        title={t('home.unmarked', { count: unmarkedDates.length })}
        subtitle={getSubtitle()}
        actionLabel={t('home.review')}
        onPress={reviewDays}
      />
    </RowGroup>
  );
}
