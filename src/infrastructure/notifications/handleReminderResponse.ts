import { applyStatus } from '../../domain/attendance/applyStatus';
import { parseReminderAnswer } from '../../domain/reminders/parseReminderAnswer';
import type { ReminderAnswer } from '../../models/ReminderAnswer';
import type { AppServices } from '../../services/AppServices';

/** Returns false for an answer that is already written, or that predates the stored records. */
function writeAnswer(
  { repository, flagStore, clock }: AppServices,
  { notificationId, deliveredAt, date, status }: ReminderAnswer,
): Promise<boolean> {
  return repository.write(async ({ attendance, notificationResponses }) => {
    const { dataResetAt } = await flagStore.read();
    if (dataResetAt && deliveredAt < new Date(dataResetAt)) return false;

    // One response can reach the task, the listener and the next launch.
    const responseKey = `${notificationId}/${deliveredAt.getTime()}/${status}`;
    if (!(await notificationResponses.addIfAbsent(responseKey))) return false;

    const [existingDay] = await attendance.listBetween(date, date);
    const updatedAt = clock.getNow().toISOString();
    await attendance.upsert([
      applyStatus(existingDay, { date, status, source: 'notification', updatedAt }),
    ]);
    return true;
  });
}

/**
 * Marks the day for which a reminder fired. It needs neither React nor the store, and never
 * rejects. After a failed write the notification stays, so that the user can answer again.
 */
export async function handleReminderResponse(
  services: AppServices,
  response: unknown,
): Promise<void> {
  const { reminderScheduler, telemetry } = services;
  const answer = parseReminderAnswer(response);
  if (!answer) return;

  try {
    if (await writeAnswer(services, answer)) {
      telemetry.track('reminder_answered');
      reminderScheduler.answerEmitter.emit({ answer, isSaved: true });
    }
  } catch (error) {
    telemetry.recordError(error);
    reminderScheduler.answerEmitter.emit({ answer, isSaved: false });
    return;
  }

  await reminderScheduler
    .dismiss(answer.notificationId)
    .catch((error: unknown) => telemetry.recordError(error));
}
