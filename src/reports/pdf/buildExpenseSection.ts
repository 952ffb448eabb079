import { createCategoryLookup } from '../../domain/expenses/createCategoryLookup';
import { sumByCategory, type CategoryTotal } from '../../domain/expenses/sumByCategory';
import { sumAmounts } from '../../domain/money/sumAmounts';
import type { ExpenseRecords } from '../../domain/reports/ReportRecords';
import type { Localization } from '../../i18n/createLocalization';
import { EXPENSE_KINDS, type Expense } from '../../models/Expense';
import { buildTable, type TableContent } from '../layout/buildTable';
import { buildTablePair } from '../layout/buildTablePair';
import { buildShareBar, buildTotalPanel } from '../layout/panelBlocks';
import type { ReportSection } from '../layout/renderPages';
import type { ReportContext } from '../ReportContext';
import { buildNameBlocks } from './buildNameBlocks';
import { describePeriod } from './describePeriod';

function describeCategoryTotals(
  categoryTotals: CategoryTotal[],
  { t, formatMoney }: Localization,
): TableContent {
  return {
    columns: [{ role: 'title', heading: t('reportPdf.byCategory') }],
    rows: categoryTotals.map(({ category, total }) => ({
      cells: [{ text: category.name, markerColor: category.color }],
      figure: formatMoney(total),
    })),
  };
}

function describeKindTotals(expenses: Expense[], { t, formatMoney }: Localization): TableContent {
  return {
    columns: [{ role: 'title', heading: t('reportPdf.byKind') }],
    rows: EXPENSE_KINDS.map((kind) => ({
      cells: [{ text: t(`expenseKind.${kind}`) }],
      figure: formatMoney(sumAmounts(expenses.filter((expense) => expense.kind === kind))),
    })),
  };
}

function describeEntries(
  { expenses, categories }: ExpenseRecords,
  { t, formatDate, formatMoney }: Localization,
): TableContent {
  const getCategory = createCategoryLookup(categories);
  return {
    columns: [
      { role: 'detail', heading: t('common.date'), width: 92 },
      { role: 'title', heading: t('reportFile.category'), width: 148 },
      { role: 'detail', heading: t('reportFile.kind'), width: 92 },
      { role: 'note', heading: t('common.note') },
    ],
    figureHeading: t('common.amount'),
    rows: expenses.map(({ date, categoryId, kind, note, amount }) => {
      const { name, color } = getCategory(categoryId);
      return {
        cells: [
          { text: formatDate(date, 'numeric') },
          { text: name, markerColor: color },
          { text: t(`expenseKind.${kind}`) },
          { text: note ?? '' },
        ],
        figure: formatMoney(amount),
      };
    }),
  };
}

export function buildExpenseSection(
  records: ExpenseRecords,
  context: ReportContext,
): ReportSection {
  const { localization } = context;
  const { t, formatMoney } = localization;
  const { expenses, categories } = records;
  const categoryTotals = sumByCategory(expenses, categories);

  const leadingBlocks = [
    ...buildNameBlocks(context),
    buildTotalPanel({
      label: t('reportPdf.totalSpent'),
      figure: formatMoney(sumAmounts(expenses)),
    }),
    buildShareBar(
      categoryTotals.map(({ category, total }) => ({ color: category.color, value: total })),
    ),
  ];
  const totalTables = buildTablePair(
    [
      describeCategoryTotals(categoryTotals, localization),
      describeKindTotals(expenses, localization),
    ],
    leadingBlocks,
  );
  return {
    subtitles: describePeriod(records.range, context),
    items: [...leadingBlocks, ...totalTables, buildTable(describeEntries(records, localization))],
  };
}
