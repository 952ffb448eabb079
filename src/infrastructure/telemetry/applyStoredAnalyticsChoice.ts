import { isAnalyticsEnabled } from '../../domain/settings/isAnalyticsEnabled';
import type { AppServices } from '../../services/AppServices';

/**
 * Reads the user's choice without the store, so that it also holds in the reminder task. If the
 * choice cannot be read, telemetry stays off.
 */
export async function applyStoredAnalyticsChoice({
  repository,
  flagStore,
  telemetry,
}: AppServices): Promise<void> {
  try {
    const isEnabled = await repository.read(async (tables) =>
      isAnalyticsEnabled(await tables.settings.get(), await flagStore.read()),
    );
    telemetry.setEnabled(isEnabled);
  } catch (error) {
    console.warn('Reading analyticsEnabled failed, so telemetry stays off', error);
  }
}
