import { buildAttendanceDay, buildRevision } from '../../../test/builders';
import { readHtmlText } from '../../../test/queries/readHtmlText';
import { renderTestReport } from '../../../test/renderTestReport';

const records = {
  revisions: [buildRevision({ otRatePerHour: 150_00 })],
  attendance: [
    buildAttendanceDay({ date: '2026-09-01' }),
    buildAttendanceDay({ date: '2026-09-02', otHours: 2.5 }),
    buildAttendanceDay({ date: '2026-09-03', status: 'half', note: 'Dentist' }),
    buildAttendanceDay({ date: '2026-09-04', status: 'absent' }),
    buildAttendanceDay({ date: '2026-09-05', status: 'leave' }),
  ],
};

async function readReport(options) {
  const { html } = await renderTestReport('attendanceReport', { records, ...options });
  return readHtmlText(html);
}

test('shows a calendar with the letter and overtime of each day', async () => {
  expect(await readReport()).toContain(
    'Mon Tue Wed Thu Fri Sat Sun 1 P 2 P +2.5h 3 H 4 A 5 L 6 Off 7 8',
  );
});

test('lists the days that have overtime or a note', async () => {
  expect(await readReport()).toContain(
    'Date Status Note Overtime 02/09/2026 Present 2.5 h 03/09/2026 Half Day Dentist Total',
  );
});

test('totals the overtime and its estimated pay', async () => {
  expect(await readReport()).toContain('Total Estimated overtime pay: ₹375.00 2.5 h');
});

test('counts only the days inside a range', async () => {
  const text = await readReport({ period: { start: '2026-09-02', end: '2026-09-07' } });

  expect(text).toContain(
    '5 Working days 1 Off days 1 Present 1 Half days 1 Leave 1 Absent 1 Not marked 2.5 Payable days',
  );
});

test('shows no pay for a part of a pay period', async () => {
  const text = await readReport({ period: { start: '2026-09-02', end: '2026-09-07' } });

  expect(text).toContain('Total 2.5 h');
});

test('gives each month of a range its own page', async () => {
  const text = await readReport({ period: { start: '2026-08-20', end: '2026-09-10' } });

  expect(text.match(/Attendance report .+? – .+? 2026/g)).toEqual([
    'Attendance report 20 August 2026 – 31 August 2026',
    'Attendance report 1 September 2026 – 10 September 2026',
  ]);
});

test('needs no salary profile', async () => {
  const text = await readReport({ records: { ...records, revisions: [] } });

  expect(text).toContain('2 Present 1 Half days');
});
