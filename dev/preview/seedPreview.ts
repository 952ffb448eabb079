import { toIsoDate } from '../../src/domain/dates/isoDates';
import { suggestSettings } from '../../src/domain/settings/suggestSettings';
import { replaceAllRecords } from '../../src/redux/queries/replaceAllRecords';
import type { AppServices } from '../../src/services/AppServices';
import { buildScenarioRecords } from '../demo/buildScenarioRecords';
import type { PreviewOptions } from './previewOptions';

export async function seedPreview(
  { repository, flagStore, clock, deviceSettings }: AppServices,
  { scenario, language }: PreviewOptions,
): Promise<void> {
  if (scenario) {
    const records = buildScenarioRecords(scenario, toIsoDate(clock.getNow()), language);
    await repository.write((tables) => replaceAllRecords(tables, records));
    await flagStore.update(() => ({
      setupFinished: true,
      backupSavedAt: scenario === 'demo' ? clock.getNow().toISOString() : undefined,
    }));
  } else if (language) {
    await repository.write(async (tables) => {
      const settings = (await tables.settings.get()) ?? suggestSettings(deviceSettings.getLocale());
      await tables.settings.set({ ...settings, language });
    });
  }
}
