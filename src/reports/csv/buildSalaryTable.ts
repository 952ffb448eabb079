import type { EstimatedPayMonth, SalaryRecords } from '../../domain/reports/ReportRecords';
import type { Localization } from '../../i18n/createLocalization';
import { countPayDays, PAY_DAY_COUNTS } from '../payDayCounts';
import { createCsvTable, formatCsvAmount, type CsvColumn, type CsvTable } from './createCsvTable';

const AMOUNT_COLUMNS = [
  { labelKey: 'pay.earnedBasic', field: 'earnedBasic' },
  { labelKey: 'pay.allowances', field: 'allowanceTotal' },
  { labelKey: 'reportCsv.overtimePay', field: 'otPay' },
  { labelKey: 'pay.gross', field: 'gross' },
  { labelKey: 'pay.pf', field: 'pf' },
  { labelKey: 'pay.esic', field: 'esic' },
  { labelKey: 'reportCsv.otherDeductions', field: 'otherDeductionTotal' },
  { labelKey: 'pay.net', field: 'net' },
] as const;

/** One row for each pay period. */
export function buildSalaryTable(
  { payMonths }: SalaryRecords,
  { t, currency }: Localization,
): CsvTable {
  const dayCountColumns = PAY_DAY_COUNTS.map(
    ({ type, labelKey }): CsvColumn<EstimatedPayMonth> => ({
      heading: t(labelKey),
      getValue: (payMonth) => countPayDays(payMonth, type),
    }),
  );
  const amountColumns = AMOUNT_COLUMNS.map(({ labelKey, field }): CsvColumn<EstimatedPayMonth> => ({
    heading: t('reportCsv.estimated', { label: t(labelKey) }),
    getValue: ({ estimate }) => formatCsvAmount(estimate.breakdown[field]),
  }));

  return createCsvTable(payMonths, [
    { heading: t('reports.month'), getValue: ({ month }) => month },
    { heading: t('reportCsv.periodStart'), getValue: ({ period }) => period.start },
    { heading: t('reportCsv.periodEnd'), getValue: ({ period }) => period.end },
    { heading: t('reportFile.status'), getValue: ({ phase }) => t(`reportFile.phase.${phase}`) },
    ...dayCountColumns,
    { heading: t('reportCsv.overtimeHours'), getValue: ({ counts }) => counts.otHours },
    ...amountColumns,
    { heading: t('reportCsv.currency'), getValue: () => currency },
    { heading: t('common.note'), getValue: () => t('reportFile.disclaimer') },
  ]);
}
