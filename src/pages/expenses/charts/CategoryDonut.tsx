import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { deriveCategoryColors } from '../../../components/categories/deriveCategoryColors';
import { FittedText } from '../../../components/text/FittedText';
import { sumBy } from '../../../domain/collections/sumBy';
import type { CategoryTotal } from '../../../domain/expenses/sumByCategory';
import { useLocalization } from '../../../i18n/LocalizationProvider';
import { ANIMATION_DURATION_MS } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeProvider';
import { DONUT_RADIUS, DONUT_THICKNESS, findSliceAt, layOutSlices } from './chartGeometry';
import { formatShare } from './formatShare';

export interface CategoryChartProps {
  categoryTotals: CategoryTotal[];
  /** One of `categoryTotals`. */
  selection: CategoryTotal | undefined;
  onToggle: (categoryId: number) => void;
}

const DIAMETER = 2 * DONUT_RADIUS;
const VIEW_BOX = [-DONUT_RADIUS, -DONUT_RADIUS, DIAMETER, DIAMETER].join(' ');
const MAX_TAP_DISTANCE = 10;
const ENTERING_ANIMATION = FadeIn.duration(ANIMATION_DURATION_MS);

export function CategoryDonut({ categoryTotals, selection, onToggle }: CategoryChartProps) {
  const { t, formatMoney } = useLocalization();
  const { colorScheme } = useTheme();
  const monthTotal = sumBy(categoryTotals, ({ total }) => total);
  const summary = t('expenseCharts.pieSummary', {
    amount: formatMoney(monthTotal),
    count: categoryTotals.length,
  });

  const tapGesture = Gesture.Tap()
    .withTestId('sliceTap')
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd(({ x, y }, isCompleted) => {
      const slice = findSliceAt(categoryTotals, x, y);
      if (isCompleted && slice) onToggle(slice.data.category.id);
    });

  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      <Animated.View accessible role="img" aria-label={summary} entering={ENTERING_ANIMATION}>
        <Svg width={DIAMETER} height={DIAMETER} viewBox={VIEW_BOX}>
          {layOutSlices(categoryTotals).map(({ data, path }) => (
            <Path
              key={data.category.id}
              d={path}
              fill={deriveCategoryColors(data.category.color, colorScheme).fill}
              opacity={!selection || selection === data ? 1 : 0.22}
            />
          ))}
        </Svg>
        <View style={styles.center}>
          <FittedText variant="caption" isSecondary isCentered>
            {selection ? formatShare(selection.total, monthTotal, t) : t('expenseCharts.spent')}
          </FittedText>
          <FittedText variant="heading" isCentered isTabular>
            {formatMoney(selection?.total ?? monthTotal, { decimals: 'auto' })}
          </FittedText>
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  center: {
    position: 'absolute',
    inset: DONUT_THICKNESS + 8,
    justifyContent: 'center',
    paddingBottom: 4,
    pointerEvents: 'none',
  },
});
