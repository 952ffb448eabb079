import { useNavigation } from '@react-navigation/native';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectCurrentMonth } from '../../redux/selectors/payMonthSelectors';
import { changeSelectedMonth } from '../../redux/thunks/viewThunks';

/** Opens a tab on the pay month that Home shows, whichever month the tab was left on. */
export function useCurrentMonthLinks() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const currentMonth = useAppSelector(selectCurrentMonth);

  function openTab(screen: 'Salary' | 'Calendar') {
    void dispatch(changeSelectedMonth(currentMonth));
    navigation.navigate('Tabs', { screen });
  }

  return { openSalary: () => openTab('Salary'), openCalendar: () => openTab('Calendar') };
}
