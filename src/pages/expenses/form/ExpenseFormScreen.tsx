import type { StaticScreenProps } from '@react-navigation/native';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { DateField } from '../../../components/fields/DateField';
import { NoteField } from '../../../components/fields/NoteField';
import { Card } from '../../../components/layout/Card';
import { Screen } from '../../../components/layout/Screen';
import { EXPENSE_KINDS, type Expense } from '../../../models/Expense';
import { AmountCard } from './AmountCard';
import { CategoryPicker } from './CategoryPicker';
import { useExpenseForm } from './useExpenseForm';

/** Without params, the form adds an expense. */
type ExpenseFormScreenProps = StaticScreenProps<{ expense: Expense } | undefined>;

export function ExpenseFormScreen({ route }: ExpenseFormScreenProps) {
  const expense = route.params?.expense;
  const { t } = useTranslation();
  const { form, deleteAndLeave } = useExpenseForm(expense);

  return (
    <Screen
      title={t(expense ? 'expenseForm.editTitle' : 'expenseForm.newTitle')}
      action={
        expense && (
          <IconButton
            label={t('expenseForm.delete')}
            icon={Trash}
            onPress={() => void deleteAndLeave()}
          />
        )
      }
      footer={<Button label={t('expenseForm.save')} onPress={form.submit} />}
    >
      <AmountCard
        {...form.bindTextField('amount')}
        autoFocus={!expense}
        onSubmitEditing={form.submit}
      />
      <CategoryPicker
        categoryId={form.values.categoryId}
        storedCategoryId={expense?.categoryId}
        error={form.getError('categoryId')}
        onChange={(categoryId) => form.setValue('categoryId', categoryId)}
      />
      <Card>
        <SegmentedControl
          label={t('expenses.kind')}
          options={EXPENSE_KINDS.map((value) => ({ value, label: t(`expenseKind.${value}`) }))}
          value={form.values.kind}
          onChange={(kind) => form.setValue('kind', kind)}
        />
        <DateField
          label={t('common.date')}
          date={form.values.date}
          error={form.getError('date')}
          onChange={(date) => form.setValue('date', date)}
        />
        <NoteField {...form.bindTextField('note')} />
      </Card>
    </Screen>
  );
}
