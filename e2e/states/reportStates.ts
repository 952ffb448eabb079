import { REPORT_TYPES } from '../../src/models/ReportRequest';

function openReport(type) {
  const { subject, format } = REPORT_TYPES[type];
  return async (app) => {
    await app.openTab('Reports');
    await app.pressButton(app.t(`reports.titles.${format}.${subject}`));
  };
}

function openRenderedReport(type) {
  return async (app) => {
    await openReport(type)(app);
    await app.page.getByText(/dayworth-/).waitFor();
  };
}

function openRangeFrom(start) {
  return async (app) => {
    await app.openTab('Reports');
    await app.pressControl('radio', app.t('reports.range'));
    await app.pressButton(`${app.t('reports.from')}, `);
    await app.page.locator('input[type=date]').fill(start);
    await app.pressButton(app.t('common.done'));
    await app.page.getByRole('dialog').waitFor({ state: 'detached' });
  };
}

const query = { scenario: 'demo' };
const extreme = { scenario: 'extreme' };
const empty = { scenario: 'empty' };

export const reportStates = [
  { name: 'reports', query, open: (app) => app.openTab('Reports') },
  {
    name: 'reports-pay-cycle',
    query: { scenario: 'payCycle' },
    open: (app) => app.openTab('Reports'),
  },
  { name: 'reports-range', query, open: openRangeFrom('2026-11-01') },
  { name: 'reports-range-reversed', query, open: openRangeFrom('2027-03-01') },
  { name: 'reports-range-over-pdf-limit', query, open: openRangeFrom('2025-01-01') },
  { name: 'reports-range-over-csv-limit', query, open: openRangeFrom('2010-01-01') },
  { name: 'report-slip', query, open: openRenderedReport('salarySlip') },
  { name: 'report-slip-extreme', query: extreme, open: openRenderedReport('salarySlip') },
  { name: 'report-attendance', query, open: openRenderedReport('attendanceReport') },
  { name: 'report-expenses', query, open: openRenderedReport('expenseReport') },
  { name: 'report-salary-csv', query, open: openRenderedReport('salaryCsv') },
  { name: 'report-attendance-csv', query, open: openRenderedReport('attendanceCsv') },
  { name: 'report-expenses-csv', query, open: openRenderedReport('expenseCsv') },
  { name: 'report-no-profile', query: { scenario: 'skipped' }, open: openReport('salarySlip') },
  { name: 'report-no-attendance', query: empty, open: openReport('attendanceReport') },
  { name: 'report-no-expenses', query: empty, open: openReport('expenseReport') },
  { name: 'report-loading', query: { ...query, fail: 'slowLoad' }, open: openReport('salarySlip') },
  { name: 'report-failed', query: { ...query, fail: 'print' }, open: openReport('salarySlip') },
  {
    name: 'report-range-too-long',
    query,
    async open(app) {
      await openRangeFrom('2025-01-01')(app);
      await openReport('salarySlip')(app);
    },
  },
  {
    name: 'report-names',
    query,
    async open(app) {
      await openRenderedReport('salarySlip')(app);
      await app.pressButton(app.t('reportNames.title'));
    },
  },
  {
    name: 'report-save-failed',
    query: { ...query, fail: 'save' },
    async open(app) {
      await openRenderedReport('salarySlip')(app);
      await app.pressButton(app.t('files.save.label'));
    },
  },
];
