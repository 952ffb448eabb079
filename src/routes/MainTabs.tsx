import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CalendarScreen } from '../pages/calendar/CalendarScreen';
import { HomeScreen } from '../pages/home/HomeScreen';
import { ReportsScreen } from '../pages/reports/ReportsScreen';
import { SalaryScreen } from '../pages/salary/SalaryScreen';
import { SettingsScreen } from '../pages/settings/SettingsScreen';
import { DeferredStoreProvider } from './DeferredStoreProvider';
import { TabBar } from './TabBar';

export const MainTabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  // `freezeOnBlur` stays off: a store update to a frozen tab can make React render without end.
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => <DeferredStoreProvider>{children}</DeferredStoreProvider>,
  screens: {
    Home: HomeScreen,
    Calendar: CalendarScreen,
    Salary: SalaryScreen,
    Reports: ReportsScreen,
    Settings: SettingsScreen,
  },
});
