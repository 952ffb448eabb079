import { getDateInMonth } from '../../domain/dates/isoMonths';
import type { Category } from '../../models/Category';
import { salaryProfileSchema, type SalaryProfile } from '../../models/SalaryProfile';
import type { AppThunk } from '../createStore';
import { selectSettings } from '../selectors/configurationSelectors';
import { selectCurrentMonth } from '../selectors/payMonthSelectors';
import { commitWrite } from './commitWrite';
import { updateFlags } from './settingsThunks';

/** Ends the first run. `profile` is null if the user skipped Setup. */
export function finishSetup(
  profile: SalaryProfile | null,
  starterCategories: Category[],
): AppThunk {
  return async (dispatch, getState) => {
    const suggestedSettings = selectSettings(getState());
    const effectiveFrom = getDateInMonth(selectCurrentMonth(getState()), 1);

    await dispatch(
      commitWrite(profile ? 'setup_completed' : 'setup_skipped', async (tables) => {
        if ((await tables.settings.get()) === null) await tables.settings.set(suggestedSettings);
        if ((await tables.categories.countAll()) === 0) {
          await tables.categories.upsert(starterCategories);
        }
        if (profile) {
          await tables.revisions.upsert([
            { effectiveFrom, profile: salaryProfileSchema.parse(profile), components: [] },
          ]);
        }
      }),
    );
    await dispatch(updateFlags({ setupFinished: true }));
  };
}
