import { createSelector } from '@reduxjs/toolkit';
import { suggestReminder } from '../../domain/reminders/suggestReminder';
import { findRevisionInForce } from '../../domain/salary/findRevisionInForce';
import { DEFAULT_SALARY_PROFILE } from '../../models/SalaryProfile';
import { selectReminder, selectRevisions } from './configurationSelectors';
import { selectCurrentMonth } from './payMonthSelectors';

/** The stored reminder, or the suggested one if the user has never changed it. */
export const selectEffectiveReminder = createSelector(
  [selectReminder, selectRevisions, selectCurrentMonth],
  (reminder, revisions, currentMonth) => {
    const revision = findRevisionInForce(revisions, currentMonth) ?? revisions[0];
    return reminder ?? suggestReminder((revision?.profile ?? DEFAULT_SALARY_PROFILE).weeklyOffs);
  },
);
