import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LinkButton } from '../../../components/controls/LinkButton';
import { Card } from '../../../components/layout/Card';
import { AppText } from '../../../components/text/AppText';
import {
  buildExpenseListItems,
  type ExpenseListItem,
} from '../../../domain/expenses/buildExpenseListItems';
import type { Expense } from '../../../models/Expense';
import type { IsoMonth } from '../../../models/fieldSchemas';
import { useAppSelector } from '../../../redux/hooks';
import { selectCategories } from '../../../redux/selectors/configurationSelectors';
import { SIZES, SPACING } from '../../../theme/metrics';
import { DayHeading } from './DayHeading';
import { ExpenseRow } from './ExpenseRow';

interface ExpenseListProps extends PropsWithChildren {
  month: IsoMonth;
  expenses: Expense[];
  onClearFilters: () => void;
}

const FLOATING_BUTTON_CLEARANCE = SIZES.control + 2 * SPACING.card;

function getItemKey(item: ExpenseListItem): string {
  return item.type === 'day' ? item.date : String(item.expense.id);
}

function renderItem({ item }: { item: ExpenseListItem }) {
  return item.type === 'day' ? <DayHeading {...item} /> : <ExpenseRow {...item} />;
}

/** Fills its parent. `children` scroll with the list, above its first day. */
export function ExpenseList({ month, expenses, onClearFilters, children }: ExpenseListProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const categories = useAppSelector(selectCategories);
  const items = useMemo(() => buildExpenseListItems(expenses, categories), [expenses, categories]);
  const listRef = useRef<FlashListRef<ExpenseListItem>>(null);

  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [month]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <FlashList
        ref={listRef}
        testID="expenseList"
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={(item) => item.type}
        // Anchoring to a row would move the charts and the filters whenever a filter changes.
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{
          paddingHorizontal: SPACING.gutter,
          paddingBottom: insets.bottom + FLOATING_BUTTON_CLEARANCE,
        }}
        ListHeaderComponent={<View style={styles.header}>{children}</View>}
        ListEmptyComponent={
          <Card style={styles.noMatches}>
            <AppText isSecondary isCentered>
              {t('expenses.noMatches')}
            </AppText>
            <LinkButton isCentered label={t('expenses.showAll')} onPress={onClearFilters} />
          </Card>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap },
  noMatches: { gap: 0, marginTop: SPACING.gap, paddingBottom: SPACING.tight },
});
