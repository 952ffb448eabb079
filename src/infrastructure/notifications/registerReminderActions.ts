import type { AppServices } from '../../services/AppServices';

export function registerReminderActions(services: AppServices): AppServices {
  return services;
}
