import { useState } from 'react';
import { getOvertimeRate } from '../../domain/attendance/getOvertimeRate';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { type IsoDate } from '../../models/fieldSchemas';
import { useAppSelector } from '../../redux/hooks';
import { selectDay, selectSalaryInputOfDate } from '../../redux/selectors/attendanceSelectors';
import { selectToday } from '../../redux/selectors/payMonthSelectors';
import { Button } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';
import { NoteField } from '../fields/NoteField';
import { FormSheet } from '../sheets/FormSheet';
import { useSheetControls } from '../sheets/sheetContexts';
import { DayEarningsNotice } from './DayEarningsNotice';
import { LeaveTypeField } from './LeaveTypeField';
import { OvertimeField } from './OvertimeField';
import { StatusField } from './StatusField';
import { useClearDays } from './useClearDays';
import { useDayForm } from './useDayForm';

export function DaySheet({ date }: { date: IsoDate }) {
  const { t, formatDayTitle } = useLocalization();
  const { closeSheet } = useSheetControls();
  const clearDays = useClearDays();
  const day = useAppSelector((state) => selectDay(state, date));
  const salaryInput = useAppSelector((state) => selectSalaryInputOfDate(state, date));
  const isFuture = date > useAppSelector(selectToday);
  // The record as it was at opening, so that the buttons do not change while the sheet slides out.
  const [record] = useState(day?.record ?? null);
  const { form, otHours } = useDayForm({ date, record, isFuture, onSaved: closeSheet });

  const { status, leaveType } = form.values;
  const draftMark = status && { date, status, leaveType, otHours };
  const profile = salaryInput?.profile;
  const isOffDay = day?.isOffDay ?? false;

  function describeDayType() {
    if (day?.isBeforeJoining) return t('attendance.beforeJoining');
    return isOffDay ? t('attendance.offDay') : t('attendance.workingDay');
  }

  async function clearAndClose() {
    if (await clearDays([date])) closeSheet();
  }

  return (
    <FormSheet
      title={formatDayTitle(date)}
      subtitle={profile && describeDayType()}
      isDirty={form.isDirty}
      footer={
        <ButtonRow
          secondary={
            record && (
              <Button
                variant="secondary"
                label={t('daySheet.clear')}
                onPress={() => void clearAndClose()}
              />
            )
          }
          primary={<Button label={t('common.save')} onPress={form.submit} />}
        />
      }
    >
      <StatusField form={form} isFuture={isFuture} />
      {status === 'leave' && (
        <LeaveTypeField
          leaveType={leaveType}
          profile={profile}
          isOffDay={isOffDay}
          onChange={(value) => form.setValue('leaveType', value)}
        />
      )}
      {!isFuture && (
        <OvertimeField
          form={form}
          hours={otHours}
          ratePerHour={profile && getOvertimeRate(profile, { isOffDay, record: draftMark })}
        />
      )}
      <NoteField {...form.bindTextField('note')} multiline submitBehavior="blurAndSubmit" />
      {salaryInput && draftMark && <DayEarningsNotice salaryInput={salaryInput} mark={draftMark} />}
    </FormSheet>
  );
}
