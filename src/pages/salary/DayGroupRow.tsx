import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/graphics/Badge';
import { AppText } from '../../components/text/AppText';
import type { DayGroup } from '../../domain/salary/groupPayableDays';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { SPACING } from '../../theme/metrics';
import { STATUS_TONES } from '../../theme/statusTones';

const GROUP_APPEARANCES = {
  present: { titleKey: 'status.present', tone: STATUS_TONES.present },
  half: { titleKey: 'status.half', tone: STATUS_TONES.half },
  paidLeave: { titleKey: 'salary.days.paidLeave', tone: STATUS_TONES.leave },
  offDayWork: { titleKey: 'salary.days.offDayWork', tone: STATUS_TONES.present },
  absent: { titleKey: 'status.absent', tone: STATUS_TONES.absent },
  unpaidLeave: { titleKey: 'salary.days.unpaidLeave', tone: STATUS_TONES.leave },
  unmarked: { titleKey: 'attendance.notMarked', tone: 'neutral' },
  beforeJoining: { titleKey: 'salary.days.beforeJoining', tone: 'neutral' },
  remaining: { titleKey: 'salary.days.remaining', tone: 'neutral' },
} as const;

export function DayGroupRow({ group: { type, dayCount, payableDayCount } }: { group: DayGroup }) {
  const { t, formatNumber } = useLocalization();
  const { titleKey, tone } = GROUP_APPEARANCES[type];
  const title = t(titleKey);

  return (
    <View
      accessible
      aria-label={t('salary.days.groupLabel', { title, count: dayCount, payable: payableDayCount })}
      style={styles.row}
    >
      <AppText style={styles.title}>{title}</AppText>
      <Badge tone={tone} text={t('common.dayCount', { count: dayCount })} />
      <View style={styles.figure}>
        <AppText variant="bodyStrong" isSecondary={payableDayCount === 0} isTabular>
          {formatNumber(payableDayCount)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tight },
  title: { flex: 1 },
  figure: { minWidth: 40, alignItems: 'flex-end' },
});
