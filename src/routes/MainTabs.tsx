import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CalendarScreen } from '../pages/calendar/CalendarScreen';
import { HomeScreen } from '../pages/home/HomeScreen';
import { ReportsScreen } from '../pages/reports/ReportsScreen';
import { SalaryScreen } from '../pages/salary/SalaryScreen';
import { SettingsScreen } from '../pages/settings/SettingsScreen';
import { TabBar } from './TabBar';

export const MainTabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false, freezeOnBlur: true },
  screens: {
    Home: HomeScreen,
    Calendar: CalendarScreen,
    Salary: SalaryScreen,
    Reports: ReportsScreen,
    Settings: SettingsScreen,
  },
});
