import { StyleSheet } from 'react-native';
import { Card } from '../../components/layout/Card';
import { ListRow } from '../../components/rows/ListRow';
import { RowGroup } from '../../components/rows/RowGroup';
import type { PayMonth } from '../../domain/salary/summarizePayMonth';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { StatusCounts } from './StatusCounts';

export function MonthTotals({ payMonth: { counts, estimate } }: { payMonth: PayMonth }) {
  const { t, formatMoney } = useLocalization();
  const { unmarkedDayCount, futurePaidLeaveDayCount } = counts;
  const isFixed = estimate?.revision.profile.mode === 'fixed';
  const isPaidByAttendance = estimate !== null && !isFixed;
  const hoursText = t('common.hourCount', { count: counts.otHours });

  function explainPayableDays() {
    const lines = [
      unmarkedDayCount > 0 && t('calendar.unmarkedIsAbsent', { count: unmarkedDayCount }),
      futurePaidLeaveDayCount > 0 && t('pay.futureLeave', { count: futurePaidLeaveDayCount }),
    ];
    return lines.filter(Boolean).join('\n') || undefined;
  }

  return (
    <Card style={styles.card}>
      <StatusCounts counts={counts} />
      <RowGroup isPlain>
        {isPaidByAttendance && (
          <ListRow
            title={t('pay.payableDays')}
            subtitle={explainPayableDays()}
            figure={t('calendar.payableOfWorking', {
              payable: counts.payableDayCount,
              working: counts.workingDayCount,
            })}
          />
        )}
        {!isPaidByAttendance && unmarkedDayCount > 0 && (
          <ListRow
            title={t('attendance.notMarked')}
            subtitle={isFixed ? t('attendance.fixedPayUnchanged') : undefined}
            figure={t('common.dayCount', { count: unmarkedDayCount })}
          />
        )}
        {estimate ? (
          <ListRow
            title={t('calendar.overtimeEstimate')}
            subtitle={hoursText}
            figure={formatMoney(estimate.breakdown.otPay)}
          />
        ) : (
          <ListRow title={t('pay.overtime')} figure={hoursText} />
        )}
      </RowGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingBottom: 6 },
});
