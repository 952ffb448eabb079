/**
 * Entry n takes the database from `user_version` n to n + 1. A released entry never changes.
 * Columns are named after the models' fields, and amounts are minor units. An entry that changes
 * a model must also convert or delete the JSON copy of the records in `restore_snapshot`.
 */
export const MIGRATIONS = [
  `
  CREATE TABLE salary_profiles (
    effectiveFrom TEXT PRIMARY KEY,
    mode TEXT NOT NULL,
    basicMonthly INTEGER NOT NULL,
    dailyRate INTEGER NOT NULL,
    otRatePerHour INTEGER NOT NULL,
    weeklyOffs TEXT NOT NULL,
    paidLeave INTEGER NOT NULL,
    pfEnabled INTEGER NOT NULL,
    pfPercent REAL NOT NULL,
    pfWageCeiling INTEGER,
    esicEnabled INTEGER NOT NULL,
    esicPercent REAL NOT NULL,
    esicGrossLimit INTEGER,
    dayRateBasis TEXT NOT NULL,
    alternateOffDayRule TEXT NOT NULL,
    joinDate TEXT,
    offDayWorkPolicy TEXT NOT NULL,
    offDayOtRatePerHour INTEGER,
    esicEligibilityBasis TEXT NOT NULL,
    contributionRoundingEnabled INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE pay_components (
    effectiveFrom TEXT NOT NULL REFERENCES salary_profiles ON DELETE CASCADE,
    id INTEGER NOT NULL,
    sort INTEGER NOT NULL,
    kind TEXT NOT NULL,
    name TEXT NOT NULL,
    calc TEXT NOT NULL,
    value REAL NOT NULL,
    active INTEGER NOT NULL,
    prorated INTEGER NOT NULL,
    includedInPfWage INTEGER NOT NULL,
    PRIMARY KEY (effectiveFrom, id)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE attendance_days (
    date TEXT PRIMARY KEY,
    status TEXT NOT NULL,
    leaveType TEXT,
    otHours REAL NOT NULL,
    note TEXT,
    source TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE adjustments (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    month TEXT NOT NULL,
    kind TEXT NOT NULL,
    name TEXT NOT NULL,
    amount INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX adjustments_by_month ON adjustments (month);

  CREATE TABLE payslips (
    month TEXT PRIMARY KEY,
    net INTEGER NOT NULL,
    payableDayCount REAL,
    earnedBasic INTEGER,
    otPay INTEGER,
    gross INTEGER,
    pf INTEGER,
    esic INTEGER
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE categories (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    name TEXT NOT NULL,
    color TEXT NOT NULL,
    icon TEXT NOT NULL,
    archived INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE expenses (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    amount INTEGER NOT NULL,
    categoryId INTEGER NOT NULL REFERENCES categories,
    date TEXT NOT NULL,
    kind TEXT NOT NULL,
    note TEXT,
    createdAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX expenses_by_date ON expenses (date, id, amount);
  CREATE INDEX expenses_by_category ON expenses (categoryId);

  CREATE TABLE income_entries (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    month TEXT NOT NULL,
    source TEXT NOT NULL,
    amount INTEGER NOT NULL,
    note TEXT
  ) STRICT;
  CREATE INDEX income_entries_by_month ON income_entries (month);

  CREATE TABLE reminder_setting (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    enabled INTEGER NOT NULL,
    time TEXT NOT NULL,
    weekdays TEXT NOT NULL
  ) STRICT;

  CREATE TABLE app_settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    language TEXT NOT NULL,
    currency TEXT NOT NULL,
    dateFormat TEXT NOT NULL,
    appearance TEXT NOT NULL,
    analyticsEnabled INTEGER NOT NULL,
    payCycleStartDay INTEGER NOT NULL,
    employeeName TEXT,
    employerName TEXT
  ) STRICT;

  CREATE TABLE notification_responses (key TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

  CREATE TABLE restore_snapshot (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    restoredAt TEXT NOT NULL,
    records TEXT NOT NULL
  ) STRICT;
  `,
];
