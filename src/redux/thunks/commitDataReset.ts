import type { Flags } from '../../models/Flags';
import type { Tables } from '../../services/Repository';
import type { AppThunk } from '../createStore';
import { viewChanged } from '../viewSlice';

/**
 * Runs `operation` in a transaction, and stores the transformed flags with a new `dataResetAt`. If
 * either fails, both stay as they were. It does not reload the store: a reload can change the
 * language and so restart the app, which must wait for the caller's remaining steps.
 */
export function commitDataReset(
  operation: (tables: Tables) => Promise<void>,
  transformFlags: (flags: Flags) => Flags,
): AppThunk {
  return async (dispatch, _getState, { repository, flagStore, clock }) => {
    const previousFlags = await flagStore.read();
    try {
      await repository.write(async (tables) => {
        await operation(tables);
        // Before the commit, so that a failure here rolls the tables back.
        const dataResetAt = clock.getNow().toISOString();
        await flagStore.update((flags) => ({ ...transformFlags(flags), dataResetAt }));
      });
    } catch (error) {
      await flagStore.update(() => previousFlags);
      throw error;
    }
    dispatch(viewChanged({ selectedMonth: null }));
  };
}
