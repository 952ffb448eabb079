import { createSelector } from '@reduxjs/toolkit';
import { suggestReminder } from '../../domain/reminders/suggestReminder';
import { findGoverningRevision } from '../../domain/revisions/findGoverningRevision';
import { DEFAULT_SALARY_PROFILE } from '../../models/SalaryProfile';
import { selectReminder, selectRevisions } from './configurationSelectors';
import { selectCurrentMonth } from './payMonthSelectors';

/** The stored reminder, or the suggested one if the user has never changed it. */
export const selectEffectiveReminder = createSelector(
  [selectReminder, selectRevisions, selectCurrentMonth],
  (reminder, revisions, currentMonth) => {
    const revision = findGoverningRevision(revisions, currentMonth);
    return reminder ?? suggestReminder((revision?.profile ?? DEFAULT_SALARY_PROFILE).weeklyOffs);
  },
);
