import type { Adjustment } from '../models/Adjustment';
import type { AppRecords } from '../models/AppRecords';
import type { AppSettings } from '../models/AppSettings';
import type { AttendanceDay } from '../models/AttendanceDay';
import type { Category } from '../models/Category';
import type { Expense } from '../models/Expense';
import type { DateRange, IsoDate, IsoMonth, MinorUnits } from '../models/fieldSchemas';
import type { IncomeEntry } from '../models/IncomeEntry';
import type { Payslip } from '../models/Payslip';
import type { ReminderSetting } from '../models/ReminderSetting';
import type { SalaryRevision } from '../models/SalaryRevision';

/** A record to save. Without an `id`, the database assigns one that it has never used. */
export type Draft<Item> = Omit<Item, 'id'> & { id?: number };

export interface Table<Item, Key> {
  /** In ascending order of key. */
  listAll(): Promise<Item[]>;
  countAll(): Promise<number>;
  /** Inserts each item, or replaces the stored item that has its key. */
  upsert(items: Draft<Item>[]): Promise<void>;
  delete(keys: Key[]): Promise<void>;
  clear(): Promise<void>;
}

/** A table whose items have a `date` or a `month`. */
export interface DatedTable<Item, Key> extends Table<Item, Key> {
  /** Both ends are inclusive. In chronological order, then by key. */
  listBetween(start: string, end: string): Promise<Item[]>;
  findEarliest(): Promise<Item | null>;
}

export interface ExpenseTable extends DatedTable<Expense, number> {
  /** A month without expenses has no entry. */
  sumByMonth(range: DateRange): Promise<Record<IsoMonth, MinorUnits>>;
  findLastCreated(): Promise<Expense | null>;
  hasCategory(categoryId: number): Promise<boolean>;
}

export interface SingletonTable<Item> {
  get(): Promise<Item | null>;
  set(item: Item): Promise<void>;
  clear(): Promise<void>;
}

/** The keys of the notification responses that have been written. */
export interface NotificationResponseTable {
  /** Returns false if `key` is already stored. */
  addIfAbsent(key: string): Promise<boolean>;
  clear(): Promise<void>;
}

/** The records that the last restore replaced. */
export interface RestoreSnapshot {
  restoredAt: string;
  records: AppRecords;
}

export interface RestoreSnapshotTable extends SingletonTable<RestoreSnapshot> {
  /** Does not read the snapshot's records. */
  getRestoredAt(): Promise<string | null>;
}

export interface Tables {
  revisions: Table<SalaryRevision, IsoDate>;
  attendance: DatedTable<AttendanceDay, IsoDate>;
  adjustments: DatedTable<Adjustment, number>;
  payslips: DatedTable<Payslip, IsoMonth>;
  expenses: ExpenseTable;
  categories: Table<Category, number>;
  income: DatedTable<IncomeEntry, number>;
  reminder: SingletonTable<ReminderSetting>;
  settings: SingletonTable<AppSettings>;
  notificationResponses: NotificationResponseTable;
  restoreSnapshot: RestoreSnapshotTable;
}

/**
 * Operations run one at a time, so an operation must not call the repository itself. The first
 * one opens and migrates the database.
 */
export interface Repository {
  read<Result>(operation: (tables: Tables) => Promise<Result>): Promise<Result>;
  /** Runs `operation` in one transaction, and rolls it back if `operation` rejects. */
  write<Result>(operation: (tables: Tables) => Promise<Result>): Promise<Result>;
  /** Rewrites the database files so that they hold no deleted content. */
  compact(): Promise<void>;
}
