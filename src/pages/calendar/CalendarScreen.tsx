import type { StaticScreenProps } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { DaySheet } from '../../components/attendance/DaySheet';
import { RecordsPlaceholder } from '../../components/feedback/RecordsPlaceholder';
import { Screen } from '../../components/layout/Screen';
import { MonthSwipeArea } from '../../components/months/MonthSwipeArea';
import { PayMonthSwitcher } from '../../components/months/PayMonthSwitcher';
import { useOpenSheet } from '../../components/sheets/sheetContexts';
import type { IsoDate } from '../../models/fieldSchemas';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectHasProfile } from '../../redux/selectors/configurationSelectors';
import { selectSelectedPayMonth } from '../../redux/selectors/payMonthSelectors';
import { changeSelectedMonth } from '../../redux/thunks/viewThunks';
import { MonthGrid } from './MonthGrid';
import { MonthTotals } from './MonthTotals';
import { SelectionBar } from './SelectionBar';
import { SelectionToggle } from './SelectionToggle';
import { SetUpSalaryRow } from './SetUpSalaryRow';
import { useDaySelection } from './useDaySelection';

/** `selectedDates` opens the screen in selection mode. */
type CalendarScreenProps = StaticScreenProps<{ selectedDates: IsoDate[] } | undefined>;

export function CalendarScreen({ route }: CalendarScreenProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openSheet = useOpenSheet();
  const payMonth = useAppSelector(selectSelectedPayMonth);
  const hasProfile = useAppSelector(selectHasProfile);
  const selection = useDaySelection(route.params?.selectedDates);
  const openDay = useCallback((date: IsoDate) => openSheet(<DaySheet date={date} />), [openSheet]);

  return (
    <Screen
      title={t('tabs.Calendar')}
      action={payMonth && <SelectionToggle selection={selection} />}
      footer={
        payMonth && selection.dates && <SelectionBar days={payMonth.days} selection={selection} />
      }
    >
      <PayMonthSwitcher />
      {payMonth ? (
        <MonthSwipeArea
          month={payMonth.month}
          onChange={(month) => void dispatch(changeSelectedMonth(month))}
        >
          <MonthGrid
            days={payMonth.days}
            selectedDates={selection.dates}
            onPressDay={selection.dates ? selection.toggleDate : openDay}
            onLongPressDay={selection.toggleDate}
          />
          {!selection.dates && <MonthTotals payMonth={payMonth} />}
          {!selection.dates && !hasProfile && <SetUpSalaryRow />}
        </MonthSwipeArea>
      ) : (
        <RecordsPlaceholder />
      )}
    </Screen>
  );
}
