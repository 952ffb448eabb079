import * as z from 'zod';
import type { LeaveType } from '../../domain/attendance/resolveLeaveType';
import { allowEmptyText, useNumberSchemas } from '../../hooks/useNumberSchemas';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useLocalization } from '../../i18n/LocalizationProvider';
import {
  ATTENDANCE_STATUSES,
  attendanceDaySchema,
  MAX_OT_HOURS,
  OT_HOUR_STEP,
  type AttendanceDay,
  type AttendanceStatus,
} from '../../models/AttendanceDay';
import { noteSchema, type IsoDate } from '../../models/fieldSchemas';
import { saveDay } from '../../redux/thunks/attendanceThunks';
import { useAttendanceWrite } from './useAttendanceWrite';

export interface DayFormValues {
  status: AttendanceStatus | null;
  leaveType: LeaveType | null;
  otHours: string;
  note: string;
}

interface DayFormOptions {
  date: IsoDate;
  record: AttendanceDay | null;
  isFuture: boolean;
  onSaved: () => void;
}

/** The Day sheet's form, and its overtime as a number, which is 0 while the text is invalid. */
export function useDayForm({ date, record, isFuture, onSaved }: DayFormOptions) {
  const { t, formatNumber } = useLocalization();
  const { createDecimalSchema } = useNumberSchemas();
  const runWrite = useAttendanceWrite();

  const otHoursSchema = allowEmptyText(createDecimalSchema(MAX_OT_HOURS))
    .transform((hours) => hours ?? 0)
    .pipe(z.number().multipleOf(OT_HOUR_STEP, t('daySheet.overtimeStep', { example: 2.5 })));

  const initialValues: DayFormValues = {
    status: isFuture ? 'leave' : (record?.status ?? null),
    leaveType: record?.leaveType ?? null,
    otHours: formatNumber(isFuture ? 0 : (record?.otHours ?? 0)),
    note: record?.note ?? '',
  };

  const form = useSchemaForm({
    initialValues,
    schema: z.object({
      status: z.enum(ATTENDANCE_STATUSES, t('daySheet.statusRequired')),
      leaveType: attendanceDaySchema.shape.leaveType,
      otHours: otHoursSchema,
      note: allowEmptyText(noteSchema),
    }),
    async onSubmit(entry) {
      const { ok } = await runWrite(saveDay({ ...entry, date }));
      if (ok) onSaved();
      return ok;
    },
  });

  return { form, otHours: otHoursSchema.safeParse(form.values.otHours).data ?? 0 };
}
