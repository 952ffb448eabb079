import { useNavigation } from '@react-navigation/native';
import Wallet2 from 'iconsax-react-nativejs/dist/esm/Wallet2';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/rows/ListRow';
import { RowGroup } from '../../components/rows/RowGroup';

export function SetUpSalaryRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon={Wallet2}
        title={t('pay.setUpSalary')}
        subtitle={t('calendar.setUpMessage')}
        onPress={() => navigation.navigate('SalarySettings')}
      />
    </RowGroup>
  );
}
