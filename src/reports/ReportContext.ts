import type { Localization } from '../i18n/createLocalization';
import type { AppSettings } from '../models/AppSettings';
import type { IsoDate } from '../models/fieldSchemas';

/** What a PDF shows besides its records. */
export interface ReportContext extends Pick<AppSettings, 'employeeName' | 'employerName'> {
  localization: Localization;
  today: IsoDate;
}
