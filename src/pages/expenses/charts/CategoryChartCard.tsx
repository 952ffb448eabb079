import ArrowDown2 from 'iconsax-react-nativejs/dist/esm/ArrowDown2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { deriveCategoryColors } from '../../../components/categories/deriveCategoryColors';
import { LinkButton } from '../../../components/controls/LinkButton';
import { LegendDot } from '../../../components/graphics/LegendDot';
import { Card } from '../../../components/layout/Card';
import { sumBy } from '../../../domain/collections/sumBy';
import { useLocalization } from '../../../i18n/LocalizationProvider';
import { MINOR_UNITS_PER_UNIT, type MinorUnits } from '../../../models/fieldSchemas';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeProvider';
import { CategoryDonut, type CategoryChartProps } from './CategoryDonut';
import { formatShare } from './formatShare';
import { LegendRow } from './LegendRow';

/** If there are more categories, the last row stands for the smallest ones. */
const COLLAPSED_ROW_COUNT = 4;

export function CategoryChartCard(props: CategoryChartProps) {
  const { categoryTotals, selection, onToggle } = props;
  const { t, formatMoney } = useLocalization();
  const { colors, colorScheme } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);

  const isCollapsible = categoryTotals.length > COLLAPSED_ROW_COUNT;
  const listedCount =
    isCollapsible && !isExpanded ? COLLAPSED_ROW_COUNT - 1 : categoryTotals.length;
  const unlistedTotals = categoryTotals.slice(listedCount);
  const unlistedTotal = sumBy(unlistedTotals, ({ total }) => total);
  const monthTotal = sumBy(categoryTotals, ({ total }) => total);
  const hasFraction = categoryTotals.some(({ total }) => total % MINOR_UNITS_PER_UNIT !== 0);
  const formatTotal = (total: MinorUnits) =>
    formatMoney(total, { decimals: hasFraction ? 'always' : 'never' });

  return (
    <Card style={styles.card}>
      <View style={styles.donut}>
        <CategoryDonut {...props} />
      </View>
      <View style={[styles.legend, isExpanded && styles.expandedLegend]}>
        {categoryTotals.slice(0, listedCount).map(({ category, total }) => {
          const { fill, tint } = deriveCategoryColors(category.color, colorScheme);
          const isSelected = category === selection?.category;
          return (
            <LegendRow
              key={category.id}
              role="checkbox"
              aria-checked={isSelected}
              accessibilityHint={t('expenseCharts.legendHint')}
              marker={<LegendDot color={fill} />}
              title={category.name}
              value={formatTotal(total)}
              share={formatShare(total, monthTotal, t)}
              isShareVisible={isExpanded}
              onPress={() => onToggle(category.id)}
              style={isSelected && { backgroundColor: tint }}
            />
          );
        })}
        {unlistedTotals.length > 0 && (
          <LegendRow
            aria-expanded={false}
            marker={<ArrowDown2 size={14} color={colors.text} />}
            title={t('expenseCharts.moreCategories', { count: unlistedTotals.length })}
            value={formatTotal(unlistedTotal)}
            share={formatShare(unlistedTotal, monthTotal, t)}
            onPress={() => setIsExpanded(true)}
          />
        )}
        {isExpanded && (
          <LinkButton
            isCentered
            label={t('expenseCharts.showFewer')}
            onPress={() => setIsExpanded(false)}
          />
        )}
      </View>
    </Card>
  );
}

// The legend wraps below the donut when it is expanded or the phone is narrow.
const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 0,
    padding: SPACING.tight,
  },
  donut: { padding: SPACING.tight },
  legend: { flexGrow: 1, width: 150 },
  expandedLegend: { width: '100%' },
});
