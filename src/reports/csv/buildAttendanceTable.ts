import type { ClassifiedDay } from '../../domain/attendance/classifyDays';
import { listWeekdays } from '../../domain/dates/isoDates';
import type { AttendanceRecords } from '../../domain/reports/ReportRecords';
import type { Localization } from '../../i18n/createLocalization';
import { createCsvTable, type CsvTable } from './createCsvTable';

function describeStatus({ record, isOffDay, isUnmarked }: ClassifiedDay, { t }: Localization) {
  if (record) return t(`status.${record.status}`);
  if (isOffDay) return t('reportCsv.offDay');
  return isUnmarked ? t('reportFile.unmarked') : null;
}

/** One row for each day, marked or not. */
export function buildAttendanceTable(
  { payMonths }: AttendanceRecords,
  localization: Localization,
): CsvTable {
  const { t, formatWeekday } = localization;
  const weekdayNames = listWeekdays(0).map((weekday) => formatWeekday(weekday, 'long'));
  const days = payMonths.flatMap((payMonth) => payMonth.days);

  return createCsvTable(days, [
    { heading: t('common.date'), getValue: ({ date }) => date },
    { heading: t('reportCsv.weekday'), getValue: ({ weekday }) => weekdayNames[weekday] ?? null },
    { heading: t('reportFile.status'), getValue: (day) => describeStatus(day, localization) },
    {
      heading: t('reportCsv.leaveType'),
      getValue: ({ record }) => (record?.leaveType ? t(`leaveType.${record.leaveType}`) : null),
    },
    { heading: t('pay.payableDays'), getValue: ({ payableFraction }) => payableFraction },
    { heading: t('reportCsv.overtimeHours'), getValue: ({ record }) => record?.otHours ?? 0 },
    { heading: t('common.note'), getValue: ({ record }) => record?.note ?? null },
  ]);
}
