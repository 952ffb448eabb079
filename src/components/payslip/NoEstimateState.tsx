import { useNavigation } from '@react-navigation/native';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import Wallet2 from 'iconsax-react-nativejs/dist/esm/Wallet2';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../redux/hooks';
import { selectHasProfile } from '../../redux/selectors/configurationSelectors';
import { Button } from '../controls/Button';
import { EmptyState } from '../feedback/EmptyState';

/** For a month without an estimate: there is no profile, or the month precedes the first one. */
export function NoEstimateState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasProfile = useAppSelector(selectHasProfile);

  if (!hasProfile) {
    return (
      <EmptyState
        icon={Wallet2}
        title={t('salary.notSetUpTitle')}
        message={t('salary.notSetUpMessage')}
      >
        <Button
          label={t('pay.setUpSalary')}
          onPress={() => navigation.navigate('SalarySettings')}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={Calendar}
      title={t('salary.noEstimateTitle')}
      message={t('salary.noEstimateMessage')}
    >
      <Button
        label={t('salary.openCalendar')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Calendar' }, { pop: true })}
      />
    </EmptyState>
  );
}
