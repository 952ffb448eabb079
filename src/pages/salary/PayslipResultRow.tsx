import { useNavigation } from '@react-navigation/native';
import ReceiptSearch from 'iconsax-react-nativejs/dist/esm/ReceiptSearch';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { useMemo } from 'react';
import { describeFindings } from '../../components/payslip/describeFindings';
import { ListRow } from '../../components/rows/ListRow';
import type { RowContentProps } from '../../components/rows/RowContent';
import { RowGroup } from '../../components/rows/RowGroup';
import {
  explainPayslipDifference,
  type PayslipExplanation,
} from '../../domain/payslip/explainPayslipDifference';
import type { SalaryInput } from '../../domain/salary/SalaryInput';
import type { Localization } from '../../i18n/createLocalization';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { Payslip } from '../../models/Payslip';

interface PayslipResultRowProps {
  input: SalaryInput;
  /** Without one, the row offers the check. */
  payslip: Payslip | null;
}

function describeResult(
  explanation: PayslipExplanation | null,
  localization: Localization,
): RowContentProps {
  const { t, formatMoney } = localization;
  if (!explanation) {
    return {
      icon: ReceiptSearch,
      tone: 'info',
      title: t('payslip.invitationTitle'),
      subtitle: t('payslip.invitation'),
    };
  }
  const { outcome, netDifference } = explanation;
  const amount = formatMoney(Math.abs(netDifference), { decimals: 'auto' });
  return {
    icon: outcome === 'match' ? TickCircle : ReceiptSearch,
    tone: outcome === 'match' ? 'success' : 'warning',
    title: t(`payslip.result.${outcome}`, { amount }),
    subtitle: describeFindings(explanation, localization)[0]?.title,
  };
}

export function PayslipResultRow({ input, payslip }: PayslipResultRowProps) {
  const localization = useLocalization();
  const navigation = useNavigation();
  // A selector would also run this search while the tab is hidden, on each change of attendance.
  const explanation = useMemo(
    () => payslip && explainPayslipDifference(input, payslip),
    [input, payslip],
  );

  return (
    <RowGroup>
      <ListRow
        {...describeResult(explanation, localization)}
        onPress={() => navigation.navigate('PayslipCheck')}
      />
    </RowGroup>
  );
}
