import type { ReportRecords } from '../../domain/reports/ReportRecords';
import type { Localization } from '../../i18n/createLocalization';
import { buildAttendanceTable } from './buildAttendanceTable';
import { buildExpenseTable } from './buildExpenseTable';
import { buildSalaryTable } from './buildSalaryTable';
import type { CsvTable } from './createCsvTable';

export function buildCsvTable(records: ReportRecords, localization: Localization): CsvTable {
  switch (records.subject) {
    case 'salary':
      return buildSalaryTable(records, localization);
    case 'attendance':
      return buildAttendanceTable(records, localization);
    case 'expenses':
      return buildExpenseTable(records, localization);
  }
}
