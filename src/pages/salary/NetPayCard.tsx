import { useNavigation } from '@react-navigation/native';
import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import ReceiptSearch from 'iconsax-react-nativejs/dist/esm/ReceiptSearch';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { IsoMonth, MinorUnits } from '../../models/fieldSchemas';
import { SPACING } from '../../theme/metrics';
import { TotalRow } from './TotalRow';

/** The result of the breakdown, with the actions that use it. */
export function NetPayCard({ month, net }: { month: IsoMonth; net: MinorUnits }) {
  const { t, formatMoney } = useLocalization();
  const navigation = useNavigation();

  function openSlipPreview() {
    navigation.navigate('Tabs', { screen: 'Reports' });
    navigation.navigate('ReportPreview', { type: 'salarySlip', period: { month } });
  }

  return (
    <Card style={styles.card}>
      <TotalRow title={t('pay.estimatedNet')} figure={formatMoney(net)} />
      <View style={styles.actions}>
        <Button icon={DocumentText} label={t('salary.generateSlip')} onPress={openSlipPreview} />
        <Button
          variant="secondary"
          icon={ReceiptSearch}
          label={t('payslip.title')}
          onPress={() => navigation.navigate('PayslipCheck')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 2 },
  actions: { gap: SPACING.tight },
});
