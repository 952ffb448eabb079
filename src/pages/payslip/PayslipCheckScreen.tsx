import { useTranslation } from 'react-i18next';
import { RecordsPlaceholder } from '../../components/feedback/RecordsPlaceholder';
import { Screen } from '../../components/layout/Screen';
import { NoEstimateState } from '../../components/payslip/NoEstimateState';
import { useAppSelector } from '../../redux/hooks';
import { selectSelectedPayMonth } from '../../redux/selectors/payMonthSelectors';
import { PayslipEditor } from './PayslipEditor';

export function PayslipCheckScreen() {
  const { t } = useTranslation();
  const payMonth = useAppSelector(selectSelectedPayMonth);

  if (!payMonth?.estimate) {
    return (
      <Screen title={t('payslip.title')}>
        {payMonth ? <NoEstimateState /> : <RecordsPlaceholder />}
      </Screen>
    );
  }
  // A change of the stored figures remounts the editor: its form resets and the result scrolls into view.
  const { estimate, payslip } = payMonth;
  return <PayslipEditor key={JSON.stringify(payslip)} estimate={estimate} payslip={payslip} />;
}
