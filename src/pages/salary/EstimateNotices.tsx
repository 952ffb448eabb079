import { useNavigation } from '@react-navigation/native';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import CalendarEdit from 'iconsax-react-nativejs/dist/esm/CalendarEdit';
import Coffee from 'iconsax-react-nativejs/dist/esm/Coffee';
import Warning2 from 'iconsax-react-nativejs/dist/esm/Warning2';
import { Notice } from '../../components/feedback/Notice';
import { ListRow } from '../../components/rows/ListRow';
import { RowGroup } from '../../components/rows/RowGroup';
import type { ClassifiedDay } from '../../domain/attendance/classifyDays';
import { listUnmarkedDates } from '../../domain/attendance/listUnmarkedDates';
import type { PeriodPhase } from '../../domain/dates/payPeriods';
import type { SalaryEstimate } from '../../domain/salary/summarizePayMonth';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { IsoDate } from '../../models/fieldSchemas';

interface EstimateNoticesProps {
  estimate: SalaryEstimate;
  phase: PeriodPhase;
  days: ClassifiedDay[];
}

/** The conditions that make the net differ from what the days worked so far would suggest. */
export function EstimateNotices({
  estimate: { input, breakdown },
  phase,
  days,
}: EstimateNoticesProps) {
  const { t, formatMoney, formatDate } = useLocalization();
  const navigation = useNavigation();
  const { gross, deductionTotal, periodStart, futurePaidLeaveDayCount } = breakdown;
  const unmarkedDates = listUnmarkedDates(days);
  const dependsOnAttendance = input.profile.mode !== 'fixed';
  const paidDatesBeforeJoining = days
    .filter((day) => day.isBeforeJoining && day.payableFraction > 0)
    .map((day) => day.date);

  function selectInCalendar(selectedDates: IsoDate[]) {
    navigation.navigate('Tabs', { screen: 'Calendar', params: { selectedDates } });
  }

  return (
    <>
      {breakdown.isNetFloored && (
        <Notice
          tone="danger"
          icon={Warning2}
          message={t('pay.netFloored', { amount: formatMoney(deductionTotal - gross) })}
        />
      )}
      {phase === 'future' && (
        <Notice
          tone="info"
          icon={Calendar}
          message={t('salary.notStarted', { date: formatDate(periodStart, 'dayMonth') })}
        />
      )}
      {dependsOnAttendance && futurePaidLeaveDayCount > 0 && (
        <Notice
          tone="violet"
          icon={Coffee}
          message={t('pay.futureLeave', { count: futurePaidLeaveDayCount })}
        />
      )}
      {dependsOnAttendance && unmarkedDates.length > 0 && (
        <RowGroup>
          <ListRow
            icon={CalendarEdit}
            tone="warning"
            title={t('home.unmarked', { count: unmarkedDates.length })}
            subtitle={t('home.unmarkedIsAbsent')}
            onPress={() => selectInCalendar(unmarkedDates)}
          />
        </RowGroup>
      )}
      {dependsOnAttendance && paidDatesBeforeJoining.length > 0 && (
        <RowGroup>
          <ListRow
            icon={CalendarEdit}
            tone="warning"
            title={t('salary.markedBeforeJoining')}
            subtitle={t('salary.markedBeforeJoiningHint')}
            onPress={() => selectInCalendar(paidDatesBeforeJoining)}
          />
        </RowGroup>
      )}
    </>
  );
}
