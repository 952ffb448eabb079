import { StyleSheet, View } from 'react-native';
import { HeroAmount } from '../../components/hero/HeroAmount';
import { HeroCard } from '../../components/hero/HeroCard';
import { AppText } from '../../components/text/AppText';
import { RichText } from '../../components/text/RichText';
import type { SalaryEstimate } from '../../domain/salary/summarizePayMonth';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { SPACING } from '../../theme/metrics';
import { BRAND_COLORS } from '../../theme/palettes';
import { EarningsBar } from './EarningsBar';

export function NetPayHero({ estimate }: { estimate: SalaryEstimate }) {
  const { t, formatMoney } = useLocalization();
  const { input, breakdown, projection } = estimate;
  const { net, gross, payableDayCount, workingDayCount } = breakdown;

  return (
    <HeroCard caption={t(projection ? 'salary.netSoFar' : 'pay.estimatedNet')}>
      <HeroAmount amount={net} />
      {gross > 0 && <EarningsBar breakdown={breakdown} />}
      <View style={styles.footer}>
        <AppText variant="caption" color={BRAND_COLORS.onDarkSecondary}>
          {input.profile.mode === 'fixed'
            ? t('payrollMode.fixed')
            : t('salary.daysPayable', { payable: payableDayCount, count: workingDayCount })}
        </AppText>
        {projection && (
          <RichText
            variant="caption"
            color={BRAND_COLORS.onDarkSecondary}
            emphasisColor={BRAND_COLORS.onDark}
          >
            {t('salary.projection', { amount: formatMoney(projection.net, { decimals: 'never' }) })}
          </RichText>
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
