import { useServices } from './useServices';

export function useReminderSync(): void {
  useServices();
}
