import { useNavigation } from '@react-navigation/native';
import Setting4 from 'iconsax-react-nativejs/dist/esm/Setting4';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/controls/IconButton';
import { RecordsPlaceholder } from '../../components/feedback/RecordsPlaceholder';
import { Screen } from '../../components/layout/Screen';
import { MonthSwipeArea } from '../../components/months/MonthSwipeArea';
import { PayMonthSwitcher } from '../../components/months/PayMonthSwitcher';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  selectSelectedMonth,
  selectSelectedPayMonth,
} from '../../redux/selectors/payMonthSelectors';
import { changeSelectedMonth } from '../../redux/thunks/viewThunks';
import { EstimateBanner } from './EstimateBanner';
import { MonthBreakdown } from './MonthBreakdown';

export function SalaryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const month = useAppSelector(selectSelectedMonth);
  const payMonth = useAppSelector(selectSelectedPayMonth);

  return (
    <Screen
      title={t('tabs.Salary')}
      action={
        <IconButton
          label={t('settings.salarySettings')}
          icon={Setting4}
          onPress={() => navigation.navigate('SalarySettings', { month })}
        />
      }
      pinnedContent={<EstimateBanner />}
    >
      <PayMonthSwitcher />
      <MonthSwipeArea
        month={month}
        onChange={(nextMonth) => void dispatch(changeSelectedMonth(nextMonth))}
      >
        {payMonth ? <MonthBreakdown payMonth={payMonth} /> : <RecordsPlaceholder />}
      </MonthSwipeArea>
    </Screen>
  );
}
