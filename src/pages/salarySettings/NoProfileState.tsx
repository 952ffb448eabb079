import { useNavigation } from '@react-navigation/native';
import Wallet2 from 'iconsax-react-nativejs/dist/esm/Wallet2';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';

export function NoProfileState({ message }: { message: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState icon={Wallet2} title={t('payHistory.emptyTitle')} message={message}>
      <Button
        label={t('pay.setUpSalary')}
        onPress={() => navigation.navigate('SalarySettings', undefined, { pop: true })}
      />
    </EmptyState>
  );
}
