import type { TFunction } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { HeroAmount } from '../../components/hero/HeroAmount';
import { HeroCaption } from '../../components/hero/HeroCaption';
import { HeroCard } from '../../components/hero/HeroCard';
import type { SalaryEstimate } from '../../domain/salary/summarizePayMonth';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { SPACING } from '../../theme/metrics';
import { BRAND_COLORS } from '../../theme/palettes';
import { EarningsBar } from './EarningsBar';

function describeDays({ input, breakdown }: SalaryEstimate, t: TFunction): string {
  if (input.profile.mode === 'fixed') return t('payrollMode.fixed');
  const { payableDayCount, workingDayCount } = breakdown;
  const { paidDayCount, divisor } = breakdown.paidFraction;
  return paidDayCount === payableDayCount
    ? t('home.payableDays', { payable: payableDayCount, count: workingDayCount })
    : t('salary.daysPaid', { count: payableDayCount, paid: paidDayCount, divisor });
}

export function NetPayHero({ estimate }: { estimate: SalaryEstimate }) {
  const { t, formatMoney } = useLocalization();
  const { breakdown, projection } = estimate;
  const isAccruing = projection !== null && estimate.input.profile.mode !== 'fixed';

  return (
    <HeroCard caption={t(isAccruing ? 'salary.netSoFar' : 'pay.estimatedNet')}>
      <HeroAmount amount={breakdown.net} />
      {breakdown.gross > 0 && <EarningsBar breakdown={breakdown} />}
      <View style={styles.footer}>
        <HeroCaption>{describeDays(estimate, t)}</HeroCaption>
        {isAccruing && (
          <HeroCaption>
            {t('home.projection', { amount: formatMoney(projection.net, { decimals: 'never' }) })}
          </HeroCaption>
        )}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
    marginTop: SPACING.tight,
    paddingTop: SPACING.gap,
    borderTopWidth: 1,
    borderTopColor: BRAND_COLORS.onDarkOverlay,
  },
});
