import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SheetHost } from '../components/sheets/SheetHost';
import { BackupScreen } from '../pages/backup/BackupScreen';
import { CategoriesScreen } from '../pages/categories/CategoriesScreen';
import { ExpensesScreen } from '../pages/expenses/ExpensesScreen';
import { ExpenseFormScreen } from '../pages/expenses/form/ExpenseFormScreen';
import { SetupScreen } from '../pages/firstRun/SetupScreen';
import { WelcomeScreen } from '../pages/firstRun/WelcomeScreen';
import { PayslipCheckScreen } from '../pages/payslip/PayslipCheckScreen';
import { RemindersScreen } from '../pages/reminders/RemindersScreen';
import { ReportPreviewScreen } from '../pages/reports/ReportPreviewScreen';
import { EmployerRulesScreen } from '../pages/salarySettings/employerRules/EmployerRulesScreen';
import { PayHistoryScreen } from '../pages/salarySettings/history/PayHistoryScreen';
import { SalarySettingsScreen } from '../pages/salarySettings/SalarySettingsScreen';
import { AboutScreen } from '../pages/settings/AboutScreen';
import { useAppSelector } from '../redux/hooks';
import { selectIsFirstRun } from '../redux/selectors/configurationSelectors';
import { MainTabs } from './MainTabs';

const useIsFirstRun = () => useAppSelector(selectIsFirstRun);
const useIsSetupFinished = () => !useIsFirstRun();

export const RootStack = createNativeStackNavigator({
  layout: ({ children }) => <SheetHost>{children}</SheetHost>,
  screenOptions: { headerShown: false },
  groups: {
    FirstRun: {
      if: useIsFirstRun,
      screens: { Welcome: WelcomeScreen, Setup: SetupScreen },
    },
    Main: {
      if: useIsSetupFinished,
      screens: {
        Tabs: MainTabs,
        PayslipCheck: PayslipCheckScreen,
        Reminders: RemindersScreen,
        About: AboutScreen,
        SalarySettings: SalarySettingsScreen,
        EmployerRules: EmployerRulesScreen,
        PayHistory: PayHistoryScreen,
        // iOS 26 goes back on a swipe anywhere, which is also the swipe to the previous month.
        Expenses: { screen: ExpensesScreen, options: { fullScreenGestureEnabled: false } },
        ExpenseForm: ExpenseFormScreen,
        Categories: CategoriesScreen,
        ReportPreview: ReportPreviewScreen,
        Backup: BackupScreen,
      },
    },
  },
});

export type RootStackParamList = StaticParamList<typeof RootStack>;
