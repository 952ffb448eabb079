import { parse } from 'papaparse';
import {
  buildAttendance,
  buildAttendanceDay,
  buildExpense,
  buildPayComponent,
  buildRevision,
} from '../../../test/builders';
import { readHtmlText } from '../../../test/queries/readHtmlText';
import { renderTestReport } from '../../../test/renderTestReport';
import { listDates } from '../../domain/dates/isoMonths';
import { LANGUAGES } from '../../models/Language';

async function readLines(type, options) {
  const { csv } = await renderTestReport(type, options);
  return csv.trim().split('\r\n');
}

describe('the salary CSV', () => {
  const records = {
    revisions: [buildRevision({ pfEnabled: true, components: [buildPayComponent()] })],
    attendance: buildAttendance({ present: 20, half: 1 }),
  };

  test('has the day counts, and the amounts labelled as estimates', async () => {
    const { csv } = await renderTestReport('salaryCsv', { records, today: '2026-10-15' });

    expect(parse(csv, { header: true, skipEmptyLines: true }).data).toEqual([
      {
        Month: '2026-09',
        'Period start': '2026-09-01',
        'Period end': '2026-09-30',
        Status: 'Ended',
        'Working days': '26',
        Present: '20',
        'Half days': '1',
        'Paid leave': '0',
        'Unpaid leave': '0',
        Absent: '0',
        'Not marked': '5',
        'Before you joined': '0',
        'Work on off days': '0',
        'Payable days': '20.5',
        'Overtime hours': '0',
        'Earned basic (estimate)': '20500.00',
        'Allowances (estimate)': '1000.00',
        'Overtime pay (estimate)': '0.00',
        'Gross (estimate)': '21500.00',
        'PF (estimate)': '2460.00',
        'ESIC (estimate)': '0.00',
        'Other deductions (estimate)': '0.00',
        'Net pay (estimate)': '19040.00',
        Currency: '₹',
        Note: expect.stringContaining('not an official or certified document'),
      },
    ]);
  });

  test('has one row for each pay period that a range touches', async () => {
    const period = { start: '2026-09-30', end: '2026-11-01' };

    const lines = await readLines('salaryCsv', { records, period, today: '2026-10-15' });

    expect(lines.slice(1).map((line) => line.split(',', 4).join())).toEqual([
      '2026-09,2026-09-01,2026-09-30,Ended',
      '2026-10,2026-10-01,2026-10-31,In progress',
      '2026-11,2026-11-01,2026-11-30,Not started',
    ]);
  });
});

test('the attendance CSV has one row for each day', async () => {
  const attendance = [
    buildAttendanceDay({ date: '2026-09-03', status: 'half', otHours: 1.5, note: 'Stock count' }),
    buildAttendanceDay({ date: '2026-09-04', status: 'leave', leaveType: 'holiday' }),
  ];

  const lines = await readLines('attendanceCsv', {
    records: { revisions: [buildRevision()], attendance },
    period: { start: '2026-09-03', end: '2026-09-07' },
    today: '2026-09-06',
  });

  expect(lines).toEqual([
    'Date,Weekday,Status,Leave type,Payable days,Overtime hours,Note',
    '2026-09-03,Thursday,Half Day,,0.5,1.5,Stock count',
    '2026-09-04,Friday,Leave,Holiday,1,0,',
    '2026-09-05,Saturday,Not marked,,0,0,',
    '2026-09-06,Sunday,Off day,,0,0,',
    '2026-09-07,Monday,,,0,0,',
  ]);
});

describe('the expense CSV', () => {
  const expenses = [buildExpense({ amount: 1_234_567_05, kind: 'work', note: '=1+1' })];

  test('has one row for each expense', async () => {
    expect(await readLines('expenseCsv', { records: { expenses } })).toEqual([
      'Date,Category,Amount,Currency,Kind,Note',
      `2026-09-10,Food,1234567.05,₹,Work,"'=1+1"`,
    ]);
  });

  test.each(LANGUAGES)('has ISO dates and plain decimals in language %s', async (language) => {
    const settings = { language, dateFormat: 'dd.MM.yyyy' };

    const lines = await readLines('expenseCsv', { records: { expenses, settings } });

    expect(lines[1]).toMatch(/^2026-09-10,Food,1234567\.05,/);
  });

  test('has no bidi marks', async () => {
    const records = { expenses: [buildExpense({ note: '\u200F=1+1 \u2066₹5\u2069' })] };

    const lines = await readLines('expenseCsv', { records });

    expect(lines[1]).toBe(`2026-09-10,Food,100.00,₹,Personal,"'=1+1 ₹5"`);
  });
});

describe('ten years with 20,000 expenses', () => {
  let report;

  beforeAll(async () => {
    const period = { start: '2016-10-01', end: '2026-09-30' };
    const dates = listDates(period);
    const expenses = Array.from({ length: 20_000 }, (_, index) =>
      buildExpense({ id: index + 1, date: dates[index % dates.length] }),
    );
    report = await renderTestReport('expenseCsv', { records: { expenses }, period });
  });

  test('are all in the file', () => {
    expect(report.csv.match(/,Food,100\.00,/g)).toHaveLength(20_000);
  });

  test('are previewed by their first 200 rows', () => {
    const text = readHtmlText(report.html);

    expect(text.match(/Food/g)).toHaveLength(200);
    expect(text).toContain('Rows 1–200 of 20,000. The file has them all.');
  });
});
