import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { ProgressBar } from '../../components/graphics/ProgressBar';
import { HeroAmount } from '../../components/hero/HeroAmount';
import { HeroCaption } from '../../components/hero/HeroCaption';
import { HeroCard } from '../../components/hero/HeroCard';
import type { SalaryEstimate } from '../../domain/salary/summarizePayMonth';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { SPACING } from '../../theme/metrics';
import { BRAND_COLORS } from '../../theme/palettes';
import { useCurrentMonthLinks } from './useCurrentMonthLinks';

export function EstimateCard({ estimate }: { estimate: SalaryEstimate }) {
  const { t, formatMoney, formatMonth, formatDateRange } = useLocalization();
  const { openSalary } = useCurrentMonthLinks();
  const { input, breakdown, projection } = estimate;
  const { net, payableDayCount, workingDayCount, futurePaidLeaveDayCount } = breakdown;
  const isFixed = input.profile.mode === 'fixed';

  const period = { start: breakdown.periodStart, end: breakdown.periodEnd };
  const captionLines = [
    t(isFixed ? 'home.takeHome' : 'home.takeHomeSoFar', {
      month: formatMonth(input.month, 'month'),
    }),
    input.payCycleStartDay > 1 && formatDateRange(period, 'dayShortMonth'),
  ].filter((line) => line !== false);
  const payableText = t('home.payableDays', { payable: payableDayCount, count: workingDayCount });
  const projectedNet = formatMoney((projection ?? breakdown).net, { decimals: 'never' });
  const notes = [
    isFixed && t('home.fixedBasic'),
    !isFixed &&
      futurePaidLeaveDayCount > 0 &&
      t('pay.futureLeave', { count: futurePaidLeaveDayCount }),
    breakdown.isNetFloored &&
      t('pay.netFloored', { amount: formatMoney(breakdown.deductionTotal - breakdown.gross) }),
  ].filter((note) => note !== false);

  const label = [
    ...captionLines,
    formatMoney(net),
    t('disclaimers.estimateLabel'),
    ...(isFixed ? [] : [payableText, t('home.projectionLabel', { amount: projectedNet })]),
    ...notes,
  ].join(', ');

  return (
    <Touchable label={label} onPress={openSalary}>
      <HeroCard caption={captionLines.join('\n')} hasEstimateBadge>
        <HeroAmount amount={net} />
        {!isFixed && (
          <View style={styles.progress}>
            <ProgressBar
              fraction={payableDayCount / workingDayCount}
              trackColor={BRAND_COLORS.onDarkOverlay}
            />
            <View style={styles.progressLabels}>
              <HeroCaption>{payableText}</HeroCaption>
              <HeroCaption>{t('home.projection', { amount: projectedNet })}</HeroCaption>
            </View>
          </View>
        )}
        {notes.map((note) => (
          <HeroCaption key={note}>{note}</HeroCaption>
        ))}
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 10, marginTop: 6 },
  progressLabels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
    rowGap: 4,
  },
});
