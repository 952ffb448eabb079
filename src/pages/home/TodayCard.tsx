import AddCircle from 'iconsax-react-nativejs/dist/esm/AddCircle';
import { StyleSheet, View } from 'react-native';
import { DaySheet } from '../../components/attendance/DaySheet';
import { StatusPicker } from '../../components/attendance/StatusPicker';
import { useAttendanceWrite } from '../../components/attendance/useAttendanceWrite';
import { LinkButton } from '../../components/controls/LinkButton';
import { Badge } from '../../components/graphics/Badge';
import { Card } from '../../components/layout/Card';
import { ListRow } from '../../components/rows/ListRow';
import { useOpenSheet } from '../../components/sheets/sheetContexts';
import { AppText } from '../../components/text/AppText';
import { calculateDayEarnings } from '../../domain/salary/calculateDayEarnings';
import type { PayMonth } from '../../domain/salary/summarizePayMonth';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { IsoDate, MinorUnits } from '../../models/fieldSchemas';
import { markDays } from '../../redux/thunks/attendanceThunks';
import { SPACING } from '../../theme/metrics';

interface TodayCardProps {
  today: IsoDate;
  payMonth: PayMonth;
}

export function TodayCard({ today, payMonth: { days, estimate } }: TodayCardProps) {
  const { t, formatMoney } = useLocalization();
  const runWrite = useAttendanceWrite();
  const openSheet = useOpenSheet();

  const day = days.find(({ date }) => date === today);
  const record = day?.record;
  const hours = record?.otHours ?? 0;
  const earnings = estimate && record && calculateDayEarnings(estimate.input, record);
  const formatEarned = (amount: MinorUnits) =>
    formatMoney(amount, { isSigned: true, decimals: 'auto' });
  const openDaySheet = () => openSheet(<DaySheet date={today} />);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          {day?.isOffDay ? t('home.todayIsOff') : t('common.today')}
        </AppText>
        {!record && !day?.isOffDay && <Badge tone="neutral" text={t('attendance.notMarked')} />}
        {earnings && earnings.earnedBasic > 0 && (
          <Badge
            tone="success"
            text={t('home.basicEarned', { amount: formatEarned(earnings.earnedBasic) })}
          />
        )}
      </View>
      <StatusPicker
        value={record?.status ?? null}
        onSelect={(status) => void runWrite(markDays([today], status))}
      />
      {hours > 0 || record?.note ? (
        <ListRow
          title={hours > 0 ? t('attendance.overtimeHours', { hours }) : t('common.note')}
          subtitle={record?.note ?? undefined}
          figure={earnings?.otPay ? formatEarned(earnings.otPay) : undefined}
          onPress={openDaySheet}
        />
      ) : (
        <LinkButton icon={AddCircle} label={t('home.addDetails')} onPress={openDaySheet} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingBottom: 6 },
  // As tall as a badge, so that marking the day does not move the buttons.
  header: {
    minHeight: 26,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.tight,
    marginBottom: SPACING.tight,
  },
});
