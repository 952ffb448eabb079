import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { Button } from '../../components/controls/Button';
import { LinkButton } from '../../components/controls/LinkButton';
import { Notice } from '../../components/feedback/Notice';
import { HeroAmount } from '../../components/hero/HeroAmount';
import { HeroCaption } from '../../components/hero/HeroCaption';
import { HeroCard } from '../../components/hero/HeroCard';
import { Screen } from '../../components/layout/Screen';
import type { SalaryEstimate } from '../../domain/salary/summarizePayMonth';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useOfferUndo } from '../../hooks/useOfferUndo';
import { useWrite } from '../../hooks/useWrite';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { Payslip } from '../../models/Payslip';
import { deletePayslip, savePayslip } from '../../redux/thunks/payslipThunks';
import { FiguresSection } from './FiguresSection';
import { PayslipResult } from './PayslipResult';
import { usePayslipForm } from './usePayslipForm';

interface PayslipEditorProps {
  estimate: SalaryEstimate;
  payslip: Payslip | null;
}

/** The result follows the stored payslip, so that no card above a field resizes during typing. */
export function PayslipEditor({ estimate, payslip }: PayslipEditorProps) {
  const { input, breakdown } = estimate;
  const { t, formatMonthTitle } = useLocalization();
  const runWrite = useWrite();
  const offerUndo = useOfferUndo();
  const form = usePayslipForm(input.month, payslip);
  const goBack = useDiscardGuard(form.isDirty);

  async function deleteAndOfferUndo(storedPayslip: Payslip) {
    const { ok } = await runWrite(deletePayslip(storedPayslip.month));
    if (!ok) return;
    goBack();
    offerUndo(t('payslip.removed'), savePayslip(storedPayslip));
  }

  return (
    <Screen
      title={t('payslip.title')}
      overline={formatMonthTitle(input.month)}
      footer={
        payslip && !form.isDirty ? (
          <Button label={t('common.done')} onPress={goBack} />
        ) : (
          <Button label={t('payslip.compare')} isBusy={form.isSubmitting} onPress={form.submit} />
        )
      }
    >
      {payslip ? (
        <PayslipResult estimate={estimate} payslip={payslip} />
      ) : (
        <HeroCard caption={t('pay.net')} hasEstimateBadge>
          <HeroAmount amount={breakdown.net} />
          <HeroCaption>{t('payslip.intro')}</HeroCaption>
        </HeroCard>
      )}
      {input.today < breakdown.periodEnd && input.profile.mode !== 'fixed' && (
        <Notice tone="info" icon={Calendar} message={t('payslip.periodNotOver')} />
      )}
      <FiguresSection form={form} breakdown={breakdown} />
      {payslip && (
        <LinkButton
          isCentered
          tone="danger"
          icon={Trash}
          label={t('payslip.remove')}
          onPress={() => void deleteAndOfferUndo(payslip)}
        />
      )}
    </Screen>
  );
}
