import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { FittedText } from '../../components/text/FittedText';
import { FittedTextGroup } from '../../components/text/FittedTextGroup';
import type { DayCounts } from '../../domain/attendance/countDays';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { ATTENDANCE_STATUSES } from '../../models/AttendanceDay';
import { RADII, SPACING } from '../../theme/metrics';
import { STATUS_TONES } from '../../theme/statusTones';
import { useTheme } from '../../theme/ThemeProvider';

/** The number of days with each status. Its colours are also the grid's legend. */
export function StatusCounts({ counts }: { counts: DayCounts }) {
  const { t, formatNumber } = useLocalization();
  const { colors } = useTheme();

  return (
    <View style={styles.row}>
      <FittedTextGroup>
        {ATTENDANCE_STATUSES.map((status) => {
          const { foreground, tint } = colors.tones[STATUS_TONES[status]];
          const count = counts[`${status}DayCount`];
          const name = t(`status.${status}`);
          return (
            <View
              key={status}
              accessible
              aria-label={`${name}, ${t('common.dayCount', { count })}`}
              style={[styles.tile, { backgroundColor: tint }]}
            >
              <AppText variant="subtitle" color={foreground} isCentered>
                {formatNumber(count)}
              </AppText>
              <FittedText variant="captionStrong" color={foreground} isCentered>
                {name}
              </FittedText>
            </View>
          );
        })}
      </FittedTextGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  tile: {
    flex: 1,
    paddingHorizontal: '2%',
    paddingVertical: SPACING.tight,
    borderRadius: RADII.control,
  },
});
