import { createSqliteRepository } from '../src/infrastructure/sqlite/createSqliteRepository';
import { createFlagStore } from '../src/infrastructure/storage/createFlagStore';
import { replaceAllRecords } from '../src/redux/queries/replaceAllRecords';
import { buildAppRecords } from './builders';
import { createFakeFileService } from './fakes/createFakeFileService';
import { createFakeLayoutDirection } from './fakes/createFakeLayoutDirection';
import { createFakePdfRenderer } from './fakes/createFakePdfRenderer';
import { createFakeReminderScheduler } from './fakes/createFakeReminderScheduler';
import { createFakeTelemetry } from './fakes/createFakeTelemetry';
import { createMemoryStorage } from './fakes/createMemoryStorage';
import { MemoryDatabase } from './fakes/MemoryDatabase';

const DEFAULT_DEVICE_LOCALE = {
  languageCodes: ['en'],
  regionCode: 'IN',
  currencySymbol: '₹',
  firstWeekday: 1,
  timeZone: 'Asia/Kolkata',
};

/**
 * Without `records` the app is a new installation; with them, setup has finished. A test can assign
 * `clock.now`, `deviceSettings.locale` and `dateTimePicker.nextValue`.
 */
export async function createTestServices({
  today = '2026-09-30',
  records,
  flags,
  deviceLocale,
  ...overrides
} = {}) {
  const database = await MemoryDatabase.open();
  const services = {
    database,
    repository: createSqliteRepository(async () => database),
    flagStore: createFlagStore(createMemoryStorage()),
    clock: { now: new Date(`${today}T10:00:00`), getNow: () => services.clock.now },
    deviceSettings: {
      locale: { ...DEFAULT_DEVICE_LOCALE, ...deviceLocale },
      getLocale: () => services.deviceSettings.locale,
      applyAppearance: () => {},
    },
    layoutDirection: createFakeLayoutDirection(),
    dateTimePicker: {
      presentation: 'dialog',
      nextValue: null,
      openDialog: ({ onPick }) => onPick(services.dateTimePicker.nextValue),
    },
    fileService: createFakeFileService(),
    pdfRenderer: createFakePdfRenderer(),
    reminderScheduler: createFakeReminderScheduler(),
    telemetry: createFakeTelemetry(),
    ...overrides,
  };

  if (records)
    await services.repository.write((tables) =>
      replaceAllRecords(tables, buildAppRecords(records)),
    );
  await services.flagStore.update(() => ({ ...(records && { setupFinished: true }), ...flags }));
  return services;
}
