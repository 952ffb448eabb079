import { buildAttendanceDay } from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import { listStoredRecords } from '../../../test/queries/listStoredRecords';
import { clearDays, markDays, restoreDays, saveDay } from './attendanceThunks';

const TODAY = '2026-09-21';
const TOMORROW = '2026-09-22';
const DETAILED_DAY = buildAttendanceDay({
  date: '2026-09-02',
  otHours: 2.5,
  note: 'Stock count',
  source: 'notification',
});

async function createAttendanceStore(attendance = []) {
  const { store, services } = await createTestStore({ today: TODAY, records: { attendance } });
  const readDays = () => listStoredRecords(services, 'attendance');
  return { dispatch: store.dispatch, services, readDays };
}

describe('markDays', () => {
  test('keeps the overtime and note of a day', async () => {
    const { dispatch, readDays } = await createAttendanceStore([DETAILED_DAY]);

    await dispatch(markDays(['2026-09-02'], 'half'));

    expect(await readDays()).toMatchObject([
      { status: 'half', otHours: 2.5, note: 'Stock count', source: 'app' },
    ]);
  });

  test('keeps overtime that was stored after the last load', async () => {
    const { dispatch, services, readDays } = await createAttendanceStore();
    await services.repository.write((tables) => tables.attendance.upsert([DETAILED_DAY]));

    await dispatch(markDays(['2026-09-02'], 'half'));

    expect(await readDays()).toMatchObject([{ otHours: 2.5 }]);
  });

  test('leaves a day between the given dates unchanged', async () => {
    const { dispatch, readDays } = await createAttendanceStore([DETAILED_DAY]);

    await dispatch(markDays(['2026-09-03', '2026-09-01'], 'absent'));

    expect(await readDays()).toMatchObject([
      { status: 'absent' },
      DETAILED_DAY,
      { status: 'absent' },
    ]);
  });

  test.each(['present', 'absent', 'half'])(
    'writes no day as %s when one date is in the future',
    async (status) => {
      const { dispatch, readDays } = await createAttendanceStore();

      await expect(dispatch(markDays([TODAY, TOMORROW], status))).rejects.toThrow(
        'status must be leave',
      );

      expect(await readDays()).toEqual([]);
    },
  );

  test('accepts leave on a future date', async () => {
    const { dispatch, readDays } = await createAttendanceStore();

    await dispatch(markDays([TOMORROW], 'leave'));

    expect(await readDays()).toMatchObject([{ date: TOMORROW, status: 'leave', leaveType: null }]);
  });

  test('drops stored overtime from a future date', async () => {
    const { dispatch, readDays } = await createAttendanceStore([
      { ...DETAILED_DAY, date: TOMORROW },
    ]);

    await dispatch(markDays([TOMORROW], 'leave'));

    expect(await readDays()).toMatchObject([{ otHours: 0, note: 'Stock count' }]);
  });

  test('takes today from the local date, not the UTC date', async () => {
    setTimeZone('Pacific/Kiritimati');
    const { dispatch, readDays } = await createAttendanceStore();

    await dispatch(markDays([TODAY], 'present'));

    expect(await readDays()).toMatchObject([
      { date: TODAY, updatedAt: '2026-09-20T20:00:00.000Z' },
    ]);
  });

  test('writes no day when the commit fails', async () => {
    const { dispatch, services, readDays } = await createAttendanceStore([DETAILED_DAY]);
    services.database.failStatement(4);

    await expect(dispatch(markDays(['2026-09-01', '2026-09-02'], 'absent'))).rejects.toThrow(
      'COMMIT',
    );

    expect(await readDays()).toEqual([DETAILED_DAY]);
  });
});

describe('saveDay', () => {
  test.each([
    ['a future day that is not leave', { date: TOMORROW }, 'status'],
    ['overtime on future leave', { date: TOMORROW, status: 'leave', otHours: 1 }, 'otHours'],
    ['more than 24 hours of overtime', { otHours: 24.5 }, 'otHours'],
    ['negative overtime', { otHours: -0.5 }, 'otHours'],
    ['overtime that is no multiple of half an hour', { otHours: 1.25 }, 'otHours'],
    ['a note of 201 characters', { note: 'a'.repeat(201) }, 'note'],
    ['a date that does not exist', { date: '2026-02-30' }, 'date'],
  ])('rejects %s', async (_name, overrides, expectedField) => {
    const { dispatch, readDays } = await createAttendanceStore();

    await expect(dispatch(saveDay(buildAttendanceDay(overrides)))).rejects.toThrow(expectedField);

    expect(await readDays()).toEqual([]);
  });

  test('stores no leaveType for a status other than leave', async () => {
    const { dispatch, readDays } = await createAttendanceStore();

    await dispatch(saveDay(buildAttendanceDay({ status: 'present', leaveType: 'holiday' })));

    expect(await readDays()).toMatchObject([{ status: 'present', leaveType: null }]);
  });
});

describe('restoreDays', () => {
  const storedDays = [
    buildAttendanceDay({ date: '2026-09-01', status: 'leave', leaveType: 'holiday' }),
    DETAILED_DAY,
  ];
  const dates = ['2026-09-03', '2026-09-01', '2026-09-02'];

  test.each([
    ['markDays', markDays(dates, 'absent')],
    ['clearDays', clearDays(dates)],
  ])('restores the exact records from before %s', async (_name, thunk) => {
    const { dispatch, readDays } = await createAttendanceStore(storedDays);
    const snapshot = await dispatch(thunk);

    await dispatch(restoreDays(snapshot));

    expect(await readDays()).toEqual(storedDays);
  });
});
