import {
  buildAttendanceDay,
  buildCategory,
  buildExpense,
  buildPayComponent,
  buildRevision,
} from '../../../test/builders';
import { readHtmlText } from '../../../test/queries/readHtmlText';
import { renderTestReport } from '../../../test/renderTestReport';
import { REPORT_TYPES } from '../../models/ReportRequest';

const MARKUP = '<u>&"';

const records = {
  settings: { employeeName: MARKUP, employerName: MARKUP, currency: MARKUP },
  revisions: [buildRevision({ components: [buildPayComponent({ name: MARKUP })] })],
  attendance: [buildAttendanceDay({ note: MARKUP, otHours: 1 })],
  categories: [buildCategory({ name: MARKUP })],
  expenses: [buildExpense({ note: MARKUP })],
};

describe.each(Object.keys(REPORT_TYPES))('the HTML of %s', (type) => {
  test('shows markup in user text as text', async () => {
    const { html } = await renderTestReport(type, { records });

    expect(html).not.toContain('<u>');
    expect(readHtmlText(html)).toContain(MARKUP);
  });

  test('references nothing outside itself', async () => {
    const { html } = await renderTestReport(type, { records });

    expect(html).not.toMatch(/\b(src|href)=|url\((?!data:)|@import|<script/);
  });
});

test('declares the language and direction of the app', async () => {
  const { html } = await renderTestReport('salarySlip', {
    records: { ...records, settings: { language: 'ar' } },
  });

  expect(html).toContain('<html lang="ar">');
  expect(html).toContain('<body><div dir="rtl">');
});

test('reads only the fonts of the scripts that are present', async () => {
  const { services } = await renderTestReport('expenseReport', {
    records: { settings: { currency: '$' }, expenses: [buildExpense({ note: 'Счёт' })] },
  });

  expect(services.pdfRenderer.readFonts).toEqual([
    'inter-latin-500',
    'inter-latin-700',
    'inter-cyrillic-500',
    'inter-cyrillic-700',
  ]);
});
