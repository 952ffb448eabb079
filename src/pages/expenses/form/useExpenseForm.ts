import { useRef } from 'react';
import * as z from 'zod';
import { showToast } from '../../../components/feedback/showToast';
import { getMonthOfDate } from '../../../domain/dates/isoMonths';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { allowEmptyText, useNumberSchemas } from '../../../hooks/useNumberSchemas';
import { useOfferUndo } from '../../../hooks/useOfferUndo';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWrite } from '../../../hooks/useWrite';
import { useLocalization } from '../../../i18n/LocalizationProvider';
import { expenseSchema, type Expense } from '../../../models/Expense';
import { noteSchema, type IsoMonth } from '../../../models/fieldSchemas';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import {
  selectDefaultCategoryId,
  selectExpenseMonth,
} from '../../../redux/selectors/expenseSelectors';
import { selectToday } from '../../../redux/selectors/payMonthSelectors';
import {
  changeExpenseMonth,
  deleteExpense,
  saveExpense,
} from '../../../redux/thunks/expenseThunks';

/** Edits `expense`, or creates an expense if it is undefined. A save or a delete goes back. */
export function useExpenseForm(expense: Expense | undefined) {
  const { t, formatAmountInput, formatMonth } = useLocalization();
  const { positiveAmount } = useNumberSchemas();
  const dispatch = useAppDispatch();
  const runWrite = useWrite();
  const offerUndo = useOfferUndo();
  const today = useAppSelector(selectToday);
  const listedMonth = useAppSelector(selectExpenseMonth);
  const defaultCategoryId = useAppSelector(selectDefaultCategoryId);
  /** A second tap on Delete must not go back a second screen. */
  const isDeletingRef = useRef(false);

  const form = useSchemaForm({
    initialValues: {
      amount: formatAmountInput(expense?.amount ?? null),
      categoryId: expense?.categoryId ?? defaultCategoryId,
      kind: expense?.kind ?? 'personal',
      date: expense?.date ?? today,
      note: expense?.note ?? '',
    },
    schema: expenseSchema.pick({ kind: true, date: true }).extend({
      amount: positiveAmount,
      categoryId: z.number(t('expenseForm.categoryRequired')),
      note: allowEmptyText(noteSchema),
    }),
    async onSubmit(values): Promise<boolean> {
      const { ok } = await runWrite(saveExpense({ ...expense, ...values }));
      if (ok) returnToMonth(getMonthOfDate(values.date));
      return ok;
    },
  });
  const leaveScreen = useDiscardGuard(form.isDirty);

  /** The list follows an expense that is dated in another month, which would otherwise seem lost. */
  function returnToMonth(month: IsoMonth) {
    if (month === listedMonth) {
      showToast({ type: 'success', message: t('expenseForm.saved') });
    } else {
      void dispatch(changeExpenseMonth(month));
      const message = t('expenseForm.savedInMonth', { month: formatMonth(month) });
      showToast({ type: 'success', message });
    }
    leaveScreen();
  }

  async function deleteAndLeave() {
    if (!expense || isDeletingRef.current) return;
    isDeletingRef.current = true;
    const { ok } = await runWrite(deleteExpense(expense.id));
    if (!ok) {
      isDeletingRef.current = false;
      return;
    }
    offerUndo(t('expenseForm.deleted'), saveExpense(expense));
    leaveScreen();
  }

  return { form, deleteAndLeave };
}
