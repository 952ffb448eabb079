import { createSelector } from '@reduxjs/toolkit';
import { isBackupDue } from '../../domain/backup/isBackupDue';
import type { RootState } from '../createStore';
import { selectBackupStatus, selectFlags } from './configurationSelectors';
import { selectToday } from './payMonthSelectors';

/** The time of the restore that can be undone. */
export const selectRestoredAt = (state: RootState) => selectBackupStatus(state).restoredAt;

export const selectIsBackupDue = createSelector(
  [selectBackupStatus, selectFlags, selectToday],
  (status, flags, today) => isBackupDue(status.firstEntryTimestamps, flags, today),
);
