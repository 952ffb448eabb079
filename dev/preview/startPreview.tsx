import { registerRootComponent } from 'expo';
import { App } from '../../src/App';
import type { AppServices } from '../../src/services/AppServices';
import { browserDateTimePicker } from '../standIns/browserDateTimePicker';
import { createBrowserDeviceSettings } from '../standIns/createBrowserDeviceSettings';
import { createBrowserFileService } from '../standIns/createBrowserFileService';
import { createBrowserLayoutDirection } from '../standIns/createBrowserLayoutDirection';
import { createBrowserPdfRenderer } from '../standIns/createBrowserPdfRenderer';
import { createPreviewClock } from '../standIns/createPreviewClock';
import { createSimulatedReminders } from '../standIns/createSimulatedReminders';
import { defineMissingNativeApis } from '../standIns/defineMissingNativeApis';
import { injectRenderFailure } from './injectRenderFailure';
import { injectRepositoryFailure } from './injectRepositoryFailure';
import { keepCoveredListLaidOut } from './keepCoveredListLaidOut';
import { PhoneFrame } from './PhoneFrame';
import { preventClickAfterDrag } from './preventClickAfterDrag';
import { preventClippedViewScrolling } from './preventClippedViewScrolling';
import { readPreviewOptions, removeSeedParameters } from './previewOptions';
import { seedPreview } from './seedPreview';

export async function startPreview(deviceServices: AppServices): Promise<void> {
  const options = readPreviewOptions();
  const clock = createPreviewClock(options.today);
  defineMissingNativeApis();
  preventClickAfterDrag();
  preventClippedViewScrolling();
  keepCoveredListLaidOut();
  await seedPreview({ ...deviceServices, clock }, options);
  removeSeedParameters();

  const { reminderScheduler, ReminderSimulator } = createSimulatedReminders(options, clock);
  const services: AppServices = {
    ...deviceServices,
    clock,
    repository: injectRepositoryFailure(deviceServices.repository, options.fail),
    deviceSettings: createBrowserDeviceSettings(deviceServices.deviceSettings, options.language),
    layoutDirection: createBrowserLayoutDirection(options.language),
    dateTimePicker: browserDateTimePicker,
    fileService: createBrowserFileService(options),
    pdfRenderer: createBrowserPdfRenderer(options),
    reminderScheduler: injectRenderFailure(reminderScheduler, options.fail),
  };

  registerRootComponent(() => (
    <PhoneFrame>
      <App services={services} />
      <ReminderSimulator services={services} />
    </PhoneFrame>
  ));
}
