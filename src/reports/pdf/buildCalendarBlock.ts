import type { ClassifiedDay } from '../../domain/attendance/classifyDays';
import { groupDaysIntoWeeks } from '../../domain/attendance/groupDaysIntoWeeks';
import { getDayOfMonth, listWeekdays } from '../../domain/dates/isoDates';
import type { Localization } from '../../i18n/createLocalization';
import { ATTENDANCE_STATUSES } from '../../models/AttendanceDay';
import { STATUS_TONES } from '../../theme/statusTones';
import { escapeHtml } from '../html/escapeHtml';
import type { Block } from '../layout/PageItem';

const WEEK_LINE_COUNT = 2.5;
/** The weekday names, and a legend of up to two lines. */
const FRAME_LINE_COUNT = 3.5;

function getDayStyle({ record, isOffDay, isUnmarked }: ClassifiedDay, { t }: Localization) {
  if (record) {
    return { className: STATUS_TONES[record.status], letter: t(`statusLetter.${record.status}`) };
  }
  if (isOffDay) return { className: 'neutral', letter: t('statusLetter.off') };
  return { className: isUnmarked ? 'unmarked' : 'blank', letter: '' };
}

function renderDay(day: ClassifiedDay | null, localization: Localization): string {
  if (day === null) return '<p></p>';
  const { className, letter } = getDayStyle(day, localization);
  const hours = day.record?.otHours ?? 0;
  const badge =
    hours > 0 ? `<em>${escapeHtml(localization.t('calendar.overtimeBadge', { hours }))}</em>` : '';
  const content = `${getDayOfMonth(day.date)}<span>${escapeHtml(letter)}</span>${badge}`;
  return `<p class="day ${className}">${content}</p>`;
}

function renderLegend({ t }: Localization): string {
  const entries = [
    ...ATTENDANCE_STATUSES.map((status) => ({
      className: STATUS_TONES[status],
      letter: t(`statusLetter.${status}`),
      label: t(`status.${status}`),
    })),
    { className: 'unmarked', letter: '', label: t('reportFile.unmarked') },
  ].map(
    ({ className, letter, label }) =>
      `<small><b class="${className}">${escapeHtml(letter)}</b>${escapeHtml(label)}</small>`,
  );
  return `<p class="legend">${entries.join('')}</p>`;
}

export function buildCalendarBlock(days: ClassifiedDay[], localization: Localization): Block {
  const { firstWeekday, formatWeekday } = localization;
  const weeks = groupDaysIntoWeeks(days, firstWeekday);
  const cells = [
    ...listWeekdays(firstWeekday).map(
      (weekday) => `<small>${escapeHtml(formatWeekday(weekday, 'short'))}</small>`,
    ),
    ...weeks.flat().map((day) => renderDay(day, localization)),
  ];
  return {
    html: `<div><div class="calendar">${cells.join('')}</div>${renderLegend(localization)}</div>`,
    lineCount: FRAME_LINE_COUNT + weeks.length * WEEK_LINE_COUNT,
  };
}
