import { adjustmentSchema } from '../../models/Adjustment';
import { appSettingsSchema } from '../../models/AppSettings';
import { attendanceDaySchema } from '../../models/AttendanceDay';
import { categorySchema } from '../../models/Category';
import { incomeEntrySchema } from '../../models/IncomeEntry';
import { payslipSchema } from '../../models/Payslip';
import { reminderSettingSchema } from '../../models/ReminderSetting';
import type {
  NotificationResponseTable,
  RestoreSnapshot,
  RestoreSnapshotTable,
  SingletonTable,
  Tables,
} from '../../services/Repository';
import { createRevisionTable } from './createRevisionTable';
import type { SqlConnection } from './SqlConnection';
import { SqlDatedTable } from './SqlDatedTable';
import { SqlExpenseTable } from './SqlExpenseTable';
import { SqlTable, type TableDefinition } from './SqlTable';

function createSingletonTable<Item extends object>(
  connection: SqlConnection,
  definition: Omit<TableDefinition<Item>, 'key'>,
): SingletonTable<Item> {
  const table = new SqlTable<Item, number>(connection, { ...definition, key: 'id' });
  return {
    get: async () => (await table.listAll())[0] ?? null,
    async set(item) {
      // SQLite assigns id 1 to the first row of an empty table.
      await table.clear();
      await table.upsert([item]);
    },
    clear: () => table.clear(),
  };
}

function createNotificationResponseTable(connection: SqlConnection): NotificationResponseTable {
  return {
    async addIfAbsent(key) {
      const source = 'INSERT OR IGNORE INTO notification_responses (key) VALUES (?)';
      const { changes } = await connection.runAsync(source, [key]);
      return changes > 0;
    },
    clear: () => connection.execAsync('DELETE FROM notification_responses'),
  };
}

function createRestoreSnapshotTable(connection: SqlConnection): RestoreSnapshotTable {
  return {
    ...createSingletonTable<RestoreSnapshot>(connection, {
      name: 'restore_snapshot',
      columns: ['restoredAt', 'records'],
      jsonColumns: ['records'],
    }),
    async getRestoredAt() {
      const source = 'SELECT restoredAt FROM restore_snapshot';
      const [row] = await connection.getAllAsync<{ restoredAt: string }>(source, []);
      return row?.restoredAt ?? null;
    },
  };
}

export function createTables(connection: SqlConnection): Tables {
  return {
    revisions: createRevisionTable(connection),
    attendance: new SqlDatedTable(
      connection,
      { name: 'attendance_days', key: 'date', columns: attendanceDaySchema.keyof().options },
      'date',
    ),
    adjustments: new SqlDatedTable(
      connection,
      { name: 'adjustments', key: 'id', columns: adjustmentSchema.keyof().options },
      'month',
    ),
    payslips: new SqlDatedTable(
      connection,
      { name: 'payslips', key: 'month', columns: payslipSchema.keyof().options },
      'month',
    ),
    expenses: new SqlExpenseTable(connection),
    categories: new SqlTable(connection, {
      name: 'categories',
      key: 'id',
      columns: categorySchema.keyof().options,
      booleanColumns: ['archived'],
    }),
    income: new SqlDatedTable(
      connection,
      { name: 'income_entries', key: 'id', columns: incomeEntrySchema.keyof().options },
      'month',
    ),
    reminder: createSingletonTable(connection, {
      name: 'reminder_setting',
      columns: reminderSettingSchema.keyof().options,
      booleanColumns: ['enabled'],
      jsonColumns: ['weekdays'],
    }),
    settings: createSingletonTable(connection, {
      name: 'app_settings',
      columns: appSettingsSchema.keyof().options,
      booleanColumns: ['analyticsEnabled'],
    }),
    notificationResponses: createNotificationResponseTable(connection),
    restoreSnapshot: createRestoreSnapshotTable(connection),
  };
}
