import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AppServices } from '../services/AppServices';
import type { Telemetry } from '../services/Telemetry';
import { deviceDateTimePicker } from './device/deviceDateTimePicker';
import { deviceLayoutDirection } from './device/deviceLayoutDirection';
import { deviceSettings } from './device/deviceSettings';
import { createDeviceFileService } from './files/createDeviceFileService';
import { createDeviceReminderScheduler } from './notifications/createDeviceReminderScheduler';
import { createDevicePdfRenderer } from './pdf/createDevicePdfRenderer';
import { createSqliteRepository } from './sqlite/createSqliteRepository';
import { openDeviceDatabase } from './sqlite/openDeviceDatabase';
import { createFlagStore } from './storage/createFlagStore';

export function createDeviceServices(telemetry: Telemetry): AppServices {
  return {
    clock: { getNow: () => new Date() },
    repository: createSqliteRepository(openDeviceDatabase),
    flagStore: createFlagStore(AsyncStorage),
    deviceSettings,
    layoutDirection: deviceLayoutDirection,
    dateTimePicker: deviceDateTimePicker,
    fileService: createDeviceFileService(),
    pdfRenderer: createDevicePdfRenderer(),
    reminderScheduler: createDeviceReminderScheduler(),
    telemetry,
  };
}
