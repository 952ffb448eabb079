import type { ReminderContent } from '../../models/ReminderContent';
import { reminderSettingSchema, type ReminderSetting } from '../../models/ReminderSetting';
import type { AppThunk } from '../createStore';
import { selectFlags, selectReminder } from '../selectors/configurationSelectors';
import { selectEffectiveReminder } from '../selectors/reminderSelectors';
import { commitWrite } from './commitWrite';
import { updateFlags } from './settingsThunks';

type SyncResult = 'scheduled' | 'cancelled' | 'superseded' | 'permissionDenied';

function savePermission(isGranted: boolean): AppThunk {
  return async (dispatch, getState) => {
    const { notificationsBlocked } = selectFlags(getState());
    const isBlocked = !isGranted;
    if (isBlocked !== notificationsBlocked) {
      await dispatch(updateFlags({ notificationsBlocked: isBlocked }));
    }
  };
}

export function updateReminder(changes: Partial<ReminderSetting>): AppThunk {
  return (dispatch, getState) =>
    dispatch(
      commitWrite('reminder_saved', async (tables) => {
        const reminder = (await tables.reminder.get()) ?? selectEffectiveReminder(getState());
        await tables.reminder.set(reminderSettingSchema.parse({ ...reminder, ...changes }));
      }),
    );
}

/** The reminder stays off if the user denies permission. */
export function enableReminder(content: ReminderContent): AppThunk {
  return async (dispatch, _getState, { reminderScheduler }) => {
    const isGranted = await reminderScheduler.requestPermission(content);
    if (isGranted) await dispatch(updateReminder({ enabled: true }));
    await dispatch(savePermission(isGranted));
  };
}

/** Makes the system's schedule match the stored reminder, or switches off one that cannot fire. */
export function syncReminder(
  content: ReminderContent,
  { canPrompt }: { canPrompt: boolean },
): AppThunk<SyncResult> {
  return async (dispatch, getState, { reminderScheduler }) => {
    const reminder = selectReminder(getState());
    const { notificationsBlocked } = selectFlags(getState());
    if (!reminder?.enabled) {
      await reminderScheduler.cancelAll();
      if (notificationsBlocked && (await reminderScheduler.hasPermission())) {
        await dispatch(savePermission(true));
      }
      return 'cancelled';
    }

    // A restored backup can switch the reminder on for a phone that has never been asked.
    const isGranted =
      canPrompt && notificationsBlocked === undefined
        ? await reminderScheduler.requestPermission(content)
        : await reminderScheduler.hasPermission();
    if (selectReminder(getState()) !== reminder) return 'superseded';

    if (isGranted) await reminderScheduler.schedule(reminder, content);
    else await dispatch(updateReminder({ enabled: false }));
    await dispatch(savePermission(isGranted));
    return isGranted ? 'scheduled' : 'permissionDenied';
  };
}
