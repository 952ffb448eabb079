import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { LegendItem } from '../../components/graphics/LegendItem';
import type { SalaryBreakdown } from '../../domain/salary/SalaryBreakdown';
import { ANIMATION_DURATION_MS, RADII, SPACING } from '../../theme/metrics';
import { BRAND_COLORS } from '../../theme/palettes';

const SEGMENTS = [
  { total: 'earnedBasic', labelKey: 'salary.basic', color: BRAND_COLORS.accent },
  { total: 'allowanceTotal', labelKey: 'pay.allowances', color: BRAND_COLORS.onDarkCream },
  { total: 'otPay', labelKey: 'pay.overtime', color: BRAND_COLORS.onDarkMint },
] as const;

function Segment({ percent, color }: { percent: number; color: string }) {
  const widthStyle = useAnimatedStyle(() => ({
    flexGrow: withTiming(percent, { duration: ANIMATION_DURATION_MS }),
  }));
  return <Animated.View style={[styles.segment, { backgroundColor: color }, widthStyle]} />;
}

/** The shares of a positive gross. Screen readers get the same figures from the lines below it. */
export function EarningsBar({ breakdown }: { breakdown: SalaryBreakdown }) {
  const { t } = useTranslation();
  const segments = SEGMENTS.filter(({ total }) => breakdown[total] > 0);

  return (
    <View aria-hidden style={styles.chart}>
      <View style={styles.bar}>
        {segments.map(({ total, color }) => (
          <Segment key={total} percent={(100 * breakdown[total]) / breakdown.gross} color={color} />
        ))}
      </View>
      <View style={styles.legend}>
        {segments.map(({ total, labelKey, color }) => (
          <LegendItem
            key={total}
            name={t(labelKey)}
            color={color}
            textColor={BRAND_COLORS.onDarkSecondary}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.tight, marginTop: 6 },
  bar: { height: 8, flexDirection: 'row', gap: 2, borderRadius: RADII.pill, overflow: 'hidden' },
  segment: { minWidth: 4 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.gap },
});
