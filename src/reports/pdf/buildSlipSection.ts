import type { EstimatedPayMonth } from '../../domain/reports/ReportRecords';
import type { SalaryBreakdown, SalaryLine } from '../../domain/salary/SalaryBreakdown';
import type { Localization } from '../../i18n/createLocalization';
import { describeSalaryLine } from '../../i18n/describeSalaryLine';
import type { Row, TableContent } from '../layout/buildTable';
import { buildTablePair } from '../layout/buildTablePair';
import type { Block } from '../layout/PageItem';
import { buildCountPanel, buildNotice, buildTotalPanel } from '../layout/panelBlocks';
import type { ReportSection } from '../layout/renderPages';
import { countPayDays, PAY_DAY_COUNTS } from '../payDayCounts';
import type { ReportContext } from '../ReportContext';
import { buildNameBlocks } from './buildNameBlocks';
import { describePeriod } from './describePeriod';

/** A slip omits these counts when they are zero. */
const RARE_DAY_TYPES = ['beforeJoining', 'offDayWork'];

function buildDayCounts(payMonth: EstimatedPayMonth, { t, formatNumber }: Localization): Block {
  const shownCounts = PAY_DAY_COUNTS.filter(
    ({ type }) => !RARE_DAY_TYPES.includes(type) || countPayDays(payMonth, type) > 0,
  );
  return buildCountPanel(
    shownCounts.map(({ type, labelKey }) => ({
      label: t(labelKey),
      figure: formatNumber(countPayDays(payMonth, type)),
    })),
  );
}

function describeLine(line: SalaryLine, sign: 1 | -1, localization: Localization): Row {
  const { title, formula } = describeSalaryLine(line, localization);
  return {
    cells: [{ text: title, caption: formula }],
    figure: localization.formatMoney(sign * line.amount),
  };
}

function describeEarnings(breakdown: SalaryBreakdown, localization: Localization): TableContent {
  const { t, formatMoney } = localization;
  return {
    columns: [{ role: 'title', heading: t('pay.earnings') }],
    rows: [
      ...breakdown.earningLines.map((line) => describeLine(line, 1, localization)),
      { cells: [{ text: t('pay.gross') }], figure: formatMoney(breakdown.gross), isTotal: true },
    ],
  };
}

function describeDeductions(breakdown: SalaryBreakdown, localization: Localization): TableContent {
  const { t, formatMoney } = localization;
  const total = formatMoney(-breakdown.deductionTotal);
  return {
    columns: [{ role: 'title', heading: t('pay.deductions') }],
    rows: [
      ...breakdown.deductionLines.map((line) => describeLine(line, -1, localization)),
      { cells: [{ text: t('pay.totalDeductions') }], figure: total, isTotal: true },
    ],
  };
}

function buildNotices(breakdown: SalaryBreakdown, { t, formatMoney }: Localization): Block[] {
  const notices = [];
  if (breakdown.isNetFloored) {
    const amount = formatMoney(breakdown.deductionTotal - breakdown.gross);
    notices.push(buildNotice('warning', t('pay.netFloored', { amount })));
  }
  if (breakdown.futurePaidLeaveDayCount > 0) {
    const count = breakdown.futurePaidLeaveDayCount;
    notices.push(buildNotice('neutral', t('pay.futureLeave', { count })));
  }
  return notices;
}

/** The slip of one pay period. It shows the estimate so far, and never the projection. */
export function buildSlipSection(
  payMonth: EstimatedPayMonth,
  context: ReportContext,
): ReportSection {
  const { localization } = context;
  const { t, formatMoney } = localization;
  const { breakdown } = payMonth.estimate;

  const leadingBlocks = [...buildNameBlocks(context), buildDayCounts(payMonth, localization)];
  const trailingBlocks = [
    buildTotalPanel({ label: t('pay.estimatedNet'), figure: formatMoney(breakdown.net) }),
    ...buildNotices(breakdown, localization),
  ];
  const tables = buildTablePair(
    [describeEarnings(breakdown, localization), describeDeductions(breakdown, localization)],
    [...leadingBlocks, ...trailingBlocks],
  );
  return {
    subtitles: describePeriod(payMonth.period, context),
    items: [...leadingBlocks, ...tables, ...trailingBlocks],
  };
}
