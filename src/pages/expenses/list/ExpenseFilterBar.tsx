import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCategoryTile } from '../../../components/categories/useCategoryTile';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { Touchable } from '../../../components/controls/Touchable';
import { RowContent } from '../../../components/rows/RowContent';
import { sumBy } from '../../../domain/collections/sumBy';
import type { ExpenseFilter } from '../../../domain/expenses/filterExpenses';
import type { Category } from '../../../models/Category';
import { EXPENSE_KINDS, type Expense } from '../../../models/Expense';
import { defineStyles } from '../../../theme/defineStyles';
import { RADII, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeProvider';
import { TotalLine } from './TotalLine';

interface ExpenseFilterBarProps {
  filteredExpenses: Expense[];
  kind: ExpenseFilter['kind'];
  category: Category | undefined;
  onKindChange: (kind: ExpenseFilter['kind']) => void;
  onClearCategory: () => void;
}

/** The filters, and the count and total of the expenses that match them. */
export function ExpenseFilterBar({
  filteredExpenses,
  kind,
  category,
  onKindChange,
  onClearCategory,
}: ExpenseFilterBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.filters}>
        {category && <CategoryFilter category={category} onClear={onClearCategory} />}
        <SegmentedControl
          label={t('expenses.kind')}
          options={[
            { value: 'all', label: t('expenses.allKinds') },
            ...EXPENSE_KINDS.map((value) => ({ value, label: t(`expenseKind.${value}`) })),
          ]}
          value={kind}
          onChange={onKindChange}
        />
      </View>
      <TotalLine
        variant="bodyStrong"
        title={t('expenses.count', { count: filteredExpenses.length })}
        total={sumBy(filteredExpenses, (expense) => expense.amount)}
      />
    </View>
  );
}

function CategoryFilter({ category, onClear }: { category: Category; onClear: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const tile = useCategoryTile(category);
  return (
    <Touchable
      label={t('expenses.clearCategoryFilter', { name: category.name })}
      onPress={onClear}
      style={styles.categoryFilter}
    >
      <RowContent {...tile} title={category.name} subtitle={t('expenses.onlyThisCategory')}>
        <CloseCircle variant="Bold" size={24} color={colors.textSecondary} />
      </RowContent>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  bar: { gap: SPACING.card },
  filters: { padding: 6, borderRadius: RADII.card, backgroundColor: colors.surface },
  categoryFilter: { paddingHorizontal: 10, paddingBottom: 2 },
}));
