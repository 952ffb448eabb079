export const TELEMETRY_ACTIONS = [
  'setup_completed',
  'setup_skipped',
  'settings_changed',
  'attendance_marked',
  'attendance_bulk_marked',
  'attendance_cleared',
  'salary_settings_saved',
  'revision_deleted',
  'adjustment_saved',
  'adjustment_deleted',
  'payslip_checked',
  'payslip_deleted',
  'expense_saved',
  'expense_deleted',
  'income_saved',
  'income_deleted',
  'category_saved',
  'category_deleted',
  'slip_generated',
  'report_generated',
  'csv_generated',
  'file_saved',
  'file_shared',
  'reminder_saved',
  'reminder_answered',
  'backup_created',
  'backup_restored',
] as const;

/** The route names. A route that is missing here is not reported. */
export const SCREEN_NAMES = [
  'Welcome',
  'Setup',
  'Home',
  'Calendar',
  'Salary',
  'Reports',
  'Settings',
  'PayslipCheck',
  'SalarySettings',
  'EmployerRules',
  'PayHistory',
  'Expenses',
  'ExpenseForm',
  'Categories',
  'ReportPreview',
  'Reminders',
  'Backup',
  'About',
] as const;

export type TelemetryAction = (typeof TELEMETRY_ACTIONS)[number];
type ScreenName = (typeof SCREEN_NAMES)[number];

/** Every name comes from a closed set, so no parameter can carry a value from a record. */
export interface Telemetry {
  track(name: TelemetryAction): void;
  track(name: 'screen_viewed', props: { screen: ScreenName }): void;
  /** Keeps the type and stack frames of `error`, and drops its message. */
  recordError(error: unknown): void;
  /**
   * Applies the user's stored choice. Nothing is queued or sent before the first call, and `false`
   * also clears the queue.
   */
  setEnabled(isEnabled: boolean): void;
  /** Aborts the request in flight, and deletes every unsent event. */
  clearQueue(): Promise<void>;
}
