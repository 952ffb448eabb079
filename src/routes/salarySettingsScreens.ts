import { EmployerRulesScreen } from '../pages/salarySettings/employerRules/EmployerRulesScreen';
import { PayHistoryScreen } from '../pages/salarySettings/history/PayHistoryScreen';
import { SalarySettingsScreen } from '../pages/salarySettings/SalarySettingsScreen';

export const salarySettingsScreens = {
  SalarySettings: SalarySettingsScreen,
  EmployerRules: EmployerRulesScreen,
  PayHistory: PayHistoryScreen,
};
