import type { Localization } from '../../i18n/createLocalization';
import type { AttendanceStatus } from '../../models/AttendanceDay';
import type { IsoDate } from '../../models/fieldSchemas';

/** What a cell shows. Every value is a primitive, so that `memo` skips an unchanged day. */
export interface DayCellContent {
  date: IsoDate;
  status: AttendanceStatus | undefined;
  otHours: number;
  hasNote: boolean;
  isHoliday: boolean;
  isOffDay: boolean;
  isUnmarked: boolean;
  isToday: boolean;
}

/** The cell's label for a screen reader. */
export function describeDayCell(cell: DayCellContent, { t, formatDate }: Localization): string {
  return [
    formatDate(cell.date, 'weekdayDayMonth'),
    cell.isToday && t('common.today'),
    cell.isOffDay && t('attendance.offDay'),
    cell.isUnmarked && t('attendance.notMarked'),
    cell.status && (cell.isHoliday ? t('leaveType.holiday') : t(`status.${cell.status}`)),
    cell.otHours > 0 && t('calendar.overtimeLabel', { count: cell.otHours }),
    cell.hasNote && t('calendar.hasNote'),
  ]
    .filter(Boolean)
    .join(', ');
}
