import { createCategoryLookup } from '../../domain/expenses/createCategoryLookup';
import type { ExpenseRecords } from '../../domain/reports/ReportRecords';
import type { Localization } from '../../i18n/createLocalization';
import { createCsvTable, formatCsvAmount, type CsvTable } from './createCsvTable';

/** One row for each expense. */
export function buildExpenseTable(
  { expenses, categories }: ExpenseRecords,
  { t, currency }: Localization,
): CsvTable {
  const getCategory = createCategoryLookup(categories);
  // Translated once, because a ten-year export has tens of thousands of rows.
  const kindNames = t('expenseKind', { returnObjects: true });

  return createCsvTable(expenses, [
    { heading: t('common.date'), getValue: ({ date }) => date },
    {
      heading: t('reportFile.category'),
      getValue: ({ categoryId }) => getCategory(categoryId).name,
    },
    { heading: t('common.amount'), getValue: ({ amount }) => formatCsvAmount(amount) },
    { heading: t('reportCsv.currency'), getValue: () => currency },
    { heading: t('reportFile.kind'), getValue: ({ kind }) => kindNames[kind] },
    { heading: t('common.note'), getValue: ({ note }) => note },
  ]);
}
