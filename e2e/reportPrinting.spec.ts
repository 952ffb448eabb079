import { expect, test } from '@playwright/test';
import { MAX_AMOUNT } from '../src/models/fieldSchemas';
import { LANGUAGES } from '../src/models/Language';
import {
  buildAttendance,
  buildCategory,
  buildExpense,
  buildPayComponent,
  buildRevision,
} from '../test/builders';
import { PRINT_SCALES, printReport } from './printReport';

const DISCLAIMER = 'It is not an official or certified document';

/** Ordinary text in each script, and text of the widest glyphs. */
const FILLERS = [
  'month-end dispatch at the warehouse ',
  'W',
  'mmmmmmmm ',
  '0',
  'Сверхурочная работа на складе ',
  'Щ',
  '月末の棚卸しと出荷作業',
  'महीने के अंत में गोदाम का काम ',
  'عمل إضافي في المستودع ',
];

/** Text of `length` characters that ends in a mark, by which the row is found in the PDF. */
function buildLongText(index, length) {
  const mark = ` #${index}#`;
  return ''.padEnd(length - mark.length, FILLERS[index % FILLERS.length]) + mark;
}

function buildList(length, buildItem) {
  return Array.from({ length }, (_, index) => buildItem(index + 1));
}

function buildLongestRecords(language) {
  const components = buildList(40, (id) =>
    buildPayComponent({
      id,
      name: buildLongText(id, 40),
      kind: id % 3 === 0 ? 'allowance' : 'deduction',
      amount: MAX_AMOUNT,
      prorated: id % 3 === 0,
    }),
  );
  return {
    settings: { language, employeeName: 'W'.repeat(60), employerName: '社'.repeat(60) },
    revisions: [buildRevision({ basicMonthly: MAX_AMOUNT, pfEnabled: true, components })],
    attendance: buildAttendance({ present: 26 }).map((day, index) => ({
      ...day,
      otHours: 23.5,
      note: buildLongText(index, 200),
    })),
    categories: buildList(24, (id) => buildCategory({ id, name: `${id}`.padEnd(30, 'W') })),
    expenses: buildList(30, (id) =>
      buildExpense({
        id,
        categoryId: (id % 24) + 1,
        amount: MAX_AMOUNT,
        note: buildLongText(id, 200),
      }),
    ),
  };
}

test.describe('a report of 500 expenses', () => {
  const expenses = buildList(500, (id) => buildExpense({ id, note: `#${id}#` }));
  const options = { records: { expenses } };

  for (const [platform, scale] of Object.entries(PRINT_SCALES)) {
    test(`has the disclaimer on every page at the ${platform} page size`, async ({ page }) => {
      const { pageTexts } = await printReport(page, 'expenseReport', { ...options, scale });

      expect(pageTexts.length).toBeGreaterThan(20);
      expect(pageTexts.filter((text) => !text.includes(DISCLAIMER))).toEqual([]);
    });
  }

  test('has the table header on every page', async ({ page }) => {
    const { pageTexts } = await printReport(page, 'expenseReport', options);

    for (const text of pageTexts) expect(text).toContain('Date Category Kind Note Amount');
  });

  test('numbers every page', async ({ page }) => {
    const { pageTexts } = await printReport(page, 'expenseReport', options);

    for (const [index, text] of pageTexts.entries()) {
      expect(text).toContain(`Page ${index + 1} of ${pageTexts.length}`);
    }
  });

  test('lists every expense once', async ({ page }) => {
    const { pageTexts } = await printReport(page, 'expenseReport', options);

    expect(pageTexts.join().match(/#\d+#/g)).toEqual(expenses.map(({ note }) => note));
  });
});

test('prints a note in six scripts with the embedded fonts alone', async ({ page }) => {
  const expenses = [buildExpense({ note: '昼食 账单 वेतन راتب Счёт İş ₹' })];

  const { fontNames } = await printReport(page, 'expenseReport', { records: { expenses } });

  expect(fontNames).toEqual([
    'Inter-Regular',
    'NotoSansArabic-Medium',
    'NotoSansDevanagari-Medium',
    'NotoSansSCThin-Medium',
  ]);
});

test('prints Japanese with the embedded Japanese font', async ({ page }) => {
  const expenses = [buildExpense({ note: '駅でお弁当' })];

  const { fontNames } = await printReport(page, 'expenseReport', { records: { expenses } });

  expect(fontNames).toEqual(['Inter-Regular', 'NotoSansJPThin-Medium']);
});

for (const [platform, scale] of Object.entries(PRINT_SCALES)) {
  test(`keeps both margins of a right-to-left page at the ${platform} page size`, async ({
    page,
  }) => {
    const records = { settings: { language: 'ar' }, expenses: [buildExpense()] };

    const { textMargins } = await printReport(page, 'expenseReport', { records, scale });

    expect(textMargins.leftMm).toBeGreaterThanOrEqual(12);
    expect(textMargins.rightMm).toBeGreaterThanOrEqual(12);
  });
}

for (const language of LANGUAGES) {
  test.describe(`in language ${language}`, () => {
    test('an ordinary slip is one A4 page', async ({ page }) => {
      const components = buildList(3, (id) => buildPayComponent({ id, percent: 10 }));
      const records = {
        settings: { language, employeeName: 'Asha Verma', employerName: 'Northwind Logistics' },
        revisions: [buildRevision({ pfEnabled: true, esicEnabled: true, components })],
        attendance: buildAttendance({ present: 20 }),
      };

      const { pageTexts, pageSize } = await printReport(page, 'salarySlip', { records });

      expect(pageTexts).toHaveLength(1);
      expect(pageSize).toEqual({ widthMm: 210, heightMm: 297 });
    });

    for (const [type, rowCount] of [
      ['salarySlip', 40],
      ['attendanceReport', 26],
      ['expenseReport', 30],
    ]) {
      test(`the longest ${type} has no clipped row`, async ({ page }) => {
        const options = { records: buildLongestRecords(language), scale: PRINT_SCALES.ios };

        const { pageTexts, sectionCount } = await printReport(page, type, options);

        // A section that overflowed would continue on a page of its own.
        expect(pageTexts).toHaveLength(sectionCount);
        expect(pageTexts.join().match(/# ?\d+ ?#/g)).toHaveLength(rowCount);
      });
    }
  });
}
