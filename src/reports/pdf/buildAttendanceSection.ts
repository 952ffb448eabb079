import type { DayCounts } from '../../domain/attendance/countDays';
import type { PayMonth } from '../../domain/salary/summarizePayMonth';
import type { Localization } from '../../i18n/createLocalization';
import type { AttendanceDay } from '../../models/AttendanceDay';
import { buildTable, type Row } from '../layout/buildTable';
import type { Block, Table } from '../layout/PageItem';
import { buildCountPanel } from '../layout/panelBlocks';
import type { ReportSection } from '../layout/renderPages';
import type { ReportContext } from '../ReportContext';
import { buildCalendarBlock } from './buildCalendarBlock';
import { buildNameBlocks } from './buildNameBlocks';
import { describePeriod } from './describePeriod';

function buildTotals(counts: DayCounts, { t, formatNumber }: Localization): Block {
  return buildCountPanel([
    { label: t('pay.workingDays'), figure: formatNumber(counts.workingDayCount) },
    { label: t('reportPdf.offDays'), figure: formatNumber(counts.offDayCount) },
    { label: t('status.present'), figure: formatNumber(counts.presentDayCount) },
    { label: t('reportFile.halfDays'), figure: formatNumber(counts.halfDayCount) },
    { label: t('status.leave'), figure: formatNumber(counts.leaveDayCount) },
    { label: t('status.absent'), figure: formatNumber(counts.absentDayCount) },
    { label: t('reportFile.unmarked'), figure: formatNumber(counts.unmarkedDayCount) },
    { label: t('pay.payableDays'), figure: formatNumber(counts.payableDayCount) },
  ]);
}

function describeDay(day: AttendanceDay, { t, formatDate }: Localization): Row {
  return {
    cells: [
      { text: formatDate(day.date, 'numeric') },
      { text: t(day.leaveType === 'holiday' ? 'leaveType.holiday' : `status.${day.status}`) },
      { text: day.note ?? '' },
    ],
    figure: day.otHours > 0 ? t('common.shortHours', { hours: day.otHours }) : '',
  };
}

function describeOvertimeTotal({ counts, estimate }: PayMonth, localization: Localization): Row {
  const { t, formatMoney } = localization;
  const payText = estimate
    ? t('reportPdf.overtimePay', { amount: formatMoney(estimate.breakdown.otPay) })
    : '';
  return {
    cells: [{ text: t('reportPdf.total') }, { text: '' }, { text: payText }],
    figure: t('common.shortHours', { hours: counts.otHours }),
    isTotal: true,
  };
}

/** The days that have overtime or a note. A table without rows is not printed. */
function buildDayTable(payMonth: PayMonth, localization: Localization): Table {
  const { t } = localization;
  const rows = payMonth.attendance
    .filter((day) => day.otHours > 0 || day.note)
    .map((day) => describeDay(day, localization));
  if (payMonth.counts.otHours > 0) rows.push(describeOvertimeTotal(payMonth, localization));

  return buildTable({
    columns: [
      { role: 'title', heading: t('common.date'), width: 112 },
      { role: 'detail', heading: t('reportFile.status'), width: 116 },
      { role: 'note', heading: t('common.note') },
    ],
    figureHeading: t('pay.overtime'),
    rows,
  });
}

export function buildAttendanceSection(payMonth: PayMonth, context: ReportContext): ReportSection {
  const { localization } = context;
  return {
    subtitles: describePeriod(payMonth.period, context),
    items: [
      ...buildNameBlocks(context),
      buildTotals(payMonth.counts, localization),
      buildCalendarBlock(payMonth.days, localization),
      buildDayTable(payMonth, localization),
    ],
  };
}
