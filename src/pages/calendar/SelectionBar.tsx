import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StatusPicker } from '../../components/attendance/StatusPicker';
import { useAttendanceWrite } from '../../components/attendance/useAttendanceWrite';
import { useClearDays } from '../../components/attendance/useClearDays';
import { LinkButton } from '../../components/controls/LinkButton';
import { hideToast } from '../../components/feedback/showToast';
import { Card } from '../../components/layout/Card';
import { AppText } from '../../components/text/AppText';
import type { ClassifiedDay } from '../../domain/attendance/classifyDays';
import { listUnmarkedDates } from '../../domain/attendance/listUnmarkedDates';
import { useOfferUndo } from '../../hooks/useOfferUndo';
import type { AttendanceStatus } from '../../models/AttendanceDay';
import { markDays, restoreDays } from '../../redux/thunks/attendanceThunks';
import { SIZES, SPACING } from '../../theme/metrics';
import type { DaySelection } from './useDaySelection';

interface SelectionBarProps {
  days: ClassifiedDay[];
  selection: DaySelection;
}

/** Acts on the selected days among `days`, so never on a day of a month that is not shown. */
export function SelectionBar({ days, selection }: SelectionBarProps) {
  const { t } = useTranslation();
  const runWrite = useAttendanceWrite();
  const clearDays = useClearDays();
  const offerUndo = useOfferUndo();
  // A second write from a double tap would replace the Undo of the first.
  const [isMarking, setIsMarking] = useState(false);
  // An earlier write's toast would cover the status buttons.
  useEffect(() => hideToast(), []);

  const selectedDays = days.filter((day) => selection.dates?.includes(day.date));
  const dates = selectedDays.map((day) => day.date);
  const count = dates.length;
  const hasFutureDay = selectedDays.some((day) => day.isFuture);
  const hasRecord = selectedDays.some((day) => day.record !== null);
  const remainingUnmarkedDates = listUnmarkedDates(days).filter((date) => !dates.includes(date));

  async function markSelection(status: AttendanceStatus) {
    if (isMarking) return;
    setIsMarking(true);
    const result = await runWrite(markDays(dates, status));
    setIsMarking(false);
    if (!result.ok) return;
    selection.endSelection();
    const message = t('bulkMarking.marked', { count, status: t(`status.${status}`) });
    offerUndo(message, restoreDays(result.value));
  }

  async function clearSelectedDays() {
    if (await clearDays(dates)) selection.endSelection();
  }

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <AppText variant="bodyStrong" aria-live="polite">
          {count > 0 ? t('bulkMarking.selected', { count }) : t('bulkMarking.prompt')}
        </AppText>
        {hasRecord && (
          <LinkButton
            tone="danger"
            label={t('bulkMarking.clear')}
            onPress={() => void clearSelectedDays()}
          />
        )}
        {!hasRecord && remainingUnmarkedDates.length > 0 && (
          <LinkButton
            label={t('bulkMarking.selectUnmarked')}
            onPress={() => selection.selectDates([...dates, ...remainingUnmarkedDates])}
          />
        )}
      </View>
      {hasFutureDay && (
        <AppText variant="caption" isSecondary style={styles.hint}>
          {t('attendance.futureLeaveOnly')}
        </AppText>
      )}
      <StatusPicker
        isFuture={hasFutureDay}
        isDisabled={count === 0}
        onSelect={(status) => void markSelection(status)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: SPACING.gap, paddingTop: 2 },
  summary: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.tight,
    paddingHorizontal: 4,
  },
  hint: { paddingHorizontal: 4, paddingBottom: SPACING.tight },
});
