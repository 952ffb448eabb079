import { attendanceStates } from './states/attendanceStates';
import { backupStates } from './states/backupStates';
import { expenseStates } from './states/expenseStates';
import { firstRunStates } from './states/firstRunStates';
import { payslipStates } from './states/payslipStates';
import { reminderStates } from './states/reminderStates';
import { reportStates } from './states/reportStates';
import { salarySettingsStates } from './states/salarySettingsStates';
import { salaryStates } from './states/salaryStates';
import { settingsStates } from './states/settingsStates';
import { openPreview } from './openPreview';

/** Covers a write, its reload and a sheet's animation. */
export const SETTLE_DURATION_MS = 500;

/** Each has a `name`, the preview's `query`, and optionally the steps that `open` it. */
export const SCREEN_STATES = [
  ...firstRunStates,
  ...attendanceStates,
  ...salaryStates,
  ...payslipStates,
  ...salarySettingsStates,
  ...expenseStates,
  ...reportStates,
  ...reminderStates,
  ...backupStates,
  ...settingsStates,
];

export async function openScreenState(page, { query, open }, language) {
  const app = await openPreview(page, { ...query, language });
  await open?.(app);
}
