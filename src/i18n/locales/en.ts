import attendance from './en/attendance.json';
import backup from './en/backup.json';
import expenses from './en/expenses.json';
import firstRun from './en/firstRun.json';
import payslip from './en/payslip.json';
import reminders from './en/reminders.json';
import reports from './en/reports.json';
import salary from './en/salary.json';
import salarySettings from './en/salarySettings.json';
import settings from './en/settings.json';
import shared from './en/shared.json';
import telemetry from './en/telemetry.json';

export const en = {
  ...shared,
  ...attendance,
  ...salary,
  ...payslip,
  ...salarySettings,
  ...firstRun,
  ...expenses,
  ...reports,
  ...reminders,
  ...telemetry,
  ...backup,
  ...settings,
};
