import LampOn from 'iconsax-react-nativejs/dist/esm/LampOn';
import SearchStatus from 'iconsax-react-nativejs/dist/esm/SearchStatus';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconTileProps } from '../../components/graphics/IconTile';
import { HeroAmount } from '../../components/hero/HeroAmount';
import { HeroCaption } from '../../components/hero/HeroCaption';
import { HeroCard } from '../../components/hero/HeroCard';
import { Section } from '../../components/layout/Section';
import { describeFindings } from '../../components/payslip/describeFindings';
import {
  explainPayslipDifference,
  type PayslipExplanation,
} from '../../domain/payslip/explainPayslipDifference';
import type { SalaryEstimate } from '../../domain/salary/summarizePayMonth';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { Payslip } from '../../models/Payslip';
import { SPACING } from '../../theme/metrics';
import { FindingCard } from './FindingCard';

interface PayslipResultProps {
  estimate: SalaryEstimate;
  payslip: Payslip;
}

function getFindingTile({ outcome, causeGroups }: PayslipExplanation): IconTileProps {
  if (outcome === 'match') return { icon: TickCircle, tone: 'success' };
  if (causeGroups.length === 0) return { icon: SearchStatus, tone: 'info' };
  return { icon: LampOn, tone: 'warning' };
}

export function PayslipResult({ estimate: { input, breakdown }, payslip }: PayslipResultProps) {
  const localization = useLocalization();
  const { t, formatMoney } = localization;
  const explanation = useMemo(() => explainPayslipDifference(input, payslip), [input, payslip]);
  const { outcome, netDifference } = explanation;
  const isNetDifferent = outcome === 'lower' || outcome === 'higher';
  const netCaptions = [
    t('payslip.hero.payslipNet', { amount: formatMoney(payslip.net) }),
    t('payslip.hero.estimatedNet', { amount: formatMoney(breakdown.net) }),
  ];
  const [firstCard, ...otherCards] = describeFindings(explanation, localization).map(
    (finding, index) => (
      <FindingCard
        key={index}
        finding={finding}
        tile={getFindingTile(explanation)}
        month={input.month}
      />
    ),
  );

  return (
    <>
      <HeroCard caption={t(`payslip.hero.${outcome}`)} hasEstimateBadge>
        <HeroAmount amount={isNetDifferent ? Math.abs(netDifference) : payslip.net} />
        <View style={styles.netCaptions}>
          {netCaptions.map((caption) => (
            <HeroCaption key={caption}>{caption}</HeroCaption>
          ))}
        </View>
      </HeroCard>
      {firstCard}
      {otherCards.length > 0 && <Section title={t('payslip.otherCauses')}>{otherCards}</Section>}
    </>
  );
}

const styles = StyleSheet.create({
  netCaptions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.gap },
});
