import { SalarySettingsScreen } from '../pages/salarySettings/SalarySettingsScreen';
import { EmployerRulesScreen } from '../pages/salarySettings/EmployerRulesScreen';

export const salarySettingsScreens = {
  SalarySettings: SalarySettingsScreen,
  EmployerRules: EmployerRulesScreen,
};
