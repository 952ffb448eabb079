import type { Clock } from './Clock';
import type { DateTimePicker } from './DateTimePicker';
import type { DeviceSettings } from './DeviceSettings';
import type { FileService } from './FileService';
import type { FlagStore } from './FlagStore';
import type { LayoutDirection } from './LayoutDirection';
import type { PdfRenderer } from './PdfRenderer';
import type { ReminderScheduler } from './ReminderScheduler';
import type { Repository } from './Repository';
import type { Telemetry } from './Telemetry';

/** Everything that the app needs from its platform. An entry point supplies it. */
export interface AppServices {
  clock: Clock;
  repository: Repository;
  flagStore: FlagStore;
  deviceSettings: DeviceSettings;
  layoutDirection: LayoutDirection;
  dateTimePicker: DateTimePicker;
  fileService: FileService;
  pdfRenderer: PdfRenderer;
  reminderScheduler: ReminderScheduler;
  telemetry: Telemetry;
}
