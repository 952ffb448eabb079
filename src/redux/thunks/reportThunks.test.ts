import { buildAdjustment, buildExpense, buildRevision } from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import { selectPayContext } from '../selectors/payMonthSelectors';
import { fetchReportRecords } from './reportThunks';

async function fetchRecords(type, records) {
  const { store } = await createTestStore({ records });
  const request = { type, period: { month: '2026-09' } };
  return store.dispatch(fetchReportRecords(request, selectPayContext(store.getState())));
}

function buildExpenses(length) {
  return Array.from({ length }, (_, index) => buildExpense({ id: index + 1 }));
}

test('gives a fixed salary a slip without attendance', async () => {
  const result = await fetchRecords('salarySlip', {
    revisions: [buildRevision({ mode: 'fixed' })],
  });

  expect(result.value.payMonths).toMatchObject([{ estimate: { breakdown: { net: 26_000_00 } } }]);
});

test('gives a month with only an adjustment a slip', async () => {
  const records = { revisions: [buildRevision()], adjustments: [buildAdjustment()] };

  const result = await fetchRecords('salarySlip', records);

  expect(result.value.payMonths).toMatchObject([{ estimate: { breakdown: { net: 5_000_00 } } }]);
});

test('refuses a slip for an unmarked month before the first revision', async () => {
  const revisions = [buildRevision({ mode: 'fixed', effectiveFrom: '2026-10-01' })];

  const result = await fetchRecords('salarySlip', { revisions });

  expect(result).toEqual({ ok: false, error: 'noAttendance' });
});

test('accepts a PDF of 3,000 expenses', async () => {
  const result = await fetchRecords('expenseReport', { expenses: buildExpenses(3000) });

  expect(result.value.expenses).toHaveLength(3000);
});

test('refuses a PDF of 3,001 expenses', async () => {
  const result = await fetchRecords('expenseReport', { expenses: buildExpenses(3001) });

  expect(result).toEqual({ ok: false, error: 'tooManyExpenses' });
});
