export type TelemetryAction =
  | 'setup_completed'
  | 'setup_skipped'
  | 'settings_changed'
  | 'attendance_marked'
  | 'attendance_bulk_marked'
  | 'attendance_cleared'
  | 'salary_settings_saved'
  | 'revision_deleted'
  | 'adjustment_saved'
  | 'adjustment_deleted'
  | 'payslip_checked'
  | 'expense_saved'
  | 'expense_deleted'
  | 'income_saved'
  | 'category_saved'
  | 'slip_generated'
  | 'report_generated'
  | 'csv_generated'
  | 'file_saved'
  | 'file_shared'
  | 'reminder_saved'
  | 'backup_created'
  | 'backup_restored';

export interface Telemetry {
  track(name: TelemetryAction): void;
  recordError(error: unknown): void;
}
