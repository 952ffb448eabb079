import { Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/layout/Card';
import { Divider } from '../../components/layout/Divider';
import { AppText } from '../../components/text/AppText';
import { FittedText } from '../../components/text/FittedText';
import { groupDaysIntoWeeks } from '../../domain/attendance/groupDaysIntoWeeks';
import { groupBy } from '../../domain/collections/groupBy';
import { listWeekdays } from '../../domain/dates/isoDates';
import { getMonthOfDate } from '../../domain/dates/isoMonths';
import type { PayMonth } from '../../domain/salary/summarizePayMonth';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { IsoDate } from '../../models/fieldSchemas';
import { useAppSelector } from '../../redux/hooks';
import { selectToday } from '../../redux/selectors/payMonthSelectors';
import { SPACING } from '../../theme/metrics';
import { DayCell } from './DayCell';

interface MonthGridProps {
  days: PayMonth['days'];
  /** Null outside selection mode. */
  selectedDates: IsoDate[] | null;
  /** Both callbacks must be stable, or every cell renders on each change. */
  onPressDay: (date: IsoDate) => void;
  onLongPressDay: (date: IsoDate) => void;
}

/** The days of a pay period. A period that spans two months has a titled block for each. */
export function MonthGrid({ days, selectedDates, onPressDay, onLongPressDay }: MonthGridProps) {
  const { firstWeekday, formatMonthTitle } = useLocalization();
  const today = useAppSelector(selectToday);
  const daysByMonth = groupBy(days, (day) => getMonthOfDate(day.date));

  function renderDay({ date, record, isOffDay, isUnmarked }: PayMonth['days'][number]) {
    return (
      <DayCell
        date={date}
        status={record?.status}
        otHours={record?.otHours ?? 0}
        hasNote={Boolean(record?.note)}
        isHoliday={record?.leaveType === 'holiday'}
        isOffDay={isOffDay}
        isUnmarked={isUnmarked}
        isToday={date === today}
        isSelected={selectedDates?.includes(date)}
        onPress={onPressDay}
        onLongPress={onLongPressDay}
      />
    );
  }

  // Index keys let a month switch update the native views instead of replacing them.
  return (
    <Card style={styles.card}>
      <WeekdayRow />
      {[...daysByMonth].map(([month, monthDays], monthIndex) => (
        <Fragment key={monthIndex}>
          {daysByMonth.size > 1 && <MonthTitle title={formatMonthTitle(month, 'month')} />}
          {groupDaysIntoWeeks(monthDays, firstWeekday).map((week, weekIndex) => (
            <View key={weekIndex} style={styles.row}>
              {week.map((day, columnIndex) => (
                <View key={columnIndex} style={styles.column}>
                  {day && renderDay(day)}
                </View>
              ))}
            </View>
          ))}
        </Fragment>
      ))}
    </Card>
  );
}

const WeekdayRow = memo(function WeekdayRow() {
  const { firstWeekday, formatWeekday } = useLocalization();
  // Each cell's label already names its weekday.
  return (
    <View aria-hidden style={[styles.row, styles.weekdays]}>
      {listWeekdays(firstWeekday).map((weekday) => (
        <View key={weekday} style={styles.column}>
          <FittedText variant="caption" isSecondary isCentered>
            {formatWeekday(weekday, 'short')}
          </FittedText>
        </View>
      ))}
    </View>
  );
});

function MonthTitle({ title }: { title: string }) {
  return (
    <View style={styles.monthTitle}>
      <AppText role="heading" variant="captionStrong">
        {title}
      </AppText>
      <View style={styles.column}>
        <Divider />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: SPACING.gap },
  row: { flexDirection: 'row', gap: 5 },
  column: { flex: 1 },
  weekdays: { paddingVertical: 2 },
  monthTitle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tight,
    paddingHorizontal: 4,
    paddingVertical: 2,
  },
});
