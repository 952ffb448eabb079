import { applyStatus } from '../../domain/attendance/applyStatus';
import { assertMarkAllowed } from '../../domain/attendance/futureDateRule';
import { toIsoDate } from '../../domain/dates/isoDates';
import {
  attendanceDaySchema,
  type AttendanceDay,
  type AttendanceStatus,
} from '../../models/AttendanceDay';
import type { IsoDate } from '../../models/fieldSchemas';
import type { AppThunk } from '../createStore';
import { commitMonthWrite, type MonthTables } from './commitWrite';

type DayEntry = Omit<AttendanceDay, 'source' | 'updatedAt'>;

/** What `dates` held before a write. A date that had no record has no entry in `records`. */
interface AttendanceSnapshot {
  dates: IsoDate[];
  records: AttendanceDay[];
}

async function readSnapshot(tables: MonthTables, dates: IsoDate[]): Promise<AttendanceSnapshot> {
  const sortedDates = [...dates].sort();
  const [start, end] = [sortedDates.at(0), sortedDates.at(-1)];
  if (!start || !end) throw new RangeError('dates must not be empty');
  const records = await tables.attendance.listBetween(start, end);
  return { dates, records: records.filter((record) => dates.includes(record.date)) };
}

function validateDay(day: AttendanceDay, today: IsoDate): AttendanceDay {
  assertMarkAllowed(day, today);
  return attendanceDaySchema.parse(day);
}

/** Gives each of `dates` the status in one transaction, and keeps their overtime and notes. */
export function markDays(dates: IsoDate[], status: AttendanceStatus): AppThunk<AttendanceSnapshot> {
  return (dispatch, _getState, { clock }) => {
    const now = clock.getNow();
    const today = toIsoDate(now);
    const change = { status, source: 'app', updatedAt: now.toISOString() } as const;
    const action = dates.length > 1 ? 'attendance_bulk_marked' : 'attendance_marked';

    return dispatch(
      commitMonthWrite(action, async (tables) => {
        const snapshot = await readSnapshot(tables, dates);
        const days = dates.map((date) => {
          const storedDay = snapshot.records.find((record) => record.date === date);
          const day = applyStatus(storedDay, { ...change, date });
          // A stored day with overtime becomes a future day if the phone's date moves back.
          return validateDay(date > today ? { ...day, otHours: 0 } : day, today);
        });
        await tables.attendance.upsert(days);
        return snapshot;
      }),
    );
  };
}

/** Replaces the whole record of `entry.date`. */
export function saveDay(entry: DayEntry): AppThunk {
  return async (dispatch, _getState, { clock }) => {
    const now = clock.getNow();
    const leaveType = entry.status === 'leave' ? entry.leaveType : null;
    const day = validateDay(
      { ...entry, leaveType, source: 'app', updatedAt: now.toISOString() },
      toIsoDate(now),
    );
    await dispatch(
      commitMonthWrite('attendance_marked', (tables) => tables.attendance.upsert([day])),
    );
  };
}

export function clearDays(dates: IsoDate[]): AppThunk<AttendanceSnapshot> {
  return commitMonthWrite('attendance_cleared', async (tables) => {
    const snapshot = await readSnapshot(tables, dates);
    await tables.attendance.delete(dates);
    return snapshot;
  });
}

/** Undoes the write that returned the snapshot, including `source` and `updatedAt`. */
export function restoreDays({ dates, records }: AttendanceSnapshot): AppThunk {
  return commitMonthWrite('attendance_marked', async (tables) => {
    await tables.attendance.delete(dates);
    await tables.attendance.upsert(records);
  });
}
