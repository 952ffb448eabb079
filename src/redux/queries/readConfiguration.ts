import { suggestSettings } from '../../domain/settings/suggestSettings';
import type { AppSettings } from '../../models/AppSettings';
import type { Category } from '../../models/Category';
import type { DeviceLocale } from '../../models/DeviceLocale';
import type { Flags } from '../../models/Flags';
import type { ReminderSetting } from '../../models/ReminderSetting';
import type { SalaryRevision } from '../../models/SalaryRevision';
import type { Tables } from '../../services/Repository';
import { readBackupStatus, type BackupStatus } from './readBackupStatus';

/** The data that belongs to no month. It is always loaded. */
export interface Configuration {
  settings: AppSettings;
  flags: Flags;
  deviceLocale: DeviceLocale;
  revisions: SalaryRevision[];
  categories: Category[];
  reminder: ReminderSetting | null;
  backupStatus: BackupStatus;
}

export async function readConfiguration(
  tables: Tables,
  flags: Flags,
  deviceLocale: DeviceLocale,
): Promise<Configuration> {
  const storedSettings = await tables.settings.get();
  return {
    settings: storedSettings ?? {
      ...suggestSettings(deviceLocale),
      analyticsEnabled: !flags.analyticsOptedOut,
    },
    flags,
    deviceLocale,
    revisions: await tables.revisions.listAll(),
    categories: await tables.categories.listAll(),
    reminder: await tables.reminder.get(),
    backupStatus: await readBackupStatus(tables),
  };
}
