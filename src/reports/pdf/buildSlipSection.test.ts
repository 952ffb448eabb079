import {
  buildAdjustment,
  buildAttendance,
  buildAttendanceDay,
  buildPayComponent,
  buildRevision,
} from '../../../test/builders';
import { readHtmlText } from '../../../test/queries/readHtmlText';
import { renderTestReport } from '../../../test/renderTestReport';

async function readSlip(records, options) {
  const { html } = await renderTestReport('salarySlip', {
    today: '2026-10-15',
    records: {
      revisions: [buildRevision()],
      attendance: buildAttendance({ present: 10 }),
      ...records,
    },
    ...options,
  });
  return readHtmlText(html);
}

test('shows the day counts', async () => {
  const attendance = [
    ...buildAttendance({ present: 15, half: 3, leave: 2, absent: 1 }),
    buildAttendanceDay({ date: '2026-09-30', status: 'leave', leaveType: 'unpaid' }),
  ];

  expect(await readSlip({ attendance })).toContain(
    '26 Working days 15 Present 3 Half days 2 Paid leave 1 Unpaid leave 1 Absent 4 Not marked 18.5 Payable days',
  );
});

test('does not count a holiday on an off day as unpaid leave', async () => {
  const sunday = buildAttendanceDay({ date: '2026-09-06', status: 'leave', leaveType: 'holiday' });

  expect(await readSlip({ attendance: [sunday] })).toContain('0 Paid leave 0 Unpaid leave');
});

test('shows each line with its formula', async () => {
  const components = [buildPayComponent({ name: 'House rent', percent: 20 })];

  const text = await readSlip({ revisions: [buildRevision({ pfEnabled: true, components })] });

  expect(text).toContain(
    [
      'Earnings',
      'Earned basic ₹26,000 ÷ 26 × 10 days ₹10,000.00',
      'House rent 20% of earned basic ₹2,000.00',
      'Gross ₹12,000.00',
      'Deductions',
      'PF 12% of ₹10,000 −₹1,200.00',
      'Total deductions −₹1,200.00',
      'Estimated net pay ₹10,800.00',
    ].join(' '),
  );
});

test('warns when net pay is floored at zero', async () => {
  const adjustments = [buildAdjustment({ kind: 'deduction', amount: 12_500_00 })];

  expect(await readSlip({ adjustments })).toContain(
    'Estimated net pay ₹0.00 Deductions are ₹2,500.00 more than earnings',
  );
});

test('shows an employer without a name', async () => {
  const text = await readSlip({ settings: { employerName: 'Northwind' } });

  expect(text).toContain('Personal estimate Employer Northwind 26 Working days');
});

test('says that a running month is in progress', async () => {
  const text = await readSlip({}, { today: '2026-09-12' });

  expect(text).toContain('1 September 2026 – 30 September 2026 In progress, as of 12 September');
});

test('shows the pay so far of a running month, not the projection', async () => {
  expect(await readSlip({}, { today: '2026-09-12' })).toContain('Estimated net pay ₹10,000.00');
});

test('says that a future month has not started', async () => {
  const records = { revisions: [buildRevision({ mode: 'fixed' })], attendance: [] };

  expect(await readSlip(records, { today: '2026-08-31' })).toContain('2026 Not started');
});

test('says that the estimate includes future paid leave', async () => {
  const attendance = [buildAttendanceDay({ date: '2026-09-25', status: 'leave' })];

  const text = await readSlip({ attendance }, { today: '2026-09-12' });

  expect(text).toContain('Includes 1 day of paid leave still to come.');
});

test('gives a range one whole slip for each pay period that it touches', async () => {
  const period = { start: '2026-09-25', end: '2026-09-26' };

  const text = await readSlip({ settings: { payCycleStartDay: 26 } }, { period });

  expect(text.match(/Salary slip .+? – .+? 2026|Page \d of \d/g)).toEqual([
    'Salary slip 26 August 2026 – 25 September 2026',
    'Page 1 of 2',
    'Salary slip 26 September 2026 – 25 October 2026',
    'Page 2 of 2',
  ]);
});

test('counts work on an off day apart from present days', async () => {
  const attendance = [
    ...buildAttendance({ present: 10 }),
    buildAttendanceDay({ date: '2026-09-06' }),
  ];

  expect(await readSlip({ attendance })).toMatch(
    /10 Present .* 1 Work on off days 11 Payable days/,
  );
});
