import { buildCategory, buildExpense } from '../../../test/builders';
import { readHtmlText } from '../../../test/queries/readHtmlText';
import { renderTestReport } from '../../../test/renderTestReport';

const records = {
  categories: [buildCategory(), buildCategory({ id: 2, name: 'Travel', archived: true })],
  expenses: [
    buildExpense({ id: 1, date: '2026-09-30', amount: 120_50, note: 'Lunch' }),
    buildExpense({ id: 2, date: '2026-09-01', amount: 80_00 }),
    buildExpense({ id: 3, date: '2026-09-15', amount: 900_00, categoryId: 2, kind: 'work' }),
    buildExpense({ id: 4, date: '2026-08-31', amount: 5_000_00 }),
  ],
};

async function readReport() {
  const { html } = await renderTestReport('expenseReport', { records });
  return readHtmlText(html);
}

test('totals the expenses of the period', async () => {
  expect(await readReport()).toContain('Total spent ₹1,100.50');
});

test('totals each category, largest first', async () => {
  expect(await readReport()).toContain('By category Travel ₹900.00 Food ₹200.50');
});

test('totals each kind', async () => {
  expect(await readReport()).toContain('By kind Personal ₹200.50 Work ₹900.00');
});

test('lists the entries in order of date', async () => {
  expect(await readReport()).toContain(
    [
      'Date Category Kind Note Amount',
      '01/09/2026 Food Personal ₹80.00',
      '15/09/2026 Travel Work ₹900.00',
      '30/09/2026 Food Personal Lunch ₹120.50',
    ].join(' '),
  );
});
