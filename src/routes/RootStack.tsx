import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SheetHost } from '../components/sheets/SheetHost';
import { SetupScreen } from '../pages/firstRun/SetupScreen';
import { WelcomeScreen } from '../pages/firstRun/WelcomeScreen';
import { PayslipCheckScreen } from '../pages/payslip/PayslipCheckScreen';
import { RemindersScreen } from '../pages/reminders/RemindersScreen';
import { AboutScreen } from '../pages/settings/AboutScreen';
import { useAppSelector } from '../redux/hooks';
import { selectIsFirstRun } from '../redux/selectors/configurationSelectors';
import { backupScreens } from './backupScreens';
import { expenseScreens } from './expenseScreens';
import { MainTabs } from './MainTabs';
import { reportScreens } from './reportScreens';
import { salarySettingsScreens } from './salarySettingsScreens';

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
        ...salarySettingsScreens,
        ...expenseScreens,
        ...reportScreens,
        ...backupScreens,
      },
    },
  },
});

export type RootStackParamList = StaticParamList<typeof RootStack>;
