import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { useCategoryTile } from '../../../components/categories/useCategoryTile';
import { Divider } from '../../../components/layout/Divider';
import { ListRow } from '../../../components/rows/ListRow';
import type { ExpenseItem } from '../../../domain/expenses/buildExpenseListItems';
import { useLocalization } from '../../../i18n/LocalizationProvider';
import { defineStyles } from '../../../theme/defineStyles';
import { RADII, SPACING } from '../../../theme/metrics';

/** The rows of one day join into a card. */
export const ExpenseRow = memo(function ExpenseRow({
  expense,
  category,
  isFirstOfDay,
  isLastOfDay,
}: ExpenseItem) {
  const { t, formatMoney } = useLocalization();
  const styles = useStyles();
  const navigation = useNavigation();
  const tile = useCategoryTile(category);
  const details = [expense.kind === 'work' && t('expenseKind.work'), expense.note].filter(Boolean);

  return (
    <View style={[styles.row, isFirstOfDay && styles.firstRow, isLastOfDay && styles.lastRow]}>
      {!isFirstOfDay && <Divider />}
      <ListRow
        {...tile}
        title={category.name}
        subtitle={details.length > 0 ? details.join(' · ') : undefined}
        figure={formatMoney(expense.amount)}
        trailing={null}
        onPress={() => navigation.navigate('ExpenseForm', { expense })}
      />
    </View>
  );
});

const useStyles = defineStyles((colors) => ({
  row: { paddingHorizontal: SPACING.card, backgroundColor: colors.surface },
  firstRow: { paddingTop: 4, borderTopStartRadius: RADII.card, borderTopEndRadius: RADII.card },
  lastRow: {
    paddingBottom: 4,
    borderBottomStartRadius: RADII.card,
    borderBottomEndRadius: RADII.card,
  },
}));
