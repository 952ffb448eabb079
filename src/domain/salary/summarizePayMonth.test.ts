import { buildAttendance, buildRevision } from '../../../test/builders';
import { summarizePayMonth } from './summarizePayMonth';

const REVISIONS = [
  buildRevision({ effectiveFrom: '2026-04-01', mode: 'fixed', basicMonthly: 20_000_00 }),
  buildRevision({ effectiveFrom: '2026-09-01', mode: 'fixed', basicMonthly: 25_000_00 }),
];

function summarizeMonth(month, { attendance = [], revisions = REVISIONS } = {}) {
  const records = { month, attendance, adjustments: [], payslip: null };
  return summarizePayMonth(records, { today: '2026-09-15', payCycleStartDay: 1, revisions });
}

test('uses a revision from the month in which it starts', () => {
  expect(summarizeMonth('2026-09').estimate.breakdown.net).toBe(25_000_00);
});

test('leaves the month before a raise unchanged', () => {
  expect(summarizeMonth('2026-08').estimate.breakdown.net).toBe(20_000_00);
});

test('uses the first revision for an earlier month that has attendance', () => {
  const attendance = buildAttendance({ present: 1 }, '2026-03');

  expect(summarizeMonth('2026-03', { attendance }).estimate.breakdown.net).toBe(20_000_00);
});

test('has no estimate for an earlier month without attendance', () => {
  expect(summarizeMonth('2026-03').estimate).toBeNull();
});

test('counts attendance without a profile', () => {
  const payMonth = summarizeMonth('2026-09', {
    attendance: buildAttendance({ present: 3 }),
    revisions: [],
  });

  expect(payMonth).toMatchObject({ estimate: null, counts: { presentDayCount: 3 } });
});

test.each(['2026-08', '2026-10'])('has no projection for %s, which is not running', (month) => {
  expect(summarizeMonth(month).estimate.projection).toBeNull();
});
